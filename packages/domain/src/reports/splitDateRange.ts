import { addDays, getCalendarRange, type DateRange } from '../dates/calendar';

export type ReportInterval = 'day' | 'week' | 'month';

/** Splits range at calendar boundaries. The first and last parts can be partial. */
export function splitDateRange(
  range: DateRange,
  interval: ReportInterval,
): DateRange[] {
  const parts: DateRange[] = [];
  let { fromDate } = range;
  while (fromDate <= range.toDate) {
    const intervalEnd =
      interval === 'day'
        ? fromDate
        : getCalendarRange(fromDate, interval).toDate;
    const toDate = intervalEnd < range.toDate ? intervalEnd : range.toDate;
    parts.push({ fromDate, toDate });
    fromDate = addDays(toDate, 1);
  }
  return parts;
}
