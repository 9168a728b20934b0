import { expect, it } from 'vitest';

import {
  buildDraft,
  buildExpense,
  buildSale,
  CLERK,
  getBalanceId,
  MANAGER,
  MONDAY,
  STATION_ID,
  StationFixture,
} from '../../test/stationFixture';
import { ENTITIES } from '../records/entityNames';
import { filterPulledChanges } from './pulledChanges';

function pullAll(fixture: StationFixture, member = CLERK) {
  const batch = Object.fromEntries(
    ENTITIES.map((entity) => [entity, fixture.listRecords(entity)]),
  );
  const balancesById = new Map(
    fixture.listRecords('balance').map((balance) => [balance.id, balance]),
  );
  return filterPulledChanges(batch, { member, balancesById });
}

it('gives a clerk the lines of a draft', async () => {
  const fixture = await StationFixture.create(
    buildDraft(MONDAY),
    buildSale(MONDAY),
  );

  expect(pullAll(fixture).changes.saleLine).toHaveLength(1);
});

it('gives a clerk only a stub of a balance that closed without them', async () => {
  const fixture = await StationFixture.create();
  await fixture.closeDay(MONDAY, buildSale(MONDAY), buildExpense(MONDAY));

  const { changes } = pullAll(fixture);

  expect(Object.keys(changes)).toEqual(['station', 'product', 'balance']);
  expect(changes.balance).toEqual([
    {
      id: getBalanceId(MONDAY),
      stationId: STATION_ID,
      businessDate: MONDAY,
      status: 'closed',
      version: expect.any(Number),
    },
  ]);
});

it('gives a clerk a closed balance that they took part in', async () => {
  const fixture = await StationFixture.create();
  await fixture.saveEdits([buildDraft(MONDAY, 1)], { member: CLERK });
  await fixture.closeDay(MONDAY, buildSale(MONDAY));

  expect(pullAll(fixture).changes.saleLine).toHaveLength(1);
});

it('does not let a clerk take part in a reopened balance', async () => {
  const fixture = await StationFixture.create();
  await fixture.closeDay(MONDAY);
  await fixture.saveEdits([fixture.buildReopen(MONDAY)]);

  await fixture.saveEdits([buildDraft(MONDAY, 1), buildSale(MONDAY)], {
    member: CLERK,
  });

  expect(pullAll(fixture).changes.saleLine).toBeUndefined();
});

it('revokes the standalone expense of another author from a clerk', async () => {
  const expense = buildExpense(MONDAY);

  expect(pullAll(await StationFixture.create(expense)).revokedIds).toEqual({
    expense: [expense.recordId],
  });
});

it('gives the manager of another station nothing', async () => {
  const fixture = await StationFixture.create(
    buildDraft(MONDAY),
    buildExpense(MONDAY),
  );

  expect(pullAll(fixture, { ...MANAGER, stationIds: [] })).toEqual({
    changes: {},
    revokedIds: {},
  });
});
