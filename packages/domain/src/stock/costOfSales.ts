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

interface AverageCost {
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

/**
 * Values one product's sales from fromDate on at its moving weighted average
 * cost. Before fromDate, days needs only the balances that received a delivery.
 */
export function calculateCostOfSales(
  days: readonly StockDay[],
  costEntries: readonly CostEntry[],
  fromDate: string,
): CostOfSales {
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
  let average: AverageCost = {
    unitCost: null,
    missingCosts: [createMissingValuation(timeline[0]?.date ?? fromDate)],
  };
  const pendingEntries: CostEntry[] = [];
  const unknownAverages = new Set<AverageCost>();
  let amount = 0;

  for (const item of timeline) {
    if ('unitCost' in item) {
      pendingEntries.push(item);
      continue;
    }
    if (pendingEntries.length > 0) {
      average = applyDayEntries(average, item, pendingEntries.splice(0));
    }
    if (item.date < fromDate || item.sold === '0') {
      continue;
    }
    if (average.unitCost === null) {
      unknownAverages.add(average);
    } else {
      amount += calculateLineAmount(item.sold, average.unitCost);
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
