import { type BalanceDetail, PUSH_ENTITIES } from '@forecount/domain';
import {
  type AdjacentDates,
  getAdjacentDates,
  getBalanceDetail,
  listBalanceEvents,
  type ResolvedEvent,
} from '@forecount/offline-store';
import type { UseQueryResult } from '@tanstack/react-query';

import { useStoreQuery } from '@/workspace/useStoreQuery';

import type { HistoryFilter } from '../models/historyFilter';
import { useHistoryCriteria } from './useHistoryCriteria';

export interface HistoryDay extends AdjacentDates {
  detail: BalanceDetail;
  events: ResolvedEvent[];
}

/** Loads one day, and the adjacent dates among the balances that match filter. */
export function useHistoryDay(
  stationId: string,
  date: string,
  filter: HistoryFilter,
): UseQueryResult<HistoryDay> {
  const criteria = useHistoryCriteria(stationId, filter);
  return useStoreQuery({
    queryKey: ['historyDay', criteria, date],
    topics: PUSH_ENTITIES,
    keepsPreviousData: true,
    async read(context) {
      const detail = await getBalanceDetail(context, stationId, date);
      if (!detail) {
        throw new Error(`station ${stationId} is not on this device`);
      }
      return {
        detail,
        events: await listBalanceEvents(context, stationId, date),
        ...(await getAdjacentDates(context, criteria, date)),
      };
    },
  });
}
