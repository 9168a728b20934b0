import { addDays, type RecordEdit } from '@forecount/domain';
import {
  buildCount,
  buildDeletion,
  buildDraft,
  buildExpense,
  buildProduct,
  buildSale,
  buildStation,
  buildUpsert,
  getBalanceId,
  MONDAY,
  OWNER,
  STATION_ID,
  TUESDAY,
  WEDNESDAY,
} from '@forecount/domain/test/stationFixture';
import { describe, expect, it } from 'vitest';

import { listAttentionItems } from '.';
import { buildClosedDay, openStationStore } from '../../../test/stationStore';
import { setUpDevice } from '../../../test/syncFixture';

async function listItems(today: string, ...edits: RecordEdit[]) {
  const { store } = await openStationStore(...edits);
  return store.read(listAttentionItems, STATION_ID, today);
}

/** Builds a closed day that expects 40,000 in cash. */
function buildCashDay(date: string, cashDeclared: number) {
  return [
    ...[1, 2, 3].map((step) => buildDraft(date, step)),
    buildSale(date),
    buildUpsert('balanceEvent', {
      type: 'closed',
      balanceId: getBalanceId(date),
      cashDeclared,
    }),
  ];
}

function buildShift(cashCounted: number | null) {
  const shift = buildUpsert('shift', {
    balanceId: getBalanceId(MONDAY),
    userId: OWNER.userId,
    cashCounted,
    currency: 'MAD',
  });
  return [
    buildDraft(MONDAY),
    shift,
    buildSale(MONDAY, { shiftId: shift.recordId }),
  ];
}

describe('listAttentionItems', () => {
  it('lists nothing for a station without balances', async () => {
    expect(await listItems(MONDAY)).toEqual([]);
  });

  it('does not list today’s draft', async () => {
    expect(
      await listItems(MONDAY, buildDraft(MONDAY), buildCount(MONDAY, '60')),
    ).toEqual([]);
  });

  it('counts the days missing between the first balance and today', async () => {
    const items = await listItems('2027-01-07', ...buildClosedDay(MONDAY));

    expect(items).toContainEqual({
      type: 'missing_days',
      date: TUESDAY,
      dayCount: 2,
    });
  });

  it('does not count a discarded draft as the first balance', async () => {
    const draft = buildDraft(MONDAY);

    expect(await listItems(WEDNESDAY, draft, buildDeletion(draft))).toEqual([]);
  });

  it('leads to the oldest open day, however old', async () => {
    const items = await listItems(
      TUESDAY,
      buildDraft('2026-06-01'),
      buildDraft(MONDAY),
    );

    expect(items).toContainEqual({
      type: 'open_days',
      date: '2026-06-01',
      dayCount: 2,
    });
  });

  it('adds cash shortages without netting a surplus, and leads to the largest', async () => {
    const items = await listItems(
      WEDNESDAY,
      ...buildCashDay(MONDAY, 35_000),
      ...buildCashDay(TUESDAY, 50_000),
      ...buildCashDay(WEDNESDAY, 39_000),
    );

    expect(items).toContainEqual({
      type: 'cash_shortage',
      date: MONDAY,
      dayCount: 2,
      amount: 6000,
    });
  });

  it('drops a shortage once its day is approved', async () => {
    const edits = buildCashDay(MONDAY, 35_000);
    const approval = buildUpsert('balanceEvent', {
      type: 'approved',
      balanceId: getBalanceId(MONDAY),
      closeEventId: edits.at(-1)!.recordId,
    });

    expect(await listItems(MONDAY, ...edits, approval)).toEqual([]);
  });

  it('names the member whose shift is short', async () => {
    expect(await listItems(MONDAY, ...buildShift(35_000))).toEqual([
      {
        type: 'shift_shortage',
        date: MONDAY,
        userId: OWNER.userId,
        shiftCount: 1,
        amount: 5000,
      },
    ]);
  });

  it('does not list a shift that is still open', async () => {
    expect(await listItems(MONDAY, ...buildShift(null))).toEqual([]);
  });

  it('finds a steady loss that the daily rule misses', async () => {
    const items = await listItems(
      TUESDAY,
      buildProduct({ initialStock: '30000' }),
      ...[
        { date: MONDAY, count: '28900' },
        { date: TUESDAY, count: '27800' },
      ].flatMap(({ date, count }) =>
        buildClosedDay(
          date,
          buildSale(date, { quantity: '1000', paymentMethod: 'card' }),
          buildCount(date, count),
        ),
      ),
    );

    expect(items).toMatchObject([
      {
        type: 'cumulative_variance',
        largestVariance: { variance: '200', variancePct: '10' },
      },
      { type: 'awaiting_approval', date: MONDAY, dayCount: 2 },
    ]);
  });

  it('leaves archived products out of low stock', async () => {
    const product = buildProduct({ lowStockThreshold: '200', archived: true });

    expect(await listItems(MONDAY, product)).toEqual([]);
  });

  it('puts the most serious items first', async () => {
    const items = await listItems(
      WEDNESDAY,
      buildProduct({ lowStockThreshold: '200' }),
      ...buildClosedDay(MONDAY, buildSale(MONDAY), buildCount(MONDAY, '55')),
    );

    expect(items.map(({ type }) => type)).toEqual([
      'cash_shortage',
      'cumulative_variance',
      'daily_variance',
      'missing_days',
      'low_stock',
      'awaiting_approval',
    ]);
  });

  it('lists a late entry, and no approval, for a manager', async () => {
    const { fixture, device } = await setUpDevice('manager');
    await fixture.pushEdits(...buildClosedDay(MONDAY));
    await device.saveEdits(buildExpense(MONDAY));
    await device.engine.syncNow();

    expect(
      await device.store.read(listAttentionItems, STATION_ID, MONDAY),
    ).toEqual([{ type: 'late_entries', entryCount: 1 }]);
  });

  it('lists nothing for a clerk', async () => {
    const { device } = await setUpDevice('clerk', buildDraft(MONDAY));

    expect(
      await device.store.read(listAttentionItems, STATION_ID, WEDNESDAY),
    ).toEqual([]);
  });
});

