import type { HistoryPage } from '@forecount/offline-store';
import type { UseQueryResult } from '@tanstack/react-query';

import { useHistoryPage } from './useHistoryPage';

const MAX_APPROVAL_COUNT = 100;

/** Loads the newest closed balances that are not approved. */
export function useAwaitingApproval(
  stationId: string,
): UseQueryResult<HistoryPage> {
  return useHistoryPage(
    stationId,
    { status: 'awaiting_approval', dateRange: null },
    MAX_APPROVAL_COUNT,
  );
}
