import { addDays, type DateRange } from '../dates/calendar';
import type { Product } from '../records/product';
import type { CumulativeVariance } from '../stock/cumulativeVariance';

export const ATTENTION_DAY_COUNT = 30;

export interface NamedRecord {
  id: string;
  name: string;
}

export interface FlaggedVariance extends CumulativeVariance {
  product: Pick<Product, 'name' | 'unit'>;
}

/** A station has at most one item of each type. date is the day to look at first. */
export type AttentionItem =
  | { type: 'cash_shortage'; date: string; dayCount: number; amount: number }
  | {
      type: 'shift_shortage';
      date: string;
      /** The member responsible for the largest shortage. */
      userId: string;
      shiftCount: number;
      amount: number;
    }
  | {
      type: 'cumulative_variance';
      largestVariance: FlaggedVariance;
      productCount: number;
    }
  | {
      type:
        | 'daily_variance'
        | 'missing_days'
        | 'open_days'
        | 'awaiting_approval';
      date: string;
      dayCount: number;
    }
  | { type: 'late_entries'; entryCount: number }
  | {
      type: 'low_stock' | 'over_limit' | 'overdue_debt';
      records: NamedRecord[];
    }
  | { type: 'unassigned_credit'; amount: number };

export type AttentionType = AttentionItem['type'];

/** A lower rank is more serious. */
const RANKS: Record<AttentionType, number> = {
  cash_shortage: 1,
  cumulative_variance: 1,
  daily_variance: 2,
  shift_shortage: 3,
  missing_days: 4,
  open_days: 5,
  late_entries: 6,
  low_stock: 7,
  over_limit: 8,
  overdue_debt: 9,
  unassigned_credit: 10,
  awaiting_approval: 11,
};

/** Returns the ATTENTION_DAY_COUNT days that end on today. */
export function getAttentionRange(today: string): DateRange {
  return { fromDate: addDays(today, 1 - ATTENTION_DAY_COUNT), toDate: today };
}

function getRank(item: AttentionItem | undefined): number {
  return item ? RANKS[item.type] : Number.MAX_SAFE_INTEGER;
}

function getAmount(item: AttentionItem): number {
  if (item.type === 'cumulative_variance') {
    return Math.abs(item.largestVariance.varianceValue);
  }
  return 'amount' in item ? item.amount : 0;
}

/** Sorts one station's items by rank, then by descending amount. */
export function sortAttentionItems(
  items: readonly AttentionItem[],
): AttentionItem[] {
  return [...items].sort(
    (first, second) =>
      getRank(first) - getRank(second) || getAmount(second) - getAmount(first),
  );
}

/** Orders two sorted lists by their most serious item, then by descending length. */
export function compareAttentionLists(
  first: readonly AttentionItem[],
  second: readonly AttentionItem[],
): number {
  return getRank(first[0]) - getRank(second[0]) || second.length - first.length;
}
