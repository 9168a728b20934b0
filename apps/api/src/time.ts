const DAY_MS = 24 * 60 * 60 * 1000;

/** Adds periods of 24 hours, whatever the time zone of the process. */
export function addDaysToInstant(instant: Date, dayCount: number): Date {
  return new Date(instant.getTime() + dayCount * DAY_MS);
}
