import {
  buildDraft,
  buildExpense,
  buildSale,
  getBalanceId,
  MONDAY,
  STATION_ID,
  TUESDAY,
} from '@forecount/domain/test/stationFixture';
import { expect, it } from 'vitest';

import { buildClosedDay } from '../../test/stationStore';
import { setUpDevice } from '../../test/syncFixture';
import { storePulledRecords } from '../../test/testStore';

it("deletes only a stub's content from a clerk's device", async () => {
  const drafts = [MONDAY, TUESDAY].flatMap((date) => [
    buildDraft(date),
    buildSale(date),
    buildExpense(date),
  ]);
  const { fixture, device } = await setUpDevice('clerk', ...drafts);
  await fixture.pushEdits(...buildClosedDay(MONDAY));

  await device.engine.syncNow();

  expect(await device.listRecords('saleLine')).toMatchObject([
    { date: TUESDAY },
  ]);
  expect(await device.listRecords('expense')).toMatchObject([
    { date: TUESDAY },
  ]);
});

it("deletes a stub's events except the clerk's own late entry", async () => {
  const sale = buildSale(MONDAY);
  const conflictingSale = {
    ...buildSale(MONDAY, { quantity: '1' }, sale.recordId),
    baseOpId: null,
  };
  const { fixture, device } = await setUpDevice(
    'clerk',
    buildDraft(MONDAY),
    sale,
    conflictingSale,
  );
  expect(await device.listRecords('balanceEvent')).toMatchObject([
    { type: 'conflict' },
  ]);
  await device.saveEdits(buildSale(MONDAY));
  await fixture.pushEdits(...buildClosedDay(MONDAY));

  await device.engine.syncNow();

  expect(await device.listRecords('balanceEvent')).toMatchObject([
    { type: 'late_entry' },
  ]);
});

it("deletes an expense that an edit moved out of the clerk's access", async () => {
  const expense = buildExpense(MONDAY);
  const { fixture, device } = await setUpDevice(
    'clerk',
    buildDraft(MONDAY),
    expense,
  );
  expect(await device.listRecords('expense')).toHaveLength(1);
  await fixture.pushEdits(buildExpense(TUESDAY, {}, expense.recordId));

  await device.engine.syncNow();

  expect(await device.listRecords('expense')).toEqual([]);
});

it("deletes a stub's events before the clerk's membership has been pulled", async () => {
  const { fixture } = await setUpDevice('owner', ...buildClosedDay(MONDAY));
  const device = await fixture.openDevice('clerk');
  await storePulledRecords(device.store, {
    balanceEvent: fixture.listServerRecords('balanceEvent'),
  });

  await storePulledRecords(device.store, {
    balance: [
      {
        id: getBalanceId(MONDAY),
        stationId: STATION_ID,
        businessDate: MONDAY,
        status: 'closed',
        version: 9,
      },
    ],
  });

  expect(await device.listRecords('balanceEvent')).toEqual([]);
});
