import { formatUnit } from './unitFormatter';

it.each([
  ['4', 'can', 'en', 'cans'],
  ['350', 'wash', 'en', 'washes'],
  ['0', 'can', 'en', 'cans'],
  ['1.5', 'Litre', 'en', 'Litres'],
  ['2', 'BIDON', 'fr', 'BIDONS'],
  ['-3', 'seau', 'fr', 'seaux'],
  ['4', 'can', 'fr', 'cans'],
] as const)('pluralises %s %s in %s', (quantity, unit, language, expected) => {
  expect(formatUnit(quantity, unit, language)).toBe(expected);
});

it.each([
  ['1', 'can', 'en'],
  ['-1', 'can', 'en'],
  ['0', 'bidon', 'fr'],
  ['1.5', 'litre', 'fr'],
  ['4', 'L', 'en'],
  ['4', 'cans', 'en'],
  ['4', 'bidon de 5 L', 'fr'],
] as const)('leaves %s %s as typed in %s', (quantity, unit, language) => {
  expect(formatUnit(quantity, unit, language)).toBe(unit);
});
