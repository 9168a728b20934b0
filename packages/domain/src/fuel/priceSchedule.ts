import { getBusinessDate, getLocalTime } from '../dates/timezones';
import type { PriceChange, Product } from '../records/product';
import { sortPriceChanges } from './prices';

/** A wall-clock time in the station's zone. */
export interface LocalDateTime {
  date: string;
  /** HH:mm */
  time: string;
}

export interface PriceSchedule {
  currentPrice: string;
  /** The change that set currentPrice; null while the product's own unitPrice applies. */
  currentChange: PriceChange | null;
  nextChange: PriceChange | null;
}

export function getLocalDateTime(
  instant: Date,
  timezone: string,
): LocalDateTime {
  return {
    date: getBusinessDate(instant, timezone),
    time: getLocalTime(instant, timezone),
  };
}

export function isPriceChangeScheduled(
  {
    effectiveDate,
    effectiveTime,
  }: Pick<PriceChange, 'effectiveDate' | 'effectiveTime'>,
  now: LocalDateTime,
): boolean {
  return effectiveDate === now.date
    ? effectiveTime !== null && effectiveTime > now.time
    : effectiveDate > now.date;
}

/** priceChanges are those of product, without tombstones. */
export function getPriceSchedule(
  product: Pick<Product, 'unitPrice'>,
  priceChanges: readonly PriceChange[],
  now: LocalDateTime,
): PriceSchedule {
  const changes = sortPriceChanges(priceChanges);
  const pastChanges = changes.filter(
    (change) => !isPriceChangeScheduled(change, now),
  );
  const currentChange = pastChanges.at(-1) ?? null;
  return {
    currentPrice: currentChange?.unitPrice ?? product.unitPrice,
    currentChange,
    nextChange: changes[pastChanges.length] ?? null,
  };
}
