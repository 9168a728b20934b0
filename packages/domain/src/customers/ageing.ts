import { addDays } from '../dates/calendar';
import { calculateTotal } from '../money/amounts';
import type { Customer } from '../records/cash';

/** Ages in days, newest first. */
export const AGEING_BUCKETS = [
  'under30',
  'from30',
  'from60',
  'from90',
] as const;
export type AgeingBucket = (typeof AGEING_BUCKETS)[number];

/** The unpaid amount by age of the sale. */
export type Ageing = Record<AgeingBucket, number>;

/** Returns the earliest date whose sales calculateAgeing needs. */
export function getAgeingStartDate(today: string): string {
  return addDays(today, -89);
}

/**
 * Payments settle the oldest sales first, so amountOwed consists of the newest
 * sales. The part that the last 90 days do not explain is older than they are.
 * openingDebt ages like a sale of its date.
 */
export function calculateAgeing(
  { amountOwed, openingDebt }: Pick<Customer, 'amountOwed' | 'openingDebt'>,
  creditSales: readonly { date: string; amount: number }[],
  today: string,
): Ageing {
  const debt = Math.max(amountOwed, 0);
  const charges = openingDebt ? [openingDebt, ...creditSales] : creditSales;

  function calculateDebtUnder(dayCount: number): number {
    const cutoffDate = addDays(today, -dayCount);
    const recentCharges = charges.filter(({ date }) => date > cutoffDate);
    return Math.min(debt, calculateTotal(recentCharges));
  }

  const under30 = calculateDebtUnder(30);
  const under60 = calculateDebtUnder(60);
  const under90 = calculateDebtUnder(90);
  return {
    under30,
    from30: under60 - under30,
    from60: under90 - under60,
    from90: debt - under90,
  };
}

export function calculateAgeingTotal(ageing: Ageing): number {
  return AGEING_BUCKETS.reduce((total, bucket) => total + ageing[bucket], 0);
}
