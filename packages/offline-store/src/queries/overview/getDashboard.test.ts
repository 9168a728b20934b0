import { addDays, createId, type RecordEdit } from '@forecount/domain';
import {
  buildDeletion,
  buildDraft,
  buildExpense,
  buildProduct,
  buildSale,
  MONDAY,
  STATION_ID,
  TUESDAY,
  WEDNESDAY,
} from '@forecount/domain/test/stationFixture';
import { describe, expect, it } from 'vitest';

import { getDashboard } from '.';
import { buildClosedDay, openStationStore } from '../../../test/stationStore';
import { setUpDevice } from '../../../test/syncFixture';

const TODAY = WEDNESDAY;

async function loadDashboard(...edits: RecordEdit[]) {
  const { store } = await openStationStore(...edits);
  return store.read(getDashboard, STATION_ID, TODAY);
}

describe('getDashboard', () => {
  it('counts today’s standalone expenses', async () => {
    const deletedExpense = buildExpense(TODAY);

    const { todayTotals } = await loadDashboard(
      buildExpense(TUESDAY),
      buildExpense(TODAY),
      deletedExpense,
      buildDeletion(deletedExpense),
    );

    expect(todayTotals).toMatchObject({ totalExpenses: 3000, expenseCount: 1 });
  });

  it('compares a draft’s sales with the same weekday of the previous week', async () => {
    const previousDate = addDays(TODAY, -7);

    const { todayTotals } = await loadDashboard(
      ...buildClosedDay(
        previousDate,
        buildSale(previousDate, { quantity: '10' }),
      ),
      buildDraft(TODAY),
      buildSale(TODAY),
    );

    expect(todayTotals).toMatchObject({
      totalSales: 40_000,
      previousWeekSales: 10_000,
    });
  });

  it('tells a day without sales from a day without a balance', async () => {
    const { dailySales } = await loadDashboard(...buildClosedDay(TUESDAY));

    expect(dailySales.slice(12)).toEqual([
      { date: TUESDAY, totalSales: 0 },
      { date: TODAY, totalSales: null },
    ]);
  });

  it('lists the lowest stock first', async () => {
    const { lowStockProducts } = await loadDashboard(
      buildProduct({ lowStockThreshold: '200' }),
      buildProduct({ name: 'Oil', lowStockThreshold: '1000' }, createId()),
    );

    expect(lowStockProducts).toMatchObject([
      { name: 'Oil', stockRatio: 0.1 },
      { name: 'Diesel', stockRatio: 0.5 },
    ]);
  });

  it.each([
    ['add_products', [buildProduct({ archived: true })]],
    ['start_balance', []],
    [null, [buildDraft(MONDAY)]],
  ])('reports the setup step %s', async (setupStep, edits) => {
    expect(await loadDashboard(...edits)).toMatchObject({ setupStep });
  });

  it('hides the totals of a closed day from a clerk who took no part', async () => {
    const { device } = await setUpDevice(
      'clerk',
      ...buildClosedDay(TODAY, buildSale(TODAY)),
    );

    expect(
      await device.store.read(getDashboard, STATION_ID, TODAY),
    ).toMatchObject({
      todayBalance: { status: 'closed' },
      todayTotals: null,
    });
  });

  it('lists for a clerk only the recent balances that they took part in', async () => {
    const { device } = await setUpDevice(
      'clerk',
      buildDraft(MONDAY),
      buildDraft(TUESDAY),
    );
    await device.saveEdits(buildSale(MONDAY));

    const { recentBalances } = await device.store.read(
      getDashboard,
      STATION_ID,
      TODAY,
    );

    expect(recentBalances).toMatchObject([
      { balance: { businessDate: MONDAY } },
    ]);
  });
});
