import {
  calculateCostOfSales,
  groupItems,
  type CostOfSales,
} from '@forecount/domain';
import { inArray } from 'drizzle-orm';

import { stockCosts } from '../../database/schema';
import type { QueryContext } from '../queryContext';
import { listCostEntries } from './costEntries';
import type { ReportFilter } from './reportFilter';
import { listStockDays } from './stockDays';

async function listCostedProductIds(
  { db }: QueryContext,
  filter: ReportFilter,
): Promise<string[]> {
  const rows = await db
    .selectDistinct({ productId: stockCosts.productId })
    .from(stockCosts)
    .where(inArray(stockCosts.stationId, filter.stationIds));
  return rows.map((row) => row.productId);
}

/**
 * Returns the period's cost of sales by product id. productIds defaults to the
 * products with at least one cost; that of any other product is unknown.
 */
export async function getCostsOfSales(
  context: QueryContext,
  filter: ReportFilter,
  productIds?: readonly string[],
): Promise<Map<string, CostOfSales>> {
  const costFilter = {
    ...filter,
    productIds: productIds ?? (await listCostedProductIds(context, filter)),
  };
  const costs = new Map<string, CostOfSales>();
  if (costFilter.productIds.length === 0) {
    return costs;
  }
  const entriesByProductId = groupItems(
    await listCostEntries(context, costFilter),
    (entry) => entry.productId,
  );
  const daysByProductId = groupItems(
    await listStockDays(context, costFilter, entriesByProductId),
    (day) => day.productId,
  );
  for (const productId of costFilter.productIds) {
    // The live figures of a reopened balance replace its stored ones.
    const daysByDate = new Map(
      daysByProductId.get(productId)?.map((day) => [day.date, day]),
    );
    costs.set(
      productId,
      calculateCostOfSales(
        [...daysByDate.values()],
        entriesByProductId.get(productId) ?? [],
        filter.fromDate,
      ),
    );
  }
  return costs;
}
