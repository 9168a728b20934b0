import {
  getEffectivePrice,
  groupItems,
  isStockLow,
  type PriceChange,
  type Product,
} from '@forecount/domain';
import { and, eq, getTableColumns, isNull, lte, max } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { priceChanges, products } from '../database/schema';
import type { QueryContext } from './queryContext';
import { sortByName } from './sortByName';
import { addStockOnHand } from './stockOnHand';

export interface ProductOverview extends Product {
  stockOnHand: string;
  isLowStock: boolean;
  /** The unit price at the end of the requested date. */
  effectivePrice: string;
}

/** Lists, for each product, the changes of its latest effective date up to date. */
async function listLatestPriceChanges(
  { db }: QueryContext,
  stationId: string,
  date: string,
): Promise<PriceChange[]> {
  const pastChanges = alias(priceChanges, 'past_changes');
  const latestDate = db
    .select({ date: max(pastChanges.effectiveDate) })
    .from(pastChanges)
    .where(
      and(
        eq(pastChanges.stationId, stationId),
        eq(pastChanges.productId, products.id),
        lte(pastChanges.effectiveDate, date),
        isNull(pastChanges.deletedAt),
      ),
    );
  return db
    .select(getTableColumns(priceChanges))
    .from(products)
    .crossJoin(priceChanges)
    .where(
      and(
        eq(products.stationId, stationId),
        eq(priceChanges.stationId, stationId),
        eq(priceChanges.productId, products.id),
        eq(priceChanges.effectiveDate, latestDate),
      ),
    );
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
    await context.reader.findRecords('product', {
      type: 'stations',
      stationIds: [stationId],
    }),
  );
  const changesByProductId = groupItems(
    await listLatestPriceChanges(context, stationId, date),
    (change) => change.productId,
  );
  return sortByName(stationProducts).map((product) => ({
    ...product,
    isLowStock: isStockLow(product, product.stockOnHand),
    effectivePrice: getEffectivePrice(
      product,
      changesByProductId.get(product.id) ?? [],
      date,
    ),
  }));
}
