import { describe, expect, it } from 'vitest';

import { calculateGrossMargin } from './grossMargin';
import { getPreviousPeriod } from './previousPeriod';
import { splitDateRange } from './splitDateRange';

function parseRange(text: string) {
  const [fromDate = '', toDate = ''] = text.split('/');
  return { fromDate, toDate };
}

describe('getPreviousPeriod', () => {
  it.each([
    ['seven days', '2027-01-03/2027-01-09', '2026-12-27/2027-01-02'],
    ['a month to date', '2027-01-01/2027-01-09', '2026-12-01/2026-12-09'],
    ['a short month', '2027-02-01/2027-02-28', '2027-01-01/2027-01-31'],
    ['30 days of March', '2027-03-01/2027-03-30', '2027-02-01/2027-02-28'],
    ['a year to date', '2027-01-01/2027-03-15', '2026-01-01/2026-03-15'],
  ])('finds the period before %s', (_, range, expected) => {
    expect(getPreviousPeriod(parseRange(range))).toEqual(parseRange(expected));
  });
});

describe('splitDateRange', () => {
  it('cuts the first and last weeks to the range', () => {
    expect(splitDateRange(parseRange('2027-01-01/2027-01-12'), 'week')).toEqual(
      [
        '2027-01-01/2027-01-03',
        '2027-01-04/2027-01-10',
        '2027-01-11/2027-01-12',
      ].map(parseRange),
    );
  });
});

describe('calculateGrossMargin', () => {
  it('leaves out the sales of a product of unknown cost', () => {
    expect(
      calculateGrossMargin([
        { sales: 1000, cost: 900 },
        { sales: 500, cost: null },
      ]),
    ).toEqual({ amount: 100, marginPct: 10, unknownProductCount: 1 });
  });

  it('is unknown when no cost is known', () => {
    expect(
      calculateGrossMargin([{ sales: 500, cost: null }]).amount,
    ).toBeNull();
  });
});
