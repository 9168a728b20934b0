import { payloadSchemas, type PushEntity } from '@forecount/domain';
import type { ResolvedEntry } from '@forecount/offline-store';

import { createDateFormatters } from '@/formatting/dateFormatters';
import { createNumberFormatters } from '@/formatting/numberFormatters';
import { i18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/languages';

import { describeEntry, describeEntryChanges } from './describeEntry';
import { FIELD_FORMATTERS, type TextContext } from './entryFields';

function createContext(language: Language = 'en'): TextContext {
  return {
    t: i18n.getFixedT<['sync', 'common']>(language, ['sync', 'common']),
    formatters: {
      ...createDateFormatters(language),
      ...createNumberFormatters(language, ' '),
    },
    getUserName: () => 'Sara',
  };
}

function buildEntry(
  entity: PushEntity,
  values: ResolvedEntry['values'],
  overrides: Partial<ResolvedEntry> = {},
): ResolvedEntry {
  return {
    entity,
    values,
    isDeletion: false,
    storedValues: null,
    station: null,
    date: null,
    product: null,
    namesById: new Map([['product-id', 'Diesel']]),
    userIdsByShiftId: new Map(),
    ...overrides,
  };
}

const EXPENSE = {
  category: 'supplies',
  amount: 12_050,
  currency: 'MAD',
  note: '',
  paidFromDrawer: true,
};

test('every payload field is described, except links and wizard progress', () => {
  const fieldNames = Object.values(payloadSchemas).flatMap((schema) =>
    'options' in schema
      ? schema.options.flatMap(({ shape }) => Object.keys(shape))
      : Object.keys(schema.shape),
  );
  expect(
    new Set(fieldNames.filter((name) => !(name in FIELD_FORMATTERS))),
  ).toEqual(
    new Set([
      'stationId',
      'balanceId',
      'businessDate',
      'currentStep',
      'stepsDone',
      'priceChangeId',
      'stockReceiptId',
      'closeEventId',
      'lateEntryEventId',
      'reviewedTotals',
    ]),
  );
});

test.each([
  ['en', 'Expense · Supplies', /^Amount: 120\.50\sMAD$/],
  ['fr', 'Dépense · Fournitures', /^Montant\s: 120,50\sMAD$/],
] as const)(
  'an expense in %s omits empty and default values',
  (language, title, details) => {
    expect(
      describeEntry(buildEntry('expense', EXPENSE), createContext(language)),
    ).toMatchObject({ title, details: expect.stringMatching(details) });
  },
);

test('a deletion says so in its title', () => {
  const entry = buildEntry(
    'saleLine',
    { productId: 'product-id' },
    { isDeletion: true },
  );
  expect(describeEntry(entry, createContext()).title).toBe(
    'Sale · Diesel (deletion)',
  );
});

test('a status change is named by its type', () => {
  const entry = buildEntry('balanceEvent', {
    type: 'reopened',
    reason: 'Recount',
  });
  expect(describeEntry(entry, createContext())).toMatchObject({
    title: 'Reopening of the balance',
    details: 'Reason: Recount',
  });
});

test('unknown ids and malformed values are left out', () => {
  const entry = buildEntry('saleLine', {
    productId: 'other-id',
    quantity: 'abc',
    unitPrice: {},
    currency: '???',
  });
  expect(describeEntry(entry, createContext())).toEqual({
    title: 'Sale',
    scope: '',
    details: '',
  });
});

test('a count that replaces "not counted" is a change', () => {
  const changes = describeEntryChanges(
    buildEntry('stockLine', { closingCounted: null }),
    buildEntry('stockLine', { closingCounted: '55' }),
    createContext(),
  );
  expect(changes).toEqual([
    { label: 'Count', previousText: 'Not counted', nextText: '55' },
  ]);
});

test('a replaced photo is a change without ids', () => {
  const changes = describeEntryChanges(
    buildEntry('expense', { receiptPhotoId: 'first-id' }),
    buildEntry('expense', { receiptPhotoId: 'second-id' }),
    createContext(),
  );
  expect(changes).toEqual([
    {
      label: 'Receipt photo',
      previousText: 'attached',
      nextText: 'another version',
    },
  ]);
});

test('a changed opening debt shows its amount and date', () => {
  const openingDebt = { amount: 50_000, date: '2026-11-25' };
  expect(
    describeEntryChanges(
      buildEntry('customer', { currency: 'MAD', openingDebt: null }),
      buildEntry('customer', { currency: 'MAD', openingDebt }),
      createContext(),
    ),
  ).toMatchObject([
    {
      label: 'Earlier debt',
      nextText: expect.stringMatching(/^500\.00\sMAD since 25\sNov\s2026$/),
    },
  ]);
});

test('the unit of a late entry is not a change to its stored line', () => {
  expect(
    describeEntryChanges(
      buildEntry('saleLine', { quantity: '40' }),
      buildEntry('saleLine', { quantity: '40', unit: 'L' }),
      createContext(),
    ),
  ).toEqual([]);
});
