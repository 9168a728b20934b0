import type { Balance } from '../records/balance';
import { createId } from '../records/recordIds';
import type { RecordUpsert } from '../sync/protocol';
import { getStoredTotals } from './balanceSummary';

function requireCloseEventId({ id, closeEventId }: Balance): string {
  if (closeEventId === null) {
    throw new Error(`balance ${id} has no closeEventId`);
  }
  return closeEventId;
}

export function buildReopenEdit(
  balance: Balance,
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

/** balance is the record that the owner saw: the approval is rejected if its totals have changed. */
export function buildApprovalEdit(
  balance: Balance,
): RecordUpsert<'balanceEvent'> {
  return {
    entity: 'balanceEvent',
    op: 'upsert',
    recordId: createId(),
    payload: {
      type: 'approved',
      balanceId: balance.id,
      closeEventId: requireCloseEventId(balance),
      reviewedTotals: getStoredTotals(balance),
    },
  };
}
