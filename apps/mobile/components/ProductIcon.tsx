import type { ProductCategory } from '@forecount/domain';
import { type IconName, IconTile } from '@forecount/ui';
import type { ReactNode } from 'react';

const PRODUCT_CATEGORY_ICONS: Record<ProductCategory, IconName> = {
  fuel: 'gas-station-outline',
  lubricant: 'oil',
  gas: 'propane-tank-outline',
  shop: 'shopping-outline',
  service: 'car-wash',
};

export function ProductIcon({
  category,
}: {
  category: ProductCategory;
}): ReactNode {
  return <IconTile icon={PRODUCT_CATEGORY_ICONS[category]} />;
}
