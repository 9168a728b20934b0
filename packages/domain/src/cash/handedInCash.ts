import { calculateTotal } from '../money/amounts';
import type { Shift } from '../records/cash';
import { calculateCashBreakdown, type CashEntries } from './expectedCash';

/** The day's cash declared, as it follows from the shifts' counts. */
export interface HandedInCash {
  shiftCash: number;
  openingFloat: number;
  /** Expenses, deposits and withdrawals that belong to no shift. */
  paidOutsideShifts: number;
  total: number;
  /** Cash that came in outside any shift. Nobody counted it, so total excludes it. */
  receivedOutsideShifts: number;
}

/** Returns null unless the day has shifts and all of them are handed over. */
export function calculateHandedInCash(
  day: Omit<CashEntries, 'shifts'> & {
    shifts: readonly Pick<Shift, 'id' | 'meterShiftId' | 'cashCounted'>[];
  },
): HandedInCash | null {
  const counts = day.shifts.flatMap(({ cashCounted }) =>
    cashCounted === null ? [] : [{ amount: cashCounted }],
  );
  if (counts.length === 0 || counts.length < day.shifts.length) {
    return null;
  }
  const shiftCash = calculateTotal(counts);
  const { openingFloat } = calculateCashBreakdown(day);
  const outside = calculateCashBreakdown(day, null);
  const paidOutsideShifts =
    outside.drawerExpenses + outside.bankDeposits + outside.ownerWithdrawals;
  return {
    shiftCash,
    openingFloat,
    paidOutsideShifts,
    total: shiftCash + openingFloat - paidOutsideShifts,
    receivedOutsideShifts:
      outside.cashSales + outside.customerPayments + outside.cashAdded,
  };
}
