import type { Transaction } from './transaction';

/**
 * Builds the index of stock line ids once, at the end of the first download.
 * The ids are hashes, so every page would otherwise rewrite most of that index.
 * Call it before the page's cursor is stored.
 */
export async function deferStockLineIndex(
  { connection, syncState }: Transaction,
  isLastPage: boolean,
): Promise<void> {
  if (syncState.lastSyncAt === null) {
    await connection.execute(
      isLastPage
        ? 'create index if not exists stock_lines_id on stock_lines (id)'
        : 'drop index if exists stock_lines_id',
    );
  }
}
