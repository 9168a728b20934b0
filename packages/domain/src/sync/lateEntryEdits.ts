import { buildBalanceEdit, listUnsavedSteps } from '../balances/steps';
import { buildReopenEdit } from '../balances/transitionEdits';
import { sortByKey } from '../collections';
import type { Balance } from '../records/balance';
import type { BalanceEvent } from '../records/balanceEvent';
import { PUSH_ENTITIES, type PushEntity } from '../records/entityNames';
import { createId } from '../records/recordIds';
import type { RecordEdit } from './protocol';
import type { RecordReader } from './recordReader';

/** Each entity comes after those that it refers to. */
const DEPENDENCY_ORDER = [
  ...new Set<PushEntity | null>([
    'station',
    'product',
    'priceChange',
    'nozzle',
    'tank',
    'customer',
    'balance',
    'shift',
    ...PUSH_ENTITIES,
  ]),
];

/** Upserts go parents first, then deletions children first, then status changes. */
function getApplyRank({ targetEntity, lateEntry }: BalanceEvent): number {
  const lastRank = DEPENDENCY_ORDER.length * 2;
  if (targetEntity === 'balanceEvent') {
    return lastRank;
  }
  const index = DEPENDENCY_ORDER.indexOf(targetEntity);
  return lateEntry?.payload ? index : lastRank - 1 - index;
}

/** Returns late entries in an order in which each finds the records that it depends on. */
export function sortLateEntries(
  events: readonly BalanceEvent[],
): BalanceEvent[] {
  return sortByKey(
    events,
    (event) => `${event.occurredAt}/${event.lastOpId}`,
  ).sort((first, second) => getApplyRank(first) - getApplyRank(second));
}

export function buildDismissalEdit(event: BalanceEvent): RecordEdit {
  return {
    entity: 'balanceEvent',
    op: 'upsert',
    recordId: createId(),
    payload: {
      type: 'dismissed',
      balanceId: event.balanceId,
      lateEntryEventId: event.id,
    },
  };
}

function isTransition(
  event: BalanceEvent,
  type: 'closed' | 'reopened',
): boolean {
  return (
    event.targetEntity === 'balanceEvent' &&
    event.lateEntry?.payload?.type === type
  );
}

/** Returns the balance that holds the entry of event when it is dated date. */
async function findEntryBalance(
  reader: RecordReader,
  { stationId, targetEntity }: BalanceEvent,
  date: string,
): Promise<Balance | undefined> {
  // A stock receipt belongs to the first balance on or after its date.
  const toDate = targetEntity === 'stockReceipt' ? null : date;
  const balances = await reader.findRecords('balance', {
    type: 'dates',
    stationId,
    fromDate: date,
    toDate,
  });
  return sortByKey(balances, (balance) => balance.businessDate).find(
    (balance) => balance.deletedAt === null,
  );
}

/** An expense or a stock receipt that changes date leaves one balance and enters another. */
async function listEntryDates(
  reader: RecordReader,
  event: BalanceEvent,
): Promise<string[]> {
  const { targetEntity, targetRecordId, lateEntry } = event;
  const canChangeDate =
    targetEntity === 'expense' || targetEntity === 'stockReceipt';
  if (!canChangeDate || targetRecordId === null) {
    return event.date === null ? [] : [event.date];
  }
  const [record] = await reader.findRecords(targetEntity, {
    type: 'ids',
    ids: [targetRecordId],
  });
  return [
    record?.deletedAt === null && record.date,
    lateEntry?.payload?.date,
  ].filter((date) => typeof date === 'string');
}

/** Lists the closed balances that prevent a late entry from being applied. */
export async function listBalancesToReopen(
  reader: RecordReader,
  event: BalanceEvent,
): Promise<Balance[]> {
  if (event.targetEntity === 'balanceEvent' && !isTransition(event, 'closed')) {
    return [];
  }
  const balancesById = new Map<string, Balance>();
  for (const date of await listEntryDates(reader, event)) {
    const balance = await findEntryBalance(reader, event, date);
    if (balance?.status === 'closed') {
      balancesById.set(balance.id, balance);
    }
  }
  return [...balancesById.values()];
}

/** The server drops a removed member's wizard progress, so their balance or its steps can be missing. */
function buildProgressEdits(
  event: BalanceEvent,
  balance: Balance | undefined,
): RecordEdit[] {
  const { stationId, date, lateEntry } = event;
  if (date === null) {
    return [];
  }
  if (isTransition(event, 'closed')) {
    return listUnsavedSteps(balance ?? { stepsDone: [] }).map((savedStep) =>
      buildBalanceEdit(stationId, date, { savedStep }),
    );
  }
  return !balance && lateEntry?.payload?.balanceId
    ? [buildBalanceEdit(stationId, date)]
    : [];
}

/**
 * Builds the edits that apply a late entry under its original record id, after
 * reopening or starting its balance. Returns none when it is already resolved.
 */
export async function buildLateEntryEdits(
  reader: RecordReader,
  eventId: string,
  reopenReason: string,
): Promise<RecordEdit[]> {
  const [event] = await reader.findRecords('balanceEvent', {
    type: 'ids',
    ids: [eventId],
  });
  if (!event?.lateEntry || event.resolvedAt !== null) {
    return [];
  }
  const { targetEntity: entity, targetRecordId: recordId, date } = event;
  const { payload } = event.lateEntry;
  const balance =
    date === null ? undefined : await findEntryBalance(reader, event, date);
  if (isTransition(event, 'reopened') && balance?.status !== 'closed') {
    return [buildDismissalEdit(event)];
  }
  const closedBalances = await listBalancesToReopen(reader, event);
  const change = payload ? { op: 'upsert', payload } : { op: 'delete' };
  // The payload is validated when the edit is applied.
  const edit = { entity, recordId, ...change } as RecordEdit;
  // Discarding a draft is the one edit that does not resolve its own late entry.
  const isDiscard = entity === 'balance' && payload === null;
  return [
    ...closedBalances.map((closedBalance) =>
      buildReopenEdit(closedBalance, reopenReason),
    ),
    ...buildProgressEdits(event, balance),
    edit,
    ...(isDiscard ? [buildDismissalEdit(event)] : []),
  ];
}
