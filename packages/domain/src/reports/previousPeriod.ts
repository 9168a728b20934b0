import {
  addDays,
  addMonths,
  countRangeDays,
  getCalendarRange,
  type DateRange,
} from '../dates/calendar';

function startsCalendarUnit(
  { fromDate, toDate }: DateRange,
  unit: 'month' | 'year',
): boolean {
  return getCalendarRange(toDate, unit).fromDate === fromDate;
}

function subtractMonths(
  { fromDate, toDate }: DateRange,
  monthCount: number,
): DateRange {
  const earlierToDate = addMonths(toDate, -monthCount);
  const isMonthEnd = toDate === getCalendarRange(toDate, 'month').toDate;
  return {
    fromDate: addMonths(fromDate, -monthCount),
    toDate: isMonthEnd
      ? getCalendarRange(earlierToDate, 'month').toDate
      : earlierToDate,
  };
}

/**
 * Returns the period that range is compared with. A month or a year, whole or to
 * date, takes the same dates of the previous one; any other range takes the same
 * number of days just before it.
 */
export function getPreviousPeriod(range: DateRange): DateRange {
  if (startsCalendarUnit(range, 'month')) {
    return subtractMonths(range, 1);
  }
  if (startsCalendarUnit(range, 'year')) {
    return subtractMonths(range, 12);
  }
  const dayCount = countRangeDays(range);
  return {
    fromDate: addDays(range.fromDate, -dayCount),
    toDate: addDays(range.fromDate, -1),
  };
}
