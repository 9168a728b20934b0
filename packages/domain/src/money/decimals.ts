import Big from 'big.js';

/** Big parses a number operand from its text on every call. */
const ZERO = Big(0);

/** Returns the canonical form: no exponent, no padding zeros and no "-0". */
export function normalizeDecimal(value: Big.BigSource): string {
  const decimal = Big(value);
  return decimal.eq(ZERO) ? '0' : decimal.toFixed();
}

export function sumToBig(values: readonly string[]): Big {
  return values.reduce((total, value) => total.plus(value), ZERO);
}

export function sumDecimals(values: readonly string[]): string {
  return normalizeDecimal(sumToBig(values));
}

export function subtractDecimals(minuend: string, subtrahend: string): string {
  return normalizeDecimal(Big(minuend).minus(subtrahend));
}
