import { getTableConfig, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { saleLines, stockLines } from '../database/schema';
import { quoteColumnName } from '../database/tableLayout';
import type { Transaction } from './transaction';

/**
 * The rows of a page spread over all of these indexes, so each page would rewrite
 * much of them. A migration can meet a database in which they are absent.
 */
export const DEFERRED_INDEX_NAMES = [
  'sale_lines_product_date',
  'stock_lines_id',
  'stock_lines_product_date',
];

function buildCreateStatements(): string[] {
  return [saleLines, stockLines]
    .map(getTableConfig)
    .flatMap(({ name: tableName, indexes }) =>
      indexes
        .filter(({ config }) => DEFERRED_INDEX_NAMES.includes(config.name))
        .map(({ config }) => {
          const columnNames = (config.columns as SQLiteColumn[]).map((column) =>
            quoteColumnName(column.name),
          );
          return `create index if not exists ${config.name} on ${tableName} (${columnNames.join()})`;
        }),
    );
}

/**
 * Builds those indexes once, at the end of the first download, before any screen
 * reads lines. Call it before the page's cursor is stored.
 */
export async function deferIndexes(
  { connection, syncState }: Transaction,
  isLastPage: boolean,
): Promise<void> {
  if (syncState.lastSyncAt !== null) {
    return;
  }
  const statements = isLastPage
    ? buildCreateStatements()
    : DEFERRED_INDEX_NAMES.map((name) => `drop index if exists ${name}`);
  await connection.execute(statements.join(';'));
}
