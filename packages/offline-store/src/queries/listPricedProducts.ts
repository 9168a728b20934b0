import { getEffectivePrice, groupItems, type Product } from '@forecount/domain';

import { listCurrentPriceChanges } from './productPrices';
import type { QueryContext } from './queryContext';
import { sortByName } from './sortByName';

export interface PricedProduct extends Product {
  /** The unit price at the end of the requested date. */
  effectivePrice: string;
}

/** Lists the products of stationIds by name, archived ones included. */
export async function listPricedProducts(
  context: QueryContext,
  stationIds: readonly string[],
  date: string,
): Promise<PricedProduct[]> {
  const stationProducts = await context.reader.findRecords('product', {
    type: 'stations',
    stationIds: [...stationIds],
  });
  const changesByProductId = groupItems(
    await listCurrentPriceChanges(context, stationIds, date),
    (change) => change.productId,
  );
  return sortByName(stationProducts).map((product) => ({
    ...product,
    effectivePrice: getEffectivePrice(
      product,
      changesByProductId.get(product.id) ?? [],
      date,
    ),
  }));
}
