import {
  groupItems,
  type BalanceTotals,
  type Station,
} from '@forecount/domain';
import type { Report } from '@forecount/offline-store';

export type PeriodTotals = Pick<BalanceTotals, 'totalSales' | 'totalExpenses'>;

/** The part of a report whose stations share a currency, so its amounts can be added. */
export interface CurrencyReport extends Omit<Report, 'openBalanceCount'> {
  currency: string;
  stations: Station[];
}

export function filterByStations<Row extends { stationId: string }>(
  rows: readonly Row[],
  stations: readonly Station[],
): Row[] {
  const stationIds = new Set(stations.map((station) => station.id));
  return rows.filter((row) => stationIds.has(row.stationId));
}

export function sumDailyTotals(days: readonly PeriodTotals[]): PeriodTotals {
  return {
    totalSales: days.reduce((total, day) => total + day.totalSales, 0),
    totalExpenses: days.reduce((total, day) => total + day.totalExpenses, 0),
  };
}

/** The currency with the most stations is first. An archived station appears only with entries. */
export function splitByCurrency(
  report: Report,
  allStations: readonly Station[],
): CurrencyReport[] {
  const activeStationIds = new Set(report.days.map((day) => day.stationId));
  const reportStations = allStations.filter(
    ({ id, archived }) =>
      report.filter.stationIds.includes(id) &&
      (!archived || activeStationIds.has(id)),
  );
  return [...groupItems(reportStations, (station) => station.currency)]
    .map(([currency, stations]) => ({
      currency,
      stations,
      filter: { ...report.filter, stationIds: stations.map(({ id }) => id) },
      days: filterByStations(report.days, stations),
      products: filterByStations(report.products, stations),
      salesByProduct: filterByStations(report.salesByProduct, stations),
      salesByPaymentMethod: filterByStations(
        report.salesByPaymentMethod,
        stations,
      ),
      expensesByCategory: filterByStations(report.expensesByCategory, stations),
    }))
    .sort((first, second) => second.stations.length - first.stations.length);
}

/** Returns undefined when the report has one station, whose name would repeat on every row. */
export function getStationLabel(
  { stations }: CurrencyReport,
  stationId: string,
): string | undefined {
  return stations.length > 1
    ? stations.find(({ id }) => id === stationId)?.name
    : undefined;
}
