import { subtractDecimals } from '../money/decimals';
import type { StockReceipt } from '../records/stock';

/** Positive when less arrived than the delivery note states; null without a delivery note. */
export function calculateDeliveryShortfall({
  quantity,
  deliveryNoteQuantity,
}: Pick<StockReceipt, 'quantity' | 'deliveryNoteQuantity'>): string | null {
  return deliveryNoteQuantity === null
    ? null
    : subtractDecimals(deliveryNoteQuantity, quantity);
}
