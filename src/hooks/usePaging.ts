import { useRef, useState } from 'react';
import type { RefObject } from 'react';
import type { ScrollView } from 'react-native';
import type { Paging } from '../components/molecules/Pager';

/** Give `scrollRef` to the screen, and each page is shown from its top. */
export function usePaging(): { paging: Paging; scrollRef: RefObject<ScrollView | null> } {
  const [page, setPage] = useState(0);
  const scrollRef = useRef<ScrollView>(null);
  function onPageChange(next: number): void {
    setPage(next);
    if (next !== page) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }
  return { paging: { page, onPageChange }, scrollRef };
}
