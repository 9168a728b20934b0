import Database from 'libsql';

import type { SqliteConnection, SqlValue } from '../src';

export function openNodeConnection(path = ':memory:'): SqliteConnection {
  const database = new Database(path);
  return {
    async execute(sql) {
      database.exec(sql);
    },
    async run(sql, params) {
      database.prepare(sql).run(params);
    },
    async query(sql, params) {
      return database.prepare(sql).raw().all(params) as SqlValue[][];
    },
    async close() {
      database.close();
    },
  };
}
