export type SqlValue = string | number | null;

/** A connection to SQLite 3.51 or later. The store never runs two calls at the same time. */
export interface SqliteConnection {
  /** Runs one or more statements that have no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, params: SqlValue[]): Promise<void>;
  /** Returns each row as an array of its column values. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
