import type { AverageCost } from '@forecount/domain';
import { and, eq, exists, lt, max, min, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import {
  averageCosts,
  balances,
  isOpenBalance,
  products,
  stockCosts,
} from '../../database/schema';
import type { QueryContext } from '../queryContext';

/** Where the calculation of one product's average cost resumes. */
export interface CostStart {
  stationId: string;
  productId: string;
  /** The date of average; empty when the calculation covers the whole history. */
  date: string;
  average: AverageCost | null;
}

/** The fields of the table that buildStartsTable returns. */
export const startColumns = {
  stationId: sql`start.value ->> 'stationId'`,
  productId: sql`start.value ->> 'productId'`,
  date: sql`start.value ->> 'date'`,
};

export function buildStartsTable(starts: readonly CostStart[]): SQL {
  const rows = starts.map(({ average: _average, ...row }) => row);
  return sql`jsonb_each(${JSON.stringify(rows)}) as start`;
}

/** Matches the products with at least one cost. */
export function isCostedProduct({ db }: QueryContext): SQL {
  return exists(
    db
      .select({ id: stockCosts.productId })
      .from(stockCosts)
      .where(
        and(
          eq(stockCosts.stationId, products.stationId),
          eq(stockCosts.productId, products.id),
        ),
      ),
  );
}

/** Returns the earlier of date and the station's first open balance, which has no stored figures. */
export function getFirstLiveDate({ db }: QueryContext, date: string): SQL {
  const firstOpenDate = db
    .select({ date: min(balances.businessDate) })
    .from(balances)
    .where(and(eq(balances.stationId, products.stationId), isOpenBalance));
  return sql`min(${date}, coalesce(${firstOpenDate}, ${date}))`;
}

/** Lists the products that match condition, each with its last stored average before beforeDate. */
export function listCostStarts(
  { db }: QueryContext,
  condition: SQL | undefined,
  beforeDate: SQL | string,
): Promise<CostStart[]> {
  const earlierAverages = alias(averageCosts, 'earlier_averages');
  const lastDate = db
    .select({ date: max(earlierAverages.date) })
    .from(earlierAverages)
    .where(
      and(
        eq(earlierAverages.productId, products.id),
        lt(earlierAverages.date, beforeDate),
      ),
    );
  return db
    .select({
      stationId: products.stationId,
      productId: products.id,
      date: sql<string>`coalesce(${averageCosts.date}, '')`,
      average: averageCosts.average,
    })
    .from(products)
    .leftJoin(
      averageCosts,
      and(
        eq(averageCosts.productId, products.id),
        eq(averageCosts.date, lastDate),
      ),
    )
    .where(condition);
}
