import isEqual from 'fast-deep-equal';

import { getStoredTotals } from '../../balances/balanceSummary';
import { listUnsavedSteps } from '../../balances/steps';
import type { Balance } from '../../records/balance';
import { BALANCE_STEPS } from '../../records/balanceSteps';
import { balanceEventPayloadSchema } from '../../records/balanceEvent';
import type { PayloadByEntity } from '../../records/entities';
import { storeClosingFigures } from '../closingFigures';
import { buildEvent, getBalanceScope, type EventFields } from '../events';
import { findOpenLateEntry, resolveLateEntry } from '../lateEntries';
import {
  assertPermission,
  assertValidPayload,
  assertValidTransition,
  parsePayload,
  requireRecord,
} from '../opChecks';
import type { OpContext } from '../opContext';
import { OpRejection } from '../opRejection';

type EventPayload = PayloadByEntity['balanceEvent'];
type PayloadOfType<Type> = Extract<EventPayload, { type: Type }>;

function updateStatus(
  { records, opTime, member }: OpContext,
  balance: Balance,
  fields: Partial<Balance>,
): void {
  records.updateFields('balance', balance.id, {
    ...fields,
    updatedAt: opTime,
    updatedBy: member.userId,
  });
}

function assertCurrentClose(balance: Balance, closeEventId: string): void {
  assertValidTransition(
    balance.status === 'closed' && balance.closeEventId === closeEventId,
    `closeEventId ${closeEventId} is not the current close of balance ${balance.id}`,
  );
}

function closeBalance(
  { type, balanceId, cashDeclared, reviewedTotals }: PayloadOfType<'closed'>,
  context: OpContext,
): EventFields {
  const balance = requireRecord(context, 'balance', balanceId);
  assertPermission(context, 'manage_balances', balance.stationId);
  assertValidTransition(
    balance.status !== 'closed',
    `balance ${balanceId} is already closed`,
  );
  const unsavedSteps = listUnsavedSteps(balance);
  if (unsavedSteps.length > 0) {
    throw new OpRejection(
      'steps_incomplete',
      `steps ${unsavedSteps.join(', ')} of balance ${balanceId} are not saved`,
    );
  }
  const totals = storeClosingFigures(balance, context);
  updateStatus(context, balance, {
    status: 'closed',
    currentStep: BALANCE_STEPS.review,
    stepsDone: Object.values(BALANCE_STEPS),
    cashDeclared,
    closeEventId: context.op.recordId,
    closedBy: context.member.userId,
    closedAt: context.opTime,
  });
  return {
    ...getBalanceScope(balance),
    type,
    cashDeclared,
    totals,
    previousTotals: reviewedTotals,
  };
}

function describeClosedBalance(balance: Balance): Omit<EventFields, 'type'> {
  return {
    ...getBalanceScope(balance),
    closeEventId: balance.closeEventId,
    cashDeclared: balance.cashDeclared,
    totals: getStoredTotals(balance),
  };
}

function reopenBalance(
  { type, balanceId, reason, closeEventId }: PayloadOfType<'reopened'>,
  context: OpContext,
): EventFields {
  const balance = requireRecord(context, 'balance', balanceId);
  assertPermission(context, 'manage_balances', balance.stationId);
  assertCurrentClose(balance, closeEventId);
  updateStatus(context, balance, {
    status: 'reopened',
    stepsDone: balance.stepsDone.filter(
      (step) => step !== BALANCE_STEPS.review,
    ),
    reopenReason: reason,
    approvedBy: null,
    approvedAt: null,
  });
  return { ...describeClosedBalance(balance), type, reason };
}

function approveBalance(
  { type, balanceId, closeEventId, reviewedTotals }: PayloadOfType<'approved'>,
  context: OpContext,
): EventFields {
  const balance = requireRecord(context, 'balance', balanceId);
  assertPermission(context, 'approve_balances', balance.stationId);
  assertCurrentClose(balance, closeEventId);
  assertValidTransition(
    reviewedTotals === null ||
      isEqual(reviewedTotals, getStoredTotals(balance)),
    `reviewedTotals differ from the totals of balance ${balanceId}`,
  );
  if (balance.approvedBy === null) {
    updateStatus(context, balance, {
      approvedBy: context.member.userId,
      approvedAt: context.opTime,
    });
  }
  return { ...describeClosedBalance(balance), type };
}

function dismissLateEntry(
  { type, lateEntryEventId }: PayloadOfType<'dismissed'>,
  context: OpContext,
): EventFields {
  const event = requireRecord(context, 'balanceEvent', lateEntryEventId);
  assertPermission(context, 'manage_balances', event.stationId);
  assertValidTransition(
    event.type === 'late_entry',
    `event ${lateEntryEventId} is not a late entry`,
  );
  resolveLateEntry(context, event);
  return {
    stationId: event.stationId,
    balanceId: event.balanceId,
    date: event.date,
    type,
    lateEntryEventId,
  };
}

function applyTransition(
  payload: EventPayload,
  context: OpContext,
): EventFields {
  switch (payload.type) {
    case 'closed':
      return closeBalance(payload, context);
    case 'reopened':
      return reopenBalance(payload, context);
    case 'approved':
      return approveBalance(payload, context);
    case 'dismissed':
      return dismissLateEntry(payload, context);
  }
}

/** Status changes are event inserts, so a stale draft edit cannot change a status. */
export function handleBalanceEventOp(context: OpContext): 'applied' {
  const { op, records } = context;
  assertValidPayload(op.op === 'upsert', 'balanceEvent cannot be deleted');
  const fields = applyTransition(
    parsePayload(balanceEventPayloadSchema, op.payload),
    context,
  );
  assertValidTransition(
    records.get('balanceEvent', op.recordId) === undefined,
    `balanceEvent ${op.recordId} already exists`,
  );
  records.put(
    'balanceEvent',
    buildEvent(context, op.recordId, { ...fields, lastOpId: op.id }),
  );
  const lateEntry = findOpenLateEntry(context);
  if (lateEntry) {
    resolveLateEntry(context, lateEntry);
  }
  return 'applied';
}
