import { addDays } from '../dates/calendar';
import type { RecordBatch } from '../records/entities';
import type { RecordLoader } from '../sync/recordLoader';

const WINDOW_GROWTH_FACTOR = 4;

/** Returns true when a product or nozzle was closed after toDate and batch has no opening for it from date on. */
function isOpeningMissing(
  batch: RecordBatch,
  date: string,
  toDate: string,
): boolean {
  const closedLines = (batch.stockLine ?? []).filter(
    (line) => line.date >= date && line.opening !== null,
  );
  const closedMeters = (batch.balance ?? [])
    .filter((balance) => balance.businessDate >= date)
    .flatMap((balance) => balance.summary?.meters ?? []);
  const resolvedIds = new Set([
    ...closedLines.map((line) => line.productId),
    ...closedMeters.map((meter) => meter.nozzleId),
  ]);

  function isUnresolved(id: string, lastClosedDate: string | null): boolean {
    return (
      lastClosedDate !== null && lastClosedDate > toDate && !resolvedIds.has(id)
    );
  }

  return (
    (batch.product ?? []).some(({ id, stockDate }) =>
      isUnresolved(id, stockDate),
    ) ||
    (batch.nozzle ?? []).some(({ id, readingDate }) =>
      isUnresolved(id, readingDate),
    )
  );
}

/**
 * Loads the later balances and stock lines that getOpeningValues needs for date.
 * It reads growing windows, so an old open balance does not load all later history.
 */
export async function loadLaterOpenings(
  loader: RecordLoader,
  stationId: string,
  date: string,
): Promise<void> {
  let toDate = date;
  let dayCount = 1;
  while (isOpeningMissing(loader.batch, date, toDate)) {
    const fromDate = addDays(toDate, 1);
    toDate = addDays(toDate, dayCount);
    dayCount *= WINDOW_GROWTH_FACTOR;
    await loader.loadByDates(['balance', 'stockLine'], {
      stationId,
      fromDate,
      toDate,
    });
  }
}
