import { expect, it } from 'vitest';

import {
  addDays,
  countDaysBetween,
  getCalendarRange,
  listDates,
} from './calendar';
import { getBusinessDate, listTimezones } from './timezones';

it.each([
  ['2026-10-15T23:30Z', '2026-10-15'],
  ['2026-06-15T23:30Z', '2026-06-16'],
])('dates %s in Casablanca as %s', (instant, expected) => {
  expect(getBusinessDate(new Date(instant), 'Africa/Casablanca')).toBe(
    expected,
  );
});

it('throws for an unknown timezone', () => {
  expect(() => getBusinessDate(new Date(), 'Mars/Olympus')).toThrow(
    'Mars/Olympus',
  );
});

it('lists zones that share their rules with another country', () => {
  expect(listTimezones()).toEqual(
    expect.arrayContaining(['Africa/Dakar', 'Africa/Douala']),
  );
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('counts days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

it('lists no dates for a reversed range', () => {
  expect(listDates({ fromDate: '2027-01-09', toDate: '2027-01-01' })).toEqual(
    [],
  );
});

it('puts a Sunday in the week that started on the Monday before', () => {
  expect(getCalendarRange('2027-01-10', 'week')).toEqual({
    fromDate: '2027-01-04',
    toDate: '2027-01-10',
  });
});
