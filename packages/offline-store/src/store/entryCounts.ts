import type { RecordEdit } from '@forecount/domain';
import { sql } from 'drizzle-orm';

import type { DatabaseSession } from '../database/Database';
import { photos, syncOps } from '../database/schema';
import {
  isListedFailedOp,
  isListedFailedPhoto,
} from '../queries/listFailedOps';

export interface EntryCounts {
  pendingCount: number;
  failedCount: number;
}

/** Returns the id of what a user counts as one entry, or null for wizard progress. */
export function getEntryId(edit: RecordEdit): string | null {
  if (edit.op === 'delete') {
    return edit.recordId;
  }
  switch (edit.entity) {
    case 'balance':
      return typeof edit.payload.cashDeclared === 'number'
        ? edit.recordId
        : null;
    case 'balanceEvent':
      return edit.payload.type === 'closed'
        ? edit.payload.balanceId
        : edit.recordId;
    case 'stockCost':
      return edit.payload.stockReceiptId ?? edit.recordId;
    default:
      return edit.recordId;
  }
}

export async function countEntries({
  db,
}: DatabaseSession): Promise<EntryCounts> {
  const [unsentRowCount, unsentEntryCount, failedCount] = await db.get<
    [number, number, number]
  >(sql`
    select
      count(*),
      count(distinct entry_id),
      (select count(*) from ${syncOps} where ${isListedFailedOp}) + (
        select count(*) from ${photos}
        join ${syncOps} on ${syncOps.id} = ${photos.opId}
        where ${isListedFailedPhoto}
      )
    from (
      select entry_id from ${syncOps} where state = 'pending'
      union all
      select entry_id from ${photos} where state = 'pending'
    )`);
  // Wizard progress alone counts as 1, so that 0 always means that everything was sent.
  const pendingCount = unsentRowCount === 0 ? 0 : Math.max(unsentEntryCount, 1);
  return { pendingCount, failedCount };
}
