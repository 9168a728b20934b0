import { and, eq, sql } from 'drizzle-orm';

import { syncOps } from '../database/schema';
import { getLocalValue } from '../queries/getLocalValue';
import { storeLocalValue } from './localValues';
import type { Transaction } from './transaction';

const USER_ID_KEY = 'userId';

/**
 * A user who was lost in a server restore returns with a new id. Their shift ops
 * must name it, because the server refuses a clerk's op on another user's shift.
 */
export async function applyUserIdChange(tx: Transaction): Promise<void> {
  const previousUserId = await getLocalValue(tx, USER_ID_KEY);
  if (previousUserId === tx.userId) {
    return;
  }
  await tx.db
    .update(syncOps)
    .set({
      payload: sql`json_set(${syncOps.payload}, '$.userId', ${tx.userId})`,
    })
    .where(
      and(
        eq(syncOps.entity, 'shift'),
        sql`${syncOps.payload} ->> 'userId' = ${previousUserId}`,
      ),
    );
  await storeLocalValue(tx, USER_ID_KEY, tx.userId);
}
