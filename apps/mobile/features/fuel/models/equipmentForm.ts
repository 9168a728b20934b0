import { findByName, isActiveFuel, type Product } from '@forecount/domain';
import type { Option } from '@forecount/ui';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { FieldSchema, FieldSchemas } from '@/forms/fieldSchemas';

import type { Equipment } from './equipmentEdits';

export function listFuelOptions(
  products: readonly Product[],
  equipment: Equipment | undefined,
): Option[] {
  return products
    .filter(
      (product) => isActiveFuel(product) || product.id === equipment?.productId,
    )
    .map(({ id, name }) => ({ value: id, label: name }));
}

/** Preselects a product only when there is no choice to make. */
export function getInitialProductId(
  products: readonly Product[],
  equipment: Equipment | undefined,
): string {
  const [firstFuel, ...otherFuels] = products.filter(isActiveFuel);
  return (
    equipment?.productId ??
    (firstFuel && otherFuels.length === 0 ? firstFuel.id : '')
  );
}

/** siblings are the station's nozzles for a nozzle, and its tanks for a tank. */
export function createEquipmentShape(
  t: TFunction<['fuel', 'common']>,
  fields: FieldSchemas,
  siblings: readonly Equipment[],
  equipment: Equipment | undefined,
): Record<'name' | 'productId', FieldSchema<string>> {
  const otherEquipment = siblings.filter(
    ({ name, archived }) => !archived && name !== equipment?.name,
  );
  return {
    name: fields
      .name()
      .refine((name) => !findByName(otherEquipment, name), t('duplicateName')),
    productId: z.string().min(1, t('productRequired')),
  };
}
