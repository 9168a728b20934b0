import { z } from 'zod';

import {
  computedQuantitySchema,
  currencySchema,
  dateSchema,
  idSchema,
  nameSchema,
  quantitySchema,
  recordMetadataShape,
  timeSchema,
  unitPriceSchema,
} from './fields';

export const PRODUCT_CATEGORIES = [
  'fuel',
  'lubricant',
  'gas',
  'shop',
  'service',
] as const;
export type ProductCategory = (typeof PRODUCT_CATEGORIES)[number];

const productShape = {
  stationId: idSchema,
  name: nameSchema,
  category: z.enum(PRODUCT_CATEGORIES),
  unit: nameSchema,
  /** Applies until the product's first price change; see getEffectivePrice. */
  unitPrice: unitPriceSchema,
  lowStockThreshold: quantitySchema,
  initialStock: quantitySchema,
  archived: z.boolean(),
};

export const productPayloadSchema = z.strictObject({
  ...productShape,
  currency: currencySchema,
});

export const productSchema = z.object({
  ...recordMetadataShape,
  ...productShape,
  /** Closing quantity at stockDate, or initialStock while stockDate is null. */
  currentStock: computedQuantitySchema,
  stockDate: dateSchema.nullable(),
  /** True once a quantity is recorded in unit, which then cannot change. */
  unitLocked: z.boolean(),
});
export type Product = z.infer<typeof productSchema>;

const priceChangeShape = {
  stationId: idSchema,
  productId: idSchema,
  unitPrice: unitPriceSchema,
  effectiveDate: dateSchema,
  /** HH:mm in the station's zone; null when the price applies to the whole day. */
  effectiveTime: timeSchema.nullable(),
};

export const priceChangePayloadSchema = z.strictObject({
  ...priceChangeShape,
  currency: currencySchema,
});

export const priceChangeSchema = z.object({
  ...recordMetadataShape,
  ...priceChangeShape,
});
export type PriceChange = z.infer<typeof priceChangeSchema>;
