import { z } from 'zod';

import { isTimezone } from '../dates/timezones';
import {
  MAX_AMOUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  PERCENTAGE_DECIMALS,
  QUANTITY_DECIMALS,
  QUANTITY_LIMIT,
  UNIT_COST_DECIMALS,
  UNIT_PRICE_DECIMALS,
} from '../limits';
import { isCurrencyCode } from '../money/currencies';
import { normalizeDecimal } from '../money/decimals';
import { PAYMENT_METHODS } from './paymentMethods';

/** Returns false for NUL and lone surrogates, which PostgreSQL cannot store. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text);
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(isStorableText, 'text contains NUL or a lone surrogate');
}

function createDecimalSchema(
  maxDecimals: number,
  isInRange: (value: number) => boolean,
): z.ZodString {
  const pattern = new RegExp(`^\\d{1,13}(\\.\\d{1,${maxDecimals}})?$`);
  return z
    .string()
    .regex(pattern, { abort: true })
    .refine((text) => isInRange(Number(text)), 'value is out of range')
    .overwrite(normalizeDecimal);
}

function isPriceInRange(value: number): boolean {
  return value > 0 && value <= MAX_AMOUNT;
}

export const idSchema = z.uuid().toLowerCase();
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const referenceSchema = createTextSchema(MAX_NAME_LENGTH);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const dateSchema = z.iso
  .date()
  .refine((date) => date >= '1970-01-01', 'date is before 1970-01-01');
export const timeSchema = z.iso.time({ precision: -1 });
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine((instant) => instant >= '1969', 'instant is before the year 1969');
export const timezoneSchema = z
  .string()
  .max(MAX_NAME_LENGTH)
  .refine(isTimezone, 'timezone is not an IANA time zone');
export const currencySchema = z
  .string()
  .refine(isCurrencyCode, 'currency is not an ISO 4217 code');
export const paymentMethodSchema = z.enum(PAYMENT_METHODS);

/** Integer minor units, zero included. */
export const amountSchema = z.int().min(0).max(MAX_AMOUNT);
export const positiveAmountSchema = z.int().min(1).max(MAX_AMOUNT);

export const quantitySchema = createDecimalSchema(
  QUANTITY_DECIMALS,
  (value) => value < QUANTITY_LIMIT,
);
export const positiveQuantitySchema = createDecimalSchema(
  QUANTITY_DECIMALS,
  (value) => value > 0 && value < QUANTITY_LIMIT,
);
export const unitPriceSchema = createDecimalSchema(
  UNIT_PRICE_DECIMALS,
  isPriceInRange,
);
export const unitCostSchema = createDecimalSchema(
  UNIT_COST_DECIMALS,
  isPriceInRange,
);
export const percentageSchema = createDecimalSchema(
  PERCENTAGE_DECIMALS,
  (value) => value <= 100,
);

/** The product's unit when an op's quantities were typed. It is checked, not stored. */
export const typedUnitSchema = nameSchema.optional();

/** A quantity that the domain computed; it can be negative. */
export const computedQuantitySchema = z.string().regex(/^-?\d+(\.\d{1,3})?$/);

/** Fields that every synchronised record has. */
export const recordMetadataShape = {
  id: idSchema,
  version: z.int(),
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable(),
  createdBy: idSchema,
  updatedBy: idSchema,
  /** Null when the server created the record and no op has changed it. */
  lastOpId: idSchema.nullable(),
};

/** Fields of a record that belongs to a balance; date is the business date. */
export const balanceLineShape = {
  ...recordMetadataShape,
  stationId: idSchema,
  date: dateSchema,
};

export const optionalIdSchema = idSchema.nullable().default(null);

export type RecordMetadata = z.infer<z.ZodObject<typeof recordMetadataShape>>;
