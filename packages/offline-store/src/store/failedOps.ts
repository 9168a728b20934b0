import { groupItems, type RecordEdit } from '@forecount/domain';
import { and, eq, exists, gt, isNotNull, ne } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { insertRows } from '../database/insertRows';
import {
  balanceEvents,
  photos,
  syncOps,
  type QueuedOp,
} from '../database/schema';
import { updatePhotoStates } from './photoQueue';
import { queueEdits } from './queueEdits';
import type { Transaction } from './transaction';

const isFailed = eq(syncOps.state, 'failed');

/** Deletes each failed op whose record has a later op that the server has processed. */
export async function clearReplacedFailures({
  db,
}: Transaction): Promise<void> {
  const laterOps = alias(syncOps, 'later_ops');
  const processedLaterOps = db
    .select({ id: laterOps.id })
    .from(laterOps)
    .where(
      and(
        eq(laterOps.recordId, syncOps.recordId),
        gt(laterOps.sequence, syncOps.sequence),
        ne(laterOps.state, 'pending'),
      ),
    );
  await db.delete(syncOps).where(and(isFailed, exists(processedLaterOps)));
}

/** A delayed duplicate can apply a rejected op, which must then be resent after a restore. */
async function settleAppliedOps(
  tx: Transaction,
  ops: readonly QueuedOp[],
): Promise<void> {
  for (const [entity, entityOps] of groupItems(ops, (op) => op.entity)) {
    const records = await tx.reader.findRecords(entity, {
      type: 'ids',
      ids: entityOps.map(({ recordId }) => recordId),
    });
    const appliedOpIds = new Set(records.map(({ lastOpId }) => lastOpId));
    const settledOps = entityOps
      .filter(({ id }) => appliedOpIds.has(id))
      .map((op): QueuedOp => ({ ...op, state: 'settled', code: null }));
    await insertRows(tx, syncOps, settledOps);
  }
}

/** Clears each failed op whose late entry is resolved. Call it on the server's rows only. */
export async function clearResolvedFailures(tx: Transaction): Promise<void> {
  const resolvedLateEntries = tx.db
    .select({ id: balanceEvents.id })
    .from(balanceEvents)
    .where(
      and(
        eq(balanceEvents.targetRecordId, syncOps.recordId),
        eq(balanceEvents.lastOpId, syncOps.id),
        isNotNull(balanceEvents.resolvedAt),
      ),
    );
  const clearedOps = await tx.db
    .delete(syncOps)
    .where(and(isFailed, exists(resolvedLateEntries)))
    .returning();
  await settleAppliedOps(tx, clearedOps);
  tx.changedTopics.add('syncOp');
}

/** id is the id of a FailedOp, which names an op or a photo. */
export async function discardFailure(
  tx: Transaction,
  id: string,
): Promise<void> {
  await tx.db.delete(syncOps).where(and(eq(syncOps.id, id), isFailed));
  await tx.db
    .delete(photos)
    .where(and(eq(photos.id, id), eq(photos.state, 'failed')));
  tx.changedTopics.add('syncOp');
}

/** Queues a failed entry again. It keeps its recordId, so it cannot count twice. */
export async function retryFailure(tx: Transaction, id: string): Promise<void> {
  const [failedOp] = await tx.db
    .select()
    .from(syncOps)
    .where(and(eq(syncOps.id, id), isFailed));
  if (!failedOp) {
    await updatePhotoStates(tx, eq(photos.id, id), 'failed', 'pending');
    return;
  }
  const { entity, recordId, op, payload, baseOpId } = failedOp;
  await discardFailure(tx, id);
  await queueEdits(tx, [
    { entity, recordId, op, payload, baseOpId } as RecordEdit,
  ]);
}
