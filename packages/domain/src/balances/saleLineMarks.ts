import { groupItems } from '../collections';
import { getDayPrices } from '../fuel/dayPrices';
import type { PriceChange, Product } from '../records/product';
import type { SaleLine } from '../records/sales';

/** Returns true when the product never had the line's price on the line's date. */
export function isSoldAtOtherPrice(
  line: Pick<SaleLine, 'unitPrice' | 'date'>,
  product: Pick<Product, 'id' | 'unitPrice'>,
  priceChanges: readonly PriceChange[],
): boolean {
  const { openingPrice, changes } = getDayPrices(
    product,
    priceChanges,
    line.date,
  );
  return (
    line.unitPrice !== openingPrice &&
    changes.every((change) => change.unitPrice !== line.unitPrice)
  );
}

/** Returns the ids of the lines that another author also entered, in the same shift. */
export function findDuplicateLineIds(lines: readonly SaleLine[]): Set<string> {
  const groups = groupItems(lines, (line) =>
    [
      line.productId,
      line.quantity,
      line.unitPrice,
      line.paymentMethod,
      line.customerId,
      line.shiftId,
    ].join('/'),
  );
  return new Set(
    [...groups.values()]
      .filter((group) => new Set(group.map((line) => line.createdBy)).size > 1)
      .flatMap((group) => group.map((line) => line.id)),
  );
}
