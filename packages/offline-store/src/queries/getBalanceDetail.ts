import { loadBalanceDetail, type BalanceDetail } from '@forecount/domain';

import type { QueryContext } from './queryContext';

/** Returns null when the station is not on this device. */
export function getBalanceDetail(
  { reader }: QueryContext,
  stationId: string,
  date: string,
): Promise<BalanceDetail | null> {
  return loadBalanceDetail(reader, stationId, date);
}
