import Big from 'big.js';

import { sortByKey } from '../collections';
import { calculateLineAmount } from '../money/amounts';
import { normalizeDecimal, sumDecimals } from '../money/decimals';

/** One product's stock line on a balance. sold can include the following days up to the next cost entry. */
export interface StockDay {
  date: string;
  opening: string;
  received: string;
  sold: string;
}

/** unitCost is in minor units, and null when nobody has entered it. */
export interface CostEntry {
  date: string;
  unitCost: string | null;
  /** Null for a valuation of the stock on hand at the start of date. */
  delivery: { id: string; quantity: string } | null;
}

export interface CostOfSales {
  /** In minor units; null when the cost of any quantity sold is unknown. */
  amount: number | null;
  /** The entries that need a unitCost for amount to be known, oldest first. */
  missingCosts: CostEntry[];
}

export interface AverageCost {
  /** Null while missingCosts has an entry. */
  unitCost: string | null;
  missingCosts: CostEntry[];
}

function createMissingValuation(date: string): CostEntry {
  return { date, unitCost: null, delivery: null };
}

function applyCostEntry(
  average: AverageCost,
  entry: CostEntry,
  stockOnHand: Big,
): AverageCost {
  const missingCosts = entry.unitCost === null ? [entry] : [];
  if (entry.delivery === null || stockOnHand.lte(0)) {
    return { unitCost: entry.unitCost, missingCosts };
  }
  if (average.unitCost === null || entry.unitCost === null) {
    return {
      unitCost: null,
      missingCosts: [...average.missingCosts, ...missingCosts],
    };
  }
  const { quantity } = entry.delivery;
  const stockValue = stockOnHand
    .times(average.unitCost)
    .plus(Big(quantity).times(entry.unitCost));
  return {
    unitCost: normalizeDecimal(stockValue.div(stockOnHand.plus(quantity))),
    missingCosts,
  };
}

/** A balance does not record the order of its entries, so deliveries precede sales. */
function applyDayEntries(
  average: AverageCost,
  day: StockDay,
  entries: readonly CostEntry[],
): AverageCost {
  const deliveredQuantity = sumDecimals(
    entries.map((entry) => entry.delivery?.quantity ?? '0'),
  );
  let stockOnHand = Big(day.opening)
    .plus(day.received)
    .minus(deliveredQuantity);
  let result = average;
  for (const entry of entries) {
    result = applyCostEntry(result, entry, stockOnHand);
    stockOnHand = stockOnHand.plus(entry.delivery?.quantity ?? 0);
  }
  return result;
}

/** One valuation on fromDate replaces any number of earlier missing costs. */
function mergeEarlierCosts(
  missingCosts: CostEntry[],
  fromDate: string,
): CostEntry[] {
  const periodCosts = missingCosts.filter((entry) => entry.date >= fromDate);
  return missingCosts.length - periodCosts.length > 1
    ? [createMissingValuation(fromDate), ...periodCosts]
    : missingCosts;
}

/** Returns each day in date order, with the average cost at which it sold. */
function listValuedDays(
  days: readonly StockDay[],
  costEntries: readonly CostEntry[],
  initialAverage: AverageCost | null,
): { day: StockDay; average: AverageCost }[] {
  // The sort is stable, so each date has its valuation, its deliveries, then its day.
  const timeline = sortByKey(
    [
      ...costEntries.filter(({ delivery }) => delivery === null),
      ...costEntries.filter(
        ({ delivery }) => delivery && delivery.quantity !== '0',
      ),
      ...days,
    ],
    (item) => item.date,
  );
  const [firstItem] = timeline;
  if (!firstItem) {
    return [];
  }
  let average = initialAverage ?? {
    unitCost: null,
    missingCosts: [createMissingValuation(firstItem.date)],
  };
  const pendingEntries: CostEntry[] = [];
  const valuedDays = [];
  for (const item of timeline) {
    if ('unitCost' in item) {
      pendingEntries.push(item);
      continue;
    }
    if (pendingEntries.length > 0) {
      average = applyDayEntries(average, item, pendingEntries.splice(0));
    }
    valuedDays.push({ day: item, average });
  }
  return valuedDays;
}

/** Lists the average at the end of each day, as an initialAverage for any later period. */
export function listAverageCosts(
  days: readonly StockDay[],
  costEntries: readonly CostEntry[],
  initialAverage: AverageCost | null,
): { date: string; average: AverageCost }[] {
  return listValuedDays(days, costEntries, initialAverage).map(
    ({ day, average: { unitCost, missingCosts } }) => ({
      date: day.date,
      // mergeEarlierCosts treats any number above one alike.
      average: { unitCost, missingCosts: missingCosts.slice(0, 2) },
    }),
  );
}

/**
 * Values one product's sales from fromDate on at its moving weighted average
 * cost. Before fromDate, days needs only the balances that received a delivery.
 * initialAverage stands for all history before days and costEntries.
 */
export function calculateCostOfSales(
  days: readonly StockDay[],
  costEntries: readonly CostEntry[],
  fromDate: string,
  initialAverage: AverageCost | null = null,
): CostOfSales {
  const valuedDays = listValuedDays(days, costEntries, initialAverage);
  const unknownAverages = new Set<AverageCost>();
  let amount = 0;
  for (const { day, average } of valuedDays) {
    if (day.date < fromDate || day.sold === '0') {
      continue;
    }
    if (average.unitCost === null) {
      unknownAverages.add(average);
    } else {
      amount += calculateLineAmount(day.sold, average.unitCost);
    }
  }

  const missingCosts = new Set(
    [...unknownAverages].flatMap((unknown) => unknown.missingCosts),
  );
  return {
    amount: missingCosts.size === 0 ? amount : null,
    missingCosts: mergeEarlierCosts([...missingCosts], fromDate),
  };
}
