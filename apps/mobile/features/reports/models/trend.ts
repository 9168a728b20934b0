import {
  countRangeDays,
  getCalendarRange,
  splitDateRange,
  type DateRange,
  type ReportInterval,
} from '@forecount/domain';
import type { DailyTotals } from '@forecount/offline-store';

export interface TrendPeriod extends DateRange {
  days: DailyTotals[];
}

const INTERVALS: ReportInterval[] = ['day', 'week', 'month'];

/** The longest periods, in days, for which an interval is the default and is offered. */
const DEFAULT_DAY_COUNTS = { day: 31, week: 120, month: Infinity };
const MAX_DAY_COUNTS = { day: 92, week: 550, month: Infinity };

/** Lists the intervals whose bars stay wide enough to see. */
export function listIntervals(range: DateRange): ReportInterval[] {
  return INTERVALS.filter(
    (interval) => countRangeDays(range) <= MAX_DAY_COUNTS[interval],
  );
}

export function getDefaultInterval(range: DateRange): ReportInterval {
  return (
    INTERVALS.find(
      (interval) => countRangeDays(range) <= DEFAULT_DAY_COUNTS[interval],
    ) ?? 'month'
  );
}

/** days is sorted by date. In a range of several years, those before the first entry get no bars. */
export function buildTrend(
  days: readonly DailyTotals[],
  range: DateRange,
  interval: ReportInterval,
): TrendPeriod[] {
  const firstYear = getCalendarRange(days[0]?.date ?? range.toDate, 'year');
  const fromDate =
    firstYear.fromDate > range.fromDate ? firstYear.fromDate : range.fromDate;
  const isLongerThanYear = countRangeDays(range) > 366;
  return splitDateRange(
    isLongerThanYear ? { ...range, fromDate } : range,
    interval,
  ).map((period) => ({
    ...period,
    days: days.filter(
      ({ date }) => date >= period.fromDate && date <= period.toDate,
    ),
  }));
}
