import Big from 'big.js';

/** Returns the canonical form: no exponent, no padding zeros and no "-0". */
export function normalizeDecimal(value: Big.BigSource): string {
  const decimal = Big(value);
  return decimal.eq(0) ? '0' : decimal.toFixed();
}

export function sumDecimals(values: readonly string[]): string {
  return normalizeDecimal(
    values.reduce((total, value) => total.plus(value), Big(0)),
  );
}

export function subtractDecimals(minuend: string, subtrahend: string): string {
  return normalizeDecimal(Big(minuend).minus(subtrahend));
}
