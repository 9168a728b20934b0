import type { Balance, BalanceTotals } from '../records/balance';
import { createId } from '../records/recordIds';
import type { RecordUpsert } from '../sync/protocol';

type ClosedBalance = Pick<Balance, 'id' | 'closeEventId'>;

function requireCloseEventId({ id, closeEventId }: ClosedBalance): string {
  if (closeEventId === null) {
    throw new Error(`balance ${id} has no closeEventId`);
  }
  return closeEventId;
}

export function buildReopenEdit(
  balance: ClosedBalance,
  reason: string,
): RecordUpsert<'balanceEvent'> {
  return {
    entity: 'balanceEvent',
    op: 'upsert',
    recordId: createId(),
    payload: {
      type: 'reopened',
      balanceId: balance.id,
      closeEventId: requireCloseEventId(balance),
      reason,
    },
  };
}

/** The approval is rejected if the balance's totals no longer equal reviewedTotals. */
export function buildApprovalEdit(
  balance: ClosedBalance,
  reviewedTotals: BalanceTotals,
): RecordUpsert<'balanceEvent'> {
  return {
    entity: 'balanceEvent',
    op: 'upsert',
    recordId: createId(),
    payload: {
      type: 'approved',
      balanceId: balance.id,
      closeEventId: requireCloseEventId(balance),
      reviewedTotals,
    },
  };
}
