import { useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import type { RefObject } from 'react';
import { Keyboard, TextInput } from 'react-native';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

const COUNTER_HEIGHT = 32;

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

  const scroller = useMemo<Scroller>(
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

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealFocusedField(scroller),
    );
    return () => subscription.remove();
  }, [scroller]);

  return scroller;
}

/** iOS does not scroll to a field that scrolls itself. */
function revealFocusedField({ viewport, scrollBy }: Scroller): void {
  const field = TextInput.State.currentlyFocusedInput()?.getBoundingClientRect();
  const visible = viewport.current?.getBoundingClientRect();
  if (field && visible) {
    scrollBy(
      Math.max(
        Math.min(field.bottom + COUNTER_HEIGHT - visible.bottom, field.top - visible.top),
        0,
      ),
    );
  }
}
