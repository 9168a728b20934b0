import { groupItems } from '../collections';
import type { RecordBatch } from '../records/entities';
import type { SyncOpsOutcome } from './applySyncOps';
import type { OpResult, SyncOp } from './protocol';

/**
 * Lists the ops whose late entry now holds a later edit. Their rejection is
 * final: a repeated delivery would otherwise bring back the outdated values.
 */
function listReplacedOpIds(
  state: RecordBatch,
  ops: readonly SyncOp[],
  changes: RecordBatch,
): string[] {
  const storedOpIdsByEventId = new Map(
    (state.balanceEvent ?? []).map(({ id, lastOpId }) => [id, lastOpId]),
  );
  const opsByRecordId = groupItems(ops, (op) => op.recordId);
  return (changes.balanceEvent ?? []).flatMap((event) => {
    if (event.type !== 'late_entry' || event.targetRecordId === null) {
      return [];
    }
    const opIds = [
      storedOpIdsByEventId.get(event.id),
      ...(opsByRecordId.get(event.targetRecordId) ?? []).map(({ id }) => id),
    ];
    return opIds
      .slice(0, opIds.indexOf(event.lastOpId))
      .flatMap((id) => id ?? []);
  });
}

/**
 * Lists the results that a server stores and returns for a repeated op. Other
 * rejections are left out, because the op can succeed once their cause is gone.
 */
export function listFinalResults(
  state: RecordBatch,
  ops: readonly SyncOp[],
  { results, changes }: SyncOpsOutcome,
): OpResult[] {
  const acceptedResults = results.filter(
    ({ outcome }) => outcome !== 'rejected',
  );
  const acceptedOpIds = new Set(acceptedResults.map(({ opId }) => opId));
  const finalRejections = listReplacedOpIds(state, ops, changes)
    .filter((opId) => !acceptedOpIds.has(opId))
    .map((opId): OpResult => ({
      opId,
      outcome: 'rejected',
      code: 'balance_closed',
    }));
  return [...acceptedResults, ...finalRejections];
}
