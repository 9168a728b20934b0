import type { BalanceEvent } from '@forecount/domain';
import type { ResolvedEvent } from '@forecount/offline-store';

import type { ComparedTotals } from '@/features/sync/models/describeTotalsChanges';

export interface TimelineItem extends ResolvedEvent {
  /** Set for a close and a recalculation. */
  totals: ComparedTotals | null;
  /** The totals that this event replaced; null for a first close. */
  previousTotals: ComparedTotals | null;
}

function getTotals({
  totals,
  cashDeclared,
}: BalanceEvent): ComparedTotals | null {
  return totals && { ...totals, cashDeclared };
}

/** Takes the events of one balance oldest first, and returns its timeline newest first. */
export function buildTimeline(
  events: readonly ResolvedEvent[],
): TimelineItem[] {
  const items: TimelineItem[] = [];
  let reopenedTotals: ComparedTotals | null = null;
  for (const resolvedEvent of events) {
    const { event } = resolvedEvent;
    const item: TimelineItem = {
      ...resolvedEvent,
      totals: null,
      previousTotals: null,
    };
    if (event.type === 'reopened') {
      reopenedTotals = getTotals(event);
    } else if (event.type === 'closed') {
      item.totals = getTotals(event);
      item.previousTotals = reopenedTotals;
    } else if (event.type === 'recalculated') {
      item.totals = event.totals;
      item.previousTotals = event.previousTotals;
    } else if (event.type === 'dismissed') {
      item.entry =
        events.find((other) => other.event.id === event.lateEntryEventId)
          ?.entry ?? null;
    }
    items.unshift(item);
  }
  return items;
}
