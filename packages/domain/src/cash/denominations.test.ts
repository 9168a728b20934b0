import { expect, it } from 'vitest';

import { convertToMajorUnits } from '../money/amounts';
import { getDenominations, hasDenominations } from './denominations';

it.each([
  ['MAD', '200'],
  ['EUR', '500'],
  ['XOF', '10000'],
  ['XAF', '10000'],
  ['TND', '50'],
])('stores the largest %s note, %s, in minor units', (currency, expected) => {
  const largestNote = Math.max(...getDenominations(currency).notes);

  expect(convertToMajorUnits(largestNote, currency)).toBe(expected);
});

it('reports a currency that has no table', () => {
  expect(hasDenominations('JPY')).toBe(false);
  expect(() => getDenominations('JPY')).toThrow('currency "JPY"');
});
