import type { HistoryCriteria } from '@forecount/offline-store';

import { usePermission } from '@/workspace/useMember';

import type { HistoryFilter } from '../models/historyFilter';

/** Limits filter to the balances that belong in the member's history. */
export function useHistoryCriteria(
  stationId: string,
  filter: HistoryFilter,
): HistoryCriteria {
  const canReadAll = usePermission('read_all_balances');
  return { ...filter, stationId, isParticipantOnly: !canReadAll };
}
