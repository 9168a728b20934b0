import {
  calculateCumulativeVariance,
  groupItems,
  type CumulativeVariance,
  type Product,
} from '@forecount/domain';

import { and, between, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import { isInList, sumQuantity } from '../../database/columns';
import { balances, products, stockLines } from '../../database/schema';
import { listPricedProducts } from '../listPricedProducts';
import type { QueryContext } from '../queryContext';
import { listOpenBalanceDetails } from './listOpenBalanceDetails';
import { isOpenInPeriod, type ReportFilter } from './reportFilter';

export interface ProductVariance extends CumulativeVariance {
  product: Product;
}

/**
 * Sums all stored lines of the period, and those of its open balances with a
 * minus sign. That is faster than testing the balance of each line.
 */
function sumClosedStockLines(
  { db }: QueryContext,
  filter: ReportFilter,
  productIds: readonly string[],
): Promise<{ productId: string; sold: string; variance: string }[]> {
  // A cross join fixes the loop order, so the lines arrive grouped and need no sort.
  // Every stockLines column used here is in the index stock_lines_product_date.
  const allLines = db
    .select({
      productId: products.id,
      sold: sumQuantity(stockLines.sold),
      variance: sumQuantity(stockLines.variance),
    })
    .from(products)
    .crossJoin(stockLines)
    .where(
      and(
        isInList(products.id, productIds),
        eq(stockLines.productId, products.id),
        between(stockLines.date, filter.fromDate, filter.toDate),
        isNull(stockLines.deletedAt),
      ),
    )
    .groupBy(products.id);
  const openLines = db
    .select({
      productId: stockLines.productId,
      sold: sumQuantity(sql`-${stockLines.sold}`),
      variance: sumQuantity(sql`-${stockLines.variance}`),
    })
    .from(balances)
    .crossJoin(stockLines)
    .where(
      and(
        isOpenInPeriod(filter),
        eq(stockLines.stationId, balances.stationId),
        eq(stockLines.date, balances.businessDate),
        isNotNull(stockLines.sold),
        isNull(stockLines.deletedAt),
      ),
    )
    .groupBy(stockLines.productId);
  return allLines.unionAll(openLines);
}

/**
 * Lists the products that sold or varied in the period: flagged ones first, then
 * by value. The value uses the selling price on filter.toDate.
 */
export async function listCumulativeVariances(
  context: QueryContext,
  filter: ReportFilter,
): Promise<ProductVariance[]> {
  const stations = await context.reader.findRecords('station', {
    type: 'ids',
    ids: [...filter.stationIds],
  });
  const pricedProducts = await listPricedProducts(
    context,
    filter.stationIds,
    filter.toDate,
  );
  const rows = stations.flatMap(({ id, varianceTolerancePct: tolerancePct }) =>
    pricedProducts
      .filter((product) => product.stationId === id)
      .map((product) => ({ product, tolerancePct })),
  );
  const productIds = rows.map(({ product }) => product.id);
  const openDetails = await listOpenBalanceDetails(context, filter);
  const linesByProductId = groupItems(
    [
      ...(await sumClosedStockLines(context, filter, productIds)),
      ...openDetails.flatMap((detail) => detail.stock),
    ],
    (line) => line.productId,
  );
  return rows
    .map(({ product, tolerancePct }) => ({
      product,
      ...calculateCumulativeVariance(
        linesByProductId.get(product.id) ?? [],
        product.effectivePrice,
        tolerancePct,
      ),
    }))
    .filter((row) => row.sold !== '0' || row.variance !== '0')
    .sort(
      (first, second) =>
        Number(second.isFlagged) - Number(first.isFlagged) ||
        Math.abs(second.varianceValue) - Math.abs(first.varianceValue),
    );
}
