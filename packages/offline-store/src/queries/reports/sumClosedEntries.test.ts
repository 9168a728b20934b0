import {
  BALANCE_STATUSES,
  createId,
  deriveBalanceId,
  expandBalanceStub,
  sumDecimals,
  type Balance,
  type BalanceSummary,
} from '@forecount/domain';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { openNodeConnection } from '../../../test/nodeConnection';
import { openTestStore } from '../../../test/testStore';
import { Database } from '../../database/Database';
import { insertRows } from '../../database/insertRows';
import { migrateDatabase } from '../../database/migrate';
import { MIGRATIONS } from '../../database/migrations.generated';
import { balances } from '../../database/schema';
import type { OfflineStore } from '../../store/OfflineStore';
import { deleteRecords, storeRecords } from '../../store/recordWrites';
import type { Transaction } from '../../store/transaction';
import type { ReportFilter } from './reportFilter';
import { sumClosedEntries, type ClosedTotal } from './sumClosedEntries';

const STATION_IDS = [createId(), createId()];
const DATES = [
  '2023-12-31',
  '2024-01-01',
  '2024-01-31',
  '2024-02-01',
  '2024-02-28',
  '2024-02-29',
  '2024-03-01',
];

const amountArbitrary = fc.integer({ min: -(10 ** 12), max: 10 ** 12 });
const summaryArbitrary = fc.record({
  salesByProduct: fc.array(
    fc.record({
      productId: fc.constantFrom(createId(), createId()),
      quantity: fc
        .integer({ min: 0, max: 10 ** 11 })
        .map((value) => String(value / 1000)),
      amount: amountArbitrary,
    }),
    { maxLength: 2 },
  ),
  salesByPaymentMethod: fc.array(
    fc.record({
      paymentMethod: fc.constantFrom('cash', 'other'),
      amount: amountArbitrary,
    }),
    { maxLength: 2 },
  ),
  expensesByCategory: fc.array(
    fc.record({
      category: fc.constantFrom('supplies', 'other'),
      amount: amountArbitrary,
    }),
    { maxLength: 2 },
  ),
  cash: fc.constant({ cashSales: 1 }),
});
const balanceArbitrary = fc
  .record({
    stationId: fc.constantFrom(...STATION_IDS),
    businessDate: fc.constantFrom(...DATES),
    status: fc.constantFrom(...BALANCE_STATUSES, 'closed', 'closed'),
    deletedAt: fc.constantFrom(null, null, null, '2024-04-01T00:00:00.000Z'),
    summary: fc.option(summaryArbitrary),
  })
  .map(({ deletedAt, summary, ...fields }): Balance => {
    const id = deriveBalanceId(fields.stationId, fields.businessDate);
    return {
      ...expandBalanceStub({ ...fields, id, version: 1 }),
      deletedAt,
      summary: structuredClone(summary) as BalanceSummary | null,
    };
  });
const filterArbitrary = fc
  .record({
    stationIds: fc.subarray(STATION_IDS, { minLength: 1 }),
    dates: fc.subarray([...DATES, '9999-12-31'], { minLength: 1 }),
  })
  .map(({ stationIds, dates }) => ({
    stationIds,
    fromDate: dates[0]!,
    toDate: dates.at(-1)!,
  }));

const WRITERS = {
  replace: (tx: Transaction, balance: Balance) =>
    storeRecords(tx, 'balance', [balance]),
  async update(tx: Transaction, balance: Balance) {
    await tx.db
      .update(balances)
      .set(balance)
      .where(eq(balances.id, balance.id));
  },
  delete: (tx: Transaction, balance: Balance) =>
    deleteRecords(tx, 'balance', [balance.id]),
};
const writeArbitrary = fc.tuple(
  fc.constantFrom('replace', 'replace', 'replace', 'update', 'delete'),
  balanceArbitrary,
);

function listEntries({ stationId, summary }: Balance): ClosedTotal[] {
  if (!summary) {
    return [];
  }
  return [
    ...summary.salesByProduct.map(({ productId: key, ...row }) => ({
      ...row,
      key,
      breakdown: 'salesByProduct' as const,
    })),
    ...summary.salesByPaymentMethod.map(({ paymentMethod: key, amount }) => ({
      key,
      amount,
      breakdown: 'salesByPaymentMethod' as const,
    })),
    ...summary.expensesByCategory.map(({ category: key, amount }) => ({
      key,
      amount,
      breakdown: 'expensesByCategory' as const,
    })),
  ].map((entry) => ({ stationId, quantity: '0', ...entry }));
}

function sumByKey(entries: ClosedTotal[]) {
  const totals: Record<string, [number, string]> = {};
  for (const { stationId, breakdown, key, amount, quantity } of entries) {
    const name = `${stationId}/${breakdown}/${key}`;
    const [totalAmount, totalQuantity] = totals[name] ?? [0, '0'];
    totals[name] = [
      totalAmount + amount,
      sumDecimals([totalQuantity, quantity]),
    ];
  }
  return totals;
}

async function expectTotalsOfBalances(
  store: OfflineStore,
  filter: ReportFilter,
) {
  const rows = await store.read(async ({ db }) => db.select().from(balances));
  const closedBalances = rows.filter(
    ({ stationId, businessDate, status, deletedAt }) =>
      status === 'closed' &&
      deletedAt === null &&
      filter.stationIds.includes(stationId) &&
      businessDate >= filter.fromDate &&
      businessDate <= filter.toDate,
  );
  expect(sumByKey(await store.read(sumClosedEntries, filter))).toEqual(
    sumByKey(closedBalances.flatMap(listEntries)),
  );
}

it(
  'equals the stored summaries after any sequence of writes',
  { timeout: 60_000 },
  async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(writeArbitrary, { minLength: 20 }),
        filterArbitrary,
        async (writes, filter) => {
          const store = await openTestStore();

          for (const [type, balance] of writes) {
            await store.write((tx) => WRITERS[type](tx, balance));
          }

          await expectTotalsOfBalances(store, filter);
        },
      ),
      { numRuns: 50 },
    );
  },
);

it('includes the balances stored before the monthly totals existed', async () => {
  const connection = openNodeConnection();
  const database = new Database(connection);
  await migrateDatabase(database, MIGRATIONS.slice(0, 1));
  await database.runTransaction((session) =>
    insertRows(
      session,
      balances,
      fc.sample(balanceArbitrary, { seed: 1, numRuns: 50 }),
      'replace',
    ),
  );

  const store = await openTestStore({ connection });

  await expectTotalsOfBalances(store, {
    stationIds: STATION_IDS,
    fromDate: '2024-01-01',
    toDate: '2024-12-31',
  });
});
