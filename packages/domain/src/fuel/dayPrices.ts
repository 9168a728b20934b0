import type { PriceChange, Product } from '../records/product';
import { getEffectivePrice, sortPriceChanges } from './prices';

/** A change at 00:00 applies to the whole day, like one without a time. */
const FIRST_MINUTE = '00:01';

export interface DayPrices {
  openingPrice: string;
  /** The changes during the day, earliest first and one per time. */
  changes: PriceChange[];
}

export function getDayPrices(
  product: Pick<Product, 'id' | 'unitPrice'>,
  priceChanges: readonly PriceChange[],
  date: string,
): DayPrices {
  const changes = priceChanges.filter(
    (change) =>
      change.productId === product.id &&
      change.deletedAt === null &&
      change.effectiveDate === date &&
      (change.effectiveTime ?? '') >= FIRST_MINUTE,
  );
  const lastChangeByTime = new Map(
    sortPriceChanges(changes).map((change) => [change.effectiveTime, change]),
  );
  return {
    openingPrice: getEffectivePrice(product, priceChanges, date, FIRST_MINUTE),
    changes: [...lastChangeByTime.values()],
  };
}
