import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

export interface Field {
  key: string;
  /** The quoted name of column. */
  name: string;
  column: SQLiteColumn;
}

export interface TableLayout {
  /** Quoted. */
  tableName: string;
  fields: Field[];
}

const layoutsByTable = new Map<SQLiteTable, TableLayout>();

export function quoteColumnName(key: string): string {
  return `"${toSnakeCase(key)}"`;
}

function buildTableLayout(table: SQLiteTable): TableLayout {
  return {
    tableName: `"${getTableName(table)}"`,
    fields: Object.entries(getTableColumns(table)).map(([key, column]) => ({
      key,
      name: quoteColumnName(key),
      column,
    })),
  };
}

export function getTableLayout(table: SQLiteTable): TableLayout {
  const layout = layoutsByTable.get(table) ?? buildTableLayout(table);
  layoutsByTable.set(table, layout);
  return layout;
}
