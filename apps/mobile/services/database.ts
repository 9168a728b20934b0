import type { SqliteConnection, SqlValue } from '@forecount/offline-store';
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteOpenOptions,
} from 'expo-sqlite';

export interface DatabaseService {
  openDatabase(fileName: string): Promise<SqliteConnection>;
  /** The connection must be closed first. */
  deleteDatabase(fileName: string): Promise<void>;
}

export async function openDatabase(
  fileName: string,
  options?: SQLiteOpenOptions,
): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(fileName, options);

  async function queryRows(
    sql: string,
    params: SqlValue[],
  ): Promise<SqlValue[][]> {
    const statement = await database.prepareAsync(sql);
    try {
      const result =
        await statement.executeForRawResultAsync<Record<string, SqlValue>>(
          params,
        );
      return await result.getAllAsync();
    } finally {
      // Finalising fails only after the statement did, and would hide that error.
      await statement.finalizeAsync().catch(() => {});
    }
  }

  return {
    execute: (sql) => database.execAsync(sql),
    async run(sql, params) {
      await queryRows(sql, params);
    },
    query: queryRows,
    close: () => database.closeAsync(),
  };
}

export const nativeDatabase: DatabaseService = {
  openDatabase,
  deleteDatabase: deleteDatabaseAsync,
};
