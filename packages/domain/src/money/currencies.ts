import currencyCodes from 'currency-codes';

export interface Currency {
  code: string;
  /** English name from ISO 4217. */
  name: string;
  decimals: number;
}

/** ISO 4217 codes for metals, funds and tests, which no station trades in. */
const NON_CIRCULATING_CODES = new Set(
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(
    ' ',
  ),
);

export const CURRENCIES: readonly Currency[] = currencyCodes.data
  .filter(({ code }) => !NON_CIRCULATING_CODES.has(code))
  .map(({ code, currency, digits }) => ({
    code,
    name: currency,
    decimals: digits,
  }));

const decimalsByCode = new Map(
  CURRENCIES.map(({ code, decimals }) => [code, decimals]),
);

export function isCurrencyCode(code: string): boolean {
  return decimalsByCode.has(code);
}

/** Returns the ISO 4217 minor unit exponent: XOF 0, MAD 2, TND 3. */
export function getCurrencyDecimals(currency: string): number {
  const decimals = decimalsByCode.get(currency);
  if (decimals === undefined) {
    throw new RangeError(`currency "${currency}" is not an ISO 4217 code`);
  }
  return decimals;
}
