import type { Balance } from '../records/balance';
import type { OpContext } from './opContext';

/**
 * Records that the op's author saved an entry on balance. A discarded draft
 * returns, and adopts the standalone expenses of its date.
 */
export function registerParticipation(
  { records, member }: OpContext,
  balance: Balance,
): void {
  if (balance.status !== 'draft') {
    return;
  }
  records.updateFields('balance', balance.id, {
    deletedAt: null,
    participantIds: [...new Set([...balance.participantIds, member.userId])],
  });
  for (const expense of records.listByDate(
    'expense',
    balance.stationId,
    balance.businessDate,
  )) {
    if (expense.balanceId === null) {
      records.updateFields('expense', expense.id, { balanceId: balance.id });
    }
  }
}
