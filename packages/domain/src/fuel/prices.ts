import { sortByKey } from '../collections';
import type { PriceChange, Product } from '../records/product';

const END_OF_DAY = '24:00';

function getEffectiveKey(change: PriceChange): string {
  return `${change.effectiveDate} ${change.effectiveTime ?? ''}`;
}

/** Sorts by effective date and time; of two simultaneous changes, the last saved is last. */
export function sortPriceChanges(
  priceChanges: readonly PriceChange[],
): PriceChange[] {
  return sortByKey(
    priceChanges,
    (change) => `${getEffectiveKey(change)} ${change.updatedAt} ${change.id}`,
  );
}

/** Returns the product's unit price just before beforeTime (HH:mm) on date. */
export function getEffectivePrice(
  product: Pick<Product, 'id' | 'unitPrice'>,
  priceChanges: readonly PriceChange[],
  date: string,
  beforeTime: string = END_OF_DAY,
): string {
  const pastChanges = priceChanges.filter(
    (change) =>
      change.productId === product.id &&
      change.deletedAt === null &&
      getEffectiveKey(change) < `${date} ${beforeTime}`,
  );
  return sortPriceChanges(pastChanges).at(-1)?.unitPrice ?? product.unitPrice;
}
