import {
  deriveFuelPaymentId,
  deriveOpeningFloatId,
  type CashMovementType,
} from '@forecount/domain';

import { getDayKey, isDue, type DemoDay } from './days';
import { buildUpsert, type DemoEdit } from './entries';
import {
  getPeriodQuantity,
  getSoldQuantity,
  getUnitPrice,
  type SalesPeriod,
} from './salesHistory';
import { createSeededId, getSeededInteger, varyValue } from './seededValues';
import type { DemoExpense, Recurrence } from './types';

const CASH_MOVEMENTS: (Recurrence & { type: CashMovementType })[] = [
  { type: 'opening_float', amount: 50_000, intervalDays: 1 },
  { type: 'bank_deposit', amount: 1_000_000, intervalDays: 2 },
  { type: 'cash_added', amount: 30_000, intervalDays: 17 },
  { type: 'owner_withdrawal', amount: 200_000, intervalDays: 27 },
];

function createReference(prefix: string, key: string): string {
  return `${prefix}-${getSeededInteger(key, 1000, 9999)}`;
}

function varyWholeAmount(key: string, mean: number): number {
  return varyValue(key, mean / 100, 20) * 100;
}

export function buildExpenses(
  day: DemoDay,
  expenses: readonly DemoExpense[],
  shiftId: string | null = null,
): DemoEdit[] {
  const { station, date } = day;
  return expenses.map(({ category, note, amount }, index) =>
    buildUpsert('expense', createSeededId(getDayKey(day, note), index), {
      stationId: station.id,
      date,
      category,
      note,
      amount,
      paidFromDrawer:
        category !== 'salaries' ||
        !station.enabledFeatures.includes('cash_movements'),
      shiftId,
      currency: station.currency,
    }),
  );
}

export function buildRecurringExpenses({
  day,
  shiftId,
}: SalesPeriod): DemoEdit[] {
  const expenses = day.station.expenses
    .filter((expense) => isDue(expense, day))
    .map((expense) => ({
      ...expense,
      amount: varyWholeAmount(getDayKey(day, expense.note), expense.amount),
    }));
  return buildExpenses(day, expenses, shiftId);
}

export function buildFuelPayments(period: SalesPeriod): DemoEdit[] {
  const { day, shiftId, startTime } = period;
  const meteredAmount = day.station.products
    .filter((product) => product.nozzles)
    .map(
      (product) =>
        getPeriodQuantity(getSoldQuantity(product, day), period) *
        getUnitPrice(product, day, startTime),
    )
    .reduce((total, amount) => total + amount, 0);
  return day.station.fuelPayments.map(({ paymentMethod, sharePct }) => {
    const payload = {
      balanceId: day.balanceId,
      paymentMethod,
      shiftId,
      amount: varyValue(
        getDayKey(day, `${paymentMethod}/${shiftId}`),
        (meteredAmount * sharePct) / 100,
        12,
      ),
      currency: day.station.currency,
    };
    return buildUpsert('fuelPayment', deriveFuelPaymentId(payload), payload);
  });
}

export function buildCashMovements({ day, shiftId }: SalesPeriod): DemoEdit[] {
  const { station, balanceId } = day;
  if (!station.enabledFeatures.includes('cash_movements')) {
    return [];
  }
  return CASH_MOVEMENTS.filter((movement) => isDue(movement, day)).map(
    ({ type, amount }) => {
      const key = getDayKey(day, type);
      const isFloat = type === 'opening_float';
      return buildUpsert(
        'cashMovement',
        isFloat ? deriveOpeningFloatId(balanceId) : createSeededId(key),
        {
          balanceId,
          type,
          amount,
          reference: type === 'bank_deposit' ? createReference('DEP', key) : '',
          shiftId: isFloat ? null : shiftId,
          currency: station.currency,
        },
      );
    },
  );
}

export function buildCustomerEntries({
  day,
  shiftId,
}: SalesPeriod): DemoEdit[] {
  const { station, balanceId } = day;
  const edits: DemoEdit[] = [];
  for (const { id: customerId, purchase, payment } of station.customers) {
    const key = getDayKey(day, customerId);
    const fields = {
      balanceId,
      customerId,
      shiftId,
      currency: station.currency,
    };
    if (isDue(purchase, day)) {
      edits.push(
        buildUpsert('fuelPayment', createSeededId(`${key}/purchase`), {
          ...fields,
          paymentMethod: 'credit',
          amount: varyWholeAmount(key, purchase.amount),
          reference: createReference('BON', key),
        }),
      );
    }
    if (isDue(payment, day)) {
      edits.push(
        buildUpsert('customerPayment', createSeededId(`${key}/payment`), {
          ...fields,
          paymentMethod: payment.method,
          amount: payment.amount,
          reference: createReference('REC', key),
        }),
      );
    }
  }
  return edits;
}
