import {
  addDays,
  calculateMeterSegments,
  calculateStockOnHand,
  groupItems,
  hasStock,
  sortByKey,
  sumDecimals,
  type Product,
  type RecordFilter,
} from '@forecount/domain';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';

import { isInList, sumQuantity } from '../database/columns';
import { products, saleLines, stockReceipts } from '../database/schema';
import type { QueryContext } from './queryContext';

const MIN_DATE = '1970-01-01';
const MAX_DATE = '9999-12-31';

type QuantityByProductId = Map<string, string>;

/** Sums each product's rows of table that are dated after its stockDate. */
async function sumLaterQuantities(
  { db }: QueryContext,
  table: typeof saleLines | typeof stockReceipts,
  productIds: readonly string[],
): Promise<QuantityByProductId> {
  // A cross join fixes the loop order, so each product reads one index range.
  const rows = await db
    .select({ productId: products.id, quantity: sumQuantity(table.quantity) })
    .from(products)
    .crossJoin(table)
    .where(
      and(
        isInList(products.id, productIds),
        eq(table.productId, products.id),
        gt(table.date, sql`coalesce(${products.stockDate}, '')`),
        isNull(table.deletedAt),
      ),
    )
    .groupBy(products.id);
  return new Map(rows.map((row) => [row.productId, row.quantity]));
}

/** Sums the metered volumes of the days after the station's latest close. */
async function sumLaterMeteredVolumes(
  { reader }: QueryContext,
  stationId: string,
): Promise<QuantityByProductId> {
  const volumes: QuantityByProductId = new Map();
  const nozzles = await reader.findRecords('nozzle', {
    type: 'stations',
    stationIds: [stationId],
  });
  if (nozzles.length === 0) {
    return volumes;
  }
  const closedDate = await reader.findPreviousClosedDate(stationId, MAX_DATE);
  const filter: RecordFilter = {
    type: 'dates',
    stationId,
    fromDate: closedDate === null ? MIN_DATE : addDays(closedDate, 1),
    toDate: null,
  };
  const shifts = await reader.findRecords('shift', filter);
  const readings = sortByKey(
    await reader.findRecords('meterReading', filter),
    (reading) => reading.date,
  ).filter((reading) => reading.deletedAt === null);

  const openingReadings = new Map(
    nozzles.map((nozzle) => [nozzle.id, nozzle.lastReading]),
  );
  for (const dayReadings of groupItems(readings, ({ date }) => date).values()) {
    const segments = calculateMeterSegments(
      dayReadings,
      shifts,
      openingReadings,
    );
    for (const { nozzleId, productId, reading, volume } of segments) {
      openingReadings.set(nozzleId, reading);
      volumes.set(
        productId,
        sumDecimals([volumes.get(productId) ?? '0', volume]),
      );
    }
  }
  return volumes;
}

/** Adds stockOnHand, which is currentStock + later receipts − later sales, to each product. */
export async function addStockOnHand<Item extends Product>(
  context: QueryContext,
  stationId: string,
  stationProducts: readonly Item[],
): Promise<(Item & { stockOnHand: string })[]> {
  const productIds = stationProducts.filter(hasStock).map(({ id }) => id);
  const received = await sumLaterQuantities(context, stockReceipts, productIds);
  const sold = await sumLaterQuantities(context, saleLines, productIds);
  const metered = await sumLaterMeteredVolumes(context, stationId);
  return stationProducts.map((product) => ({
    ...product,
    stockOnHand: calculateStockOnHand(
      product.currentStock,
      received.get(product.id) ?? '0',
      sumDecimals([
        sold.get(product.id) ?? '0',
        metered.get(product.id) ?? '0',
      ]),
    ),
  }));
}
