import Big from 'big.js';

import { sortShifts } from '../cash/shifts';
import { sortByKey } from '../collections';
import { QUANTITY_DECIMALS } from '../limits';
import { calculateLineAmount } from '../money/amounts';
import {
  normalizeDecimal,
  subtractDecimals,
  sumDecimals,
} from '../money/decimals';
import type { Shift } from '../records/cash';
import type { RecordMetadata } from '../records/fields';
import type { MeterReading } from '../records/fuel';
import { METER_BOUNDARIES } from '../records/meterBoundaries';

/** Weight of the latest day in a nozzle's usual daily volume. */
const USUAL_VOLUME_SMOOTHING = '0.2';

export interface MeterVolumeInput {
  openingReading: string;
  closingReading: string;
  testReturnVolume: string;
  /** "100000" for a five-digit meter that rolled over, else null. */
  meterModulus: string | null;
}

/** A meter reading that is stored, or typed and not yet saved. */
export type MeterReadingValues = Omit<
  MeterReading,
  keyof RecordMetadata | 'balanceId' | 'stationId' | 'date'
>;

/** What one nozzle sold between two consecutive readings. */
export interface MeterSegment extends MeterReadingValues {
  openingReading: string;
  volume: string;
  amount: number;
}

/** Returns closing − opening − test return. A negative result means that a reading is wrong. */
export function calculateMeterVolume({
  openingReading,
  closingReading,
  testReturnVolume,
  meterModulus,
}: MeterVolumeInput): string {
  const difference = Big(closingReading).minus(openingReading);
  const dispensedVolume =
    meterModulus !== null && difference.lt(0)
      ? difference.plus(meterModulus)
      : difference;
  return normalizeDecimal(dispensedVolume.minus(testReturnVolume));
}

/** The fields of a reading that determine its volume. */
export type MeterFields = Pick<
  MeterReadingValues,
  | 'reading'
  | 'testReturnVolume'
  | 'meterModulus'
  | 'replacedMeterReading'
  | 'newMeterReading'
>;

/** Returns the volume sold since openingReading, across a rollover or a meter replacement. */
export function calculateSegmentVolume(
  reading: MeterFields,
  openingReading: string,
): string {
  const {
    replacedMeterReading,
    newMeterReading,
    testReturnVolume,
    meterModulus,
  } = reading;
  const firstMeterVolume = calculateMeterVolume({
    openingReading,
    closingReading: replacedMeterReading ?? reading.reading,
    testReturnVolume,
    meterModulus,
  });
  return newMeterReading === null
    ? firstMeterVolume
    : sumDecimals([
        firstMeterVolume,
        subtractDecimals(reading.reading, newMeterReading),
      ]);
}

/** Sorts readings by shift, then boundary, then the time of the price change. */
export function sortMeterReadings<
  Reading extends Pick<
    MeterReading,
    'boundary' | 'shiftId' | 'priceChangeId' | 'priceChangeTime'
  >,
>(
  readings: readonly Reading[],
  shifts: readonly Pick<Shift, 'id' | 'openedAt'>[],
): Reading[] {
  const shiftIds: (string | null)[] = sortShifts(shifts).map(
    (shift) => shift.id,
  );

  function getShiftIndex(reading: Reading): number {
    const index = shiftIds.indexOf(reading.shiftId);
    return index === -1 || reading.boundary === 'day_end'
      ? shiftIds.length
      : index;
  }

  return sortByKey(
    readings,
    (reading) =>
      `${reading.priceChangeTime} ${reading.priceChangeId} ${reading.shiftId}`,
  ).sort(
    (first, second) =>
      getShiftIndex(first) - getShiftIndex(second) ||
      METER_BOUNDARIES.indexOf(first.boundary) -
        METER_BOUNDARIES.indexOf(second.boundary),
  );
}

/** Chains each nozzle's readings of one day, starting from openingReadings by nozzle id. */
export function calculateMeterSegments(
  readings: readonly MeterReadingValues[],
  shifts: readonly Pick<Shift, 'id' | 'openedAt'>[],
  openingReadings: ReadonlyMap<string, string>,
): MeterSegment[] {
  const previousReadings = new Map(openingReadings);
  return sortMeterReadings(readings, shifts).map((reading) => {
    // During a first download, a reading can arrive before its nozzle.
    const openingReading =
      previousReadings.get(reading.nozzleId) ?? reading.reading;
    previousReadings.set(reading.nozzleId, reading.reading);
    const volume = calculateSegmentVolume(reading, openingReading);
    return {
      ...reading,
      openingReading,
      volume,
      amount: calculateLineAmount(volume, reading.unitPrice),
    };
  });
}

export function calculateUsualDailyVolume(
  usualDailyVolume: string | null,
  latestVolume: string,
): string | null {
  if (Big(latestVolume).lte(0)) {
    return usualDailyVolume;
  }
  if (usualDailyVolume === null) {
    return latestVolume;
  }
  const adjustment = Big(latestVolume)
    .minus(usualDailyVolume)
    .times(USUAL_VOLUME_SMOOTHING);
  return normalizeDecimal(
    adjustment.plus(usualDailyVolume).round(QUANTITY_DECIMALS),
  );
}
