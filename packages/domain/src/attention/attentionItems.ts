import { addDays, type DateRange } from '../dates/calendar';
import type { Product } from '../records/product';
import type { CumulativeVariance } from '../stock/cumulativeVariance';

export const ATTENTION_DAY_COUNT = 30;

/** Most serious first. */
export const ATTENTION_TYPES = [
  'cash_shortage',
  'cumulative_variance',
  'daily_variance',
  'shift_shortage',
  'missing_days',
  'open_days',
  'late_entries',
  'low_stock',
  'over_limit',
  'overdue_debt',
  'unassigned_credit',
  'awaiting_approval',
] as const;
export type AttentionType = (typeof ATTENTION_TYPES)[number];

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

/** Returns the ATTENTION_DAY_COUNT days that end on today. */
export function getAttentionRange(today: string): DateRange {
  return { fromDate: addDays(today, 1 - ATTENTION_DAY_COUNT), toDate: today };
}

function getRank(item: AttentionItem | undefined): number {
  return item ? ATTENTION_TYPES.indexOf(item.type) : ATTENTION_TYPES.length;
}

export function sortAttentionItems(
  items: readonly AttentionItem[],
): AttentionItem[] {
  return [...items].sort((first, second) => getRank(first) - getRank(second));
}

/** Orders two sorted lists by their most serious item, then by descending length. */
export function compareAttentionLists(
  first: readonly AttentionItem[],
  second: readonly AttentionItem[],
): number {
  return getRank(first[0]) - getRank(second[0]) || second.length - first.length;
}
