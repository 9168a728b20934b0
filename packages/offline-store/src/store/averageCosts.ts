import { groupItems, listAverageCosts } from '@forecount/domain';
import { and, eq, isNull, max, sql, type SQL } from 'drizzle-orm';

import { insertRows } from '../database/insertRows';
import { averageCosts, products, stockReceipts } from '../database/schema';
import { listCostEntries } from '../queries/reports/costEntries';
import {
  isCostedProduct,
  listCostStarts,
  type CostStart,
} from '../queries/reports/costStarts';
import { listReceivingDays } from '../queries/reports/stockDays';
import type { Transaction } from './transaction';

const MAX_DATE = '9999-12-31';

/** Bounds memory after a first download, when every delivery is new. */
const BATCH_PRODUCT_COUNT = 20;

function hasDeliveryAfterStart({ db }: Transaction): SQL {
  const lastDeliveryDate = db
    .select({ date: max(stockReceipts.date) })
    .from(stockReceipts)
    .where(
      and(
        eq(stockReceipts.productId, products.id),
        isNull(stockReceipts.deletedAt),
      ),
    );
  return sql`${lastDeliveryDate} > coalesce(${averageCosts.date}, '')`;
}

async function storeBatch(
  tx: Transaction,
  starts: readonly CostStart[],
): Promise<void> {
  const entriesByProductId = groupItems(
    await listCostEntries(tx, starts, MAX_DATE),
    (entry) => entry.productId,
  );
  const daysByProductId = groupItems(
    await listReceivingDays(tx, starts, MAX_DATE),
    (day) => day.productId,
  );
  const rows = starts.flatMap(({ productId, average }) =>
    listAverageCosts(
      daysByProductId.get(productId) ?? [],
      entriesByProductId.get(productId) ?? [],
      average,
    ).map((row) => ({ ...row, productId })),
  );
  await insertRows(tx, averageCosts, rows);
}

/** Extends the stored average costs to the last delivery on a closed balance. */
export async function storeAverageCosts(tx: Transaction): Promise<void> {
  const starts = await listCostStarts(
    tx,
    and(isCostedProduct(tx), hasDeliveryAfterStart(tx)),
    MAX_DATE,
  );
  while (starts.length > 0) {
    await storeBatch(tx, starts.splice(0, BATCH_PRODUCT_COUNT));
  }
}
