import { sortByKey, type Balance } from '@forecount/domain';
import { expect } from 'vitest';

import type { Snapshot } from './Organisation';

// These checks call none of the domain's formulas. Quantities are integer thousandths.

const BOUNDARY_ORDER = ['price_change', 'shift_end', 'day_end'];

function parseQuantity(text: string | null) {
  return Math.round(Number(text) * 1000);
}

function calculateAmount(quantity: number, unitPrice: string) {
  return Math.round((quantity * Math.round(Number(unitPrice) * 10)) / 10_000);
}

function sumValues(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0);
}

function sumEntries(entries: { amount: number }[]) {
  return sumValues(entries.map(({ amount }) => amount));
}

/** Lists the records that have all of fields and are not tombstones. */
function selectRecords<Row extends { deletedAt: string | null }>(
  records: Row[],
  fields: Partial<Row>,
) {
  const conditions = Object.entries({ ...fields, deletedAt: null });
  return records.filter((record) =>
    conditions.every(([name, value]) => record[name as keyof Row] === value),
  );
}

/** Lists the sale lines and the volumes between consecutive meter readings. */
function listSales(snapshot: Snapshot, { id: balanceId, summary }: Balance) {
  const readings = sortByKey(
    selectRecords(snapshot.meterReading, { balanceId }),
    (reading) => {
      const shift = snapshot.shift.find(({ id }) => id === reading.shiftId);
      const shiftKey =
        shift?.deletedAt === null ? shift.openedAt + shift.id : 'none';
      return `${shiftKey} ${BOUNDARY_ORDER.indexOf(reading.boundary)} ${reading.priceChangeId} ${reading.shiftId}`;
    },
  );
  const previousReadings = new Map(
    summary!.meters.map((meter) => [meter.nozzleId, meter.openingReading]),
  );
  const meteredSales = readings.map((reading) => {
    const quantity =
      parseQuantity(reading.reading) -
      parseQuantity(previousReadings.get(reading.nozzleId)!) -
      parseQuantity(reading.testReturnVolume);
    previousReadings.set(reading.nozzleId, reading.reading);
    return { ...reading, quantity, paymentMethod: 'cash' };
  });
  for (const { nozzleId, closingReading } of summary!.meters) {
    expect(closingReading).toBe(previousReadings.get(nozzleId));
  }
  const lineSales = selectRecords(snapshot.saleLine, { balanceId }).map(
    (line) => ({
      ...line,
      quantity: parseQuantity(line.quantity),
    }),
  );
  return [...meteredSales, ...lineSales].map((sale) => ({
    ...sale,
    amount: calculateAmount(sale.quantity, sale.unitPrice),
  }));
}

function expectTotals(snapshot: Snapshot, balance: Balance) {
  const { id: balanceId, stationId, businessDate: date } = balance;
  const sales = listSales(snapshot, balance);
  const expenses = selectRecords(snapshot.expense, { stationId, date });
  const movementAmounts = selectRecords(snapshot.cashMovement, {
    balanceId,
  }).map(({ type, amount }) =>
    ['opening_float', 'cash_added'].includes(type) ? amount : -amount,
  );
  expect(balance, `totals of ${date}`).toMatchObject({
    totalSales: sumEntries(sales),
    totalExpenses: sumEntries(expenses),
    cashExpected:
      sumEntries(selectRecords(sales, { paymentMethod: 'cash' })) -
      sumEntries(selectRecords(snapshot.fuelPayment, { balanceId })) +
      sumEntries(
        selectRecords(snapshot.customerPayment, {
          balanceId,
          paymentMethod: 'cash',
        }),
      ) +
      sumValues(movementAmounts) -
      sumEntries(selectRecords(expenses, { paidFromDrawer: true })),
  });
}

