/** Face values in minor units, largest first. */
export interface Denominations {
  notes: readonly number[];
  coins: readonly number[];
}

const DENOMINATIONS_BY_CURRENCY: Record<string, Denominations> = {
  CHF: {
    notes: [1000_00, 200_00, 100_00, 50_00, 20_00, 10_00],
    coins: [5_00, 2_00, 1_00, 50, 20, 10, 5],
  },
  DZD: {
    notes: [2000_00, 1000_00, 500_00, 200_00],
    coins: [200_00, 100_00, 50_00, 20_00, 10_00, 5_00, 2_00, 1_00],
  },
  EUR: {
    notes: [500_00, 200_00, 100_00, 50_00, 20_00, 10_00, 5_00],
    coins: [2_00, 1_00, 50, 20, 10, 5, 2, 1],
  },
  GBP: {
    notes: [50_00, 20_00, 10_00, 5_00],
    coins: [2_00, 1_00, 50, 20, 10, 5, 2, 1],
  },
  MAD: {
    notes: [200_00, 100_00, 50_00, 20_00],
    coins: [10_00, 5_00, 2_00, 1_00, 50, 20, 10],
  },
  TND: {
    notes: [50_000, 20_000, 10_000, 5_000],
    coins: [5_000, 2_000, 1_000, 500, 200, 100, 50, 20, 10],
  },
  USD: {
    notes: [100_00, 50_00, 20_00, 10_00, 5_00, 2_00, 1_00],
    coins: [1_00, 50, 25, 10, 5, 1],
  },
  XAF: {
    notes: [10000, 5000, 2000, 1000, 500],
    coins: [500, 200, 100, 50, 25, 10, 5, 2, 1],
  },
  XOF: {
    notes: [10000, 5000, 2000, 1000, 500],
    coins: [500, 250, 200, 100, 50, 25, 10, 5, 1],
  },
};

export function hasDenominations(currency: string): boolean {
  return currency in DENOMINATIONS_BY_CURRENCY;
}

export function getDenominations(currency: string): Denominations {
  const denominations = DENOMINATIONS_BY_CURRENCY[currency];
  if (!denominations) {
    throw new RangeError(`currency "${currency}" has no denomination table`);
  }
  return denominations;
}
