import { loadBalanceDetail, type BalanceDetail } from '@forecount/domain';

import { balances } from '../../database/schema';
import type { QueryContext } from '../queryContext';
import { isOpenInPeriod, type ReportFilter } from './reportFilter';

/** Returns the live figures of the draft and reopened balances that filter includes. */
export async function listOpenBalanceDetails(
  context: QueryContext,
  filter: ReportFilter,
): Promise<BalanceDetail[]> {
  if (filter.isClosedOnly) {
    return [];
  }
  const rows = await context.db
    .select({ stationId: balances.stationId, date: balances.businessDate })
    .from(balances)
    .where(isOpenInPeriod(filter));
  const details: BalanceDetail[] = [];
  for (const { stationId, date } of rows) {
    const detail = await loadBalanceDetail(context.reader, stationId, date);
    if (detail) {
      details.push(detail);
    }
  }
  return details;
}
