import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection, SqlValue } from './connection';
import { StorageError } from './errors';

/** Exclusive access to the database, valid until the task that received it ends. */
export interface DatabaseSession {
  db: SqliteRemoteDatabase;
  connection: SqliteConnection;
}

function throwStorageError(driverError: unknown): never {
  throw new StorageError(driverError);
}

function wrapDriverErrors(connection: SqliteConnection): SqliteConnection {
  return {
    execute: (sql) => connection.execute(sql).catch(throwStorageError),
    run: (sql, params) => connection.run(sql, params).catch(throwStorageError),
    query: (sql, params) =>
      connection.query(sql, params).catch(throwStorageError),
    close: () => connection.close().catch(throwStorageError),
  };
}

function createSession(connection: SqliteConnection): DatabaseSession {
  const db = drizzle(
    async (sql, params: SqlValue[], method) => {
      if (method === 'run') {
        await connection.run(sql, params);
        return { rows: [] };
      }
      const rows = await connection.query(sql, params);
      // For "get", Drizzle expects the row itself, or undefined when there is none.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    // Drizzle reads casing only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );
  return { db, connection };
}

/** Serialises all access to one connection, so no task sees another's open transaction. */
export class Database {
  private readonly session: DatabaseSession;
  private lastTask: Promise<unknown> = Promise.resolve();
  private closePromise: Promise<void> | null = null;
  /** The results of the running runRead task; null during any other task. */
  private rowsByQuery: Map<string, Promise<SqlValue[][]>> | null = null;

  constructor(driverConnection: SqliteConnection) {
    const connection = wrapDriverErrors(driverConnection);
    this.session = createSession({
      ...connection,
      query: (sql, params) => this.queryRows(connection, sql, params),
    });
  }

  async runExclusive<Result>(
    task: (session: DatabaseSession) => Promise<Result>,
  ): Promise<Result> {
    if (this.closePromise) {
      throw new StorageError('database is closed');
    }
    const result = this.lastTask.then(() => task(this.session));
    this.lastTask = result.catch(() => undefined);
    try {
      return await result;
    } catch (error) {
      // The message of Drizzle's wrapper lists the bound values.
      throw error instanceof DrizzleQueryError ? error.cause : error;
    }
  }

  /** task must not write, because each distinct query of it runs only once. */
  runRead<Result>(
    task: (session: DatabaseSession) => Promise<Result>,
  ): Promise<Result> {
    return this.runExclusive(async (session) => {
      this.rowsByQuery = new Map();
      try {
        return await task(session);
      } finally {
        this.rowsByQuery = null;
      }
    });
  }

  /** onCommit runs before the next task starts. */
  runTransaction<Result>(
    task: (session: DatabaseSession) => Promise<Result>,
    onCommit?: (result: Result) => void,
  ): Promise<Result> {
    return this.runExclusive(async (session) => {
      const { connection } = session;
      await connection.execute('begin immediate');
      try {
        const result = await task(session);
        await connection.execute('commit');
        onCommit?.(result);
        return result;
      } catch (error) {
        // After a full disk or an I/O error, SQLite has already rolled back.
        await connection.execute('rollback').catch(() => undefined);
        throw error;
      }
    });
  }

  /** Closes the connection after the queued tasks have ended. */
  close(): Promise<void> {
    this.closePromise ??= this.runExclusive(({ connection }) =>
      connection.close(),
    );
    return this.closePromise;
  }

  private queryRows(
    connection: SqliteConnection,
    sql: string,
    params: SqlValue[],
  ): Promise<SqlValue[][]> {
    if (!this.rowsByQuery) {
      return connection.query(sql, params);
    }
    const key = sql + JSON.stringify(params);
    const rows = this.rowsByQuery.get(key) ?? connection.query(sql, params);
    this.rowsByQuery.set(key, rows);
    return rows;
  }
}
