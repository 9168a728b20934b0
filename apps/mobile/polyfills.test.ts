// Node has features that Hermes lacks, so they are removed before any module loads.
// That includes NumberFormat and DateTimeFormat, which Hermes has only in part.
const HERMES_INTL_NAMES = ['Collator', 'getCanonicalLocales'];
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_NAMES.includes(name)) {
    Reflect.deleteProperty(Intl, name);
  }
}
Reflect.deleteProperty(globalThis, 'crypto');

jest.mock('expo-crypto', () => ({
  getRandomValues: require('node:crypto').randomFillSync,
}));

require('./polyfills');
const { createId } = require('@forecount/domain');
const {
  sortByName,
} = require('../../packages/offline-store/src/queries/sortByName');
const { matchesSearch } = require('../../packages/ui/src/inputs/options');
const { createDateFormatters } = require('./formatting/dateFormatters');
const { createNumberFormatters } = require('./formatting/numberFormatters');
const { i18n } = require('./i18n/i18n');

it.each([
  ['fr', 0, '0 saisie non envoyée'],
  ['fr', 1, '1 saisie non envoyée'],
  ['fr', 2, '2 saisies non envoyées'],
  ['en', 0, '0 unsent entries'],
  ['en', 1, '1 unsent entry'],
])('selects the %s plural of %d', (lng, count, expected) => {
  expect(i18n.t('organisation.unsent', { ns: 'account', lng, count })).toBe(
    expected,
  );
});

it('formats numbers', () => {
  const formatters = createNumberFormatters('fr', ' ');

  expect([
    formatters.formatCurrency(9_876_543_210, 'XOF'),
    formatters.formatCompactAmount(6_050_000, 'EUR'),
    formatters.formatPercentChange(5.8),
  ]).toEqual(['9\u202F876\u202F543\u202F210\u00A0XOF', '60,5k', '+5,8\u202F%']);
});

it("formats an instant in the station's time zone", () => {
  const { formatDateTime } = createDateFormatters('fr');

  expect(formatDateTime('2027-07-31T22:30:00Z', 'Europe/Paris')).toBe(
    '1er août 2027, 00:30',
  );
});

it('sorts names by letter and number', () => {
  const names = ['Zinc', 'Pompe 10', 'Éclair', 'Pompe 2'];

  const items = sortByName(names.map((name) => ({ name })));

  expect(items.map(({ name }: { name: string }) => name)).toEqual([
    'Éclair',
    'Pompe 2',
    'Pompe 10',
    'Zinc',
  ]);
});

it('searches without case and accents', () => {
  expect(matchesSearch('Dépôt de Fès', 'FES depot')).toBe(true);
});

it('creates distinct ids', () => {
  expect(createId()).not.toBe(createId());
});

export {};
