import type { HistoryPage } from '@forecount/offline-store';

import { buildHistoryItems, getExpectedRange } from './historyItems';

const TODAY = '2027-01-09';

function listItems(
  dates: string[],
  expectedRange: ReturnType<typeof getExpectedRange>,
  hasMore = false,
) {
  const rows = dates.map((businessDate) => ({ balance: { businessDate } }));
  return buildHistoryItems({ rows, hasMore } as HistoryPage, expectedRange).map(
    (item) => {
      if (item.type === 'skippedRange') {
        return `skipped ${item.range.fromDate} to ${item.range.toDate}`;
      }
      return `${item.type === 'day' && !item.row ? 'skipped' : item.type} ${item.date}`;
    },
  );
}

test('each month has a heading', () => {
  expect(listItems(['2027-01-02', '2026-12-30'], null)).toEqual([
    'month 2027-01-01',
    'day 2027-01-02',
    'month 2026-12-01',
    'day 2026-12-30',
  ]);
});

test('days without a balance are listed from the first balance to today', () => {
  expect(
    listItems(
      ['2027-01-08', '2027-01-06'],
      getExpectedRange('2027-01-06', TODAY, null),
    ),
  ).toEqual([
    'month 2027-01-01',
    'skipped 2027-01-09',
    'day 2027-01-08',
    'skipped 2027-01-07',
    'day 2027-01-06',
  ]);
});

test('more than three skipped days in a row are one item', () => {
  expect(
    listItems(
      [TODAY, '2027-01-04'],
      getExpectedRange('2027-01-04', TODAY, null),
    ),
  ).toContain('skipped 2027-01-05 to 2027-01-08');
});

test('days beyond the loaded page are not reported as skipped', () => {
  expect(
    listItems([TODAY], getExpectedRange('2020-01-01', TODAY, null), true),
  ).toEqual(['month 2027-01-01', 'day 2027-01-09']);
});

test('skipped days stay inside the date range', () => {
  const dateRange = { fromDate: '2027-01-04', toDate: '2027-01-06' };
  expect(
    listItems(['2027-01-05'], getExpectedRange('2020-01-01', TODAY, dateRange)),
  ).toEqual([
    'month 2027-01-01',
    'skipped 2027-01-06',
    'day 2027-01-05',
    'skipped 2027-01-04',
  ]);
});

test('a date range before the first balance has no items', () => {
  const dateRange = { fromDate: '2026-01-01', toDate: '2026-01-31' };
  expect(
    listItems([], getExpectedRange('2027-01-04', TODAY, dateRange)),
  ).toEqual([]);
});
