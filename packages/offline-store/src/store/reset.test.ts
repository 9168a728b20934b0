import { buildBalanceEdit, createId } from '@forecount/domain';
import {
  buildDeletion,
  buildDraft,
  buildExpense,
  buildSale,
  buildStation,
  MONDAY,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { describe, expect, it } from 'vitest';

import { buildClosedDay } from '../../test/stationStore';
import {
  createSyncFixture,
  DAY_MS,
  failConnection,
  setUpDevice,
} from '../../test/syncFixture';
import { updateSyncState } from './syncState';

const OTHER_STATION_ID = createId();
const otherStation = buildStation({ name: 'South' }, OTHER_STATION_ID);

describe('after a change of access', () => {
  it('downloads a gained station and drops a lost one', async () => {
    const { fixture, device } = await setUpDevice('manager', otherStation);
    fixture.assignStations('manager', [OTHER_STATION_ID]);

    await device.engine.syncNow();

    expect(await device.listRecords('station')).toMatchObject([
      { name: 'South' },
    ]);
    expect(await device.listRecords('product')).toEqual([]);
  });

  it('drops rows only after the last page, also across a restart', async () => {
    const fixture = await createSyncFixture({ pageChangeCount: 10 });
    await fixture.pushEdits(otherStation);
    const device = await fixture.openSyncedDevice();
    fixture.assignStations('manager', [OTHER_STATION_ID]);
    let pageCount = 0;
    device.interceptors.set('/sync/pull', (forward) =>
      ++pageCount === 1 ? forward() : failConnection(),
    );
    await device.engine.syncNow();
    expect(await device.listRecords('station')).toHaveLength(2);

    const restartedDevice = await fixture.openDevice(
      'manager',
      device.hardware,
    );
    await restartedDevice.engine.syncNow();

    expect(restartedDevice.requestPaths).toEqual(['/sync/pull']);
    expect(await restartedDevice.listRecords('station')).toMatchObject([
      { name: 'South' },
    ]);
  });

  it('keeps an entry that is still queued', async () => {
    const { fixture, device } = await setUpDevice('manager', otherStation);
    fixture.assignStations('manager', [STATION_ID, OTHER_STATION_ID]);
    device.interceptors.set('/sync/pull', async (forward) => {
      await device.saveEdits(buildExpense(MONDAY));
      return forward();
    });

    await device.engine.syncNow();

    expect(await device.listRecords('expense')).toHaveLength(1);
    expect(device.engine.getStatus().pendingCount).toBe(1);
  });
});

describe('after a server restore', () => {
  it('resends the entries and photos that the server lost', async () => {
    const { fixture, device } = await setUpDevice();
    const restoreBackup = fixture.createBackup();
    const photoId = await device.saveExpenseWithPhoto();
    await device.engine.syncNow();
    restoreBackup();

    await device.engine.syncNow();

    expect(fixture.listServerRecords('expense')).toHaveLength(1);
    expect(fixture.listPhotoIds()).toEqual([photoId]);
    await device.expectServerRecords();
  });

  it('resends an op whose lost parent caused its rejection', async () => {
    const { fixture, device } = await setUpDevice();
    const restoreBackup = fixture.createBackup();
    await device.saveEdits(buildDraft(MONDAY));
    await device.engine.syncNow();
    restoreBackup();

    await device.saveEdits(buildSale(MONDAY));
    await device.engine.syncNow();

    expect(fixture.listServerRecords('saleLine')).toHaveLength(1);
    expect(device.engine.getStatus().failedCount).toBe(0);
  });

  it('resends an op that was acknowledged after the last pull', async () => {
    const { fixture, device } = await setUpDevice();
    const restoreBackup = fixture.createBackup();
    await device.saveEdits(buildExpense(MONDAY));
    device.interceptors.set('/sync/pull', failConnection);
    await device.engine.syncNow();
    restoreBackup();

    device.interceptors.clear();
    await device.engine.syncNow();

    expect(fixture.listServerRecords('expense')).toHaveLength(1);
  });

  it('resends an op that was lost between its push and the pull', async () => {
    const { fixture, device } = await setUpDevice();
    const restoreBackup = fixture.createBackup();
    await device.saveEdits(buildExpense(MONDAY));
    device.interceptors.set('/sync/pull', (forward) => {
      device.interceptors.clear();
      restoreBackup();
      return forward();
    });

    await device.engine.syncNow();

    expect(fixture.listServerRecords('expense')).toHaveLength(1);
  });

  it('resends an op that was pushed just after the clock was set back', async () => {
    const { fixture, device } = await setUpDevice();
    const restoreBackup = fixture.createBackup();
    device.hardware.clockErrorMs = -365 * DAY_MS;
    await device.saveEdits(buildExpense(MONDAY));
    await device.engine.syncNow();
    restoreBackup();

    await device.engine.syncNow();

    expect(fixture.listServerRecords('expense')).toHaveLength(1);
  });

  it('keeps an unsent correction of the cash declared', async () => {
    const { fixture, device } = await setUpDevice();
    const declareCash = (cashDeclared: number) =>
      device.saveEdits(buildBalanceEdit(STATION_ID, MONDAY, { cashDeclared }));
    const restoreBackup = fixture.createBackup();
    await declareCash(100);
    await device.engine.syncNow();
    await declareCash(200);
    restoreBackup();

    await device.engine.syncNow();

    expect(fixture.listServerRecords('balance')).toMatchObject([
      { cashDeclared: 200 },
    ]);
  });

  it('does not bring back an entry whose deletion was unsent', async () => {
    const { fixture, device } = await setUpDevice(
      'manager',
      ...buildClosedDay(MONDAY),
    );
    const restoreBackup = fixture.createBackup();
    const expense = buildExpense(MONDAY);
    await device.saveEdits(fixture.buildReopen(MONDAY), expense);
    await device.engine.syncNow();
    await device.saveEdits(
      buildExpense(MONDAY, { amount: 7 }, expense.recordId),
      buildDeletion(expense),
    );
    restoreBackup();

    await device.engine.syncNow();

    expect(fixture.listServerRecords('expense')).toMatchObject([
      { deletedAt: expect.any(String) },
    ]);
  });

  it('resends a late entry that a delayed duplicate had applied', async () => {
    const { fixture, device } = await setUpDevice();
    const restoreBackup = fixture.createBackup();
    await device.saveEdits(buildExpense(MONDAY));
    await fixture.pushEdits(...buildClosedDay(MONDAY));
    let deliverDuplicate = failConnection;
    device.interceptors.set('/sync/push', (forward) => {
      deliverDuplicate = forward;
      return forward();
    });
    await device.engine.syncNow();
    await fixture.pushEdits(fixture.buildReopen(MONDAY));
    await deliverDuplicate();
    await device.engine.syncNow();
    restoreBackup();

    await device.engine.syncNow();

    expect(fixture.listServerRecords('expense')).toHaveLength(1);
  });

  it('resends nothing older than 30 days', async () => {
    const { fixture, device } = await setUpDevice();
    const restoreBackup = fixture.createBackup();
    for (const note of ['32 days old', '16 days old']) {
      await device.saveEdits(buildExpense(MONDAY, { note }));
      await device.engine.syncNow();
      fixture.time.now += 16 * DAY_MS;
    }
    restoreBackup();

    await device.engine.syncNow();

    expect(await device.listRecords('expense')).toMatchObject([
      { note: '16 days old' },
    ]);
  });

  it('sets wasServerRestored until it is dismissed', async () => {
    const { fixture, device } = await setUpDevice('owner');
    const restoreBackup = fixture.createBackup();
    await fixture.pushEdits(buildExpense(MONDAY));
    await device.engine.syncNow();
    restoreBackup();
    await device.engine.syncNow();
    const { engine } = await fixture.openDevice('owner', device.hardware);
    expect(engine.getStatus().wasServerRestored).toBe(true);

    await engine.dismissRestoreNotice();

    expect(engine.getStatus().wasServerRestored).toBe(false);
  });
});

it('downloads everything again when the server cannot read the cursor', async () => {
  const { fixture, device } = await setUpDevice();
  await device.store.write((tx) => updateSyncState(tx, { cursor: 'obsolete' }));
  await fixture.pushEdits(buildExpense(MONDAY));

  await device.engine.syncNow();

  await device.expectServerRecords();
});
