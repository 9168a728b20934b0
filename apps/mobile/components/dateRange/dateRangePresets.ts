import {
  addDays,
  addMonths,
  type DateRange,
  getCalendarRange,
} from '@forecount/domain';

export const DATE_RANGE_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
  'thisYear',
] as const;
export type DateRangePreset = (typeof DATE_RANGE_PRESETS)[number];

/** No preset extends past today. */
export function getPresetRange(
  preset: DateRangePreset,
  today: string,
): DateRange {
  switch (preset) {
    case 'today':
      return { fromDate: today, toDate: today };
    case 'yesterday':
      return { fromDate: addDays(today, -1), toDate: addDays(today, -1) };
    case 'last7Days':
      return { fromDate: addDays(today, -6), toDate: today };
    case 'last30Days':
      return { fromDate: addDays(today, -29), toDate: today };
    case 'thisMonth':
      return { ...getCalendarRange(today, 'month'), toDate: today };
    case 'lastMonth':
      return getCalendarRange(addMonths(today, -1), 'month');
    case 'thisYear':
      return { ...getCalendarRange(today, 'year'), toDate: today };
  }
}

export function findPreset(
  range: DateRange,
  today: string,
): DateRangePreset | undefined {
  return DATE_RANGE_PRESETS.find((preset) => {
    const { fromDate, toDate } = getPresetRange(preset, today);
    return fromDate === range.fromDate && toDate === range.toDate;
  });
}
