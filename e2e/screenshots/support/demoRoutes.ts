import { getDemoDay } from '../../../apps/api/dev/demoData/days';
import type { DemoStation } from '../../../apps/api/dev/demoData/types';

// Midnight can pass after the server is seeded, so a scene must work on the
// requested day and on the day after it.

function getDayPath(station: DemoStation, daysAgo: number) {
  return `${station.id}/${getDemoDay(station, new Date(), daysAgo).date}`;
}

export function getStepRoute(
  station: DemoStation,
  stepName: string,
  daysAgo = 0,
) {
  return () => `/balance/${getDayPath(station, daysAgo)}/${stepName}`;
}

export function getDetailRoute(station: DemoStation, daysAgo: number) {
  return () => `/history/${getDayPath(station, daysAgo)}`;
}
