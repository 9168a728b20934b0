import {
  type BalanceSummary,
  calculateCashShortage,
  calculateTotal,
  groupItems,
} from '@forecount/domain';

interface PersonTotal {
  userId: string;
  shiftCount: number;
  shortage: number;
}

/** Sums the shortages of each person who handed over more than one shift. */
export function listMultiShiftTotals(
  shifts: BalanceSummary['shifts'],
): PersonTotal[] {
  const shortages = shifts.flatMap(({ userId, cashExpected, cashCounted }) =>
    cashCounted === null
      ? []
      : [{ userId, amount: calculateCashShortage(cashExpected, cashCounted) }],
  );
  return [...groupItems(shortages, ({ userId }) => userId)]
    .map(([userId, userShortages]) => ({
      userId,
      shiftCount: userShortages.length,
      shortage: calculateTotal(userShortages),
    }))
    .filter(({ shiftCount }) => shiftCount > 1);
}