function expectStockFigures(
  snapshot: Snapshot,
  balance: Balance,
  previousBalance: Balance | undefined,
) {
  const sales = listSales(snapshot, balance);
  for (const line of selectRecords(snapshot.stockLine, {
    balanceId: balance.id,
  })) {
    const { productId } = line;
    const sold = sumValues(
      selectRecords(sales, { productId }).map(({ quantity }) => quantity),
    );
    const receipts = selectRecords(snapshot.stockReceipt, { productId }).filter(
      ({ date }) =>
        date > (previousBalance?.businessDate ?? '') && date <= line.date,
    );
    // The receipts of an earlier draft can change until it closes.
    const received =
      previousBalance?.status === 'draft'
        ? parseQuantity(line.received)
        : sumValues(receipts.map(({ quantity }) => parseQuantity(quantity)));
    const expectedQuantity = parseQuantity(line.opening) + received - sold;
    const closing =
      line.closingCounted === null
        ? expectedQuantity
        : parseQuantity(line.closingCounted);
    expect(
      [line.sold, line.received, line.closingQuantity, line.variance].map(
        parseQuantity,
      ),
      `stock of product ${productId} on ${line.date}`,
    ).toEqual([sold, received, closing, expectedQuantity - closing]);
  }
}

/** balances are one station's, in date order. A reopened one counts with its last closed figures. */
function expectContinuousOpenings(snapshot: Snapshot, balances: Balance[]) {
  const closingsById = new Map<string, string | null>();
  for (const { id: balanceId, businessDate, summary } of balances) {
    const stockRanges = selectRecords(snapshot.stockLine, { balanceId })
      .filter(({ opening }) => opening !== null)
      .map(
        (line) => [line.productId, line.opening, line.closingQuantity] as const,
      );
    const meterRanges = (summary?.meters ?? []).map(
      (meter) =>
        [meter.nozzleId, meter.openingReading, meter.closingReading] as const,
    );
    for (const [id, opening, closing] of [...stockRanges, ...meterRanges]) {
      const initialValue =
        snapshot.product.find((product) => product.id === id)?.initialStock ??
        snapshot.nozzle.find((nozzle) => nozzle.id === id)?.initialReading;
      expect(opening, `opening of ${id} on ${businessDate}`).toBe(
        closingsById.get(id) ?? initialValue,
      );
      closingsById.set(id, closing);
    }
  }
  return closingsById;
}

/** Asserts that every figure that the server stored follows from the entries. */
export function expectConsistentFigures(snapshot: Snapshot) {
  for (const { id: stationId } of snapshot.station) {
    const balances = sortByKey(
      selectRecords(snapshot.balance, { stationId }),
      ({ businessDate }) => businessDate,
    );
    const closingsById = expectContinuousOpenings(snapshot, balances);
    for (const product of selectRecords(snapshot.product, { stationId })) {
      expect(product.currentStock).toBe(
        closingsById.get(product.id) ?? product.initialStock,
      );
      if (
        selectRecords(snapshot.saleLine, { productId: product.id }).length > 0
      ) {
        expect(product.unitLocked, `unitLocked of product ${product.id}`).toBe(
          true,
        );
      }
    }
    for (const nozzle of selectRecords(snapshot.nozzle, { stationId })) {
      expect(nozzle.lastReading).toBe(
        closingsById.get(nozzle.id) ?? nozzle.initialReading,
      );
    }
    for (const [index, balance] of balances.entries()) {
      if (balance.status === 'closed') {
        expectTotals(snapshot, balance);
        expectStockFigures(snapshot, balance, balances[index - 1]);
      }
    }
  }
  for (const { id: customerId, amountOwed, openingDebt } of snapshot.customer) {
    expect(amountOwed, `amountOwed of customer ${customerId}`).toBe(
      (openingDebt?.amount ?? 0) +
        sumEntries(selectRecords(snapshot.saleLine, { customerId })) +
        sumEntries(selectRecords(snapshot.fuelPayment, { customerId })) -
        sumEntries(selectRecords(snapshot.customerPayment, { customerId })),
    );
  }
}
