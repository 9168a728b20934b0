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
  // The offset stops SQLite from flattening the subquery, which would parse
  // each row once per column.
  await connection.run(
    `insert or ${onConflict} into "${getTableName(table)}" (${names.join()})
    select ${values.join()}
    from (select jsonb(value) as fields from json_each(?) limit -1 offset 0)`,
    [JSON.stringify(driverRows)],
  );
}
