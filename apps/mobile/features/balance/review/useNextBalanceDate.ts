import { addDays, deriveBalanceId } from '@forecount/domain';
import { getRecord } from '@forecount/offline-store';

import { useBusinessDate } from '@/workspace/useBusinessDate';
import { usePermission } from '@/workspace/useMember';
import { useStoreQuery } from '@/workspace/useStoreQuery';

import { useWizard } from '../hooks/useWizard';

/** The date to enter after a close: the oldest open balance, or the following day if it was skipped and is older. */
export function useNextBalanceDate(): string | undefined {
  const { detail, openBalances } = useWizard();
  const today = useBusinessDate(detail.station);
  const canStartPastDates = usePermission('manage_balances');
  const followingDate = addDays(detail.businessDate, 1);
  const balanceId = deriveBalanceId(detail.station.id, followingDate);
  const { data: followingBalance } = useStoreQuery({
    queryKey: ['followingBalance', balanceId],
    topics: ['balance'],
    read: (context) => getRecord(context, 'balance', balanceId),
    enabled: canStartPastDates && followingDate < today,
  });

  const dates = openBalances.map((balance) => balance.businessDate);
  if (followingBalance === null) {
    dates.push(followingDate);
  }
  return dates.sort()[0];
}
