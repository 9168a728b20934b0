// The native side of expo-sqlite, on real SQLite. Import it before the service under test.
import type { SqlValue } from '@forecount/offline-store';
import { openNodeConnection } from '@forecount/offline-store/test/nodeConnection';

export const openStatements = new Set<NativeStatement>();

class NativeDatabase {
  readonly connection = openNodeConnection();

  async initAsync() {}

  execAsync(sql: string) {
    return this.connection.execute(sql);
  }

  async prepareAsync(statement: NativeStatement, sql: string) {
    statement.sql = sql;
    openStatements.add(statement);
  }

  closeAsync() {
    return this.connection.close();
  }
}

class NativeStatement {
  sql = '';
  private remainingRows: SqlValue[][] | null = null;

  async runAsync(database: NativeDatabase, params: Record<string, SqlValue>) {
    const { connection } = database;
    let rows: SqlValue[][] = [];
    if (/^\s*(select|pragma)/.test(this.sql)) {
      rows = await connection.query(this.sql, Object.values(params));
    } else {
      await connection.run(this.sql, Object.values(params));
    }
    const [firstRowValues = [], ...remainingRows] = rows;
    this.remainingRows = remainingRows;
    return { firstRowValues };
  }

  async getAllAsync() {
    return this.remainingRows;
  }

  async getColumnNamesAsync() {
    return [];
  }

  /** Like sqlite3_finalize, it fails when the statement did. */
  async finalizeAsync() {
    openStatements.delete(this);
    if (this.remainingRows === null) {
      throw new Error('finalizeAsync has been rejected');
    }
  }
}

Object.assign(globalThis.expo.modules, {
  ExpoSQLite: {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: '/SQLite',
    ensureDatabasePathExistsAsync: async () => {},
  },
});
