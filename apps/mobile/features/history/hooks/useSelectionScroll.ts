import type { ListRef } from '@forecount/ui';
import { useIsFocused } from 'expo-router';
import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';

import type { HistoryItem } from '../models/historyItems';

/**
 * Returns a list ref that follows the selection when the detail's arrows move
 * it out of view. A list that a pushed detail covers keeps its position.
 */
export function useSelectionScroll(
  items: readonly HistoryItem[],
  selectedDate: string | null,
): RefObject<ListRef<HistoryItem> | null> {
  const listRef = useRef<ListRef<HistoryItem>>(null);
  const isFocused = useIsFocused();

  const revealDate = useEffectEvent((date: string | null) => {
    const list = listRef.current;
    const index = items.findIndex(
      (item) => item.type === 'day' && item.date === date,
    );
    if (!list || !isFocused || index === -1 || !list.getLayout(index)) {
      return;
    }
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index <= startIndex || index >= endIndex) {
      void list.scrollToIndex({
        index,
        viewPosition: index <= startIndex ? 0 : 1,
      });
    }
  });

  useEffect(() => revealDate(selectedDate), [selectedDate]);

  return listRef;
}
