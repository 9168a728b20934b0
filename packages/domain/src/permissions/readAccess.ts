import type { Balance } from '../records/balance';
import type { BalanceEvent } from '../records/balanceEvent';
import type { RecordByEntity } from '../records/entities';
import type { Entity } from '../records/entityNames';
import type { Expense } from '../records/expense';
import { canAccessStation, hasPermission, type Member } from './roles';

/** The fields of a balance that decide who reads it. */
export type BalanceAccess = Pick<
  Balance,
  'stationId' | 'status' | 'participantIds'
>;

export interface ReadContext {
  member: Member;
  /** The balances that the checked records name. It is consulted only for a clerk. */
  balancesById: ReadonlyMap<string, BalanceAccess>;
}

export function canReadBalance(
  member: Member,
  balance: BalanceAccess,
): boolean {
  return (
    canAccessStation(member, balance.stationId) &&
    (hasPermission(member, 'read_all_balances') ||
      balance.status === 'draft' ||
      balance.participantIds.includes(member.userId))
  );
}

/** A manager reads the owners and everyone who shares a station; a clerk only themselves. */
export function canReadMembership(member: Member, target: Member): boolean {
  if (member.role === 'owner' || target.userId === member.userId) {
    return true;
  }
  return (
    hasPermission(member, 'manage_members') &&
    member.stationIds.some((stationId) => canAccessStation(target, stationId))
  );
}

function canReadStationRecord(
  record: { stationId: string },
  { member }: ReadContext,
): boolean {
  return canAccessStation(member, record.stationId);
}

function canReadBalanceContent(
  record: { stationId: string; balanceId: string | null },
  { member, balancesById }: ReadContext,
): boolean {
  if (hasPermission(member, 'read_all_balances')) {
    return canAccessStation(member, record.stationId);
  }
  const balance =
    record.balanceId === null ? undefined : balancesById.get(record.balanceId);
  return balance !== undefined && canReadBalance(member, balance);
}

function canReadExpense(expense: Expense, context: ReadContext): boolean {
  const isOwnStandalone =
    expense.balanceId === null && expense.createdBy === context.member.userId;
  return isOwnStandalone
    ? canReadStationRecord(expense, context)
    : canReadBalanceContent(expense, context);
}

function canReadEvent(event: BalanceEvent, context: ReadContext): boolean {
  // A late entry holds only what its author typed.
  const isOwnLateEntry =
    event.type === 'late_entry' && event.createdBy === context.member.userId;
  const editors = event.conflict
    ? [event.conflict.winner, event.conflict.loser]
    : [];
  const isOwnStandaloneConflict =
    event.balanceId === null &&
    event.targetEntity !== 'stockCost' &&
    editors.some(({ userId }) => userId === context.member.userId);
  return isOwnLateEntry || isOwnStandaloneConflict
    ? canReadStationRecord(event, context)
    : canReadBalanceContent(event, context);
}

const readRules: {
  [E in Entity]: (record: RecordByEntity[E], context: ReadContext) => boolean;
} = {
  organisation: () => true,
  userProfile: () => true,
  membership: (membership, { member }) => canReadMembership(member, membership),
  station: (station, { member }) => canAccessStation(member, station.id),
  team: canReadStationRecord,
  product: canReadStationRecord,
  priceChange: canReadStationRecord,
  nozzle: canReadStationRecord,
  tank: canReadStationRecord,
  customer: canReadStationRecord,
  stockReceipt: canReadStationRecord,
  stockCost: (cost, context) =>
    hasPermission(context.member, 'manage_costs') &&
    canReadStationRecord(cost, context),
  balance: (balance, { member }) => canReadBalance(member, balance),
  saleLine: canReadBalanceContent,
  stockLine: canReadBalanceContent,
  meterReading: canReadBalanceContent,
  fuelPayment: canReadBalanceContent,
  cashMovement: canReadBalanceContent,
  shift: canReadBalanceContent,
  customerPayment: canReadBalanceContent,
  expense: canReadExpense,
  balanceEvent: canReadEvent,
};

export function canReadRecord<E extends Entity>(
  entity: E,
  record: RecordByEntity[E],
  context: ReadContext,
): boolean {
  return readRules[entity](record, context);
}
