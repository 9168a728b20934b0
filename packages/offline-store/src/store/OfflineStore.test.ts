import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  buildDraft,
  buildExpense,
  buildSale,
  buildStation,
  MONDAY,
  TUESDAY,
} from '@forecount/domain/test/stationFixture';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { EditRejectedError, getLocalValue, getRecord } from '..';
import { openNodeConnection } from '../../test/nodeConnection';
import { buildClosedDay, openStationStore } from '../../test/stationStore';
import { openTestStore } from '../../test/testStore';
import { listUnsettledOps } from './localChanges';

describe('saveEdits', () => {
  it('stores the fields that the domain computes', async () => {
    const sale = buildSale(MONDAY, { quantity: '16.15', unitPrice: '750' });

    const { store } = await openStationStore(buildDraft(MONDAY), sale);

    expect(
      await store.read(getRecord, 'saleLine', sale.recordId),
    ).toMatchObject({ amount: 12113, date: MONDAY });
  });

  it.each(['null', '007', '[1]', `l'eau "bleue" \\ \n⛽😀 ماء`])(
    'stores the note %j as typed',
    async (note) => {
      const expense = buildExpense(MONDAY, { note });

      const { store } = await openStationStore(expense);

      expect(
        await store.read(getRecord, 'expense', expense.recordId),
      ).toMatchObject({ note });
    },
  );

  it('keeps rows and ops after the file is reopened', async () => {
    const directory = mkdtempSync(join(tmpdir(), 'forecount-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    const openStore = () =>
      openTestStore({
        connection: openNodeConnection(join(directory, 'store.db')),
      });
    const expense = buildExpense(MONDAY);
    const firstStore = await openStore();
    await firstStore.saveEdits([buildStation(), expense]);
    await firstStore.close();

    const store = await openStore();

    expect(
      await store.read(getRecord, 'expense', expense.recordId),
    ).not.toBeNull();
    expect(store.getSnapshot().entryCounts.pendingCount).toBe(2);
    await store.close();
  });

  it('stores no edit when one is rejected', async () => {
    const { store } = await openStationStore(...buildClosedDay(MONDAY));
    const expectedOps = await store.read(listUnsettledOps);
    const [validEdit, lateEdit] = [buildExpense(TUESDAY), buildExpense(MONDAY)];

    const save = store.saveEdits([validEdit, lateEdit]);

    await expect(save).rejects.toThrow(EditRejectedError);
    await expect(save).rejects.toMatchObject({
      code: 'balance_closed',
      recordId: lateEdit.recordId,
    });
    expect(
      await store.read(getRecord, 'expense', validEdit.recordId),
    ).toBeNull();
    expect(await store.read(listUnsettledOps)).toEqual(expectedOps);
  });

  it('stores no row when its op cannot be written', async () => {
    const { store, connection } = await openStationStore();
    const expense = buildExpense(MONDAY);
    connection.failingPattern = /into "sync_ops"/;

    await expect(store.saveEdits([expense])).rejects.toMatchObject({
      code: 'disk_full',
    });

    expect(await store.read(getRecord, 'expense', expense.recordId)).toBeNull();
  });

  it('names the changed entities to subscribers', async () => {
    const { store } = await openStationStore(buildExpense(MONDAY));
    const listener = vi.fn();
    store.subscribe(listener);

    await store.saveEdits([buildExpense(MONDAY)]);

    expect(listener.mock.calls).toEqual([[new Set(['expense', 'syncOp'])]]);
  });
});

describe('local values', () => {
  it('clears clearLocalKey with a save', async () => {
    const { store } = await openStationStore();
    await store.setLocalValue('form', { amount: '30,0' });

    await store.saveEdits([buildExpense(MONDAY)], { clearLocalKey: 'form' });

    expect(await store.read(getLocalValue, 'form')).toBeNull();
  });

  it('keeps clearLocalKey when the save fails', async () => {
    const { store } = await openStationStore();
    await store.setLocalValue('form', { amount: '0' });

    const save = store.saveEdits([buildExpense(MONDAY, { amount: 0 })], {
      clearLocalKey: 'form',
    });

    await expect(save).rejects.toMatchObject({ code: 'invalid_payload' });
    expect(await store.read(getLocalValue, 'form')).toEqual({ amount: '0' });
  });

  it('deletes only the named key', async () => {
    const store = await openTestStore();
    await store.setLocalValue('first', true);
    await store.setLocalValue('second', false);

    await store.deleteLocalValue('first');

    expect(await store.read(getLocalValue, 'first')).toBeNull();
    expect(await store.read(getLocalValue, 'second')).toBe(false);
  });
});
