import type { BalanceContentEntity } from '@forecount/domain';
import type { ExportDay } from '@forecount/offline-store';

import type { CsvRow } from '@/documents/csv';
import { joinLabels } from '@/formatting/joinLabels';
import type { en } from '@/i18n/en';

import type {
  DocumentContext,
  DocumentLocale,
} from '../models/documentContext';

type ColumnName = keyof typeof en.reports.columns;

/** The columns of one CSV file, after the station, currency, date and status that all share. */
export interface ExportTable {
  /** The lines that buildRows reads. */
  entities: readonly BalanceContentEntity[];
  buildHeader: (locale: DocumentLocale) => string[];
  buildRows: (day: ExportDay, context: DocumentContext) => CsvRow[];
}

export function translateColumns(
  { t }: DocumentLocale,
  names: readonly ColumnName[],
): string[] {
  return names.map((name) => t(`columns.${name}`));
}

/** Returns "2 · Amina", or an empty string for an entry outside any shift. */
export function getShiftLabel(
  { summary }: ExportDay,
  shiftId: string | null,
  { getUserName }: DocumentLocale,
): string {
  const index = summary.shifts.findIndex((shift) => shift.shiftId === shiftId);
  const shift = summary.shifts[index];
  return shift ? joinLabels(String(index + 1), getUserName(shift.userId)) : '';
}
