import { and, desc, eq, gte, inArray, or, sql } from 'drizzle-orm';

import { balanceEvents, localValues } from '../database/schema';
import { storeLocalValue } from '../store/localValues';
import type { OfflineStore } from '../store/OfflineStore';
import type { QueryContext } from './queryContext';
import { resolveEvents, type ResolvedEvent } from './resolveEvents';

const NOTICE_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;
const DISMISSAL_KEY_PREFIX = 'dismissedNotice/';

const { id, type, occurredAt, createdBy, conflict, totals, previousTotals } =
  balanceEvents;

const hasChangedTotals = sql`exists (
  select 1 from json_each(${previousTotals}) reviewed
  where reviewed.value <> json_extract(${totals}, reviewed.fullkey)
)`;

const isNotDismissed = sql`not exists (
  select 1 from ${localValues} where ${localValues.key} = ${DISMISSAL_KEY_PREFIX} || ${id}
)`;

/**
 * Lists what the user must be told, newest first: merges of their edits, and
 * their closes whose totals differ from those that they reviewed.
 */
export async function listSyncNotices(
  context: QueryContext,
  now: Date,
): Promise<ResolvedEvent[]> {
  const { db, userId } = context;
  const isEditor = sql`${userId} in (
    json_extract(${conflict}, '$.winner.userId'), json_extract(${conflict}, '$.loser.userId')
  )`;
  const events = await db
    .select()
    .from(balanceEvents)
    .where(
      and(
        inArray(type, ['conflict', 'closed']),
        gte(
          occurredAt,
          new Date(now.getTime() - NOTICE_LIFETIME_MS).toISOString(),
        ),
        or(isEditor, and(eq(createdBy, userId), hasChangedTotals)),
        isNotDismissed,
      ),
    )
    .orderBy(desc(occurredAt), id);
  return resolveEvents(context, events);
}

/** Hides notices on this device. Their events stay in the balance's timeline. */
export function dismissSyncNotices(
  store: OfflineStore,
  eventIds: readonly string[],
): Promise<void> {
  return store.write(async (tx) => {
    for (const eventId of eventIds) {
      await storeLocalValue(tx, DISMISSAL_KEY_PREFIX + eventId, true);
    }
  });
}
