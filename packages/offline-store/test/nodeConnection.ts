import { DatabaseSync } from '@photostructure/sqlite';

import type { SqliteConnection, SqlValue } from '../src';

type Statement = ReturnType<InstanceType<typeof DatabaseSync>['prepare']>;

/** Like the app's connection, it prepares each distinct statement once. */
export function openNodeConnection(path = ':memory:'): SqliteConnection {
  const database = new DatabaseSync(path, { returnArrays: true });
  const statementsBySql = new Map<string, Statement>();

  function getStatement(sql: string) {
    const statement = statementsBySql.get(sql) ?? database.prepare(sql);
    statementsBySql.set(sql, statement);
    return statement;
  }

  return {
    async execute(sql) {
      database.exec(sql);
    },
    async run(sql, params) {
      getStatement(sql).run(...params);
    },
    async query(sql, params) {
      return getStatement(sql).all(...params) as SqlValue[][];
    },
    async close() {
      database.close();
    },
  };
}
