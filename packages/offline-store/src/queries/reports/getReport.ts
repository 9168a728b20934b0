import type { Product } from '@forecount/domain';

import { balances } from '../../database/schema';
import type { QueryContext } from '../queryContext';
import { getBreakdowns, type Breakdowns } from './breakdowns';
import { listDailyTotals, type DailyTotals } from './listDailyTotals';
import { loadLiveRecords } from './loadLiveRecords';
import { isOpenInPeriod, type ReportFilter } from './reportFilter';

/** Every row belongs to one station, so nothing here adds two currencies. */
export interface Report extends Breakdowns {
  filter: ReportFilter;
  days: DailyTotals[];
  products: Product[];
  /** Counted whether or not filter includes them. */
  openBalanceCount: number;
}

/** Returns a period's sales and expenses. Stock, margin and cash have their own queries. */
export async function getReport(
  context: QueryContext,
  filter: ReportFilter,
): Promise<Report> {
  const liveRecords = await loadLiveRecords(context, filter);
  return {
    ...(await getBreakdowns(context, filter, liveRecords)),
    filter,
    days: await listDailyTotals(context, filter, liveRecords),
    products: await context.reader.findRecords('product', {
      type: 'stations',
      stationIds: [...filter.stationIds],
    }),
    openBalanceCount: await context.db.$count(balances, isOpenInPeriod(filter)),
  };
}
