import {
  DEFAULT_VARIANCE_TOLERANCE_PCT,
  EXTRA_PAYMENT_METHODS,
  isCurrencyCode,
  isTimezone,
  STATION_FEATURES,
  type Station,
} from '@forecount/domain';
import { z } from 'zod';

import type { FieldSchemas } from '@/forms/fieldSchemas';

/** The fields of a station that its form edits. */
export type StationSettings = Pick<
  Station,
  | 'name'
  | 'currency'
  | 'timezone'
  | 'varianceTolerancePct'
  | 'enabledFeatures'
  | 'extraPaymentMethods'
>;

export interface DeviceRegion {
  currency: string | null;
  timezone: string | null;
}

export function getStationSettings(station: Station): StationSettings {
  return {
    name: station.name,
    currency: station.currency,
    timezone: station.timezone,
    varianceTolerancePct: station.varianceTolerancePct,
    enabledFeatures: station.enabledFeatures,
    extraPaymentMethods: station.extraPaymentMethods,
  };
}

/** A device value that the bundled tables lack leaves its field empty. */
export function getDefaultSettings({
  currency,
  timezone,
}: DeviceRegion): StationSettings {
  return {
    name: '',
    currency: currency && isCurrencyCode(currency) ? currency : '',
    timezone: timezone && isTimezone(timezone) ? timezone : '',
    varianceTolerancePct: DEFAULT_VARIANCE_TOLERANCE_PCT,
    enabledFeatures: [],
    extraPaymentMethods: [],
  };
}

export function createStationSchema(
  fields: FieldSchemas,
  requiredMessages: { currency: string; timezone: string },
): z.ZodType<StationSettings, StationSettings> {
  return z.object({
    name: fields.name(),
    currency: z.string().refine(isCurrencyCode, requiredMessages.currency),
    timezone: z.string().refine(isTimezone, requiredMessages.timezone),
    varianceTolerancePct: fields.percentage(),
    enabledFeatures: z.array(z.enum(STATION_FEATURES)),
    extraPaymentMethods: z.array(z.enum(EXTRA_PAYMENT_METHODS)),
  });
}
