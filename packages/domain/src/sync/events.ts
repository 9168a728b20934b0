import type { BalanceEvent } from '../records/balanceEvent';
import { deriveEventId } from '../records/recordIds';
import { buildDerivedMetadata, type OpContext } from './opContext';

/** The station, balance and business date that an event is about. */
export type EventScope = Pick<BalanceEvent, 'stationId' | 'balanceId' | 'date'>;

export type EventFields = EventScope &
  Pick<BalanceEvent, 'type'> &
  Partial<BalanceEvent>;

export function getBalanceScope(balance: {
  id: string;
  stationId: string;
  businessDate: string;
}): EventScope {
  return {
    stationId: balance.stationId,
    balanceId: balance.id,
    date: balance.businessDate,
  };
}

export function buildEvent(
  context: OpContext,
  id: string,
  fields: EventFields,
): BalanceEvent {
  return {
    ...buildDerivedMetadata(context, id),
    occurredAt: context.opTime,
    reason: null,
    cashDeclared: null,
    closeEventId: null,
    lateEntryEventId: null,
    totals: null,
    previousTotals: null,
    targetEntity: null,
    targetRecordId: null,
    conflict: null,
    lateEntry: null,
    resolvedAt: null,
    ...fields,
  };
}

/** Appends an event that the op causes. eventKey is unique among the events of one op. */
export function appendDerivedEvent(
  context: OpContext,
  eventKey: string,
  fields: EventFields,
): void {
  context.records.put(
    'balanceEvent',
    buildEvent(context, deriveEventId(context.op.id, eventKey), fields),
  );
}
