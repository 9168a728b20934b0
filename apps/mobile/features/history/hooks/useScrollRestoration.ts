import type { ListRef } from '@forecount/ui';
import { useIsFocused } from 'expo-router';
import { type RefObject, useEffect, useRef } from 'react';

interface ScrollPosition {
  index: number;
  viewOffset: number;
}

/**
 * Returns a list's onScroll handler. A covered screen can lose its layout, so
 * the last position is restored when the screen is shown again.
 */
export function useScrollRestoration<Item>(
  listRef: RefObject<ListRef<Item> | null>,
): () => void {
  const isFocused = useIsFocused();
  const positionRef = useRef<ScrollPosition | null>(null);

  useEffect(() => {
    if (isFocused && positionRef.current) {
      void listRef.current?.scrollToIndex({
        ...positionRef.current,
        animated: false,
      });
    }
  }, [isFocused, listRef]);

  return () => {
    const list = listRef.current;
    if (!list || !isFocused) {
      return;
    }
    const index = list.getFirstVisibleIndex();
    const layout = list.getLayout(index);
    if (layout) {
      const itemOffset = layout.y + list.getFirstItemOffset();
      positionRef.current = {
        index,
        viewOffset: list.getAbsoluteLastScrollOffset() - itemOffset,
      };
    }
  };
}
