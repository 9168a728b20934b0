import {
  buildCost,
  buildCount,
  buildDraft,
  buildExpense,
  buildReceipt,
  buildSale,
  buildUpsert,
  getBalanceId,
  MONDAY,
  OWNER,
  PRODUCT_ID,
  STATION_ID,
  TUESDAY,
  WEDNESDAY,
} from '@forecount/domain/test/stationFixture';
import { describe, expect, it } from 'vitest';

import {
  getCashReport,
  getCostsOfSales,
  getReport,
  listCumulativeVariances,
  listDailyAmounts,
  listDailyTotals,
  listDailyVariances,
  type ReportFilter,
} from '.';
import {
  buildClosedDay,
  openStationStore,
  reopenDay,
} from '../../../test/stationStore';
import type { OfflineStore } from '../../store/OfflineStore';

const FILTER = {
  stationIds: [STATION_ID],
  fromDate: MONDAY,
  toDate: WEDNESDAY,
};
const CLOSED_ONLY = { ...FILTER, isClosedOnly: true };

describe('sales and expenses', () => {
  it('counts the open balances that the filter leaves out', async () => {
    const { store } = await openStationStore(
      buildDraft(MONDAY),
      buildSale(MONDAY),
    );

    expect(await store.read(getReport, CLOSED_ONLY)).toMatchObject({
      days: [],
      openBalanceCount: 1,
    });
  });

  it('counts a standalone expense with closed balances only', async () => {
    const { store } = await openStationStore(buildExpense(MONDAY));

    expect(await store.read(listDailyTotals, CLOSED_ONLY)).toMatchObject([
      { status: null, totalExpenses: 3000 },
    ]);
  });

  it('lists one amount per day behind a category', async () => {
    const { store } = await openStationStore(
      ...buildClosedDay(
        MONDAY,
        buildExpense(MONDAY),
        buildExpense(MONDAY, { category: 'other' }),
      ),
      buildExpense(TUESDAY),
      buildExpense(TUESDAY),
    );

    expect(
      await store.read(listDailyAmounts, FILTER, 'expensesByCategory', [
        'supplies',
      ]),
    ).toMatchObject([
      { date: MONDAY, amount: 3000 },
      { date: TUESDAY, amount: 6000 },
    ]);
  });
});

describe('stock variance', () => {
  function openVarianceStore() {
    return openStationStore(
      ...buildClosedDay(MONDAY, buildSale(MONDAY), buildCount(MONDAY, '58')),
      buildDraft(TUESDAY),
      buildSale(TUESDAY, { quantity: '10' }),
      buildCount(TUESDAY, '47'),
    );
  }

  it('adds up closed and open days', async () => {
    const { store } = await openVarianceStore();

    expect(await store.read(listCumulativeVariances, FILTER)).toMatchObject([
      {
        sold: '50',
        variance: '3',
        variancePct: '6',
        varianceValue: 3000,
        isFlagged: true,
      },
    ]);
  });

  it('lists the days behind the total', async () => {
    const { store } = await openVarianceStore();

    expect(await store.read(listDailyVariances, FILTER, PRODUCT_ID)).toEqual([
      { date: MONDAY, variance: '2' },
      { date: TUESDAY, variance: '1' },
    ]);
  });

  it('counts a reopened day once, with its live figures', async () => {
    const { store } = await openStationStore(
      ...buildClosedDay(MONDAY, buildSale(MONDAY), buildCount(MONDAY, '58')),
    );
    await reopenDay(store, MONDAY, buildCount(MONDAY, '59'));

    expect(await store.read(listCumulativeVariances, FILTER)).toMatchObject([
      { sold: '40', variance: '1' },
    ]);
  });
});

describe('cost of sales', () => {
  const receipt = buildReceipt(MONDAY, '100');
  const costEdits = [
    receipt,
    buildCost({ valuationDate: MONDAY }, '600'),
    buildCost({ stockReceiptId: receipt.recordId }, '800'),
  ];
  const closedDays = [
    ...buildClosedDay(MONDAY, buildSale(MONDAY)),
    ...buildClosedDay(WEDNESDAY, buildSale(WEDNESDAY, { quantity: '10' })),
  ];

  async function readCost(store: OfflineStore, filter: ReportFilter) {
    return (await store.read(getCostsOfSales, filter)).get(PRODUCT_ID)?.amount;
  }

  it('uses the deliveries before the period', async () => {
    const { store } = await openStationStore(...costEdits, ...closedDays);

    expect(await readCost(store, { ...FILTER, fromDate: TUESDAY })).toBe(7000);
  });

  it('changes the cost from the date of a delivery in the period', async () => {
    const laterReceipt = buildReceipt(WEDNESDAY, '20');
    const { store } = await openStationStore(
      laterReceipt,
      buildCost({ valuationDate: MONDAY }, '600'),
      buildCost({ stockReceiptId: laterReceipt.recordId }, '800'),
      ...[MONDAY, TUESDAY, WEDNESDAY].flatMap((date) =>
        buildClosedDay(date, buildSale(date)),
      ),
    );

    expect(await readCost(store, FILTER)).toBe(80 * 600 + 40 * 700);
  });

  it('starts again from a later valuation', async () => {
    const { store } = await openStationStore(
      ...costEdits,
      ...closedDays,
      buildCost({ valuationDate: TUESDAY }, '900'),
    );

    expect(await readCost(store, { ...FILTER, fromDate: WEDNESDAY })).toBe(
      9000,
    );
  });

  it('keeps the delivery of an excluded open day, without its sales', async () => {
    const { store } = await openStationStore(...costEdits, ...closedDays);
    await reopenDay(store, MONDAY);

    expect(await readCost(store, CLOSED_ONLY)).toBe(7000);
  });
});

describe('cash', () => {
  it('leaves out a shift that is not handed over', async () => {
    const shift = buildUpsert('shift', {
      balanceId: getBalanceId(MONDAY),
      userId: OWNER.userId,
      cashCounted: null,
      currency: 'MAD',
    });
    const { store } = await openStationStore(buildDraft(MONDAY), shift);

    expect((await store.read(getCashReport, FILTER)).shifts).toEqual([]);
  });
});

it('scans no table that grows with history', async () => {
  const { store, connection } = await openStationStore(
    ...buildClosedDay(MONDAY),
    buildCost({ valuationDate: MONDAY }, '600'),
  );

  const steps = await connection.explainStatements(async () => {
    await store.read(getReport, FILTER);
    await store.read(listCumulativeVariances, FILTER);
    await store.read(getCostsOfSales, FILTER);
    await store.read(getCashReport, FILTER);
  });

  expect(
    steps.filter((step) =>
      /^SCAN (?!nozzles|entries$|.*VIRTUAL TABLE)/.test(step),
    ),
  ).toEqual([]);
});