describe('listAttentionItems with credit customers', () => {
  const stationEdit = buildStation({ enabledFeatures: ['credit_customers'] });
  const unassignedSaleEdits = [
    buildDraft(MONDAY),
    buildSale(MONDAY, { paymentMethod: 'credit' }),
  ];

  /** Builds a customer who buys 40,000 on credit on Monday. */
  function buildDebt(creditLimit: number | null) {
    const customer = buildUpsert('customer', {
      stationId: STATION_ID,
      name: 'Atlas Taxis',
      note: '',
      creditLimit,
      archived: false,
      currency: 'MAD',
    });
    const sale = buildSale(MONDAY, {
      paymentMethod: 'credit',
      customerId: customer.recordId,
    });
    return [stationEdit, customer, buildDraft(MONDAY), sale];
  }

  it.each([
    [40_000, false],
    [39_999, true],
  ])(
    'with a limit of %i, lists the customer as over it: %s',
    async (creditLimit, expected) => {
      const items = await listItems(MONDAY, ...buildDebt(creditLimit));

      expect(items.some(({ type }) => type === 'over_limit')).toBe(expected);
    },
  );

  it.each([
    [89, false],
    [91, true],
  ])(
    'after %i days, lists the debt as overdue: %s',
    async (dayCount, expected) => {
      const items = await listItems(
        addDays(MONDAY, dayCount),
        ...buildDebt(null),
      );

      expect(items.some(({ type }) => type === 'overdue_debt')).toBe(expected);
    },
  );

  it('adds the credit sales that name no customer', async () => {
    expect(
      await listItems(MONDAY, stationEdit, ...unassignedSaleEdits),
    ).toEqual([{ type: 'unassigned_credit', amount: 40_000 }]);
  });

  it('ignores unassigned credit while the feature is disabled', async () => {
    expect(await listItems(MONDAY, ...unassignedSaleEdits)).toEqual([]);
  });
});
