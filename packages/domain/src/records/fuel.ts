import { z } from 'zod';

import { MAX_CALIBRATION_ROW_COUNT } from '../limits';
import {
  balanceLineShape,
  computedQuantitySchema,
  currencySchema,
  dateSchema,
  idSchema,
  nameSchema,
  optionalIdSchema,
  positiveQuantitySchema,
  quantitySchema,
  recordMetadataShape,
  typedUnitSchema,
  unitPriceSchema,
} from './fields';
import { METER_BOUNDARIES } from './meterBoundaries';

const equipmentShape = {
  stationId: idSchema,
  productId: idSchema,
  name: nameSchema,
  archived: z.boolean(),
};

const nozzleShape = {
  ...equipmentShape,
  initialReading: quantitySchema,
};

export const nozzlePayloadSchema = z.strictObject({
  ...nozzleShape,
  unit: typedUnitSchema,
});

export const nozzleSchema = z.object({
  ...recordMetadataShape,
  ...nozzleShape,
  /** Closing reading at readingDate, or initialReading while readingDate is null. */
  lastReading: computedQuantitySchema,
  readingDate: dateSchema.nullable(),
  /** Moving average of the closed days on which the nozzle sold anything. */
  usualDailyVolume: computedQuantitySchema.nullable(),
});
export type Nozzle = z.infer<typeof nozzleSchema>;

const meterReadingShape = {
  balanceId: idSchema,
  nozzleId: idSchema,
  boundary: z.enum(METER_BOUNDARIES),
  /** Set exactly when boundary is "price_change". */
  priceChangeId: optionalIdSchema,
  /** The shift that sold the volume; required when boundary is "shift_end". */
  shiftId: optionalIdSchema,
  reading: quantitySchema,
  /** Price of the volume sold between the previous reading and this one. */
  unitPrice: unitPriceSchema,
  testReturnVolume: quantitySchema.default('0'),
  /** A power of ten when the meter rolled over since the previous reading. */
  meterModulus: z
    .string()
    .regex(/^10{1,8}$/)
    .nullable()
    .default(null),
  /** Final reading of a replaced meter; set together with newMeterReading. */
  replacedMeterReading: quantitySchema.nullable().default(null),
  /** First reading of the replacement meter. */
  newMeterReading: quantitySchema.nullable().default(null),
};

export const meterReadingPayloadSchema = z.strictObject({
  ...meterReadingShape,
  currency: currencySchema,
});

export const meterReadingSchema = z.object({
  ...balanceLineShape,
  ...meterReadingShape,
  /** The nozzle's product when the reading was first saved. */
  productId: idSchema,
  /** The effectiveTime of the price change when the reading was saved. */
  priceChangeTime: z.string().nullable(),
});
export type MeterReading = z.infer<typeof meterReadingSchema>;

/** height is in centimetres and volume in the product's unit. */
const calibrationRowSchema = z.strictObject({
  height: quantitySchema,
  volume: quantitySchema,
});
export type CalibrationRow = z.infer<typeof calibrationRowSchema>;

const tankShape = {
  ...equipmentShape,
  capacity: positiveQuantitySchema,
  /** Empty when the tank has no chart and dips are typed as volumes. */
  calibrationTable: z
    .array(calibrationRowSchema)
    .max(MAX_CALIBRATION_ROW_COUNT),
};

export const tankPayloadSchema = z.strictObject({
  ...tankShape,
  unit: typedUnitSchema,
});

export const tankSchema = z.object({
  ...recordMetadataShape,
  ...tankShape,
  /** Volume of the latest dip on a closed balance, taken on dipDate. */
  lastDipVolume: computedQuantitySchema.nullable(),
  dipDate: dateSchema.nullable(),
});
export type Tank = z.infer<typeof tankSchema>;
