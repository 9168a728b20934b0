import type { Shift } from '../records/cash';
import type { MeterReading } from '../records/fuel';

export interface MeteredDay {
  shifts: readonly Pick<Shift, 'id' | 'meterShiftId'>[];
  meterSegments: readonly Pick<MeterReading, 'shiftId' | 'boundary'>[];
}

/** A price change reading covers only a part of its shift. */
export function isClosingReading({
  boundary,
}: Pick<MeterReading, 'boundary'>): boolean {
  return boundary !== 'price_change';
}

export function hasMeterReadings(
  day: MeteredDay,
  shiftId: string | null,
): boolean {
  return day.meterSegments.some(
    (segment) => segment.shiftId === shiftId && isClosingReading(segment),
  );
}

/**
 * Returns the meterShiftId of shiftId. Returns null when shiftId has readings,
 * or when the chosen shift is not in day or has no readings.
 */
export function findChosenShiftId(
  day: MeteredDay,
  shiftId: string | null,
): string | null {
  const shift = day.shifts.find(({ id }) => id === shiftId);
  const chosenShift = day.shifts.find(({ id }) => id === shift?.meterShiftId);
  return chosenShift &&
    hasMeterReadings(day, chosenShift.id) &&
    !hasMeterReadings(day, shiftId)
    ? chosenShift.id
    : null;
}

/**
 * Returns the shift from whose metered sales the fuel payments of shiftId are
 * deducted, or null when they count outside any shift.
 */
export function findMeterShiftId(
  day: MeteredDay,
  shiftId: string | null,
): string | null {
  return hasMeterReadings(day, shiftId)
    ? shiftId
    : findChosenShiftId(day, shiftId);
}

/** Lists the fuel payments that are deducted from the metered sales of shiftId. */
export function listDeductedPayments<
  Payment extends { shiftId: string | null },
>(
  day: MeteredDay & { fuelPayments: readonly Payment[] },
  shiftId: string | null,
): Payment[] {
  return day.fuelPayments.filter(
    (payment) => findMeterShiftId(day, payment.shiftId) === shiftId,
  );
}
