import { z } from 'zod';

import { MAX_DIP_COUNT } from '../limits';
import {
  balanceLineShape,
  computedQuantitySchema,
  currencySchema,
  dateSchema,
  idSchema,
  noteSchema,
  positiveQuantitySchema,
  quantitySchema,
  recordMetadataShape,
  typedUnitSchema,
  unitCostSchema,
} from './fields';

const tankDipSchema = z.strictObject({
  tankId: idSchema,
  /** Centimetres; null when the user typed the volume. */
  height: quantitySchema.nullable(),
  volume: quantitySchema,
});
export type TankDip = z.infer<typeof tankDipSchema>;

const stockLineShape = {
  balanceId: idSchema,
  productId: idSchema,
  /** Null means "not counted". With dips, it equals the sum of their volumes. */
  closingCounted: quantitySchema.nullable(),
  dips: z
    .array(tankDipSchema)
    .min(1)
    .max(MAX_DIP_COUNT)
    .nullable()
    .default(null),
};

export const stockLinePayloadSchema = z.strictObject({
  ...stockLineShape,
  unit: typedUnitSchema,
});

export const stockLineSchema = z.object({
  ...balanceLineShape,
  ...stockLineShape,
  // The remaining fields are stored at close, and are null before it.
  opening: computedQuantitySchema.nullable(),
  received: computedQuantitySchema.nullable(),
  sold: computedQuantitySchema.nullable(),
  variance: computedQuantitySchema.nullable(),
  closingQuantity: computedQuantitySchema.nullable(),
});
export type StockLine = z.infer<typeof stockLineSchema>;

const stockReceiptShape = {
  stationId: idSchema,
  productId: idSchema,
  quantity: quantitySchema,
  date: dateSchema,
  note: noteSchema,
  deliveryNoteQuantity: positiveQuantitySchema.nullable().default(null),
};

export const stockReceiptPayloadSchema = z.strictObject({
  ...stockReceiptShape,
  unit: typedUnitSchema,
});

export const stockReceiptSchema = z.object({
  ...recordMetadataShape,
  ...stockReceiptShape,
});
export type StockReceipt = z.infer<typeof stockReceiptSchema>;

const stockCostShape = {
  stationId: idSchema,
  productId: idSchema,
  stockReceiptId: idSchema.nullable(),
  valuationDate: dateSchema.nullable(),
  unitCost: unitCostSchema,
};

export const stockCostPayloadSchema = z.strictObject({
  ...stockCostShape,
  currency: currencySchema,
});

/**
 * The unit cost of one delivery (stockReceiptId), or of the whole stock on hand
 * at the start of valuationDate. Exactly one of the two fields is set.
 */
export const stockCostSchema = z.object({
  ...recordMetadataShape,
  ...stockCostShape,
});
export type StockCost = z.infer<typeof stockCostSchema>;
