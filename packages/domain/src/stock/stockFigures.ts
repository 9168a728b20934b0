import Big from 'big.js';

import { normalizeDecimal, subtractDecimals } from '../money/decimals';
import type { Product } from '../records/product';

export interface StockMovements {
  opening: string;
  received: string;
  sold: string;
  /** Null when the product was not counted. */
  closingCounted: string | null;
}

export interface StockFigures extends StockMovements {
  expectedQuantity: string;
  /** Positive for a loss. */
  variance: string;
  closingQuantity: string;
  /** The largest |variance| that is not flagged. */
  toleranceQuantity: string;
  isFlagged: boolean;
}

export function hasStock(product: Pick<Product, 'category'>): boolean {
  return product.category !== 'service';
}

export function calculateStockFigures(
  { opening, received, sold, closingCounted }: StockMovements,
  tolerancePct: string,
): StockFigures {
  const availableQuantity = Big(opening).plus(received);
  const expectedQuantity = normalizeDecimal(availableQuantity.minus(sold));
  const closingQuantity = closingCounted ?? expectedQuantity;
  const variance = subtractDecimals(expectedQuantity, closingQuantity);
  // Uncounted days can leave a negative opening, which allows no variance.
  const toleranceQuantity = availableQuantity.gt(0)
    ? normalizeDecimal(availableQuantity.times(tolerancePct).times('0.01'))
    : '0';
  return {
    opening,
    received,
    sold,
    closingCounted,
    expectedQuantity,
    variance,
    closingQuantity,
    toleranceQuantity,
    isFlagged: Big(variance).abs().gt(toleranceQuantity),
  };
}

/** laterReceived and laterSold are the quantities dated after the product's stockDate. */
export function calculateStockOnHand(
  currentStock: string,
  laterReceived: string,
  laterSold: string,
): string {
  return normalizeDecimal(
    Big(currentStock).plus(laterReceived).minus(laterSold),
  );
}

export function isStockLow(
  product: Pick<Product, 'category' | 'lowStockThreshold'>,
  stockOnHand: string,
): boolean {
  return hasStock(product) && Big(stockOnHand).lt(product.lowStockThreshold);
}
