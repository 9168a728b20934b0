import { expect, it } from 'vitest';

import type { PriceChange } from '../records/product';
import { getPriceSchedule } from './priceSchedule';

const PRODUCT = { unitPrice: '1200' };
const CHANGES = [
  {
    id: 'c',
    unitPrice: '1300',
    effectiveDate: '2027-01-12',
    effectiveTime: null,
  },
  {
    id: 'b',
    unitPrice: '1280',
    effectiveDate: '2027-01-09',
    effectiveTime: '14:00',
  },
  {
    id: 'a',
    unitPrice: '1250',
    effectiveDate: '2027-01-09',
    effectiveTime: null,
  },
] as PriceChange[];

it.each([
  ['2027-01-08', '23:59', '1200', 'a'],
  ['2027-01-09', '00:00', '1250', 'b'],
  ['2027-01-09', '13:59', '1250', 'b'],
  ['2027-01-09', '14:00', '1280', 'c'],
  ['2027-01-12', '00:00', '1300', undefined],
])(
  'on %s at %s the price is %s and the next change is %s',
  (date, time, expectedPrice, expectedNextId) => {
    const schedule = getPriceSchedule(PRODUCT, CHANGES, { date, time });

    expect(schedule.currentPrice).toBe(expectedPrice);
    expect(schedule.nextChange?.id).toBe(expectedNextId);
  },
);
