import {
  type DateRange,
  getBusinessDate,
  getLocalTime,
} from '@forecount/domain';
import dayjs from 'dayjs';
import 'dayjs/locale/fr';

import type { Language } from '@/i18n/languages';

const DATE_PATTERNS = {
  /** Saturday 9 January 2027 */
  full: 'dddd D MMMM YYYY',
  /** Saturday 9 January */
  long: 'dddd D MMMM',
  /** 9 Jan 2027 */
  medium: 'D MMM YYYY',
  /** Sat 9 Jan */
  short: 'ddd D MMM',
  dayMonth: 'D MMM',
  monthYear: 'MMMM YYYY',
  month: 'MMM',
  weekday: 'dddd',
  day: 'D',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

/** A date is YYYY-MM-DD. An instant is a Date, an ISO string or epoch milliseconds. */
export interface DateFormatters {
  /** For use inside a sentence: French names stay in lower case. */
  formatDate: (date: string, style?: DateStyle) => string;
  /** Like formatDate, with a capital first letter. */
  formatDateTitle: (date: string, style?: DateStyle) => string;
  formatDateRange: (range: DateRange) => string;
  formatTime: (instant: Date | string | number, timezone: string) => string;
  formatDateTime: (instant: Date | string | number, timezone: string) => string;
}

/** Omits the month and year from the start of a range when its end repeats them. */
function getRangeStartStyle({ fromDate, toDate }: DateRange): DateStyle {
  if (dayjs(fromDate).isSame(toDate, 'month')) {
    return 'day';
  }
  return dayjs(fromDate).isSame(toDate, 'year') ? 'dayMonth' : 'medium';
}

export function createDateFormatters(language: Language): DateFormatters {
  /** French writes "1er janvier", and every other day as a plain number. */
  function addFirstDayOrdinal(text: string): string {
    return language === 'fr' ? text.replace(/\b1 /, '1er ') : text;
  }

  function formatDate(date: string, style: DateStyle = 'medium'): string {
    const text = dayjs(date).locale(language).format(DATE_PATTERNS[style]);
    return addFirstDayOrdinal(text);
  }

  return {
    formatDate,
    formatDateTitle(date, style = 'long') {
      const text = formatDate(date, style);
      return text.charAt(0).toUpperCase() + text.slice(1);
    },
    formatDateRange(range) {
      const end = formatDate(range.toDate);
      if (range.fromDate === range.toDate) {
        return end;
      }
      const start = formatDate(range.fromDate, getRangeStartStyle(range));
      return addFirstDayOrdinal(`${start} – ${end}`);
    },
    formatTime: (instant, timezone) =>
      getLocalTime(new Date(instant), timezone),
    formatDateTime(instant, timezone) {
      const date = getBusinessDate(new Date(instant), timezone);
      return `${formatDate(date)}, ${getLocalTime(new Date(instant), timezone)}`;
    },
  };
}
