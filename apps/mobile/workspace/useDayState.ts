import { type DayState, getDayState } from '@forecount/offline-store';
import type { UseQueryResult } from '@tanstack/react-query';

import { useStoreQuery } from './useStoreQuery';

export function useDayState(
  stationId: string,
  date: string,
): UseQueryResult<DayState> {
  return useStoreQuery({
    queryKey: ['dayState', stationId, date],
    topics: ['balance', 'shift'],
    read: (context) => getDayState(context, stationId, date),
  });
}
