import {
  calculateTotal,
  groupItems,
  hasStock,
  type CostOfSales,
  type Product,
  type SalesAndCost,
} from '@forecount/domain';

import type { CurrencyReport } from './currencyReport';

export interface ProductMargin extends SalesAndCost {
  product: Product;
}

/** Lists the stocked products that sold in the period, best selling first. */
export function listProductMargins(
  { products, salesByProduct }: CurrencyReport,
  costsByProductId: ReadonlyMap<string, CostOfSales>,
): ProductMargin[] {
  const salesByProductId = groupItems(salesByProduct, (row) => row.key);
  return products
    .filter((product) => hasStock(product) && salesByProductId.has(product.id))
    .map((product) => ({
      product,
      sales: calculateTotal(salesByProductId.get(product.id) ?? []),
      cost: costsByProductId.get(product.id)?.amount ?? null,
    }))
    .sort((first, second) => second.sales - first.sales);
}
