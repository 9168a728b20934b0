import { and, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import {
  cashMovements,
  customerPayments,
  meterReadings,
  shifts,
  stockLines,
} from '../../database/schema';
import type { QueryContext } from '../queryContext';
import {
  isLineInReport,
  type LineColumns,
  type ReportFilter,
} from './reportFilter';

export type OptionalRecordUsage = Record<
  'meters' | 'dips' | 'movements' | 'shifts',
  boolean
>;

/** Tells which fuel and cash records a period has. movements includes customer payments. */
export async function getOptionalRecordUsage(
  { db }: QueryContext,
  filter: ReportFilter,
): Promise<OptionalRecordUsage> {
  async function hasLines(
    table: SQLiteTable & LineColumns,
    condition?: SQL,
  ): Promise<boolean> {
    const rows = await db
      .select({ found: sql`1` })
      .from(table)
      .where(and(isLineInReport(table, filter), condition))
      .limit(1);
    return rows.length > 0;
  }

  return {
    meters: await hasLines(meterReadings),
    dips: await hasLines(stockLines, isNotNull(stockLines.dips)),
    movements:
      (await hasLines(cashMovements)) || (await hasLines(customerPayments)),
    shifts: await hasLines(shifts),
  };
}
