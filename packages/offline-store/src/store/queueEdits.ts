import {
  createId,
  groupItems,
  loadSyncState,
  RecordSet,
  type RecordEdit,
  type RecordMetadata,
} from '@forecount/domain';

import { isInList } from '../database/columns';
import { insertRows } from '../database/insertRows';
import { syncOps, type NewQueuedOp, type QueuedOp } from '../database/schema';
import { getOwnMembership } from '../queries/getOwnMembership';
import { getEntryId } from './entryCounts';
import { EditRejectedError } from './errors';
import { predictOutcome, storeLocalChanges } from './localChanges';
import { queuePhotos } from './photoQueue';
import type { Transaction } from './transaction';

type EarlierOp = Pick<QueuedOp, 'id' | 'recordId' | 'state'>;

function buildOp(edit: RecordEdit, createdAt: string): NewQueuedOp {
  return {
    id: createId(),
    entity: edit.entity,
    recordId: edit.recordId,
    op: edit.op,
    payload: edit.op === 'upsert' ? edit.payload : {},
    createdAt,
    baseOpId: null,
    entryId: getEntryId(edit),
    state: 'pending',
    attempts: 0,
  };
}

/** earlierOps are this device's ops on the record, oldest first. */
function chooseBaseOpId(
  formBaseOpId: RecordEdit['baseOpId'],
  storedRecord: RecordMetadata | undefined,
  earlierOps: readonly EarlierOp[],
): string | null {
  const queuedOp = earlierOps.filter((op) => op.state === 'pending').at(-1);
  if (queuedOp) {
    return queuedOp.id;
  }
  if (!storedRecord) {
    return formBaseOpId ?? null;
  }
  // Queries hide tombstones, so a form that opened on one reports no record.
  const hasOpenedOnTombstone =
    formBaseOpId === null && storedRecord.deletedAt !== null;
  const isLastOpLocal = earlierOps.some(
    (op) => op.id === storedRecord.lastOpId,
  );
  return formBaseOpId === undefined || hasOpenedOnTombstone || isLastOpLocal
    ? storedRecord.lastOpId
    : formBaseOpId;
}

/** Sets the baseOpId of each op; ops[index] was built from edits[index]. */
async function assignBaseOpIds(
  { db }: Transaction,
  ops: readonly NewQueuedOp[],
  edits: readonly RecordEdit[],
  storedRecords: RecordSet,
): Promise<void> {
  const storedOps: EarlierOp[] = await db
    .select({
      id: syncOps.id,
      recordId: syncOps.recordId,
      state: syncOps.state,
    })
    .from(syncOps)
    .where(
      isInList(
        syncOps.recordId,
        ops.map((op) => op.recordId),
      ),
    )
    .orderBy(syncOps.sequence);
  const opsByRecordId = groupItems(storedOps, (op) => op.recordId);
  for (const [index, op] of ops.entries()) {
    const earlierOps = opsByRecordId.get(op.recordId) ?? [];
    op.baseOpId = chooseBaseOpId(
      edits[index]?.baseOpId,
      storedRecords.get(op.entity, op.recordId),
      earlierOps,
    );
    opsByRecordId.set(op.recordId, [...earlierOps, op]);
  }
}

/** Applies edits to the local rows and queues their ops, or throws an EditRejectedError. */
export async function queueEdits(
  tx: Transaction,
  edits: readonly RecordEdit[],
): Promise<void> {
  const [firstEdit] = edits;
  if (!firstEdit) {
    return;
  }
  const member = await getOwnMembership(tx);
  if (!member) {
    throw new EditRejectedError(
      'forbidden',
      firstEdit,
      `user ${tx.userId} has no active membership`,
    );
  }
  const createdAt = new Date(tx.clock.getDeviceTime()).toISOString();
  const ops = edits.map((edit) => buildOp(edit, createdAt));
  const state = await loadSyncState(tx.reader, ops);
  await assignBaseOpIds(tx, ops, edits, new RecordSet(state));

  const { results, changes } = predictOutcome(tx, member, state, ops);
  for (const [index, op] of ops.entries()) {
    const result = results[index];
    if (result?.code) {
      throw new EditRejectedError(result.code, op, result.message);
    }
  }
  await storeLocalChanges(tx, changes);
  await insertRows(tx, syncOps, ops);
  await queuePhotos(tx, ops);
  tx.changedTopics.add('syncOp');
}
