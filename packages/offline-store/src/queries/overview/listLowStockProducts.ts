import { listProducts, type ProductOverview } from '../listProducts';
import type { QueryContext } from '../queryContext';

export interface LowStockProduct extends ProductOverview {
  /** stockOnHand as a fraction of lowStockThreshold, from 0 to 1. */
  stockRatio: number;
}

/** Lists the active products under their threshold, lowest stockRatio first. */
export async function listLowStockProducts(
  context: QueryContext,
  stationId: string,
  today: string,
): Promise<LowStockProduct[]> {
  const products = await listProducts(context, stationId, today);
  return products
    .filter((product) => product.isLowStock && !product.archived)
    .map((product) => {
      const stockOnHand = Number(product.stockOnHand);
      const stockRatio =
        stockOnHand > 0 ? stockOnHand / Number(product.lowStockThreshold) : 0;
      return { ...product, stockRatio };
    })
    .sort((first, second) => first.stockRatio - second.stockRatio);
}
