import { listBalancesToReopen, sortLateEntries } from '@forecount/domain';
import { and, eq } from 'drizzle-orm';

import { balanceEvents, isOpenLateEntry } from '../database/schema';
import type { QueryContext } from './queryContext';
import { resolveEvents, type ResolvedEvent } from './resolveEvents';

export interface LateEntryFilter {
  stationId?: string;
  date?: string;
}

export interface LateEntry extends ResolvedEvent {
  /** The business dates of the closed balances that applying the entry reopens. */
  datesToReopen: string[];
}

/** Lists the open late entries, in the order in which to apply them. */
export async function listLateEntries(
  context: QueryContext,
  { stationId, date }: LateEntryFilter = {},
): Promise<LateEntry[]> {
  const events = await context.db
    .select()
    .from(balanceEvents)
    .where(
      and(
        isOpenLateEntry,
        stationId ? eq(balanceEvents.stationId, stationId) : undefined,
        date ? eq(balanceEvents.date, date) : undefined,
      ),
    );
  const lateEntries: LateEntry[] = [];
  for (const resolvedEvent of await resolveEvents(
    context,
    sortLateEntries(events),
  )) {
    const balances = await listBalancesToReopen(
      context.reader,
      resolvedEvent.event,
    );
    lateEntries.push({
      ...resolvedEvent,
      datesToReopen: balances.map(({ businessDate }) => businessDate),
    });
  }
  return lateEntries;
}
