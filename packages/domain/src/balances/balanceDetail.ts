import { sortByKey } from '../collections';
import { addDays } from '../dates/calendar';
import type { Balance } from '../records/balance';
import { BALANCE_CONTENT_ENTITIES } from '../records/entityNames';
import type { Nozzle } from '../records/fuel';
import type { Product } from '../records/product';
import { deriveBalanceId } from '../records/recordIds';
import { RecordSet } from '../records/recordSet';
import type { Station } from '../records/station';
import type { StockReceipt } from '../records/stock';
import { EARLIEST_DATE, RecordLoader } from '../sync/recordLoader';
import type { RecordReader } from '../sync/recordReader';
import {
  calculateLiveFigures,
  getStoredFigures,
  hasStoredSummary,
  listBalanceReceipts,
  type BalanceFigures,
} from './balanceFigures';
import {
  getBalanceContent,
  listBalancesByDate,
  type BalanceContent,
} from './balanceRecords';
import { loadLaterOpenings } from './laterOpenings';
import {
  advanceOpeningValues,
  getOpeningValues,
  type OpeningValues,
} from './openingValues';

/** One station's day as screens show it: stored figures when closed, else live ones. */
export interface BalanceDetail extends BalanceFigures, BalanceContent {
  station: Station;
  /** Derived from the station and the date, so it is known before the balance exists. */
  balanceId: string;
  /** Null when the day has not been started. */
  balance: Balance | null;
  /** Archived ones included, oldest first. */
  products: Product[];
  nozzles: Nozzle[];
  stockReceipts: StockReceipt[];
  opening: OpeningValues;
}

/** Chains the drafts between the previous closed balance and date. */
function getProvisionalOpening(
  records: RecordSet,
  station: Station,
  date: string,
): OpeningValues {
  let opening = getOpeningValues(records, station.id, date);
  const previousClosedDate = opening.previousDate ?? '';
  for (const { businessDate } of listBalancesByDate(records, station.id)) {
    if (businessDate > previousClosedDate && businessDate < date) {
      const draftFigures = calculateLiveFigures(
        records,
        station,
        businessDate,
        opening,
      );
      opening = {
        ...advanceOpeningValues(opening, draftFigures),
        isProvisional: true,
      };
    }
  }
  return opening;
}

/** Returns null when the station does not exist. */
export async function loadBalanceDetail(
  reader: RecordReader,
  stationId: string,
  date: string,
): Promise<BalanceDetail | null> {
  const balanceId = deriveBalanceId(stationId, date);
  const loader = new RecordLoader(reader);
  const [station] = await loader.loadByIds('station', [stationId]);
  if (!station) {
    return null;
  }
  const [storedBalance] = await loader.loadByIds('balance', [balanceId]);
  const balance = storedBalance?.deletedAt === null ? storedBalance : null;
  const closedBalance =
    balance?.status === 'closed' && hasStoredSummary(balance) ? balance : null;

  const fromDate =
    (await reader.findPreviousClosedDate(stationId, date)) ?? EARLIEST_DATE;
  const range = { stationId, fromDate, toDate: date };
  await loader.loadByStation(['product', 'nozzle'], stationId);
  await loader.loadByDates(['balance', 'stockReceipt'], range);
  await loader.loadByDates(BALANCE_CONTENT_ENTITIES, {
    ...range,
    fromDate: closedBalance ? date : addDays(fromDate, 1),
  });
  if (!closedBalance) {
    await loadLaterOpenings(loader, stationId, date);
  }

  const records = new RecordSet(loader.batch);
  const content = getBalanceContent(records, stationId, date);
  const opening = closedBalance
    ? getOpeningValues(records, stationId, date)
    : getProvisionalOpening(records, station, date);
  return {
    ...content,
    ...(closedBalance
      ? getStoredFigures(closedBalance, content)
      : calculateLiveFigures(records, station, date, opening)),
    station,
    balanceId,
    balance,
    opening,
    products: sortByKey(
      records.listByStation('product', stationId),
      ({ id }) => id,
    ),
    nozzles: sortByKey(
      records.listByStation('nozzle', stationId),
      ({ id }) => id,
    ),
    stockReceipts: sortByKey(
      listBalanceReceipts(records, stationId, opening.previousDate, date),
      ({ id }) => id,
    ),
  };
}
