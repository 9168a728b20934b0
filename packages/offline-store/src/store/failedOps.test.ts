import {
  buildExpense,
  buildUpsert,
  MONDAY,
  TUESDAY,
} from '@forecount/domain/test/stationFixture';
import { expect, it } from 'vitest';

import { listFailedOps } from '..';
import { buildClosedDay } from '../../test/stationStore';
import { setUpDevice } from '../../test/syncFixture';

const expense = buildExpense(MONDAY);

function buildAmountEdit(amount: number) {
  return buildExpense(MONDAY, { amount }, expense.recordId);
}

/** Makes two offline edits of expense that reach the server after its day was closed. */
async function setUpFailure() {
  const { fixture, device } = await setUpDevice('manager', expense);
  await device.saveEdits(buildAmountEdit(1));
  await device.saveEdits(buildAmountEdit(2));
  await fixture.pushEdits(...buildClosedDay(MONDAY));
  await device.engine.syncNow();
  const listFailures = () => device.store.read(listFailedOps);
  const [failedOp] = await listFailures();
  return { fixture, device, listFailures, failedOpId: failedOp!.id };
}

it("lists only a record's latest rejected op, with its content and reason", async () => {
  const { device, listFailures } = await setUpFailure();

  expect(await listFailures()).toMatchObject([
    { entity: 'expense', code: 'balance_closed', payload: { amount: 2 } },
  ]);
  expect(device.engine.getStatus()).toMatchObject({
    pendingCount: 0,
    failedCount: 1,
  });
});

it('reports a rejection with only its code', async () => {
  const { device } = await setUpFailure();

  expect(device.failures).toEqual([{ stage: 'push', code: 'balance_closed' }]);
});

it('keeps the failed op when Retry meets the same cause', async () => {
  const { device, listFailures, failedOpId } = await setUpFailure();

  await expect(device.store.retryFailedOp(failedOpId)).rejects.toMatchObject({
    code: 'balance_closed',
  });

  expect(await listFailures()).toHaveLength(1);
});

it('applies Retry to the same record, without a conflict', async () => {
  const { fixture, device, listFailures, failedOpId } = await setUpFailure();
  await device.saveEdits(fixture.buildReopen(MONDAY));

  await device.store.retryFailedOp(failedOpId);
  await device.engine.syncNow();

  expect(fixture.listServerRecords('expense')).toMatchObject([
    { id: expense.recordId, amount: 2 },
  ]);
  expect(
    fixture.listServerRecords('balanceEvent').map(({ type }) => type),
  ).not.toContain('conflict');
  expect(await listFailures()).toEqual([]);
});

it('reveals no earlier op after Discard', async () => {
  const { device, listFailures, failedOpId } = await setUpFailure();

  await device.store.discardFailedOp(failedOpId);

  expect(await listFailures()).toEqual([]);
  expect(device.engine.getStatus().failedCount).toBe(0);
});

it('clears the failed op when its late entry is dismissed', async () => {
  const { fixture, device, listFailures } = await setUpFailure();
  const lateEntry = fixture
    .listServerRecords('balanceEvent')
    .find(({ type }) => type === 'late_entry');
  await fixture.pushEdits(
    buildUpsert('balanceEvent', {
      type: 'dismissed',
      lateEntryEventId: lateEntry!.id,
    }),
  );

  await device.engine.syncNow();

  expect(await listFailures()).toEqual([]);
});

it('clears the failed op when another user applies its late entry', async () => {
  const { fixture, device, listFailures } = await setUpFailure();
  await fixture.pushEdits(fixture.buildReopen(MONDAY), buildAmountEdit(2));

  await device.engine.syncNow();

  expect(await listFailures()).toEqual([]);
});

it('clears the failed op when a later op on the record applies', async () => {
  const { fixture, device, listFailures } = await setUpFailure();

  await device.saveEdits(
    fixture.buildReopen(MONDAY),
    buildExpense(TUESDAY, {}, expense.recordId),
  );
  await device.engine.syncNow();

  expect(await listFailures()).toEqual([]);
});
