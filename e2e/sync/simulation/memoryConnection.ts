import type { SqliteConnection, SqlValue } from '@forecount/offline-store';
import Database from 'libsql';

/** Reuses prepared statements, because preparing them dominates SQLite's time in a run. */
export function openMemoryConnection(): SqliteConnection {
  const database = new Database(':memory:');
  const statementsBySql = new Map<string, Database.Statement>();

  function getStatement(sql: string) {
    const statement = statementsBySql.get(sql) ?? database.prepare(sql);
    statementsBySql.set(sql, statement);
    return statement;
  }

  return {
    execute: async (sql) => void database.exec(sql),
    run: async (sql, params) => void getStatement(sql).run(params),
    query: async (sql, params) =>
      getStatement(sql).raw().all(params) as SqlValue[][],
    close: async () => void database.close(),
  };
}
