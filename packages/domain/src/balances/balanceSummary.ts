import {
  calculateCashBreakdown,
  calculateExpectedCash,
} from '../cash/expectedCash';
import { groupItems, sortByKey } from '../collections';
import type { MeterSegment } from '../fuel/meters';
import { calculateTotal } from '../money/amounts';
import { sumDecimals } from '../money/decimals';
import type {
  Balance,
  BalanceSummary,
  BalanceTotals,
} from '../records/balance';
import { EXPENSE_CATEGORIES } from '../records/expenseCategories';
import { PAYMENT_METHODS } from '../records/paymentMethods';
import type { BalanceContent } from './balanceRecords';

function summarizeProductSales(
  content: BalanceContent,
  meterSegments: readonly MeterSegment[],
): BalanceSummary['salesByProduct'] {
  const sales = [
    ...content.saleLines,
    ...meterSegments.map(({ productId, volume, amount }) => ({
      productId,
      quantity: volume,
      amount,
    })),
  ];
  const rows = [...groupItems(sales, (sale) => sale.productId)].map(
    ([productId, productSales]) => ({
      productId,
      quantity: sumDecimals(productSales.map((sale) => sale.quantity)),
      amount: calculateTotal(productSales),
    }),
  );
  return sortByKey(rows, (row) => row.productId).filter(
    (row) => row.quantity !== '0' || row.amount !== 0,
  );
}

function summarizePaymentMethods(
  content: BalanceContent,
  cashSales: number,
): BalanceSummary['salesByPaymentMethod'] {
  const payments = groupItems(
    [...content.saleLines, ...content.fuelPayments],
    (payment) => payment.paymentMethod,
  );
  return PAYMENT_METHODS.map((paymentMethod) => ({
    paymentMethod,
    amount:
      paymentMethod === 'cash'
        ? cashSales
        : calculateTotal(payments.get(paymentMethod) ?? []),
  })).filter((row) => row.amount !== 0);
}

function summarizeExpenses(
  content: BalanceContent,
): BalanceSummary['expensesByCategory'] {
  return EXPENSE_CATEGORIES.map((category) => ({
    category,
    amount: calculateTotal(
      content.expenses.filter((expense) => expense.category === category),
    ),
  })).filter((row) => row.amount !== 0);
}

function summarizeMeters(
  meterSegments: readonly MeterSegment[],
): BalanceSummary['meters'] {
  const meters = new Map<string, BalanceSummary['meters'][number]>();
  for (const { nozzleId, openingReading, reading, volume } of meterSegments) {
    const meter = meters.get(nozzleId) ?? {
      nozzleId,
      openingReading,
      volume: '0',
    };
    meters.set(nozzleId, {
      ...meter,
      closingReading: reading,
      volume: sumDecimals([meter.volume, volume]),
    });
  }
  return sortByKey([...meters.values()], (meter) => meter.nozzleId);
}

/** Builds the one summary through which screens and reports read a day. */
export function calculateBalanceSummary(
  content: BalanceContent,
  meterSegments: readonly MeterSegment[],
): BalanceSummary {
  const cashEntries = { ...content, meterSegments };
  const cash = calculateCashBreakdown(cashEntries);
  return {
    salesByProduct: summarizeProductSales(content, meterSegments),
    salesByPaymentMethod: summarizePaymentMethods(content, cash.cashSales),
    expensesByCategory: summarizeExpenses(content),
    cash,
    shifts: content.shifts.map(({ id, userId, cashCounted }) => ({
      shiftId: id,
      userId,
      cashExpected: calculateExpectedCash(
        calculateCashBreakdown(cashEntries, id),
      ),
      cashCounted,
    })),
    meters: summarizeMeters(meterSegments),
  };
}

export function calculateBalanceTotals(
  summary: BalanceSummary,
  stock: readonly { isFlagged: boolean }[],
): BalanceTotals {
  return {
    totalSales: calculateTotal(summary.salesByProduct),
    totalExpenses: calculateTotal(summary.expensesByCategory),
    cashExpected: calculateExpectedCash(summary.cash),
    flaggedLineCount: stock.filter((line) => line.isFlagged).length,
  };
}

/** Returns the totals of the last close, or null for a draft or a stub. */
export function getStoredTotals({
  totalSales,
  totalExpenses,
  cashExpected,
  flaggedLineCount,
}: Pick<Balance, keyof BalanceTotals>): BalanceTotals | null {
  if (
    totalSales === null ||
    totalExpenses === null ||
    cashExpected === null ||
    flaggedLineCount === null
  ) {
    return null;
  }
  return { totalSales, totalExpenses, cashExpected, flaggedLineCount };
}

export function calculateNetResult(
  totals: Pick<BalanceTotals, 'totalSales' | 'totalExpenses'>,
): number {
  return totals.totalSales - totals.totalExpenses;
}
