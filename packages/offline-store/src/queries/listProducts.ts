import { isStockLow } from '@forecount/domain';

import { listPricedProducts, type PricedProduct } from './listPricedProducts';
import type { QueryContext } from './queryContext';
import { addStockOnHand } from './stockOnHand';

export interface ProductOverview extends PricedProduct {
  stockOnHand: string;
  isLowStock: boolean;
}

/** Lists a station's products by name, archived ones included. */
export async function listProducts(
  context: QueryContext,
  stationId: string,
  date: string,
): Promise<ProductOverview[]> {
  const stationProducts = await addStockOnHand(
    context,
    stationId,
    await listPricedProducts(context, [stationId], date),
  );
  return stationProducts.map((product) => ({
    ...product,
    isLowStock: isStockLow(product, product.stockOnHand),
  }));
}
