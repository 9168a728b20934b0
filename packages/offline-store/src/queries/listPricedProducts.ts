import {
  getEffectivePrice,
  groupItems,
  type PriceChange,
  type Product,
} from '@forecount/domain';
import {
  and,
  eq,
  getTableColumns,
  inArray,
  isNull,
  lte,
  max,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { priceChanges, products } from '../database/schema';
import type { QueryContext } from './queryContext';
import { sortByName } from './sortByName';

export interface PricedProduct extends Product {
  /** The unit price at the end of the requested date. */
  effectivePrice: string;
}

/** Lists, for each product, the changes of its latest effective date up to date. */
async function listLatestPriceChanges(
  { db }: QueryContext,
  stationIds: readonly string[],
  date: string,
): Promise<PriceChange[]> {
  const pastChanges = alias(priceChanges, 'past_changes');
  const latestDate = db
    .select({ date: max(pastChanges.effectiveDate) })
    .from(pastChanges)
    .where(
      and(
        eq(pastChanges.stationId, products.stationId),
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
        inArray(products.stationId, stationIds),
        eq(priceChanges.stationId, products.stationId),
        eq(priceChanges.productId, products.id),
        eq(priceChanges.effectiveDate, latestDate),
      ),
    );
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
    await listLatestPriceChanges(context, stationIds, date),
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
