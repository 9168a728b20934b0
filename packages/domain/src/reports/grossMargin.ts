/** cost is null when it is unknown. Both are in minor units of one currency. */
export interface SalesAndCost {
  sales: number;
  cost: number | null;
}

export interface GrossMargin {
  /** Covers only the products whose cost is known; null when every cost is unknown. */
  amount: number | null;
  /** amount as a percentage of those products' sales. */
  marginPct: number | null;
  unknownProductCount: number;
}

/** A product of unknown cost is left out whole, so it never counts as pure margin. */
export function calculateGrossMargin(
  products: readonly SalesAndCost[],
): GrossMargin {
  let knownSales = 0;
  let amount = 0;
  let unknownProductCount = 0;
  for (const { sales, cost } of products) {
    if (cost === null) {
      unknownProductCount += 1;
    } else {
      knownSales += sales;
      amount += sales - cost;
    }
  }
  const isUnknown =
    unknownProductCount > 0 && unknownProductCount === products.length;
  return {
    amount: isUnknown ? null : amount,
    marginPct: knownSales > 0 ? (amount * 100) / knownSales : null,
    unknownProductCount,
  };
}
