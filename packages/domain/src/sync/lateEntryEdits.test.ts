import { expect, test } from 'vitest';

import {
  buildClose,
  buildDeletion,
  buildDraft,
  buildExpense,
  buildProduct,
  buildReceipt,
  buildSale,
  buildUpsert,
  CLERK,
  getBalanceId,
  MANAGER,
  MONDAY,
  SERVER_TIME,
  StationFixture,
  TUESDAY,
} from '../../test/stationFixture';
import { createId } from '../records/recordIds';
import {
  buildDismissalEdit,
  buildLateEntryEdits,
  sortLateEntries,
} from './lateEntryEdits';
import { loadSyncState } from './loadSyncState';
import type { RecordEdit } from './protocol';
import { retainRemovedMemberOps } from './removedMemberOps';

function listOpenEntries(fixture: StationFixture) {
  return fixture
    .listEvents('late_entry')
    .filter((event) => event.resolvedAt === null);
}

async function applyOpenEntries(fixture: StationFixture) {
  for (const event of sortLateEntries(listOpenEntries(fixture))) {
    await fixture.saveEdits(
      await buildLateEntryEdits(fixture, event.id, 'Late entry'),
    );
  }
}

async function pushAsRemovedManager(
  fixture: StationFixture,
  edits: RecordEdit[],
) {
  const ops = fixture.buildOps(edits);
  const state = await loadSyncState(fixture, ops);
  fixture.storeRecords(
    retainRemovedMemberOps(state, ops, {
      member: MANAGER,
      sentAt: SERVER_TIME,
      serverTime: SERVER_TIME,
    }),
  );
}

test('a late sale reopens its balance and keeps its record id and author', async () => {
  const fixture = await StationFixture.create();
  const sale = buildSale(MONDAY);
  await fixture.closeDay(MONDAY);
  await fixture.pushEdits([sale], { member: CLERK });

  await applyOpenEntries(fixture);

  expect(fixture.getBalance(MONDAY)).toMatchObject({
    status: 'reopened',
    reopenReason: 'Late entry',
  });
  expect(fixture.listRecords('saleLine')).toMatchObject([
    { id: sale.recordId, createdBy: CLERK.userId },
  ]);
});

test('two late entries of one day reopen it once', async () => {
  const fixture = await StationFixture.create();
  await fixture.closeDay(MONDAY);
  await fixture.pushEdits([buildSale(MONDAY), buildExpense(MONDAY)]);

  await applyOpenEntries(fixture);

  expect(fixture.listEvents('reopened')).toHaveLength(1);
  expect(listOpenEntries(fixture)).toEqual([]);
});

test('a late deletion deletes the record', async () => {
  const fixture = await StationFixture.create();
  const expense = buildExpense(MONDAY);
  await fixture.closeDay(MONDAY, expense);
  await fixture.pushEdits([buildDeletion(expense)]);

  await applyOpenEntries(fixture);

  expect((await fixture.loadDetail(MONDAY)).expenses).toEqual([]);
});

test('an expense that moves between two closed days reopens both', async () => {
  const fixture = await StationFixture.create();
  const expense = buildExpense(MONDAY);
  await fixture.closeDay(MONDAY, expense);
  await fixture.closeDay(TUESDAY);
  await fixture.pushEdits([buildExpense(TUESDAY, {}, expense.recordId)]);

  await applyOpenEntries(fixture);

  expect(fixture.listEvents('reopened').map(({ date }) => date)).toEqual([
    MONDAY,
    TUESDAY,
  ]);
});

test('a stock receipt of a skipped day reopens the next balance', async () => {
  const fixture = await StationFixture.create();
  await fixture.closeDay(TUESDAY);
  await pushAsRemovedManager(fixture, [buildReceipt(MONDAY, '500')]);

  await applyOpenEntries(fixture);

  expect((await fixture.loadDetail(TUESDAY)).stock).toMatchObject([
    { received: '500' },
  ]);
});

test("a removed member's whole day applies in dependency order, with a balance that did not exist", async () => {
  const fixture = await StationFixture.create();
  const product = buildProduct({ name: 'Oil' }, createId());
  const shift = buildUpsert('shift', {
    balanceId: getBalanceId(MONDAY),
    userId: MANAGER.userId,
    cashCounted: 0,
    currency: 'MAD',
  });
  const sale = buildSale(MONDAY, {
    productId: product.recordId,
    shiftId: shift.recordId,
  });
  await pushAsRemovedManager(fixture, [
    buildClose(MONDAY),
    sale,
    shift,
    product,
  ]);

  await applyOpenEntries(fixture);

  expect(fixture.getBalance(MONDAY)).toMatchObject({
    status: 'closed',
    totalSales: 40_000,
  });
  expect(listOpenEntries(fixture)).toEqual([]);
});

test("a removed member's reopen, correction and close end in a closed balance", async () => {
  const fixture = await StationFixture.create();
  await fixture.closeDay(MONDAY);
  await pushAsRemovedManager(fixture, [
    fixture.buildReopen(MONDAY),
    buildSale(MONDAY),
    buildClose(MONDAY),
  ]);

  await applyOpenEntries(fixture);

  expect(fixture.getBalance(MONDAY)).toMatchObject({
    status: 'closed',
    totalSales: 40_000,
  });
  expect(listOpenEntries(fixture)).toEqual([]);
});

test("a removed member's discard of a draft leaves no open entry", async () => {
  const draft = buildDraft(MONDAY);
  const fixture = await StationFixture.create(draft);
  await pushAsRemovedManager(fixture, [buildDeletion(draft)]);

  await applyOpenEntries(fixture);

  expect(fixture.getBalance(MONDAY).deletedAt).not.toBeNull();
  expect(listOpenEntries(fixture)).toEqual([]);
});

test('a dismissed entry yields no edits', async () => {
  const fixture = await StationFixture.create();
  await fixture.closeDay(MONDAY);
  await fixture.pushEdits([buildSale(MONDAY)]);
  const event = listOpenEntries(fixture)[0]!;
  await fixture.saveEdits([buildDismissalEdit(event)]);

  expect(await buildLateEntryEdits(fixture, event.id, 'Late entry')).toEqual(
    [],
  );
});
