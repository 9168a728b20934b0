import { deepStrictEqual } from 'node:assert';

import {
  BALANCE_CONTENT_ENTITIES,
  ENTITIES,
  expandBalanceStub,
  type BalanceEvent,
  type Entity,
  type Member,
  type RecordByEntity,
} from '@forecount/domain';
import { expect } from 'vitest';

import type { Device } from './Device';
import { readSnapshot, type Snapshot } from './Organisation';

// The read rules are restated here, so that a leak in the domain's rules fails the comparison.

function filterSnapshot(
  snapshot: Snapshot,
  entities: readonly Entity[],
  isReadable: (record: RecordByEntity[Entity]) => boolean,
): Snapshot {
  const entries = entities.map((entity) => [
    entity,
    snapshot[entity].filter(isReadable),
  ]);
  return { ...snapshot, ...Object.fromEntries(entries) };
}

function selectManagerRecords(
  snapshot: Snapshot,
  { userId, stationIds }: Member,
): Snapshot {
  return {
    ...filterSnapshot(
      snapshot,
      ENTITIES,
      (record) =>
        !('stationId' in record) || stationIds.includes(record.stationId),
    ),
    station: snapshot.station.filter(({ id }) => stationIds.includes(id)),
    membership: snapshot.membership.filter(
      (member) =>
        member.userId === userId ||
        member.role === 'owner' ||
        member.stationIds.some((id) => stationIds.includes(id)),
    ),
  };
}

function isOwnEvent(event: BalanceEvent, userId: string) {
  if (event.conflict) {
    return (
      event.balanceId === null &&
      event.targetEntity !== 'stockCost' &&
      Object.values(event.conflict).some((edit) => edit.userId === userId)
    );
  }
  return event.type === 'late_entry' && event.createdBy === userId;
}

function selectClerkRecords(snapshot: Snapshot, { userId }: Member): Snapshot {
  const readableIds = new Set<string | null>(
    snapshot.balance
      .filter(
        ({ status, participantIds }) =>
          status === 'draft' || participantIds.includes(userId),
      )
      .map(({ id }) => id),
  );
  return {
    ...filterSnapshot(snapshot, BALANCE_CONTENT_ENTITIES, (record) =>
      'balanceId' in record && record.balanceId !== null
        ? readableIds.has(record.balanceId)
        : record.createdBy === userId,
    ),
    membership: snapshot.membership.filter(
      (member) => member.userId === userId,
    ),
    stockCost: [],
    balance: snapshot.balance.map((balance) => {
      const { id, stationId, businessDate, status, version } = balance;
      return readableIds.has(id)
        ? balance
        : expandBalanceStub({ id, stationId, businessDate, status, version });
    }),
    balanceEvent: snapshot.balanceEvent.filter(
      (event) => readableIds.has(event.balanceId) || isOwnEvent(event, userId),
    ),
  };
}

function selectReadableRecords(snapshot: Snapshot, userId: string) {
  const member = snapshot.membership.find((row) => row.userId === userId)!;
  if (member.role === 'owner') {
    return snapshot;
  }
  const stationRecords = selectManagerRecords(snapshot, member);
  return member.role === 'manager'
    ? stationRecords
    : selectClerkRecords(stationRecords, member);
}

/** Asserts that device has nothing to send, and holds exactly the records that its user may read. */
export async function expectDeviceToMatch(device: Device, snapshot: Snapshot) {
  expect(device.getStatus()).toMatchObject({
    pendingCount: 0,
    isDataComplete: true,
    lastFailureCode: null,
  });
  deepStrictEqual(
    await readSnapshot(device),
    selectReadableRecords(snapshot, device.user.id),
  );
}
