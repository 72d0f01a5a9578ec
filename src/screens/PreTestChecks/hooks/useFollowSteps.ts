import { useEffect, useRef } from 'react';
import type { RefObject } from 'react';
import type { LayoutRectangle, ScrollView } from 'react-native';
import { spacing } from '../../../theme';

export type Reveal = (step: LayoutRectangle) => void;

/** Keeps the current step's button in sight on a small phone, and returns to the top at the end. */
export function useFollowSteps(isFinished: boolean): {
  scrollRef: RefObject<ScrollView | null>;
  reveal: Reveal;
} {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (isFinished) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [isFinished]);

  function reveal(step: LayoutRectangle): void {
    scrollRef.current?.getNativeScrollRef()?.measure((_left, _top, _width, visibleHeight) => {
      const overhang = step.y + step.height + spacing.md - visibleHeight;
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(overhang, step.y)) });
    });
  }
  return { scrollRef, reveal };
}
