import type { Product } from '../records/product';

export function isActiveFuel(product: Product): boolean {
  return product.category === 'fuel' && !product.archived;
}
