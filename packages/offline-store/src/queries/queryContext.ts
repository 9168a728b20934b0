import type { RecordReader } from '@forecount/domain';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

/** The first parameter of every query. No write happens while a query runs. */
export interface QueryContext {
  db: SqliteRemoteDatabase;
  reader: RecordReader;
  /** The user who owns this database. */
  userId: string;
}

export type Query<Args extends unknown[], Result> = (
  context: QueryContext,
  ...args: Args
) => Promise<Result>;
