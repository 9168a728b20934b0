import {
  PRODUCT_CATEGORIES,
  sortPriceChanges,
  type Balance,
  type BalanceDetail,
  type Customer,
  type Nozzle,
  type PriceChange,
  type Product,
  type RecordFilter,
  type Tank,
} from '@forecount/domain';

import { getBalanceDetail } from './getBalanceDetail';
import { listOpenBalances } from './listOpenBalances';
import { listCurrentPriceChanges } from './productPrices';
import type { QueryContext } from './queryContext';
import { sortByName } from './sortByName';

/** Everything needed to enter one day. The lists include archived records. */
export interface BalanceWorksheet {
  detail: BalanceDetail;
  /** By category, then by name. */
  products: Product[];
  /** The changes that decide the prices from this day on, oldest first. */
  priceChanges: PriceChange[];
  nozzles: Nozzle[];
  tanks: Tank[];
  customers: Customer[];
  /** The station's open balances of every date, oldest first. */
  openBalances: Balance[];
}

/** Returns null when the station is not on this device. */
export async function getBalanceWorksheet(
  context: QueryContext,
  stationId: string,
  date: string,
): Promise<BalanceWorksheet | null> {
  const detail = await getBalanceDetail(context, stationId, date);
  if (!detail) {
    return null;
  }
  const filter: RecordFilter = { type: 'stations', stationIds: [stationId] };
  const productsByName = sortByName(detail.products);
  return {
    detail,
    products: PRODUCT_CATEGORIES.flatMap((category) =>
      productsByName.filter((product) => product.category === category),
    ),
    priceChanges: sortPriceChanges(
      await listCurrentPriceChanges(context, [stationId], date),
    ),
    nozzles: sortByName(detail.nozzles),
    tanks: sortByName(await context.reader.findRecords('tank', filter)),
    customers: await context.reader.findRecords('customer', filter),
    openBalances: await listOpenBalances(context, stationId),
  };
}
