import { expect, it } from 'vitest';

import {
  calculateLineAmount,
  convertToMajorUnits,
  convertToMinorUnits,
} from './amounts';
import { getCurrencyDecimals } from './currencies';

it.each([
  ['62.93', '1.319', 'EUR', 8300],
  ['16.15', '750', 'XOF', 12113],
  ['1', '5.634', 'TND', 5634],
])(
  'prices %s × %s %s at %i minor units',
  (quantity, price, currency, expected) => {
    expect(
      calculateLineAmount(quantity, convertToMinorUnits(price, currency)),
    ).toBe(expected);
  },
);

it('converts a fractional unit price to major units exactly', () => {
  expect(convertToMajorUnits('131.9', 'EUR')).toBe('1.319');
});

it('throws for an unknown currency', () => {
  expect(() => getCurrencyDecimals('ABC')).toThrow('"ABC"');
});
