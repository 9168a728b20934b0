import type { Shift } from '../records/cash';
import { sortShifts } from './shifts';

/** The end of a shift that is still open. */
const OPEN_END_MS = Number.MAX_SAFE_INTEGER;

interface ShiftEntry {
  shiftId: string | null;
}

type ShiftTimes = Pick<Shift, 'id' | 'openedAt' | 'handedOverAt'>;

export interface MeteredDay {
  shifts: readonly ShiftTimes[];
  meterSegments: readonly ShiftEntry[];
}

interface Period extends ShiftEntry {
  startMs: number;
  endMs: number;
}

function getShiftPeriod({ id, openedAt, handedOverAt }: ShiftTimes): Period {
  return {
    shiftId: id,
    startMs: Date.parse(openedAt),
    endMs: handedOverAt === null ? OPEN_END_MS : Date.parse(handedOverAt),
  };
}

export function hasMeterReadings(
  day: Pick<MeteredDay, 'meterSegments'>,
  shiftId: string | null,
): boolean {
  return day.meterSegments.some((segment) => segment.shiftId === shiftId);
}

/** Readings outside any shift cover the time after the last shift with readings. */
function listMeteredPeriods(day: MeteredDay): Period[] {
  const periods = sortShifts(day.shifts)
    .filter(({ id }) => hasMeterReadings(day, id))
    .map(getShiftPeriod);
  const startMs = Math.max(0, ...periods.map(({ endMs }) => endMs));
  return hasMeterReadings(day, null)
    ? [...periods, { shiftId: null, startMs, endMs: OPEN_END_MS }]
    : periods;
}

/** A negative result is the gap between the periods. */
function calculateOverlapMs(first: Period, second: Period): number {
  return (
    Math.min(first.endMs, second.endMs) -
    Math.max(first.startMs, second.startMs)
  );
}

/**
 * Returns the shift whose metered sales the fuel payments of shiftId pay for, or
 * null for no shift. A shift without readings, such as a cashier's, pays for the
 * shift with readings that it overlaps longest, else for the nearest in time.
 */
export function findMeterShiftId(
  day: MeteredDay,
  shiftId: string | null,
): string | null {
  const shift = day.shifts.find(({ id }) => id === shiftId);
  if (!shift || hasMeterReadings(day, shiftId)) {
    return shiftId;
  }
  const period = getShiftPeriod(shift);
  // An open shift that follows a metered one can still get readings of its own.
  const candidates = listMeteredPeriods(day).filter(
    ({ startMs, endMs }) =>
      shift.handedOverAt !== null || period.startMs <= (startMs + endMs) / 2,
  );
  const [meteredPeriod] = candidates.sort(
    (first, second) =>
      calculateOverlapMs(period, second) - calculateOverlapMs(period, first),
  );
  return meteredPeriod?.shiftId ?? null;
}

/** Lists the fuel payments that are deducted from the metered sales of shiftId. */
export function listDeductedPayments<Payment extends ShiftEntry>(
  day: MeteredDay & { fuelPayments: readonly Payment[] },
  shiftId: string | null,
): Payment[] {
  return day.fuelPayments.filter(
    (payment) => findMeterShiftId(day, payment.shiftId) === shiftId,
  );
}
