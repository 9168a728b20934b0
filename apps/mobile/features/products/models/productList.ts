import { PRODUCT_CATEGORIES, type ProductCategory } from '@forecount/domain';
import { matchesSearch } from '@forecount/ui';

import type { ProductWithPrices } from '../hooks/useStationProducts';

export const PRODUCT_FILTERS = ['active', 'lowStock', 'archived'] as const;
export type ProductFilter = (typeof PRODUCT_FILTERS)[number];

export type ProductListItem =
  | { type: 'category'; key: ProductCategory; productCount: number }
  | { type: 'product'; key: string; product: ProductWithPrices };

export function filterProducts(
  products: readonly ProductWithPrices[],
  filter: ProductFilter,
  searchText: string,
): ProductWithPrices[] {
  return products.filter(
    (product) =>
      product.archived === (filter === 'archived') &&
      (filter !== 'lowStock' || product.isLowStock) &&
      matchesSearch(product.name, searchText),
  );
}

export function buildProductListItems(
  products: readonly ProductWithPrices[],
): ProductListItem[] {
  return PRODUCT_CATEGORIES.flatMap((category): ProductListItem[] => {
    const items = products
      .filter((product) => product.category === category)
      .map((product) => ({
        type: 'product' as const,
        key: product.id,
        product,
      }));
    return items.length === 0
      ? []
      : [
          { type: 'category', key: category, productCount: items.length },
          ...items,
        ];
  });
}
