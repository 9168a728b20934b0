import {
  addDays,
  countRangeDays,
  type DateRange,
  groupItems,
  listDates,
} from '@forecount/domain';
import type { HistoryPage, HistoryRow } from '@forecount/offline-store';

/** A longer run of skipped days is listed as one item. */
const MAX_SEPARATE_SKIPPED_DAY_COUNT = 3;

export type HistoryItem =
  | { type: 'month'; date: string }
  | { type: 'day'; date: string; row: HistoryRow | null }
  | { type: 'skippedRange'; date: string; range: DateRange };

function listSkippedItems(range: DateRange): HistoryItem[] {
  if (countRangeDays(range) > MAX_SEPARATE_SKIPPED_DAY_COUNT) {
    return [{ type: 'skippedRange', date: range.toDate, range }];
  }
  return listDates(range)
    .reverse()
    .map((date) => ({ type: 'day', date, row: null }));
}

/** Returns the dates that should have a balance: from the station's first one to today, within dateRange. */
export function getExpectedRange(
  firstDate: string | null,
  today: string,
  dateRange: DateRange | null,
): DateRange | null {
  if (firstDate === null) {
    return null;
  }
  return {
    fromDate:
      dateRange && dateRange.fromDate > firstDate
        ? dateRange.fromDate
        : firstDate,
    toDate: dateRange && dateRange.toDate < today ? dateRange.toDate : today,
  };
}

function listDayItems(
  { rows, hasMore }: HistoryPage,
  expectedRange: DateRange | null,
): HistoryItem[] {
  const items: HistoryItem[] = [];
  let toDate = expectedRange?.toDate;
  for (const row of rows) {
    const date = row.balance.businessDate;
    if (toDate) {
      items.push(...listSkippedItems({ fromDate: addDays(date, 1), toDate }));
      toDate = addDays(date, -1);
    }
    items.push({ type: 'day', date, row });
  }
  if (expectedRange && toDate && !hasMore) {
    items.push(
      ...listSkippedItems({ fromDate: expectedRange.fromDate, toDate }),
    );
  }
  return items;
}

/** Lists a page under month headings, newest first, with the dates of expectedRange that have no balance. */
export function buildHistoryItems(
  page: HistoryPage,
  expectedRange: DateRange | null,
): HistoryItem[] {
  const itemsByMonth = groupItems(
    listDayItems(page, expectedRange),
    (item) => `${item.date.slice(0, 7)}-01`,
  );
  return [...itemsByMonth].flatMap(([date, items]): HistoryItem[] => [
    { type: 'month', date },
    ...items,
  ]);
}
