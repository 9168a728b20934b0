import type { DateRange } from '@forecount/domain';
import { router } from 'expo-router';

import type { ReportPreset } from './models/reportSelection';

// The selection lives in the route, so a link from another screen replaces it.

export function selectPreset(preset: ReportPreset): void {
  router.setParams({ preset, fromDate: undefined, toDate: undefined });
}

export function selectRange({ fromDate, toDate }: DateRange): void {
  router.setParams({ fromDate, toDate });
}

export function selectStations(stationIds: readonly string[]): void {
  router.setParams({ stationId: stationIds.join(',') });
}

export function selectAllStations(): void {
  router.setParams({ stationId: undefined });
}

export function setClosedOnly(isClosedOnly: boolean): void {
  router.setParams({ status: isClosedOnly ? 'closed' : undefined });
}

/** Opens the full list of a card, or closes it when section is undefined. */
export function selectSection(section: string | undefined): void {
  router.setParams({ section });
}
