import { calculateTotal } from '../money/amounts';
import type { CashBreakdown } from '../records/balance';
import type { CashMovementType } from '../records/cash';
import type { MeterBoundary } from '../records/meterBoundaries';
import type { PaymentMethod } from '../records/paymentMethods';
import { listDeductedPayments, type MeteredDay } from './meterShift';

interface CashEntry {
  amount: number;
  shiftId: string | null;
}

/** The entries of one day that move cash. */
export interface CashEntries extends MeteredDay {
  saleLines: readonly (CashEntry & { paymentMethod: PaymentMethod })[];
  meterSegments: readonly (CashEntry & { boundary: MeterBoundary })[];
  fuelPayments: readonly CashEntry[];
  customerPayments: readonly (CashEntry & { paymentMethod: PaymentMethod })[];
  cashMovements: readonly (CashEntry & { type: CashMovementType })[];
  expenses: readonly (CashEntry & { paidFromDrawer: boolean })[];
}

function isPaidInCash(entry: { paymentMethod: PaymentMethod }): boolean {
  return entry.paymentMethod === 'cash';
}

/** Returns the terms of expected cash for the day, one shift, or no shift when shiftId is null. */
export function calculateCashBreakdown(
  entries: CashEntries,
  shiftId?: string | null,
): CashBreakdown {
  function sumEntries(candidates: readonly CashEntry[]): number {
    return calculateTotal(
      candidates.filter(
        (entry) => shiftId === undefined || entry.shiftId === shiftId,
      ),
    );
  }

  function sumMovements(type: CashMovementType): number {
    return sumEntries(
      entries.cashMovements.filter((movement) => movement.type === type),
    );
  }

  const fuelPayments =
    shiftId === undefined
      ? entries.fuelPayments
      : listDeductedPayments(entries, shiftId);

  return {
    // The float stays in the drawer, so no shift hands it in.
    openingFloat: shiftId === undefined ? sumMovements('opening_float') : 0,
    cashSales:
      sumEntries(entries.saleLines.filter(isPaidInCash)) +
      sumEntries(entries.meterSegments) -
      calculateTotal(fuelPayments),
    customerPayments: sumEntries(entries.customerPayments.filter(isPaidInCash)),
    cashAdded: sumMovements('cash_added'),
    drawerExpenses: sumEntries(
      entries.expenses.filter((expense) => expense.paidFromDrawer),
    ),
    bankDeposits: sumMovements('bank_deposit'),
    ownerWithdrawals: sumMovements('owner_withdrawal'),
  };
}

export function calculateExpectedCash(cash: CashBreakdown): number {
  return (
    cash.openingFloat +
    cash.cashSales +
    cash.customerPayments +
    cash.cashAdded -
    cash.drawerExpenses -
    cash.bankDeposits -
    cash.ownerWithdrawals
  );
}

/** Positive when cash is missing, like a stock variance. */
export function calculateCashShortage(
  cashExpected: number,
  cashCounted: number,
): number {
  return cashExpected - cashCounted;
}
