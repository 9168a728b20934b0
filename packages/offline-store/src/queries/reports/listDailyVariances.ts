import { and, eq, ne, sql } from 'drizzle-orm';

import { stockLines } from '../../database/schema';
import type { QueryContext } from '../queryContext';
import { listOpenBalanceDetails } from './listOpenBalanceDetails';
import { isLineInReport, type ReportFilter } from './reportFilter';

export interface DailyVariance {
  date: string;
  variance: string;
}

/** Lists the days on which a product's count differed from its expected quantity. */
export async function listDailyVariances(
  context: QueryContext,
  filter: ReportFilter,
  productId: string,
): Promise<DailyVariance[]> {
  const closedDays = await context.db
    .select({
      date: stockLines.date,
      variance: sql`${stockLines.variance}`.mapWith(stockLines.variance),
    })
    .from(stockLines)
    .where(
      and(
        isLineInReport(stockLines, { ...filter, isClosedOnly: true }),
        eq(stockLines.productId, productId),
        ne(stockLines.variance, '0'),
      ),
    );
  const openDetails = await listOpenBalanceDetails(context, filter);
  const openDays = openDetails.flatMap(({ businessDate, stock }) =>
    stock
      .filter((line) => line.productId === productId && line.variance !== '0')
      .map(({ variance }) => ({ date: businessDate, variance })),
  );
  return [...closedDays, ...openDays];
}
