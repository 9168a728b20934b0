import { and, eq } from 'drizzle-orm';

import { balanceEvents } from '../database/schema';
import type { QueryContext } from './queryContext';
import { resolveEvents, type ResolvedEvent } from './resolveEvents';

/** Lists the events of one station and business date, oldest first. */
export async function listBalanceEvents(
  context: QueryContext,
  stationId: string,
  date: string,
): Promise<ResolvedEvent[]> {
  const events = await context.db
    .select()
    .from(balanceEvents)
    .where(
      and(eq(balanceEvents.stationId, stationId), eq(balanceEvents.date, date)),
    )
    .orderBy(balanceEvents.occurredAt, balanceEvents.id);
  return resolveEvents(context, events);
}
