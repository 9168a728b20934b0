import type { BalanceEvent } from '@forecount/domain';

import {
  loadEntryResolver,
  type EntryEdit,
  type ResolvedEntry,
} from './entryResolver';
import type { QueryContext } from './queryContext';

export interface ResolvedEvent {
  event: BalanceEvent;
  /** The late entry, or the edit that won a conflict. Null for other event types. */
  entry: ResolvedEntry | null;
  /** The edit that lost a conflict. */
  losingEntry: ResolvedEntry | null;
}

/** Lists the edit of a late entry, or the winning then the losing edit of a conflict. */
function listEventEdits(event: BalanceEvent): EntryEdit[] {
  const { targetEntity, targetRecordId, conflict, lateEntry, stationId, date } =
    event;
  if (targetEntity === null || targetRecordId === null) {
    return [];
  }
  const versions = conflict ? [conflict.winner, conflict.loser] : [lateEntry];
  return versions
    .filter((version) => version !== null)
    .map(({ payload }) => ({
      entity: targetEntity,
      recordId: targetRecordId,
      payload,
      scope: { stationId, date },
    }));
}

export async function resolveEvents(
  context: QueryContext,
  events: readonly BalanceEvent[],
): Promise<ResolvedEvent[]> {
  const resolveEntry = await loadEntryResolver(
    context,
    events.flatMap(listEventEdits),
  );
  return events.map((event) => {
    const [entry = null, losingEntry = null] =
      listEventEdits(event).map(resolveEntry);
    return { event, entry, losingEntry };
  });
}
