import Big from 'big.js';

import { getCurrencyDecimals } from './currencies';
import { normalizeDecimal } from './decimals';

/** Returns quantity × unitPrice in minor units, rounded once, half up. */
export function calculateLineAmount(
  quantity: string | Big,
  unitPrice: string,
): number {
  return Number(
    normalizeDecimal(Big(quantity).times(unitPrice).round(0, Big.roundHalfUp)),
  );
}

export function calculateTotal(lines: readonly { amount: number }[]): number {
  return lines.reduce((total, line) => total + line.amount, 0);
}

/** Converts "1.319" EUR to "131.9", without rounding. */
export function convertToMinorUnits(
  majorUnits: string,
  currency: string,
): string {
  return normalizeDecimal(
    Big(majorUnits).times(10 ** getCurrencyDecimals(currency)),
  );
}

/** Converts 131.9 in minor units of EUR to "1.319", without rounding. */
export function convertToMajorUnits(
  minorUnits: number | string,
  currency: string,
): string {
  // Big divides many times more slowly than it multiplies.
  return normalizeDecimal(
    Big(minorUnits).times(`1e-${getCurrencyDecimals(currency)}`),
  );
}
