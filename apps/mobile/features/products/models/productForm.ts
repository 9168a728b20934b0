import {
  buildUpdateEdit,
  createId,
  findByName,
  PRODUCT_CATEGORIES,
  type PriceSchedule,
  type Product,
  type ProductCategory,
  type RecordEdit,
  type Station,
} from '@forecount/domain';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { FieldSchemas } from '@/forms/fieldSchemas';

import { buildPriceChangeEdit, getImmediateEffectiveTime } from './priceEdits';

export interface ProductFormValues {
  name: string;
  category: ProductCategory;
  unit: string;
  unitPrice: string;
  initialStock: string;
  lowStockThreshold: string;
}

interface ProductSchemaOptions {
  t: TFunction<['products', 'common']>;
  fields: FieldSchemas;
  currency: string;
  /** The products whose names are taken. */
  otherProducts: readonly Product[];
}

export function createProductSchema({
  t,
  fields,
  currency,
  otherProducts,
}: ProductSchemaOptions): z.ZodType<ProductFormValues, ProductFormValues> {
  const commonShape = {
    name: fields.name().superRefine((name, context) => {
      const duplicate = findByName(otherProducts, name);
      if (duplicate) {
        context.addIssue(
          t(duplicate.archived ? 'form.archivedName' : 'form.duplicateName'),
        );
      }
    }),
    unit: fields.name(t('form.unitRequired')),
    unitPrice: fields.unitPrice(currency),
  };
  const quantity = fields
    .optional(fields.quantity())
    .transform((value) => value ?? '0');
  const hiddenQuantity = z.string().transform(() => '0');

  return z.discriminatedUnion('category', [
    z.object({
      ...commonShape,
      category: z.enum(PRODUCT_CATEGORIES).exclude(['service']),
      initialStock: quantity,
      lowStockThreshold: quantity,
    }),
    z.object({
      ...commonShape,
      category: z.literal('service'),
      initialStock: hiddenQuantity,
      lowStockThreshold: hiddenQuantity,
    }),
  ]);
}

export function buildProductCreation(
  station: Station,
  values: ProductFormValues,
): RecordEdit {
  return {
    entity: 'product',
    op: 'upsert',
    recordId: createId(),
    baseOpId: null,
    payload: {
      ...values,
      stationId: station.id,
      currency: station.currency,
      archived: false,
    },
  };
}

export function buildProductUpdate(
  station: Station,
  product: Product,
  changes: Partial<ProductFormValues & Pick<Product, 'archived'>>,
): RecordEdit {
  return buildUpdateEdit('product', product, changes, station.currency);
}

/**
 * product.unitPrice is the price of every day before the first price change. Once
 * the product has been closed or repriced, a new price is therefore a price change.
 */
export function hasPriceHistory(product: Product & PriceSchedule): boolean {
  return product.currentChange !== null || product.stockDate !== null;
}

export function buildProductFormEdits(
  station: Station,
  product: Product & PriceSchedule,
  values: ProductFormValues,
  today: string,
): RecordEdit[] {
  const { currentChange, currentPrice } = product;
  if (!hasPriceHistory(product)) {
    return [buildProductUpdate(station, product, values)];
  }
  const { unitPrice, ...otherValues } = values;
  const edits = [buildProductUpdate(station, product, otherValues)];
  if (unitPrice !== currentPrice) {
    const change = {
      productId: product.id,
      unitPrice,
      effectiveDate: today,
      effectiveTime: getImmediateEffectiveTime(currentChange, today),
    };
    edits.push(
      buildPriceChangeEdit(
        station,
        change,
        currentChange ? [currentChange] : [],
      ),
    );
  }
  return edits;
}
