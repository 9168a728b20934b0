import {
  calculateCumulativeVariance,
  groupItems,
  type CumulativeVariance,
  type Product,
} from '@forecount/domain';

import { sumQuantity } from '../../database/columns';
import { stockLines } from '../../database/schema';
import { listProducts } from '../listProducts';
import type { QueryContext } from '../queryContext';
import { listOpenBalanceDetails } from './listOpenBalanceDetails';
import { isLineInReport, type ReportFilter } from './reportFilter';

export interface ProductVariance extends CumulativeVariance {
  product: Product;
}

function sumClosedStockLines(
  { db }: QueryContext,
  filter: ReportFilter,
): Promise<{ productId: string; sold: string; variance: string }[]> {
  return db
    .select({
      productId: stockLines.productId,
      sold: sumQuantity(stockLines.sold),
      variance: sumQuantity(stockLines.variance),
    })
    .from(stockLines)
    .where(isLineInReport(stockLines, { ...filter, isClosedOnly: true }))
    .groupBy(stockLines.productId);
}

/**
 * Lists the products that sold or varied in the period: flagged ones first, then
 * by value. The value uses the selling price on filter.toDate.
 */
export async function listCumulativeVariances(
  context: QueryContext,
  filter: ReportFilter,
): Promise<ProductVariance[]> {
  const openDetails = await listOpenBalanceDetails(context, filter);
  const linesByProductId = groupItems(
    [
      ...(await sumClosedStockLines(context, filter)),
      ...openDetails.flatMap((detail) => detail.stock),
    ],
    (line) => line.productId,
  );
  const stations = await context.reader.findRecords('station', {
    type: 'ids',
    ids: [...filter.stationIds],
  });
  const variances: ProductVariance[] = [];
  for (const { id, varianceTolerancePct } of stations) {
    for (const product of await listProducts(context, id, filter.toDate)) {
      variances.push({
        product,
        ...calculateCumulativeVariance(
          linesByProductId.get(product.id) ?? [],
          product.effectivePrice,
          varianceTolerancePct,
        ),
      });
    }
  }
  return variances
    .filter((row) => row.sold !== '0' || row.variance !== '0')
    .sort(
      (first, second) =>
        Number(second.isFlagged) - Number(first.isFlagged) ||
        Math.abs(second.varianceValue) - Math.abs(first.varianceValue),
    );
}
