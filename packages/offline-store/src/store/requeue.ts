import { createId } from '@forecount/domain';
import { and, eq, gte, inArray, ne, or, sql } from 'drizzle-orm';

import { photos, syncOps } from '../database/schema';
import { getResendCutoff } from './opQueue';
import { updatePhotoStates } from './photoQueue';
import type { Transaction } from './transaction';

/** Balance upserts never conflict, so a resent amount would overwrite a later one that was pushed first. */
async function removeOutdatedCashDeclarations({
  db,
}: Transaction): Promise<void> {
  const hasLaterDeclaration = sql`exists (
    select 1 from ${syncOps} later
    where later.record_id = ${syncOps.recordId}
      and later.sequence > ${syncOps.sequence}
      and later.state = 'pending'
      and later.payload ->> 'cashDeclared' is not null
  )`;
  await db
    .update(syncOps)
    .set({ payload: sql`json_remove(${syncOps.payload}, '$.cashDeclared')` })
    .where(
      and(
        eq(syncOps.state, 'pending'),
        eq(syncOps.entity, 'balance'),
        hasLaterDeclaration,
      ),
    );
}

/** A deletion that was pushed before the resent creation of its record must run again after it. */
async function renewDeletionIds({ db }: Transaction): Promise<void> {
  const isLatestOp = sql`not exists (
    select 1 from ${syncOps} later
    where later.record_id = ${syncOps.recordId} and later.sequence > ${syncOps.sequence}
  )`;
  const deletions = await db
    .select({ id: syncOps.id })
    .from(syncOps)
    .where(
      and(
        eq(syncOps.state, 'acknowledged'),
        eq(syncOps.op, 'delete'),
        ne(syncOps.entity, 'balance'),
        isLatestOp,
      ),
    );
  for (const { id } of deletions) {
    await db.update(syncOps).set({ id: createId() }).where(eq(syncOps.id, id));
  }
}

/** Queues again the ops and photos that a restored server can have lost. */
export async function requeueRecentWork(tx: Transaction): Promise<void> {
  await renewDeletionIds(tx);
  const cutoff = getResendCutoff(tx);
  const isAcknowledged = inArray(syncOps.state, ['acknowledged', 'settled']);
  // A push precedes the pull that reports the restore, so its ops can lack their lost parents.
  const hasMissingParent = inArray(syncOps.code, [
    'not_found',
    'steps_incomplete',
  ]);
  await tx.db
    .update(syncOps)
    .set({ state: 'pending', code: null, answeredAt: null })
    .where(
      and(
        gte(syncOps.answeredAt, cutoff),
        or(isAcknowledged, hasMissingParent),
      ),
    );
  await removeOutdatedCashDeclarations(tx);
  await updatePhotoStates(
    tx,
    gte(photos.answeredAt, cutoff),
    'uploaded',
    'pending',
  );
  tx.changedTopics.add('syncOp');
}
