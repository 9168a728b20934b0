import type { Product } from '@forecount/domain';

import { rankProducts } from './rankings';
import { parseReportSelection } from './reportSelection';
import { getDefaultInterval } from './trend';

describe('rankProducts', () => {
  function rankSales(...namesAndUnits: [string, string][]) {
    const products = namesAndUnits.map(
      ([name, unit], index) => ({ id: String(index), name, unit }) as Product,
    );
    const salesByProduct = products.map(({ id }) => ({
      stationId: id,
      key: id,
      quantity: '1.5',
      amount: 100,
    }));
    return rankProducts({ products, salesByProduct });
  }

  it('merges products with the same name and unit', () => {
    expect(rankSales(['Diesel', 'L'], ['diesel', 'L'])).toMatchObject([
      { amount: 200, sold: { quantity: '3', unit: 'L' } },
    ]);
  });

  it('never adds different units', () => {
    expect(rankSales(['Oil', 'L'], ['Oil', 'can'])).toHaveLength(2);
  });
});

describe('parseReportSelection', () => {
  it.each([
    { fromDate: 'soon', toDate: '2027-01-05' },
    { fromDate: '2027-01-06', toDate: '2027-01-05' },
    { fromDate: '2027-01-01', toDate: '9999-12-31' },
    { preset: 'forever' },
  ])('shows this month for the malformed period %j', (params) => {
    expect(parseReportSelection(params, [], '2027-01-09').preset).toBe(
      'thisMonth',
    );
  });
});

describe('getDefaultInterval', () => {
  it.each([
    ['2026-01-31', 'day'],
    ['2026-03-31', 'week'],
    ['2026-12-31', 'month'],
  ])('groups the year up to %s by %s', (toDate, expected) => {
    expect(getDefaultInterval({ fromDate: '2026-01-01', toDate })).toBe(
      expected,
    );
  });
});
