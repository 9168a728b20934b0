import type { BalanceContentEntity } from '@forecount/domain';
import type { ExportDay } from '@forecount/offline-store';

import type { ParseKeys } from 'i18next';

import type { CsvRow } from '@/documents/csv';
import { joinLabels } from '@/formatting/joinLabels';
import type { en } from '@/i18n/en';

import type {
  DocumentContext,
  DocumentLocale,
} from '../models/documentContext';

type ColumnName = keyof typeof en.reports.columns;

type LabelKey = ParseKeys<['reports', 'common']>;

export interface RowContext extends Omit<DocumentContext, 't'> {
  getLabel: (key: LabelKey) => string;
}

/** The columns of one CSV file, after the station, currency, date and status that all share. */
export interface ExportTable {
  /** The lines that buildRows reads. */
  entities: readonly BalanceContentEntity[];
  buildHeader: (locale: DocumentLocale) => string[];
  buildRows: (day: ExportDay, context: RowContext) => CsvRow[];
}

/** Translates each key once, because translating takes longer than building a row. */
export function createLabelGetter({
  t,
}: DocumentLocale): RowContext['getLabel'] {
  const labelsByKey = new Map<LabelKey, string>();
  return (key) => {
    const label = labelsByKey.get(key) ?? t(key);
    labelsByKey.set(key, label);
    return label;
  };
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
  { getUserName }: RowContext,
): string {
  const index = summary.shifts.findIndex((shift) => shift.shiftId === shiftId);
  const shift = summary.shifts[index];
  return shift ? joinLabels(String(index + 1), getUserName(shift.userId)) : '';
}
