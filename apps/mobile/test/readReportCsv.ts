import {
  listStations,
  type OfflineStore,
  type ReportFilter,
} from '@forecount/offline-store';
import Papa from 'papaparse';

import {
  writeReportCsv,
  type ExportKind,
} from '@/features/reports/exports/writeReportCsv';

import { createDocumentLocale } from './documentLocale';

/** Exports in English and parses the rows by column title. Throws unless the table is rectangular. */
export async function readReportCsv(
  store: OfflineStore,
  kind: ExportKind,
  filter: ReportFilter,
) {
  const stations = await store.read(listStations);
  let text = '';
  for await (const chunk of writeReportCsv(kind, {
    store,
    stations,
    filter,
    locale: createDocumentLocale(),
  })) {
    text += chunk;
  }
  const { data, errors } = Papa.parse<Record<string, string>>(text, {
    delimiter: ',',
    header: true,
    skipEmptyLines: true,
  });
  if (errors[0]) {
    throw new Error(`${kind} export is malformed: ${errors[0].message}`);
  }
  return data;
}
