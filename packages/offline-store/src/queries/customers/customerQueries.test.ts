import {
  addDays,
  buildCreditAssignmentEdits,
  createId,
  deriveFuelPaymentId,
  type RecordEdit,
} from '@forecount/domain';
import {
  buildCustomer,
  buildDraft,
  buildSale,
  buildUpsert,
  CUSTOMER_ID,
  getBalanceId,
  MONDAY,
  STATION_ID,
  TUESDAY,
  WEDNESDAY,
} from '@forecount/domain/test/stationFixture';
import { describe, expect, it } from 'vitest';

import { buildClosedDay, openStationStore } from '../../../test/stationStore';
import { getCustomerStatement } from './getCustomerStatement';
import { listCustomerAccounts, listCustomers } from './listCustomers';
import {
  listCustomerTransactions,
  listUnassignedCreditSales,
} from './listCustomerTransactions';

const OLD_DATE = addDays(WEDNESDAY, -120);
const WEEK = { fromDate: MONDAY, toDate: WEDNESDAY };

function buildCreditSale(
  date: string,
  amount: number,
  customerId: string | null = CUSTOMER_ID,
) {
  return buildSale(date, {
    paymentMethod: 'credit',
    quantity: '1',
    unitPrice: String(amount),
    customerId,
  });
}

function buildFuelCredit(
  date: string,
  amount: number,
  customerId: string | null = CUSTOMER_ID,
) {
  const payload = {
    balanceId: getBalanceId(date),
    paymentMethod: 'credit' as const,
    shiftId: null,
    currency: 'MAD',
    amount,
    customerId,
  };
  return buildUpsert(
    'fuelPayment',
    payload,
    customerId ? createId() : deriveFuelPaymentId(payload),
  );
}

/** The customer owes 1000 + 500 − 200 + 40. */
function openCustomerStore(...edits: RecordEdit[]) {
  return openStationStore(
    buildCustomer(),
    ...buildClosedDay(OLD_DATE, buildCreditSale(OLD_DATE, 1000)),
    buildDraft(TUESDAY),
    buildFuelCredit(TUESDAY, 500),
    buildUpsert('customerPayment', {
      balanceId: getBalanceId(TUESDAY),
      customerId: CUSTOMER_ID,
      paymentMethod: 'cash',
      amount: 200,
      currency: 'MAD',
    }),
    buildDraft(WEDNESDAY),
    buildCreditSale(WEDNESDAY, 40),
    ...edits,
  );
}

describe('listCustomerAccounts', () => {
  it('ages sale lines and fuel credit together', async () => {
    const { store } = await openCustomerStore();

    expect(
      await store.read(listCustomerAccounts, STATION_ID, WEDNESDAY),
    ).toMatchObject([
      {
        amountOwed: 1340,
        ageing: { under30: 540, from30: 0, from60: 0, from90: 800 },
      },
    ]);
  });

  it('reads sales by customer and date range', async () => {
    const { store, connection } = await openCustomerStore();

    const plans = await connection.explainStatements(() =>
      store.read(listCustomerAccounts, STATION_ID, WEDNESDAY),
    );

    expect(JSON.stringify(plans)).toContain(
      'sale_lines_customer_date (customer_id=? AND date>?)',
    );
  });
});

describe('listCustomerTransactions', () => {
  it('merges sales and payments, newest first', async () => {
    const { store } = await openCustomerStore();

    expect(
      await store.read(listCustomerTransactions, CUSTOMER_ID, {}),
    ).toMatchObject([
      { record: { amount: 40 }, product: { name: 'Diesel' }, isClosed: false },
      { entity: 'customerPayment' },
      { entity: 'fuelPayment' },
      { record: { amount: 1000 }, isClosed: true },
    ]);
  });

  it('applies limit to the merged list', async () => {
    const { store } = await openCustomerStore();

    const transactions = await store.read(
      listCustomerTransactions,
      CUSTOMER_ID,
      { limit: 2 },
    );

    expect(transactions.map(({ record }) => record.amount)).toEqual([40, 200]);
  });
});

describe('getCustomerStatement', () => {
  it('leaves later transactions out of both balances', async () => {
    const { store } = await openCustomerStore();

    expect(
      await store.read(getCustomerStatement, CUSTOMER_ID, {
        fromDate: MONDAY,
        toDate: TUESDAY,
      }),
    ).toMatchObject({
      openingBalance: 1000,
      totalSales: 500,
      totalPayments: 200,
      closingBalance: 1300,
      lines: [{ runningBalance: 1500 }, { runningBalance: 1300 }],
    });
  });

  it.each([
    ['before', OLD_DATE, [1300, 0, 1600]],
    ['on the first day of', MONDAY, [1000, 300, 1600]],
    ['on the last day of', TUESDAY, [1000, 300, 1600]],
    ['after', WEDNESDAY, [1000, 0, 1300]],
  ])(
    'keeps an opening debt %s the period out of the sales',
    async (
      _position,
      date,
      [openingBalance, openingDebtAmount, closingBalance],
    ) => {
      const { store } = await openCustomerStore(
        buildCustomer({ openingDebt: { amount: 300, date } }),
      );

      expect(
        await store.read(getCustomerStatement, CUSTOMER_ID, {
          fromDate: MONDAY,
          toDate: TUESDAY,
        }),
      ).toMatchObject({
        openingBalance,
        openingDebtAmount,
        totalSales: 500,
        closingBalance,
      });
    },
  );
});

describe('listUnassignedCreditSales', () => {
  const unassignedEdits = [
    buildSale(WEDNESDAY),
    buildFuelCredit(TUESDAY, 60, null),
    buildCreditSale(WEDNESDAY, 7, null),
  ];

  it('lists only credit sales that have no customer', async () => {
    const { store } = await openCustomerStore(...unassignedEdits);

    const sales = await store.read(listUnassignedCreditSales, STATION_ID, WEEK);

    expect(sales.map(({ record }) => record.amount)).toEqual([7, 60]);
  });

  it('moves assigned sales to the amount that the customer owes', async () => {
    const { store } = await openCustomerStore(...unassignedEdits);
    const sales = await store.read(listUnassignedCreditSales, STATION_ID, WEEK);
    const assignment = { customerId: CUSTOMER_ID, reference: 'B-12' };

    await store.saveEdits(
      sales.flatMap((sale) =>
        buildCreditAssignmentEdits(sale, assignment, 'MAD'),
      ),
    );

    expect(
      await store.read(listUnassignedCreditSales, STATION_ID, WEEK),
    ).toEqual([]);
    expect(await store.read(listCustomers, STATION_ID)).toMatchObject([
      { amountOwed: 1407 },
    ]);
  });
});
