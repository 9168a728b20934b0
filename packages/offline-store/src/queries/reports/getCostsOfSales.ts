import {
  calculateCostOfSales,
  groupItems,
  type CostOfSales,
} from '@forecount/domain';
import { and, inArray } from 'drizzle-orm';

import { isInList } from '../../database/columns';
import { products } from '../../database/schema';
import type { QueryContext } from '../queryContext';
import { listCostEntries } from './costEntries';
import {
  getFirstLiveDate,
  isCostedProduct,
  listCostStarts,
} from './costStarts';
import type { ReportFilter } from './reportFilter';
import { listStockDays } from './stockDays';

/**
 * Returns the period's cost of sales by product id. productIds defaults to the
 * products with at least one cost; that of any other product is unknown.
 */
export async function getCostsOfSales(
  context: QueryContext,
  filter: ReportFilter,
  productIds?: readonly string[],
): Promise<Map<string, CostOfSales>> {
  const starts = await listCostStarts(
    context,
    and(
      inArray(products.stationId, filter.stationIds),
      productIds ? isInList(products.id, productIds) : isCostedProduct(context),
    ),
    getFirstLiveDate(context, filter.fromDate),
  );
  const costs = new Map<string, CostOfSales>();
  if (starts.length === 0) {
    return costs;
  }
  const entriesByProductId = groupItems(
    await listCostEntries(context, starts, filter.toDate),
    (entry) => entry.productId,
  );
  const daysByProductId = groupItems(
    await listStockDays(context, filter, starts, entriesByProductId),
    (day) => day.productId,
  );
  for (const { productId, average } of starts) {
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
        average,
      ),
    );
  }
  return costs;
}
