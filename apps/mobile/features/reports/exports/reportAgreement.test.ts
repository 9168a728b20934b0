import {
  addDays,
  convertToMinorUnits,
  createId,
  deriveFuelPaymentId,
  EXPENSE_CATEGORIES,
  STANDARD_PAYMENT_METHODS,
  type BalanceDetail,
  type RecordEdit,
} from '@forecount/domain';
import {
  buildClose,
  buildDraft,
  buildExpense,
  buildNozzle,
  buildProduct,
  buildReading,
  buildSale,
  buildUpsert,
  getBalanceId,
  PRODUCT_ID,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import {
  getBalanceDetail,
  getReport,
  type OfflineStore,
  type ReportFilter,
} from '@forecount/offline-store';
import { openStationStore } from '@forecount/offline-store/test/stationStore';
import fc from 'fast-check';

import { readReportCsv } from '@/test/readReportCsv';

const OIL_ID = createId();
const PRODUCT_NAMES = { [PRODUCT_ID]: 'Diesel', [OIL_ID]: 'Oil' };
// The days span two months, which an export reads in two batches.
const DATES = [0, 1, 2, 3, 4, 5].map((index) => addDays('2026-12-29', index));

const quantityArbitrary = fc
  .integer({ min: 1, max: 5_000_000 })
  .map((value) => String(value / 1000));
const priceArbitrary = fc
  .integer({ min: 1, max: 50_000 })
  .map((value) => String(value / 10));
const saleArbitrary = fc.record({
  productId: fc.constantFrom(PRODUCT_ID, OIL_ID),
  quantity: quantityArbitrary,
  unitPrice: priceArbitrary,
  paymentMethod: fc.constantFrom(...STANDARD_PAYMENT_METHODS),
});
const amountArbitrary = fc.integer({ min: 1, max: 1_000_000 });
const dayArbitrary = fc.record({
  status: fc.constantFrom('none', 'draft', 'closed', 'reopened'),
  sales: fc.array(saleArbitrary, { maxLength: 3 }),
  saleAfterReopening: saleArbitrary,
  expenses: fc.array(
    fc.record({
      category: fc.constantFrom(...EXPENSE_CATEGORIES),
      amount: amountArbitrary,
    }),
    { maxLength: 2 },
  ),
  meter: fc.option(
    fc.record({
      offset: quantityArbitrary,
      unitPrice: priceArbitrary,
      cardAmount: amountArbitrary,
    }),
  ),
});
const filterArbitrary = fc.record({
  stationIds: fc.constant([STATION_ID]),
  // A period that includes a whole month reads its monthly totals.
  fromDate: fc.constantFrom('2026-12-01', ...DATES.slice(1, 3)),
  toDate: fc.constantFrom(...DATES.slice(3, 5), '2027-01-31'),
  isClosedOnly: fc.boolean(),
});

type Day = ReturnType<typeof dayArbitrary.generate>['value'] & { date: string };

function buildMeterEdits({ date, meter }: Day): RecordEdit[] {
  if (!meter) {
    return [];
  }
  const reading = (DATES.indexOf(date) * 10_000 + Number(meter.offset)).toFixed(
    3,
  );
  const payment = {
    balanceId: getBalanceId(date),
    paymentMethod: 'card' as const,
    shiftId: null,
  };
  return [
    buildReading(date, reading, { unitPrice: meter.unitPrice }),
    buildUpsert(
      'fuelPayment',
      { ...payment, amount: meter.cardAmount, currency: 'MAD' },
      deriveFuelPaymentId(payment),
    ),
  ];
}

function buildDayEdits(day: Day): RecordEdit[] {
  const { date, status } = day;
  const expenses = day.expenses.map((expense) => buildExpense(date, expense));
  if (status === 'none') {
    return expenses;
  }
  return [
    ...expenses,
    ...[1, 2, 3].map((step) => buildDraft(date, step)),
    ...day.sales.map((sale) => buildSale(date, sale)),
    ...buildMeterEdits(day),
    ...(status === 'draft' ? [] : [buildClose(date)]),
  ];
}

async function seedStore(days: Day[]) {
  const { store } = await openStationStore(
    buildProduct({ name: 'Oil' }, OIL_ID),
    buildNozzle('0'),
    ...days.flatMap(buildDayEdits),
  );
  for (const { date, saleAfterReopening } of days.filter(
    (day) => day.status === 'reopened',
  )) {
    const { id, closeEventId } = (await store.read(
      getBalanceDetail,
      STATION_ID,
      date,
    ))!.balance!;
    await store.saveEdits([
      buildUpsert('balanceEvent', {
        type: 'reopened',
        balanceId: id,
        closeEventId: closeEventId!,
        reason: 'Missed sale',
      }),
      buildSale(date, saleAfterReopening),
    ]);
  }
  return store;
}

/** Adds amounts by a case-insensitive name, and drops the names that add up to 0. */
function sumByName(entries: (readonly [string, number])[]) {
  const totals = new Map<string, number>();
  for (const [name, amount] of entries) {
    totals.set(
      name.toLowerCase(),
      (totals.get(name.toLowerCase()) ?? 0) + amount,
    );
  }
  return Object.fromEntries([...totals].filter(([, total]) => total !== 0));
}

function listSalesEntries({ totals, summary }: BalanceDetail) {
  return [
    ['sales', totals.totalSales] as const,
    ...summary.salesByProduct.map(
      (row) => [`product ${PRODUCT_NAMES[row.productId]}`, row.amount] as const,
    ),
    ...summary.salesByPaymentMethod.map(
      (row) => [`method ${row.paymentMethod}`, row.amount] as const,
    ),
  ];
}

async function sumBalances(
  store: OfflineStore,
  days: Day[],
  filter: ReportFilter,
) {
  const entries: (readonly [string, number])[] = [];
  for (const { date, status, expenses } of days) {
    const isOpen = status === 'draft' || status === 'reopened';
    if (
      date < filter.fromDate ||
      date > filter.toDate ||
      (filter.isClosedOnly && isOpen)
    ) {
      continue;
    }
    entries.push(
      ...listSalesEntries(
        (await store.read(getBalanceDetail, STATION_ID, date))!,
      ),
    );
    for (const { category, amount } of expenses) {
      entries.push(['expenses', amount], [`category ${category}`, amount]);
    }
  }
  return sumByName(entries);
}

async function sumReport(store: OfflineStore, filter: ReportFilter) {
  const report = await store.read(getReport, filter);
  return sumByName([
    ...report.days.map((day) => ['sales', day.totalSales] as const),
    ...report.days.map((day) => ['expenses', day.totalExpenses] as const),
    ...report.salesByProduct.map(
      (row) => [`product ${PRODUCT_NAMES[row.key]}`, row.amount] as const,
    ),
    ...report.salesByPaymentMethod.map(
      (row) => [`method ${row.key}`, row.amount] as const,
    ),
    ...report.expensesByCategory.map(
      (row) => [`category ${row.key}`, row.amount] as const,
    ),
  ]);
}

function parseAmount(cell: string | undefined) {
  return Number(convertToMinorUnits(cell!, 'MAD'));
}

async function sumExports(store: OfflineStore, filter: ReportFilter) {
  const summary = await readReportCsv(store, 'summary', filter);
  const sales = await readReportCsv(store, 'sales', filter);
  const expenses = await readReportCsv(store, 'expenses', filter);
  return sumByName([
    ...summary.map((row) => ['sales', parseAmount(row.Sales)] as const),
    ...summary.map((row) => ['expenses', parseAmount(row.Expenses)] as const),
    ...sales.map(
      (row) => [`product ${row.Product}`, parseAmount(row.Amount)] as const,
    ),
    ...sales.map(
      (row) =>
        [`method ${row['Payment method']}`, parseAmount(row.Amount)] as const,
    ),
    ...expenses.map(
      (row) => [`category ${row.Category}`, parseAmount(row.Amount)] as const,
    ),
  ]);
}

it('agrees to the minor unit in the report, the CSV files and the balances', async () => {
  const daysArbitrary = fc
    .array(dayArbitrary, { minLength: DATES.length, maxLength: DATES.length })
    .map((days) => days.map((day, index) => ({ ...day, date: DATES[index]! })));

  await fc.assert(
    fc.asyncProperty(daysArbitrary, filterArbitrary, async (days, filter) => {
      const store = await seedStore(days);
      const expected = await sumBalances(store, days, filter);

      expect(await sumReport(store, filter)).toEqual(expected);
      expect(await sumExports(store, filter)).toEqual(expected);
    }),
    { numRuns: 40 },
  );
});
