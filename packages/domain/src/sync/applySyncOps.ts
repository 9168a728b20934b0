import type { RecordBatch } from '../records/entities';
import { isPushEntity } from '../records/entityNames';
import { RecordSet } from '../records/recordSet';
import { getBalanceScope } from './events';
import { opHandlers } from './handlers/opHandlers';
import {
  findLateEntryOfOp,
  storeLateEntry,
  withdrawLateEntry,
} from './lateEntries';
import { createOpContext, type OpContext, type PushContext } from './opContext';
import { ClosedBalanceRejection, OpRejection } from './opRejection';
import type { OpResult, SyncOp } from './protocol';

export interface SyncOpsOutcome {
  /** One result per op, in the same order. */
  results: OpResult[];
  /** The final state of every record that the ops created or changed, each once. */
  changes: RecordBatch;
}

function applySyncOp(context: OpContext): OpResult {
  const { op, records } = context;
  if (!isPushEntity(op.entity)) {
    return {
      opId: op.id,
      outcome: 'rejected',
      code: 'invalid_payload',
      message: 'entity cannot be pushed',
    };
  }
  // A device replays its acknowledged ops over rows that can already include them.
  if (
    records.get(op.entity, op.recordId)?.lastOpId === op.id ||
    withdrawLateEntry(context, op.entity)
  ) {
    return { opId: op.id, outcome: 'applied' };
  }
  // A delayed duplicate must not restore an entry that was dismissed or withdrawn.
  if (findLateEntryOfOp(context)?.resolvedAt) {
    return { opId: op.id, outcome: 'rejected', code: 'balance_closed' };
  }
  const { writeCount } = records;
  try {
    return { opId: op.id, outcome: opHandlers[op.entity](context) };
  } catch (error) {
    if (!(error instanceof OpRejection)) {
      throw error;
    }
    records.rollBackTo(writeCount);
    if (error instanceof ClosedBalanceRejection) {
      storeLateEntry(context, op.entity, getBalanceScope(error.balance), {
        cause: 'balance_closed',
        payload: error.payload,
      });
    }
    return {
      opId: op.id,
      outcome: 'rejected',
      code: error.code,
      message: error.message,
    };
  }
}

/**
 * Applies ops in order to state, which loadSyncState returns. It is pure, and
 * runs unchanged on the server and on devices.
 */
export function applySyncOps(
  state: RecordBatch,
  ops: readonly SyncOp[],
  pushContext: PushContext,
): SyncOpsOutcome {
  const records = new RecordSet(state);
  const results = ops.map((op) =>
    applySyncOp(createOpContext(records, op, pushContext)),
  );
  return { results, changes: records.getChanges() };
}
