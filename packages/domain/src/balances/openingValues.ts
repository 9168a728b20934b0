import type { BalanceSummary } from '../records/balance';
import type { RecordSet } from '../records/recordSet';
import { hasBeenClosed, listBalancesByDate } from './balanceRecords';

/** The stock and meter readings with which a business date starts. */
export interface OpeningValues {
  /** Date of the balance that the values come from; later receipts are not in them. */
  previousDate: string | null;
  quantityByProductId: ReadonlyMap<string, string>;
  readingByNozzleId: ReadonlyMap<string, string>;
  /** True when the values come from a draft, or depend on a balance that this device lacks. */
  isProvisional: boolean;
}

/**
 * Returns the closing values of the last closed balance before date.
 *
 * Each stored opening equals the previous closing. So the result is the stored
 * opening of the first closed balance from date on, else the current stock or
 * last reading, and no earlier history is needed.
 */
export function getOpeningValues(
  records: RecordSet,
  stationId: string,
  date: string,
): OpeningValues {
  const quantityByProductId = new Map(
    records
      .listByStation('product', stationId)
      .map((product) => [product.id, product.currentStock]),
  );
  const readingByNozzleId = new Map(
    records
      .listByStation('nozzle', stationId)
      .map((nozzle) => [nozzle.id, nozzle.lastReading]),
  );
  const closedBalances = listBalancesByDate(records, stationId)
    .filter(hasBeenClosed)
    .reverse();
  const laterBalances = closedBalances.filter(
    (balance) => balance.businessDate >= date,
  );
  for (const balance of laterBalances) {
    for (const line of records.listByDate(
      'stockLine',
      stationId,
      balance.businessDate,
    )) {
      if (line.opening !== null) {
        quantityByProductId.set(line.productId, line.opening);
      }
    }
    for (const meter of balance.summary?.meters ?? []) {
      readingByNozzleId.set(meter.nozzleId, meter.openingReading);
    }
  }
  return {
    previousDate:
      closedBalances.find((balance) => balance.businessDate < date)
        ?.businessDate ?? null,
    quantityByProductId,
    readingByNozzleId,
    isProvisional: laterBalances.some((balance) => balance.summary === null),
  };
}

export interface ClosingValues {
  businessDate: string;
  stock: readonly { productId: string; closingQuantity: string }[];
  summary: Pick<BalanceSummary, 'meters'>;
}

/** Returns the opening values of the balance that follows closing. */
export function advanceOpeningValues(
  opening: OpeningValues,
  closing: ClosingValues,
): OpeningValues {
  const quantityByProductId = new Map(opening.quantityByProductId);
  for (const line of closing.stock) {
    quantityByProductId.set(line.productId, line.closingQuantity);
  }
  const readingByNozzleId = new Map(opening.readingByNozzleId);
  for (const meter of closing.summary.meters) {
    readingByNozzleId.set(meter.nozzleId, meter.closingReading);
  }
  return {
    ...opening,
    previousDate: closing.businessDate,
    quantityByProductId,
    readingByNozzleId,
  };
}
