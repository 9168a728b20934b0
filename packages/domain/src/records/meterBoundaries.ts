/** In the order in which they occur within one shift. */
export const METER_BOUNDARIES = [
  'price_change',
  'shift_end',
  'day_end',
] as const;
export type MeterBoundary = (typeof METER_BOUNDARIES)[number];
