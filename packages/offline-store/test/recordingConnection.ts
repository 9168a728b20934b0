import type { SqliteConnection, SqlValue } from '../src';
import { openNodeConnection } from './nodeConnection';

/** A real in-memory database that logs its statements, fails on demand and outlives close. */
export class RecordingConnection implements SqliteConnection {
  statements: { sql: string; params: SqlValue[] }[] = [];
  /** Statements that match fail as on a full disk. */
  failingPattern: RegExp | null = null;
  private readonly connection = openNodeConnection();

  async execute(sql: string) {
    this.recordStatement(sql, []);
    return this.connection.execute(sql);
  }

  async run(sql: string, params: SqlValue[]) {
    this.recordStatement(sql, params);
    return this.connection.run(sql, params);
  }

  async query(sql: string, params: SqlValue[]) {
    this.recordStatement(sql, params);
    return this.connection.query(sql, params);
  }

  async close() {}

  async countStatements(action: () => Promise<unknown>) {
    this.statements = [];
    await action();
    return this.statements.length;
  }

  /** Returns the steps of the query plans of the statements that action runs. */
  async explainStatements(action: () => Promise<unknown>) {
    await this.countStatements(action);
    const steps = new Set<string>();
    for (const { sql, params } of this.statements) {
      if (/^\s*(select|update|delete)/.test(sql)) {
        const rows = await this.connection.query(
          `explain query plan ${sql}`,
          params,
        );
        rows.forEach((row) => steps.add(String(row[3])));
      }
    }
    return [...steps];
  }

  private recordStatement(sql: string, params: SqlValue[]) {
    if (this.failingPattern?.test(sql)) {
      throw new Error(`database or disk is full; params: ${params.join()}`);
    }
    this.statements.push({ sql, params });
  }
}
