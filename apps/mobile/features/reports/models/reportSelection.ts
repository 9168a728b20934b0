import {
  addDays,
  dateSchema,
  type DateRange,
  type Station,
} from '@forecount/domain';
import { z } from 'zod';

import { getPresetRange } from '@/components/dateRange/dateRangePresets';

export const REPORT_PRESETS = [
  'last7Days',
  'thisMonth',
  'lastMonth',
  'thisYear',
] as const;
export type ReportPreset = (typeof REPORT_PRESETS)[number];

export interface ReportSelection {
  /** Null for a custom range. */
  preset: ReportPreset | null;
  range: DateRange;
  stations: Station[];
  isClosedOnly: boolean;
}

const presetSchema = z.enum(REPORT_PRESETS).catch('thisMonth');
const rangeSchema = z
  .object({ fromDate: dateSchema, toDate: dateSchema })
  .refine((range) => range.fromDate <= range.toDate);

/** Reads route parameters. stationId is a comma-separated list; without it, every station is selected. */
export function parseReportSelection(
  params: Record<string, unknown>,
  allStations: Station[],
  today: string,
): ReportSelection {
  const { stationId } = params;
  const stations =
    typeof stationId === 'string'
      ? allStations.filter(({ id }) => stationId.split(',').includes(id))
      : allStations;
  const isClosedOnly = params.status === 'closed';
  const range = rangeSchema.safeParse(params).data;
  // A station in another time zone can already be on the next date.
  if (range && range.toDate <= addDays(today, 1)) {
    return { preset: null, range, stations, isClosedOnly };
  }
  const preset = presetSchema.parse(params.preset);
  return {
    preset,
    range: getPresetRange(preset, today),
    stations,
    isClosedOnly,
  };
}
