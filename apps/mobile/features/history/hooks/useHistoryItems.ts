import type { Station } from '@forecount/domain';
import type { HistoryPage } from '@forecount/offline-store';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useBusinessDate } from '@/workspace/useBusinessDate';
import { usePermission } from '@/workspace/useMember';

import type { HistoryFilter } from '../models/historyFilter';
import {
  buildHistoryItems,
  getExpectedRange,
  type HistoryItem,
} from '../models/historyItems';
import { useHistoryPage } from './useHistoryPage';

const PAGE_SIZE = 60;

interface HistoryItems {
  query: UseQueryResult<HistoryPage>;
  items: HistoryItem[];
  loadMore: () => void;
}

export function useHistoryItems(
  station: Station,
  filter: HistoryFilter,
): HistoryItems {
  const today = useBusinessDate(station);
  const canStartPastDates = usePermission('manage_balances');
  const [paging, setPaging] = useState({ filter, limit: PAGE_SIZE });
  const limit = paging.filter === filter ? paging.limit : PAGE_SIZE;
  const query = useHistoryPage(station.id, filter, limit);
  const page = query.data;
  // page can be the previous filter's while the next one loads.
  const expectedRange =
    canStartPastDates && page?.criteria.status === 'all'
      ? getExpectedRange(page.firstDate, today, page.criteria.dateRange)
      : null;

  function loadMore(): void {
    // The list reports its end again on each render while the next page loads.
    if (page?.hasMore && !query.isPlaceholderData) {
      setPaging({ filter, limit: limit + PAGE_SIZE });
    }
  }

  return {
    query,
    items: page ? buildHistoryItems(page, expectedRange) : [],
    loadMore,
  };
}
