import { desc, eq, sql } from 'drizzle-orm';

import {
  photos,
  syncOps,
  type OpFailureCode,
  type QueuedOp,
} from '../database/schema';
import type { QueryContext } from './queryContext';

export interface FailedOp extends Pick<
  QueuedOp,
  'entity' | 'recordId' | 'op' | 'payload' | 'createdAt'
> {
  /** The argument of retryFailedOp and discardFailedOp. */
  id: string;
  /** With "photo_rejected", the entry is on the server and only its photo is not. */
  code: OpFailureCode | 'photo_rejected';
}

/** Only a record's latest op is listed. */
export const isListedFailedOp = sql`${syncOps.state} = 'failed' and not exists (
  select 1 from ${syncOps} later
  where later.record_id = ${syncOps.recordId} and later.sequence > ${syncOps.sequence}
)`;

/** A photo of a rejected op is not listed a second time. It needs a join with syncOps. */
export const isListedFailedPhoto = sql`${photos.state} = 'failed' and ${syncOps.state} <> 'failed'`;

/** Lists the entries that the server refused, newest first. */
export async function listFailedOps({ db }: QueryContext): Promise<FailedOp[]> {
  const { sequence, entity, recordId, op, payload, createdAt } = syncOps;
  const opFields = { sequence, entity, recordId, op, payload, createdAt };
  const failedPhotos = db
    .select({
      ...opFields,
      id: photos.id,
      code: sql<FailedOp['code']>`'photo_rejected'`,
    })
    .from(photos)
    .innerJoin(syncOps, eq(syncOps.id, photos.opId))
    .where(isListedFailedPhoto);
  return db
    .select({
      ...opFields,
      id: syncOps.id,
      code: sql<FailedOp['code']>`${syncOps.code}`,
    })
    .from(syncOps)
    .where(isListedFailedOp)
    .unionAll(failedPhotos)
    .orderBy(desc(sequence));
}
