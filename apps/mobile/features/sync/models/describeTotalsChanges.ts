import { type BalanceTotals, calculateNetResult } from '@forecount/domain';

import type { ValueChange } from './describeEntry';
import type { TextContext } from './entryFields';

export interface ComparedTotals extends BalanceTotals {
  cashDeclared?: number | null;
}

const TOTAL_NAMES = [
  'totalSales',
  'totalExpenses',
  'netResult',
  'cashExpected',
  'cashDeclared',
  'flaggedLineCount',
] as const;

/** Lists the totals of a balance that differ between two moments. */
export function describeTotalsChanges(
  previousTotals: ComparedTotals,
  nextTotals: ComparedTotals,
  currency: string,
  { t, formatters }: TextContext,
): ValueChange[] {
  function formatTotal(
    totals: ComparedTotals,
    name: (typeof TOTAL_NAMES)[number],
  ): string {
    const value =
      name === 'netResult' ? calculateNetResult(totals) : (totals[name] ?? 0);
    return name === 'flaggedLineCount'
      ? String(value)
      : formatters.formatCurrency(value, currency);
  }

  return TOTAL_NAMES.map((name) => ({
    label: t(`totals.${name}`),
    previousText: formatTotal(previousTotals, name),
    nextText: formatTotal(nextTotals, name),
  })).filter(({ previousText, nextText }) => previousText !== nextText);
}
