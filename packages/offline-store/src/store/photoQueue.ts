import { and, eq, sql, type SQL } from 'drizzle-orm';

import {
  photos,
  syncOps,
  type NewQueuedOp,
  type PhotoState,
} from '../database/schema';
import type { QueryContext } from '../queries/queryContext';
import type { Transaction } from './transaction';

export interface PendingPhoto {
  id: string;
  stationId: string;
  /** While true, the photo's station can be unknown to the server. */
  isOpPending: boolean;
}

async function findStationId(
  { reader }: Transaction,
  op: NewQueuedOp,
): Promise<string | null> {
  const [record] = await reader.findRecords(op.entity, {
    type: 'ids',
    ids: [op.recordId],
  });
  return record && 'stationId' in record ? record.stationId : null;
}

/** Queues the upload of each local file that ops name and that the server does not have. */
export async function queuePhotos(
  tx: Transaction,
  ops: readonly NewQueuedOp[],
): Promise<void> {
  for (const op of ops) {
    const id = op.payload.receiptPhotoId;
    if (typeof id !== 'string' || !(await tx.photoFiles.hasPhoto(id))) {
      continue;
    }
    const stationId = await findStationId(tx, op);
    await tx.db
      .insert(photos)
      .values({
        id,
        stationId,
        state: 'pending',
        opId: op.id,
        entryId: op.entryId,
      })
      .onConflictDoUpdate({
        target: photos.id,
        set: { state: 'pending', opId: op.id },
        setWhere: sql`${photos.state} in ('pending', 'failed')`,
      });
    tx.changedTopics.add('photoUpload');
  }
}

export async function listPendingPhotos({
  db,
}: QueryContext): Promise<PendingPhoto[]> {
  const rows = await db
    .select({
      id: photos.id,
      stationId: photos.stationId,
      opState: syncOps.state,
    })
    .from(photos)
    .leftJoin(syncOps, eq(syncOps.id, photos.opId))
    .where(eq(photos.state, 'pending'));
  return rows.flatMap(({ id, stationId, opState }) =>
    stationId === null
      ? []
      : [{ id, stationId, isOpPending: opState === 'pending' }],
  );
}

/** Moves the photos that match condition from fromState to toState. */
export async function updatePhotoStates(
  tx: Transaction,
  condition: SQL,
  fromState: PhotoState,
  toState: PhotoState,
): Promise<void> {
  const answeredAt =
    toState === 'pending' ? null : tx.clock.getTime().toISOString();
  await tx.db
    .update(photos)
    .set({ state: toState, answeredAt })
    .where(and(condition, eq(photos.state, fromState)));
  tx.changedTopics.add('photoUpload').add('syncOp');
}

/** Records that the server has the photo, so that an edit of its entry does not upload it. */
export async function markPhotoDownloaded(
  { db }: Transaction,
  id: string,
): Promise<void> {
  await db
    .insert(photos)
    .values({ id, state: 'downloaded' })
    .onConflictDoNothing();
}
