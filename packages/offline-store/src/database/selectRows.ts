import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlValue } from './connection';
import { getTableLayout } from './tableLayout';

interface RowSelection {
  where?: SQL;
  orderBy?: SQL;
  limit?: number;
}

/**
 * Selects whole rows. Drizzle's select builder inspects each column per call and
 * again per row, which takes longer than SQLite needs for an indexed query.
 */
export async function selectRows<Table extends SQLiteTable>(
  db: SqliteRemoteDatabase,
  table: Table,
  { where, orderBy, limit }: RowSelection = {},
): Promise<Table['$inferSelect'][]> {
  const { tableName, fields } = getTableLayout(table);
  const columnNames = fields.map(({ name }) => name).join();
  const query = sql.raw(`select ${columnNames} from ${tableName}`);
  if (where) {
    query.append(sql` where ${where}`);
  }
  if (orderBy) {
    query.append(sql` order by ${orderBy}`);
  }
  if (limit !== undefined) {
    query.append(sql` limit ${limit}`);
  }
  const driverRows = await db.values<SqlValue[]>(query);
  return driverRows.map((values) => {
    const row: Record<string, unknown> = {};
    fields.forEach(({ key, column }, index) => {
      const value = values[index];
      row[key] = value === null ? null : column.mapFromDriverValue(value);
    });
    return row;
  });
}
