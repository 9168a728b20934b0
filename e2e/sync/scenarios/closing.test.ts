import { getStoredTotals } from '@forecount/domain';
import {
  buildClose,
  buildCount,
  buildDraft,
  buildExpense,
  buildNozzle,
  buildReading,
  buildSale,
  buildUpsert,
  getBalanceId,
  MONDAY,
  TUESDAY,
} from '@forecount/domain/test/stationFixture';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import { describe, expect, it } from 'vitest';

import { buildReopen, setUpScenario } from '../support/scenario';
import { startServer } from '../support/server';

const server = await startServer();

describe('9. an entry that arrives after the close', () => {
  const lateSale = buildSale(MONDAY, { quantity: '5' });
  const closedDay = buildClosedDay(MONDAY, buildSale(MONDAY));

  async function setUpLateEntry() {
    const scenario = await setUpScenario(server, buildDraft(MONDAY));
    const clerk = await scenario.addDevice('clerk');
    await clerk.saveEdits(lateSale);
    await scenario.pushEdits(...closedDay);
    await clerk.sync();
    return { ...scenario, clerk, manager: await scenario.addDevice('manager') };
  }

  it('leaves the closed figures, and reaches the manager', async () => {
    const { clerk, manager, syncToConvergence } = await setUpLateEntry();

    expect((await syncToConvergence(clerk, manager)).balance).toMatchObject([
      { totalSales: 40_000 },
    ]);
    expect(await manager.listRecords('balanceEvent')).toContainEqual(
      expect.objectContaining({
        type: 'late_entry',
        targetRecordId: lateSale.recordId,
        resolvedAt: null,
      }),
    );
    expect(await clerk.listFailedOps()).toMatchObject([
      { code: 'balance_closed' },
    ]);
  });

  it('counts once when the manager applies it and its author retries', async () => {
    const { clerk, manager, pushEdits, syncToConvergence } =
      await setUpLateEntry();
    await pushEdits(buildReopen(MONDAY, closedDay.at(-1)!.recordId));
    await syncToConvergence(clerk, manager);
    const [failedOp] = await clerk.listFailedOps();

    await clerk.store.retryFailedOp(failedOp!.id);
    await manager.saveEdits(lateSale, buildClose(MONDAY));

    expect((await syncToConvergence(clerk, manager)).balance).toMatchObject([
      { status: 'closed', totalSales: 45_000 },
    ]);
    expect(await clerk.listFailedOps()).toEqual([]);
  });
});

it('10. three expenses, a close and the next day apply in order', async () => {
  const { owner, syncToConvergence } = await setUpScenario(server);
  const edits = [
    ...[100, 200, 300].map((amount) => buildExpense(MONDAY, { amount })),
    ...buildClosedDay(MONDAY, buildCount(MONDAY, '90')),
    ...buildClosedDay(TUESDAY, buildSale(TUESDAY)),
  ];
  for (const edit of edits) {
    await owner.saveEdits(edit);
  }

  const { balance, stockLine } = await syncToConvergence(owner);

  expect(balance).toContainEqual(
    expect.objectContaining({ businessDate: MONDAY, totalExpenses: 600 }),
  );
  expect(stockLine).toContainEqual(
    expect.objectContaining({
      date: TUESDAY,
      opening: '90',
      closingQuantity: '50',
    }),
  );
  expect(await owner.listFailedOps()).toEqual([]);
});

describe("11. a device returns to the server's state", () => {
  it('after its second close of a day is rejected', async () => {
    const scenario = await setUpScenario(server);
    const manager = await scenario.addDevice('manager');
    await manager.saveEdits(...buildClosedDay(MONDAY));

    await scenario.pushEdits(...buildClosedDay(MONDAY, buildSale(MONDAY)));

    expect(await scenario.syncToConvergence(manager)).toMatchObject({
      balance: [{ closedBy: scenario.owner.user.id }],
      product: [{ currentStock: '60' }],
    });
    expect(await manager.listFailedOps()).toMatchObject([
      { code: 'invalid_transition', payload: { type: 'closed' } },
    ]);
  });

  it.each([
    ['closed again', TUESDAY],
    ['recalculated', MONDAY],
  ])(
    'after its approval of a day that was %s is rejected',
    async (_description, correctedDate) => {
      const { owner, addDevice, syncToConvergence } = await setUpScenario(
        server,
        buildNozzle('0'),
        ...buildClosedDay(MONDAY, buildReading(MONDAY, '10')),
        ...buildClosedDay(TUESDAY, buildReading(TUESDAY, '30')),
      );
      const manager = await addDevice('manager');
      const balances = await owner.listRecords('balance');
      const getBalance = (date: string) =>
        balances.find(({ businessDate }) => businessDate === date)!;
      await owner.saveEdits(
        buildUpsert('balanceEvent', {
          type: 'approved',
          balanceId: getBalanceId(TUESDAY),
          closeEventId: getBalance(TUESDAY).closeEventId!,
          reviewedTotals: getStoredTotals(getBalance(TUESDAY)),
        }),
      );
      await manager.saveEdits(
        buildReopen(correctedDate, getBalance(correctedDate).closeEventId!),
        buildReading(correctedDate, '20'),
        buildClose(correctedDate),
      );

      const { balance } = await syncToConvergence(manager, owner);

      expect(balance).toMatchObject([
        { approvedBy: null },
        { approvedBy: null },
      ]);
      expect(await owner.listFailedOps()).toMatchObject([
        { code: 'invalid_transition', payload: { type: 'approved' } },
      ]);
    },
  );
});
