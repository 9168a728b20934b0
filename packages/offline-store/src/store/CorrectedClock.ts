import type { SyncState } from '../database/schema';

const CLOCK_TOLERANCE_MS = 5 * 60_000;

/**
 * A slow clock reaches the time of its measurement either because it was fixed
 * or because that much time passed offline. Up to this offset, assume the latter.
 */
const MAX_AMBIGUOUS_OFFSET_MS = 18 * 3_600_000;

export type ClockMeasurement = Pick<
  SyncState,
  'clockOffsetMs' | 'clockMeasuredAt'
>;

/** Returns the smallest offset that puts serverTime between the device times of a request. */
export function measureClock(
  serverTime: string,
  requestTime: number,
  responseTime: number,
): ClockMeasurement {
  const clockMeasuredAt = Date.parse(serverTime);
  const deviceTime = Math.min(
    Math.max(clockMeasuredAt, requestTime),
    responseTime,
  );
  return { clockMeasuredAt, clockOffsetMs: clockMeasuredAt - deviceTime };
}

/** The device's clock, corrected by its last measured offset from the server's. */
export class CorrectedClock {
  /** Returns the uncorrected time in epoch milliseconds. */
  readonly getDeviceTime: () => number;
  private readonly getMeasurement: () => ClockMeasurement;

  constructor(
    getDeviceTime: () => number,
    getMeasurement: () => ClockMeasurement,
  ) {
    this.getDeviceTime = getDeviceTime;
    this.getMeasurement = getMeasurement;
  }

  getTime(): Date {
    return new Date(this.getDeviceTime() + this.getOffsetMs());
  }

  isDeviceClockWrong(): boolean {
    return Math.abs(this.getOffsetMs()) > CLOCK_TOLERANCE_MS;
  }

  /**
   * Ignores the measured offset when the clock has evidently been set since. A
   * clock that was reset to the past stays at the time of the measurement.
   */
  private getOffsetMs(): number {
    const { clockOffsetMs, clockMeasuredAt } = this.getMeasurement();
    const deviceTime = this.getDeviceTime();
    const earliestPossibleTime = clockMeasuredAt - CLOCK_TOLERANCE_MS;
    const wasSetBack = deviceTime + clockOffsetMs < earliestPossibleTime;
    const wasSetForward =
      clockOffsetMs > MAX_AMBIGUOUS_OFFSET_MS &&
      deviceTime >= earliestPossibleTime;
    if (wasSetBack && deviceTime < earliestPossibleTime) {
      return clockMeasuredAt - deviceTime;
    }
    return wasSetBack || wasSetForward ? 0 : clockOffsetMs;
  }
}
