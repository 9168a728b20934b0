import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { DatabaseSession } from './Database';
import { getTableLayout } from './tableLayout';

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
  const { tableName, columnNames, fields } = getTableLayout(table);
  const driverRows = rows.map((row: Record<string, unknown>) =>
    fields.map(({ key, column }) => {
      const value = row[key] ?? null;
      return value === null ? null : column.mapToDriverValue(value);
    }),
  );
  const values = fields.map((_, index) => `value ->> '$[${index}]'`);
  await connection.run(
    `insert or ${onConflict} into ${tableName} (${columnNames})
    select ${values.join()} from jsonb_each(?)`,
    [JSON.stringify(driverRows)],
  );
}
