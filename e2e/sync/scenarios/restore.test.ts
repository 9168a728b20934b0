import { createId } from '@forecount/domain';
import {
  buildDraft,
  buildExpense,
  buildProduct,
  buildSale,
  buildUpsert,
  getBalanceId,
  MONDAY,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import { describe, expect, it } from 'vitest';

import { interceptOnce } from '../support/network';
import {
  buildReopen,
  saveExpenseWithPhoto,
  setUpScenario,
} from '../support/scenario';
import { DAY_MS, startServer } from '../support/server';

const server = await startServer();

describe("18. after a restore from yesterday's backup", () => {
  it.each([
    ['owner', 'manager', 'clerk'],
    ['owner', 'clerk', 'manager'],
    ['manager', 'owner', 'clerk'],
    ['manager', 'clerk', 'owner'],
    ['clerk', 'owner', 'manager'],
    ['clerk', 'manager', 'owner'],
  ] as const)(
    'every entry is reapplied or listed when %s, %s and %s resend',
    async (...roles) => {
      const { organisation, owner, addDevice, pushEdits, syncToConvergence } =
        await setUpScenario(server);
      const manager = await addDevice('manager');
      const clerk = await addDevice('clerk');
      const restoreBackup = await organisation.createBackup();
      server.time.now += DAY_MS;
      const product = buildProduct({ name: 'Petrol' }, createId());
      const sales = [
        buildSale(MONDAY),
        buildSale(MONDAY, { productId: product.recordId }),
      ];
      const closedDay = buildClosedDay(MONDAY, buildExpense(MONDAY));
      await pushEdits(product);
      await clerk.sync();
      await clerk.saveEdits(buildDraft(MONDAY), ...sales);
      await manager.saveEdits(...closedDay);
      await syncToConvergence(clerk, manager, owner);

      await restoreBackup();
      const snapshot = await syncToConvergence(
        ...roles.map((role) => ({ owner, manager, clerk })[role]),
      );

      const failedOps = await clerk.listFailedOps();
      expect(
        [
          ...snapshot.saleLine.map(({ id }) => id),
          ...failedOps.map(({ recordId }) => recordId),
        ].sort(),
      ).toEqual(sales.map(({ recordId }) => recordId));
      expect(snapshot).toMatchObject({
        product: [{ name: 'Diesel' }, { name: 'Petrol' }],
        balance: [{ status: 'closed', totalExpenses: 3000 }],
      });
      expect(owner.getStatus().wasServerRestored).toBe(true);
    },
  );

  it('a clerk who was lost resends their shift and its entries under a new user id', async () => {
    const { organisation, owner, addDevice, syncToConvergence } =
      await setUpScenario(server);
    const restoreBackup = await organisation.createBackup();
    const clerk = await addDevice('clerk');
    const shift = buildUpsert('shift', {
      balanceId: getBalanceId(MONDAY),
      userId: clerk.user.id,
      cashCounted: null,
      currency: 'MAD',
    });
    const shiftId = shift.recordId;
    await clerk.saveEdits(
      buildDraft(MONDAY),
      shift,
      buildSale(MONDAY, { shiftId }),
    );
    await clerk.sync();
    await clerk.saveEdits(buildExpense(MONDAY, { shiftId }));
    await restoreBackup();
    await server.dataSource.query('DELETE FROM users WHERE id = $1', [
      clerk.user.id,
    ]);

    clerk.user = await server.signIn({ sub: clerk.user.subject });
    await organisation.addMember(clerk.user, 'clerk', [STATION_ID]);
    await clerk.restartApp();

    expect(await syncToConvergence(clerk, owner)).toMatchObject({
      shift: [{ userId: clerk.user.id }],
      saleLine: [{ shiftId }],
      expense: [{ shiftId }],
    });
  });

  it('a lost photo is uploaded again', async () => {
    const { organisation, owner } = await setUpScenario(server);
    const restoreBackup = await organisation.createBackup();
    const photoId = await saveExpenseWithPhoto(owner);
    await owner.sync();
    await restoreBackup();
    await expect(organisation.downloadPhoto(photoId)).rejects.toMatchObject({
      status: 404,
    });

    await owner.sync();

    expect(await organisation.downloadPhoto(photoId)).not.toHaveLength(0);
  });

  it('a push that was lost before the pull of the same round is resent', async () => {
    const { organisation, owner, syncToConvergence } =
      await setUpScenario(server);
    const restoreBackup = await organisation.createBackup();
    await owner.saveEdits(buildExpense(MONDAY));

    await owner.sync(
      interceptOnce('/sync/pull', (forward) => restoreBackup().then(forward)),
    );

    expect((await syncToConvergence(owner)).expense).toHaveLength(1);
  });

  it('an unsent correction stays listed when a resent op restores the earlier amount', async () => {
    const closedDay = buildClosedDay(MONDAY);
    const { organisation, owner, pushEdits, syncToConvergence } =
      await setUpScenario(server, ...closedDay);
    const restoreBackup = await organisation.createBackup();
    const expense = buildExpense(MONDAY);
    await pushEdits(buildReopen(MONDAY, closedDay.at(-1)!.recordId), expense);
    await owner.saveEdits(
      buildExpense(MONDAY, { amount: 7 }, expense.recordId),
    );

    await restoreBackup();
    await syncToConvergence(owner);

    expect(await owner.listFailedOps()).toMatchObject([
      { payload: { amount: 7 } },
    ]);
  });
});
