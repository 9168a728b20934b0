import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getAmbiguousReadings, parseDecimalInput } from './decimalInput';

describe.each([',', '.', '\u202F'])(
  'parseDecimalInput with groupingSeparator %j',
  (groupingSeparator) => {
    it.each([
      ['58,99', '58.99'],
      ['58.99', '58.99'],
      ['14 000,12', '14000.12'],
      ['14\u00A0000,12', '14000.12'],
      ['14\u202F000,12', '14000.12'],
      ['1.234,50', '1234.5'],
      ['1,234.50', '1234.5'],
      ['1’234.50', '1234.5'],
      ['1,234,567', '1234567'],
      ['12,34,567.5', '1234567.5'],
      ['8.', '8'],
      [',25', '0.25'],
      ['007', '7'],
      [' +5 ', '5'],
      ['5000.0000', '5000'],
      ['١٢٫٥', '12.5'],
      ['١٬٢٣٤', '1234'],
      ['\u200F۴۲', '42'],
      ['१२.५', '12.5'],
      ['１２．５', '12.5'],
    ])('reads %j as %s', (text, value) => {
      expect(
        parseDecimalInput(text, { maxDecimals: 2, groupingSeparator }),
      ).toEqual({ value });
    });

    it.each([
      ['', 'empty'],
      ['  ', 'empty'],
      ['-2', 'negative'],
      ['−2', 'negative'],
      ['0.123', 'too_many_decimals'],
      ['1e3', 'not_a_number'],
      ['12abc', 'not_a_number'],
      ['1 2', 'not_a_number'],
      ['1,2,3', 'not_a_number'],
      ['1..5', 'not_a_number'],
      ['1,23.5', 'not_a_number'],
      ['.', 'not_a_number'],
      ['-', 'not_a_number'],
      ['2²', 'not_a_number'],
      ['9'.repeat(65), 'not_a_number'],
    ])('refuses %j as %s', (text, error) => {
      expect(
        parseDecimalInput(text, { maxDecimals: 2, groupingSeparator }),
      ).toEqual({ error });
    });
  },
);

describe('a separator followed by three digits', () => {
  it.each([
    ['1,234', 3, ' ', { value: '1.234' }],
    ['1,234', 2, ',', { value: '1234' }],
    ['1,234', 3, ',', { error: 'ambiguous_separator' }],
    ['1,234', 2, ' ', { error: 'too_many_decimals' }],
    ['12.500', 2, ' ', { error: 'too_many_decimals' }],
    ['0,234', 3, ',', { value: '0.234' }],
    ['1234,567', 3, ',', { value: '1234.567' }],
  ])(
    '%j with maxDecimals %i and groupingSeparator %j gives %j',
    (text, maxDecimals, groupingSeparator, expected) => {
      expect(
        parseDecimalInput(text, { maxDecimals, groupingSeparator }),
      ).toEqual(expected);
    },
  );

  it('has both readings available for the message', () => {
    expect(getAmbiguousReadings('1,234')).toEqual({
      groupedValue: '1234',
      decimalValue: '1.234',
    });
  });
});

it('returns a canonical decimal or an error for any text', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^[0-9., ٫-]{0,12}$/),
  );
  fc.assert(
    fc.property(text, (input) => {
      const result = parseDecimalInput(input, {
        maxDecimals: 3,
        groupingSeparator: ',',
      });
      return (
        'error' in result ||
        /^(0|[1-9]\d*)(\.\d{0,2}[1-9])?$/.test(result.value)
      );
    }),
  );
});
