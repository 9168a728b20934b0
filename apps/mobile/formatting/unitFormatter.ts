import Big from 'big.js';

import type { Language } from '@/i18n/languages';

const ENGLISH_UNITS =
  'bag barrel bottle can canister case crate cup cylinder drum gallon hour item jerrycan liter pack packet piece roll tin tire tyre unit';
const FRENCH_UNITS =
  'article bidon boite boîte bonbonne bouteille caisse canette fût heure jerrican jeton lavage paquet pièce pneu prestation recharge sac unité vidange';
const SHARED_UNITS = 'carton kilo litre pot sachet service tonne tube';

/** A unit is free text, so its language does not depend on the app's. */
const PLURALS_BY_UNIT = new Map([
  ...[ENGLISH_UNITS, FRENCH_UNITS, SHARED_UNITS]
    .flatMap((units) => units.split(' '))
    .map((unit) => [unit, `${unit}s`] as const),
  ['box', 'boxes'],
  ['wash', 'washes'],
  ['rouleau', 'rouleaux'],
  ['seau', 'seaux'],
]);

/** Pluralises a common unit word to agree with quantity. Symbols and other words stay as typed. */
export function formatUnit(
  quantity: string | number,
  unit: string,
  language: Language,
): string {
  const magnitude = Big(quantity).abs();
  const isPlural = language === 'fr' ? magnitude.gte(2) : !magnitude.eq(1);
  const plural = PLURALS_BY_UNIT.get(unit.toLowerCase());
  if (!isPlural || !plural) {
    return unit;
  }
  const suffix = plural.slice(unit.length);
  return unit + (unit === unit.toUpperCase() ? suffix.toUpperCase() : suffix);
}
