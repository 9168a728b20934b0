import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

// All arithmetic runs in UTC, so the zone of the process never shifts a date.
dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';

/** Inclusive range of YYYY-MM-DD dates. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function addMonths(date: string, monthCount: number): string {
  return dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT);
}

/** Returns toDate − fromDate in days; the result is negative when toDate is earlier. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return dayjs.utc(toDate).diff(dayjs.utc(fromDate), 'day');
}

export function countRangeDays({ fromDate, toDate }: DateRange): number {
  return countDaysBetween(fromDate, toDate) + 1;
}

export function listDates(range: DateRange): string[] {
  const length = countRangeDays(range);
  return Array.from({ length }, (_, index) => addDays(range.fromDate, index));
}

/** Returns the week (Monday to Sunday), month or year that contains date. */
export function getCalendarRange(
  date: string,
  unit: 'week' | 'month' | 'year',
): DateRange {
  const day = dayjs.utc(date);
  if (unit === 'week') {
    const daysSinceMonday = (day.day() + 6) % 7;
    const monday = addDays(date, -daysSinceMonday);
    return { fromDate: monday, toDate: addDays(monday, 6) };
  }
  return {
    fromDate: day.startOf(unit).format(DATE_FORMAT),
    toDate: day.endOf(unit).format(DATE_FORMAT),
  };
}
