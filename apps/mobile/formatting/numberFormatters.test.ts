import { createNumberFormatters } from './numberFormatters';

const english = createNumberFormatters('en', ',');
const french = createNumberFormatters('fr', ' ');

it.each([
  [4357280, 'MAD', '43,572.80'],
  [5000, 'XOF', '5,000'],
  [5634, 'TND', '5.634'],
  [-12345, 'EUR', '−123.45'],
  [-0, 'EUR', '0.00'],
  [Number.MAX_SAFE_INTEGER, 'EUR', '90,071,992,547,409.91'],
])('formats %d minor units of %s as %s', (amount, currency, expected) => {
  expect(english.formatAmount(amount, currency)).toBe(expected);
});

it('uses French separators', () => {
  expect(french.formatCurrency(4357280, 'MAD')).toBe('43\u202F572,80\u00A0MAD');
});

it.each([
  ['131.9', '1.319'],
  ['130', '1.30'],
])('formats the unit price %s as %s', (unitPrice, expected) => {
  expect(english.formatPrice(unitPrice, 'EUR')).toBe(expected);
});

it('keeps a quantity and its unit on one line', () => {
  expect(english.formatQuantity('2140.5', 'L')).toBe('2,140.5\u00A0L');
});

it.each([
  [0, '0'],
  [50, '0.5'],
  [6_000_000, '60k'],
  [99_999_900, '1M'],
  [-125_000_000, '−1.25M'],
])('abbreviates %d minor units as %s', (amount, expected) => {
  expect(english.formatCompactAmount(amount, 'MAD')).toBe(expected);
});

it.each([
  [5.84, '+5.8%'],
  [-3, '−3%'],
  [-0.01, '0%'],
])('formats a change of %d percent as %s', (percentage, expected) => {
  expect(english.formatPercentChange(percentage)).toBe(expected);
});

it.each([
  ['en', '1250000', '1,250,000'],
  ['en', '1250,50', '1,250.50'],
  ['en', '1250.', '1,250'],
  ['fr', '1250.5', '1\u202F250,5'],
  ['fr', '15.000', '15.000'],
  ['en', '1,234', '1,234'],
  ['en', '1250abc', '1250abc'],
  ['en', '', ''],
] as const)(
  'formatTypedNumber in %s shows "%s" as "%s"',
  (language, text, expected) => {
    expect(createNumberFormatters(language, ',').formatTypedNumber(text)).toBe(
      expected,
    );
  },
);
