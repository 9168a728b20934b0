import { BALANCE_CONTENT_ENTITIES } from '@forecount/domain';
import { getHistoryPage, type HistoryPage } from '@forecount/offline-store';
import type { UseQueryResult } from '@tanstack/react-query';

import { useStoreQuery } from '@/workspace/useStoreQuery';

import type { HistoryFilter } from '../models/historyFilter';
import { useHistoryCriteria } from './useHistoryCriteria';

export function useHistoryPage(
  stationId: string,
  filter: HistoryFilter,
  limit: number,
): UseQueryResult<HistoryPage> {
  const criteria = useHistoryCriteria(stationId, filter);
  return useStoreQuery({
    queryKey: ['historyPage', criteria, limit],
    topics: [
      'balance',
      'station',
      'product',
      'nozzle',
      'stockReceipt',
      ...BALANCE_CONTENT_ENTITIES,
    ],
    read: (context) => getHistoryPage(context, criteria, limit),
    keepsPreviousData: true,
  });
}
