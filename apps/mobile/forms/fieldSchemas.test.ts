import { MAX_AMOUNT } from '@forecount/domain';

import { createNumberFormatters } from '@/formatting/numberFormatters';
import { i18n } from '@/i18n/i18n';
import { type Language, LANGUAGES } from '@/i18n/languages';

import { createFieldSchemas, type FieldSchema } from './fieldSchemas';

function createFields(language: Language, groupingSeparator: string) {
  const formatters = createNumberFormatters(language, groupingSeparator);
  const t = i18n.getFixedT(language);
  return {
    formatters,
    fields: createFieldSchemas({ t, formatters, groupingSeparator }),
  };
}

function listMessages(schema: FieldSchema<unknown>, text: string) {
  return schema.safeParse(text).error?.issues.map((issue) => issue.message);
}

const { fields } = createFields('en', ',');

it.each([
  ['14 000,12', fields.amount('MAD'), 1400012],
  ['5.634', fields.amount('TND'), 5634],
  ['0', fields.amount('MAD', { allowZero: true }), 0],
  ['1.319', fields.unitPrice('EUR'), '131.9'],
  ['1.21345', fields.unitCost('EUR'), '121.345'],
  [' 62,93 ', fields.quantity(), '62.93'],
  [',5', fields.percentage(), '0.5'],
  ['  Diesel ', fields.name(), 'Diesel'],
  [' ', fields.optional(fields.quantity()), null],
  ['12', fields.optional(fields.amount('EUR')), 1200],
])('parses "%s"', (text, schema, expected) => {
  expect(schema.parse(text)).toBe(expected);
});

it.each([
  ['', fields.quantity(), 'Enter a quantity'],
  ['−2', fields.quantity(), 'Enter a quantity of 0 or more'],
  ['-2', fields.optional(fields.quantity()), 'Enter a quantity of 0 or more'],
  ['0', fields.quantity({ allowZero: false }), 'Enter a quantity above 0'],
  ['100000000', fields.quantity(), 'Enter 99,999,999.999 or less'],
  [
    '1,234',
    fields.quantity(),
    'This could mean 1234 or 1.234. Type the one you mean',
  ],
  ['0.00', fields.amount('MAD'), 'Enter an amount above 0'],
  ['1.2345', fields.amount('MAD'), 'Use at most 2 decimals'],
  ['1.5', fields.amount('XOF'), 'Enter a whole number, without decimals'],
  [
    '12abc',
    fields.unitPrice('MAD'),
    'Enter a number, without letters or symbols',
  ],
  ['101', fields.percentage(), 'Enter 100 or less'],
  ['  ', fields.name(), 'Enter a name'],
])('names the cause of refusing "%s"', (text, schema, expected) => {
  expect(listMessages(schema, text)).toEqual([expected]);
});

describe('a dot before three digits on a French device', () => {
  const { fields } = createFields('fr', '\u202F');

  it.each([
    ['15.000', fields.amount('XOF'), 15_000],
    ['4.500', fields.unitPrice('XOF'), '4500'],
    ['1.719', fields.unitPrice('EUR'), '171.9'],
    ['5.634', fields.amount('TND'), 5634],
  ])('has one reading in "%s"', (text, schema, expected) => {
    expect(schema.parse(text)).toBe(expected);
  });

  it('is ambiguous in a quantity', () => {
    expect(listMessages(fields.quantity(), '12.500')).toEqual([
      'Cela peut vouloir dire 12500 ou 12,5. Saisissez la valeur voulue',
    ]);
  });
});

it('keeps a comma ambiguous in French on a device that groups with commas', () => {
  const { fields } = createFields('fr', ',');

  expect(fields.quantity().safeParse('1,234').success).toBe(false);
});

it('refuses a note of 201 characters', () => {
  expect(listMessages(fields.note(), 'x'.repeat(201))).toEqual([
    'Use at most 200 characters',
  ]);
});

describe.each(LANGUAGES)('input text in %s', (language) => {
  it.each([',', '.', ' '])(
    'parses back on a device that groups with "%s"',
    (separator) => {
      const { fields, formatters } = createFields(language, separator);
      const { formatCurrencyInput, formatDecimalInput } = formatters;

      expect([
        fields.quantity().parse(formatDecimalInput('1.234')),
        fields.unitPrice('EUR').parse(formatCurrencyInput('131.9', 'EUR')),
        fields.amount('TND').parse(formatCurrencyInput(5000, 'TND')),
        fields.amount('MAD').parse(formatCurrencyInput(MAX_AMOUNT, 'MAD')),
      ]).toEqual(['1.234', '131.9', 5000, MAX_AMOUNT]);
    },
  );
});
