import { addDays, deriveBalanceId, getBusinessDate } from '@forecount/domain';

import type { DemoStation, Recurrence } from './types';

/** Today included. */
export const DEMO_DAY_COUNT = 90;

export interface DemoDay {
  station: DemoStation;
  daysAgo: number;
  date: string;
  balanceId: string;
}

export function getDemoDay(
  station: DemoStation,
  now: Date,
  daysAgo: number,
): DemoDay {
  const date = addDays(getBusinessDate(now, station.timezone), -daysAgo);
  return {
    station,
    daysAgo,
    date,
    balanceId: deriveBalanceId(station.id, date),
  };
}

/** Lists the days before today on which the station traded, oldest first. */
export function listPastDays(station: DemoStation, now: Date): DemoDay[] {
  return Array.from({ length: DEMO_DAY_COUNT - 1 }, (_, index) =>
    getDemoDay(station, now, index + 1),
  )
    .filter(({ daysAgo }) => daysAgo !== station.skippedDaysAgo)
    .reverse();
}

/** Returns a seed key that does not depend on the current date. */
export function getDayKey({ station, daysAgo }: DemoDay, name: string): string {
  return `${station.name}/${daysAgo}/${name}`;
}

export function isDue(
  { intervalDays }: Recurrence,
  { daysAgo }: DemoDay,
): boolean {
  return (DEMO_DAY_COUNT - daysAgo) % intervalDays === 0;
}
