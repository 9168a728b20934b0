import type { SqliteConnection, SqlValue } from '@forecount/offline-store';
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteOpenOptions,
  type SQLiteStatement,
} from 'expo-sqlite';

export interface DatabaseService {
  openDatabase(fileName: string): Promise<SqliteConnection>;
  /** The connection must be closed first. */
  deleteDatabase(fileName: string): Promise<void>;
}

/** Prepares each distinct statement once, which saves two native calls on every later use. */
export async function openDatabase(
  fileName: string,
  options?: SQLiteOpenOptions,
): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(fileName, options);
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function finalizeStatement(sql: string): Promise<void> {
    const statement = statementsBySql.get(sql);
    statementsBySql.delete(sql);
    // Finalising fails only after the statement did, and would hide that error.
    await statement?.finalizeAsync().catch(() => {});
  }

  async function queryRows(
    sql: string,
    params: SqlValue[],
  ): Promise<SqlValue[][]> {
    const statement =
      statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
    statementsBySql.set(sql, statement);
    try {
      const result =
        await statement.executeForRawResultAsync<Record<string, SqlValue>>(
          params,
        );
      return await result.getAllAsync();
    } catch (error) {
      await finalizeStatement(sql);
      throw error;
    }
  }

  return {
    execute: (sql) => database.execAsync(sql),
    async run(sql, params) {
      await queryRows(sql, params);
    },
    query: queryRows,
    async close() {
      await Promise.all([...statementsBySql.keys()].map(finalizeStatement));
      await database.closeAsync();
    },
  };
}

export const nativeDatabase: DatabaseService = {
  openDatabase,
  deleteDatabase: deleteDatabaseAsync,
};
