import type { Balance } from '@forecount/domain';
import { getReceiptLockingBalance } from '@forecount/offline-store';
import type { UseQueryResult } from '@tanstack/react-query';

import { useStoreQuery } from '@/workspace/useStoreQuery';

/** Reads the closed balance that locks the receipts of date. */
export function useReceiptLock(
  stationId: string,
  date: string,
): UseQueryResult<Balance | null> {
  return useStoreQuery({
    queryKey: ['receiptLockingBalance', stationId, date],
    topics: ['balance'],
    read: (context) => getReceiptLockingBalance(context, stationId, date),
  });
}
