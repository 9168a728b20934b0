import type { Database } from './Database';
import { NewerDatabaseError } from './errors';

/** Applies the missing migrations atomically. user_version counts the applied ones. */
export function migrateDatabase(
  database: Database,
  migrations: readonly string[],
): Promise<void> {
  return database.runTransaction(async ({ connection }) => {
    const rows = await connection.query('pragma user_version', []);
    const schemaVersion = Number(rows[0]?.[0]);
    if (schemaVersion > migrations.length) {
      throw new NewerDatabaseError(schemaVersion, migrations.length);
    }
    if (schemaVersion < migrations.length) {
      await connection.execute(migrations.slice(schemaVersion).join('\n'));
      await connection.execute(`pragma user_version = ${migrations.length}`);
    }
  });
}
