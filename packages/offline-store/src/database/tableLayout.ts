import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

export interface TableLayout {
  /** Quoted, like columnNames. */
  tableName: string;
  /** In the order of fields, separated by commas. */
  columnNames: string;
  fields: { key: string; column: SQLiteColumn }[];
}

const layoutsByTable = new Map<SQLiteTable, TableLayout>();

export function quoteColumnName(key: string): string {
  return `"${toSnakeCase(key)}"`;
}

function buildTableLayout(table: SQLiteTable): TableLayout {
  const fields = Object.entries(getTableColumns(table)).map(
    ([key, column]) => ({ key, column }),
  );
  return {
    tableName: `"${getTableName(table)}"`,
    columnNames: fields.map(({ key }) => quoteColumnName(key)).join(),
    fields,
  };
}

export function getTableLayout(table: SQLiteTable): TableLayout {
  const layout = layoutsByTable.get(table) ?? buildTableLayout(table);
  layoutsByTable.set(table, layout);
  return layout;
}
