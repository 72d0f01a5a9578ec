import { useMemo, useRef } from 'react';
import type { RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

export interface Scroller {
  /** For the view that holds the ScrollView. */
  viewport: RefObject<View | null>;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  offset(): number;
  scrollBy(distance: number): void;
}

/** Lets a drag move the question's page, without a render for each frame. */
export function useScroller(): Scroller {
  const viewport = useRef<View>(null);
  const scrollView = useRef<ScrollView>(null);
  const offset = useRef(0);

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
