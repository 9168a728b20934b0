import type { CashBreakdown } from '@forecount/domain';

export type CashSign = '+' | '−';

export interface CashTerm {
  key: keyof CashBreakdown;
  /** Null on the first term, and when amount is not positive. */
  sign: CashSign | null;
  amount: number;
}

const SIGNED_KEYS: readonly [keyof CashBreakdown, CashSign][] = [
  ['openingFloat', '+'],
  ['cashSales', '+'],
  ['customerPayments', '+'],
  ['cashAdded', '+'],
  ['drawerExpenses', '−'],
  ['bankDeposits', '−'],
  ['ownerWithdrawals', '−'],
];

/** Lists the terms of expected cash. Cash sales and expenses are listed even when 0. */
export function listCashTerms(cash: CashBreakdown): CashTerm[] {
  return SIGNED_KEYS.filter(
    ([key]) =>
      cash[key] !== 0 || key === 'cashSales' || key === 'drawerExpenses',
  ).map(([key, sign], index) => ({
    key,
    // Cash sales are negative while card totals exceed the readings entered so far.
    sign: index === 0 || cash[key] <= 0 ? null : sign,
    amount: cash[key],
  }));
}

export function prependSign(sign: CashSign | null, amountText: string): string {
  return sign ? `${sign}\u00A0${amountText}` : amountText;
}
