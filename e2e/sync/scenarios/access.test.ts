import { createId, MAX_PUSH_OP_COUNT } from '@forecount/domain';
import {
  buildDraft,
  buildExpense,
  buildProduct,
  buildSale,
  buildStation,
  buildUpsert,
  getBalanceId,
  MONDAY,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { StoreWipedError } from '@forecount/offline-store';
import { describe, expect, it } from 'vitest';

import { dropRequest, interceptOnce } from '../support/network';
import { readSnapshot } from '../support/Organisation';
import { saveExpenseWithPhoto, setUpScenario } from '../support/scenario';
import { startServer } from '../support/server';

const server = await startServer();

describe.each(['manager', 'clerk'] as const)('15. a %s', (role) => {
  const otherStation = buildStation({ name: 'South' }, createId());
  const otherStationId = otherStation.recordId;

  it('receives the earlier data of a gained station', async () => {
    const scenario = await setUpScenario(
      server,
      otherStation,
      buildProduct({ stationId: otherStationId }, createId()),
    );
    const device = await scenario.addDevice(role);
    expect(await device.listRecords('product')).toHaveLength(1);

    await scenario.organisation.updateMember(device.user, {
      stationIds: [STATION_ID, otherStationId],
    });
    await scenario.syncToConvergence(device);

    expect(await device.listRecords('product')).toHaveLength(2);
  });

  it('keeps only their unsent entry of a lost station', async () => {
    const scenario = await setUpScenario(
      server,
      otherStation,
      buildDraft(MONDAY),
      buildSale(MONDAY),
    );
    const device = await scenario.addDevice(role);
    await device.saveEdits(buildExpense(MONDAY));

    await scenario.organisation.updateMember(device.user, {
      stationIds: [otherStationId],
    });
    await scenario.syncToConvergence(device);

    expect(await readSnapshot(device)).toMatchObject({
      station: [{ name: 'South' }],
      saleLine: [],
      expense: [],
    });
    expect(await device.listFailedOps()).toMatchObject([
      { entity: 'expense', code: 'forbidden' },
    ]);
  });
});

describe("16. a removed member's device", () => {
  it('is wiped with a page in flight, and stays wiped after a restart', async () => {
    const { organisation, addDevice, pushEdits } = await setUpScenario(server);
    const manager = await addDevice('manager');
    await saveExpenseWithPhoto(manager);
    await organisation.insertPageBreak();
    await pushEdits(buildExpense(MONDAY));

    await manager.sync(
      interceptOnce('/sync/pull', async (forward) => {
        const response = await forward();
        await organisation.removeMember(manager.user);
        return response;
      }),
    );

    expect(manager.isRemoved).toBe(true);
    await expect(manager.saveEdits(buildExpense(MONDAY))).rejects.toThrow(
      StoreWipedError,
    );
    await manager.restartApp();
    expect(Object.values(await readSnapshot(manager)).flat()).toEqual([]);
    expect(manager.photoFiles.bytesByPhotoId.size).toBe(0);
  });

  it('is wiped only after its entry and photo have reached the server', async () => {
    const { organisation, addDevice, listEvents } = await setUpScenario(server);
    const clerk = await addDevice('clerk');
    const receiptPhotoId = await saveExpenseWithPhoto(clerk);
    await organisation.removeMember(clerk.user);
    await clerk.sync(interceptOnce('/receipts', dropRequest));
    expect(clerk.isRemoved).toBe(false);

    await clerk.sync();

    expect(clerk.isRemoved).toBe(true);
    expect(await organisation.listRecords('expense')).toEqual([]);
    expect(await listEvents('late_entry')).toMatchObject([
      {
        lateEntry: { cause: 'membership_removed', payload: { receiptPhotoId } },
      },
    ]);
    expect(await organisation.downloadPhoto(receiptPhotoId)).not.toHaveLength(
      0,
    );
  });

  it.each(['clerk', 'owner'] as const)(
    'sends every batch of a day that only this %s started',
    async (role) => {
      const { organisation, addDevice, listEvents } =
        await setUpScenario(server);
      const device = await addDevice(role);
      // A deposit names no record from which the server could read its station.
      const deposits = Array.from({ length: MAX_PUSH_OP_COUNT + 1 }, () =>
        buildUpsert('cashMovement', {
          balanceId: getBalanceId(MONDAY),
          type: 'bank_deposit',
          amount: 100,
          currency: 'MAD',
        }),
      );
      await device.saveEdits(buildDraft(MONDAY), ...deposits);
      await organisation.removeMember(device.user);

      await device.sync();

      expect(device.isRemoved).toBe(true);
      expect((await listEvents('late_entry')).length).toBe(deposits.length);
    },
  );
});
