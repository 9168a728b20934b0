import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { SqlValue } from './connection';
import type { DatabaseSession } from './Database';

/** Keeps the widest table under SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

/**
 * Inserts many rows per statement. Drizzle's insert builder allocates several
 * objects per value, which would dominate the time of a first download.
 */
export async function insertRows<Table extends SQLiteTable>(
  { connection }: DatabaseSession,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  onConflict: 'abort' | 'ignore' | 'replace' = 'abort',
): Promise<void> {
  const columns = Object.entries(getTableColumns<SQLiteTable>(table)).map(
    ([key, column]) => ({ key, column }),
  );
  const columnList = columns.map(({ key }) => `"${toSnakeCase(key)}"`).join();
  const prefix = `insert or ${onConflict} into "${getTableName(table)}" (${columnList}) values `;
  const rowPlaceholders = `(${columns.map(() => '?').join()})`;

  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const chunk: Record<string, unknown>[] = rows.slice(
      offset,
      offset + ROWS_PER_STATEMENT,
    );
    const params: SqlValue[] = [];
    for (const row of chunk) {
      for (const { key, column } of columns) {
        const value = row[key] ?? null;
        params.push(
          value === null ? null : (column.mapToDriverValue(value) as SqlValue),
        );
      }
    }
    await connection.run(
      prefix + chunk.map(() => rowPlaceholders).join(),
      params,
    );
  }
}
