import { useLayoutEffect, useMemo, useRef } from 'react';
import type { RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

export interface Scroller {
  /** For the view that holds the ScrollView. */
  viewport: RefObject<View | null>;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  offset(): number;
  scrollBy(distance: number): void;
}

/** Starts each question at its top, and lets a drag move the page without a render for each frame. */
export function useScroller(questionId: string): Scroller {
  const viewport = useRef<View>(null);
  const scrollView = useRef<ScrollView>(null);
  const offset = useRef(0);

  useLayoutEffect(() => {
    if (offset.current > 0) {
      scrollView.current?.scrollTo({ y: 0, animated: false });
    }
  }, [questionId]);

  return useMemo(
    () => ({
      viewport,
      scrollViewProps: {
        ref: scrollView,
        scrollEventThrottle: 16,
        onScroll({ nativeEvent }) {
          offset.current = nativeEvent.contentOffset.y;
        },
      },
      offset: () => offset.current,
      scrollBy: distance =>
        scrollView.current?.scrollTo({ y: offset.current + distance, animated: false }),
    }),
    [],
  );
}
