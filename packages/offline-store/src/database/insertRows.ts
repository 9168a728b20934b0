import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { DatabaseSession } from './Database';

/**
 * Inserts any number of rows with one statement and one JSON parameter. Binding
 * each value, as Drizzle's insert builder does, would dominate a first download.
 */
export async function insertRows<Table extends SQLiteTable>(
  { connection }: DatabaseSession,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  onConflict: 'abort' | 'ignore' | 'replace' = 'abort',
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const columns = Object.entries(getTableColumns<SQLiteTable>(table)).map(
    ([key, column]) => ({ key, column }),
  );
  const driverRows = rows.map((row: Record<string, unknown>) =>
    columns.map(({ key, column }) => {
      const value = row[key] ?? null;
      return value === null ? null : column.mapToDriverValue(value);
    }),
  );
  const names = columns.map(({ key }) => `"${toSnakeCase(key)}"`);
  const values = columns.map((_, index) => `fields ->> '$[${index}]'`);
  // Materialising the rows as JSONB parses each one once instead of once per column.
  await connection.run(
    `insert or ${onConflict} into "${getTableName(table)}" (${names.join()})
    with input as materialized (select jsonb(value) as fields from json_each(?))
    select ${values.join()} from input`,
    [JSON.stringify(driverRows)],
  );
}
