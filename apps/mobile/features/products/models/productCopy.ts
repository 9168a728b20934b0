import {
  normalizeName,
  type Product,
  type RecordEdit,
  type Station,
} from '@forecount/domain';

import { buildProductCreation } from './productForm';

/** Lists each source product whose name the target lacks, once. Archived names count as taken. */
export function listMissingProducts<Source extends Product>(
  sourceProducts: readonly Source[],
  targetProducts: readonly Product[],
): Source[] {
  const takenNames = new Set(
    targetProducts.map(({ name }) => normalizeName(name)),
  );
  const missingProducts: Source[] = [];
  for (const product of sourceProducts) {
    const name = normalizeName(product.name);
    if (!takenNames.has(name)) {
      takenNames.add(name);
      missingProducts.push(product);
    }
  }
  return missingProducts;
}

export function buildProductCopy(
  targetStation: Station,
  { name, category, unit, lowStockThreshold }: Product,
  unitPrice: string,
): RecordEdit {
  return buildProductCreation(targetStation, {
    name,
    category,
    unit,
    lowStockThreshold,
    unitPrice,
    initialStock: '0',
  });
}
