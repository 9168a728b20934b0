import { z } from 'zod';

import {
  amountSchema,
  currencySchema,
  idSchema,
  nameSchema,
  percentageSchema,
  recordMetadataShape,
  timezoneSchema,
} from './fields';
import { EXTRA_PAYMENT_METHODS } from './paymentMethods';

export const DEFAULT_VARIANCE_TOLERANCE_PCT = '0.5';

/** Optional parts of the app that an owner enables per station. */
export const STATION_FEATURES = [
  'cash_movements',
  'shifts',
  'credit_customers',
] as const;
export type StationFeature = (typeof STATION_FEATURES)[number];

export const stationPayloadSchema = z.strictObject({
  name: nameSchema,
  currency: currencySchema,
  timezone: timezoneSchema,
  varianceTolerancePct: percentageSchema,
  archived: z.boolean(),
  extraPaymentMethods: z
    .array(z.enum(EXTRA_PAYMENT_METHODS))
    .max(EXTRA_PAYMENT_METHODS.length)
    .default([]),
  enabledFeatures: z
    .array(z.enum(STATION_FEATURES))
    .max(STATION_FEATURES.length)
    .default([]),
});

export const stationSchema = z.object({
  ...recordMetadataShape,
  ...stationPayloadSchema.shape,
  /** Set by the station's first money record, and never cleared. */
  currencyLocked: z.boolean(),
  /** Opening float of the latest closed balance, which stays in the drawer. */
  carriedFloat: amountSchema,
});
export type Station = z.infer<typeof stationSchema>;

export const teamPayloadSchema = z.strictObject({
  stationId: idSchema,
  name: nameSchema,
});

export const teamSchema = z.object({
  ...recordMetadataShape,
  ...teamPayloadSchema.shape,
});
export type Team = z.infer<typeof teamSchema>;
