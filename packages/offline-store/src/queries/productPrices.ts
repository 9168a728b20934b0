import {
  sortPriceChanges,
  type PriceChange,
  type Product,
} from '@forecount/domain';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  isNull,
  lt,
  max,
  sql,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { priceChanges, products } from '../database/schema';
import type { QueryContext } from './queryContext';

/** Lists, for each product, the changes that decide its price from the start of date on. */
export async function listCurrentPriceChanges(
  { db }: QueryContext,
  stationIds: readonly string[],
  date: string,
): Promise<PriceChange[]> {
  const pastChanges = alias(priceChanges, 'past_changes');
  const previousDate = db
    .select({ date: max(pastChanges.effectiveDate) })
    .from(pastChanges)
    .where(
      and(
        eq(pastChanges.stationId, products.stationId),
        eq(pastChanges.productId, products.id),
        lt(pastChanges.effectiveDate, date),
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
        gte(
          priceChanges.effectiveDate,
          sql`coalesce(${previousDate}, ${date})`,
        ),
        isNull(priceChanges.deletedAt),
      ),
    );
}

/** Lists a page of the product's price changes, scheduled ones included, latest first. */
export async function listPriceHistory(
  { db }: QueryContext,
  product: Pick<Product, 'id' | 'stationId'>,
  limit: number,
): Promise<PriceChange[]> {
  const rows = await db
    .select()
    .from(priceChanges)
    .where(
      and(
        eq(priceChanges.stationId, product.stationId),
        eq(priceChanges.productId, product.id),
        isNull(priceChanges.deletedAt),
      ),
    )
    .orderBy(desc(priceChanges.effectiveDate), desc(priceChanges.effectiveTime))
    .limit(limit);
  return sortPriceChanges(rows).reverse();
}
