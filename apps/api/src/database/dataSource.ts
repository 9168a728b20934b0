import 'reflect-metadata';

import pg from 'pg';
import { DataSource, MigrationExecutor } from 'typeorm';

import { entities } from './entities';
import { migrations } from './migrations';
import { SnakeCaseNamingStrategy } from './namingStrategy';

const MIGRATION_LOCK_ID = 1;
const CONNECT_TIMEOUT_MS = 15_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

function createTypeParsers(): pg.CustomTypesConfig {
  const types = new pg.TypeOverrides();
  // By default pg shifts a date into the time zone of the process.
  types.setTypeParser(pg.types.builtins.DATE, String);
  // Amounts and counters stay below Number.MAX_SAFE_INTEGER.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  return types;
}

export function createDataSource(url: string, poolSize?: number): DataSource {
  return new DataSource({
    type: 'postgres',
    url,
    poolSize,
    entities,
    migrations,
    namingStrategy: new SnakeCaseNamingStrategy(),
    installExtensions: false,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    extra: {
      types: createTypeParsers(),
      // Releases the locks of an instance that lost its connection mid-transaction.
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    },
  });
}

/** Runs pending migrations. The lock serialises instances that start together. */
export async function runMigrations(dataSource: DataSource): Promise<void> {
  await dataSource.transaction(async (manager) => {
    await manager.query('SELECT pg_advisory_xact_lock($1)', [
      MIGRATION_LOCK_ID,
    ]);
    const executor = new MigrationExecutor(dataSource, manager.queryRunner);
    await executor.executePendingMigrations();
  });
}
