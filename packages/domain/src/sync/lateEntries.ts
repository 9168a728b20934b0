import isEqual from 'fast-deep-equal';

import type { BalanceEvent } from '../records/balanceEvent';
import type { PushEntity } from '../records/entityNames';
import { deriveEventId } from '../records/recordIds';
import { buildEvent, type EventScope } from './events';
import { isOpTimeUnknown, type OpContext } from './opContext';

/** A rejected op's id is not stored, so it can recur on another record. */
function deriveLateEntryId({ op }: OpContext): string {
  return deriveEventId(op.id, `late_entry/${op.entity}/${op.recordId}`);
}

function listLateEntries({ records, op }: OpContext): BalanceEvent[] {
  return records
    .listEventsByTarget(op.entity, op.recordId)
    .filter((event) => event.type === 'late_entry');
}

/** Returns the unresolved late entry of the op's record. */
export function findOpenLateEntry(
  context: OpContext,
): BalanceEvent | undefined {
  return listLateEntries(context).find((event) => event.resolvedAt === null);
}

/** Returns the late entry that an earlier delivery of the same op created or updated. */
export function findLateEntryOfOp(
  context: OpContext,
): BalanceEvent | undefined {
  const opId = context.op.id;
  return listLateEntries(context).find(
    (event) =>
      event.lastOpId === opId || event.id === deriveLateEntryId(context),
  );
}

/** Returns false for an edit with other values that was made before event, and so did not decide on it. */
export function isLateEntryDecidedBy(
  context: OpContext,
  event: BalanceEvent,
  payload: unknown,
): boolean {
  return (
    isEqual(payload, event.lateEntry?.payload) ||
    (!isOpTimeUnknown(context) && context.opTime >= event.occurredAt)
  );
}

export function resolveLateEntry(
  { records, serverTime }: OpContext,
  event: BalanceEvent,
): void {
  records.updateFields('balanceEvent', event.id, {
    resolvedAt: event.resolvedAt ?? serverTime.toISOString(),
  });
}

/** Stores the op as the one open late entry of its record. */
export function storeLateEntry(
  context: OpContext,
  entity: PushEntity,
  scope: EventScope,
  lateEntry: NonNullable<BalanceEvent['lateEntry']>,
): void {
  const { records, op, opTime, member } = context;
  if (findLateEntryOfOp(context)) {
    return;
  }
  const openEvent = findOpenLateEntry(context);
  if (openEvent?.createdBy === member.userId) {
    const isNewer =
      op.baseOpId === openEvent.lastOpId || opTime >= openEvent.occurredAt;
    if (!isNewer) {
      return;
    }
    if (openEvent.balanceId === scope.balanceId) {
      records.updateFields('balanceEvent', openEvent.id, {
        ...scope,
        lateEntry,
        occurredAt: opTime,
        updatedAt: opTime,
        lastOpId: op.id,
      });
      return;
    }
  }
  // The replaced event stays in the log with its author's values.
  if (openEvent) {
    resolveLateEntry(context, openEvent);
  }
  records.put(
    'balanceEvent',
    buildEvent(context, deriveLateEntryId(context), {
      ...scope,
      type: 'late_entry',
      targetEntity: entity,
      targetRecordId: op.recordId,
      lateEntry,
      lastOpId: op.id,
    }),
  );
}

/**
 * Handles the deletion, by its author, of a record that exists only as a late
 * entry. Returns false for any other op.
 */
export function withdrawLateEntry(
  context: OpContext,
  entity: PushEntity,
): boolean {
  const { op, records, member } = context;
  if (op.op !== 'delete' || records.get(entity, op.recordId)) {
    return false;
  }
  const ownEvents = listLateEntries(context).filter(
    (event) => event.createdBy === member.userId,
  );
  for (const event of ownEvents) {
    resolveLateEntry(context, event);
  }
  return ownEvents.length > 0;
}
