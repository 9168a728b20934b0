import { sortByKey, splitDateRange, type Station } from '@forecount/domain';
import {
  getStationLabels,
  listExportDays,
  type OfflineStore,
  type ReportFilter,
} from '@forecount/offline-store';

import { writeCsv, type CsvRow } from '@/documents/csv';

import type { DocumentLocale } from '../models/documentContext';
import { movementsTable, shiftsTable } from './cashTables';
import { expensesTable } from './expensesTable';
import {
  createLabelGetter,
  translateColumns,
  type ExportTable,
} from './exportTable';
import { dipsTable, metersTable } from './fuelTables';
import { salesTable } from './salesTable';
import { stockTable } from './stockTable';
import { summaryTable } from './summaryTable';

const EXPORT_TABLES = {
  summary: summaryTable,
  sales: salesTable,
  expenses: expensesTable,
  stock: stockTable,
  meters: metersTable,
  dips: dipsTable,
  movements: movementsTable,
  shifts: shiftsTable,
};

export type ExportKind = keyof typeof EXPORT_TABLES;

interface ReportExport {
  store: OfflineStore;
  stations: readonly Station[];
  filter: Omit<ReportFilter, 'stationIds'>;
  locale: DocumentLocale;
}

/** Reads one station and month at a time, so memory does not grow with the period. */
async function* readRowBatches(
  { entities, buildRows }: ExportTable,
  { store, stations, filter, locale }: ReportExport,
): AsyncGenerator<CsvRow[]> {
  const getLabel = createLabelGetter(locale);
  for (const station of sortByKey(stations, ({ currency }) => currency)) {
    const labels = await store.read(getStationLabels, station.id);
    const context = { ...locale, ...labels, station, getLabel };
    for (const month of splitDateRange(filter, 'month')) {
      const days = await store.read(listExportDays, {
        ...month,
        entities,
        stationId: station.id,
        isClosedOnly: filter.isClosedOnly,
      });
      yield days.flatMap((day) => {
        const status = day.balance
          ? getLabel(`common:balanceStatuses.${day.balance.status}`)
          : getLabel('days.noBalance');
        const sharedCells = [
          station.name,
          station.currency,
          day.businessDate,
          status,
        ];
        return buildRows(day, context).map((cells) => [
          ...sharedCells,
          ...cells,
        ]);
      });
    }
  }
}

/** Yields the chunks of one CSV file. It has no total row, which would add currencies or units. */
export function writeReportCsv(
  kind: ExportKind,
  reportExport: ReportExport,
): AsyncGenerator<string> {
  const { locale } = reportExport;
  const table = EXPORT_TABLES[kind];
  const header = [
    ...translateColumns(locale, ['station', 'currency', 'date', 'status']),
    ...table.buildHeader(locale),
  ];
  return writeCsv(locale.language, header, readRowBatches(table, reportExport));
}
