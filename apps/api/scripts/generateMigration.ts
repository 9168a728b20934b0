// Runs `typeorm migration:generate` with this script's arguments against a
// temporary database that holds exactly the committed migrations.
import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';

import { createDataSource, runMigrations } from '../src/database/dataSource';
import { replaceDatabaseName, runStatement } from './databaseAdmin';

const serverUrl =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432';
const adminUrl = replaceDatabaseName(serverUrl, 'postgres');
const databaseName = `forecount_migration_${randomBytes(8).toString('hex')}`;
const databaseUrl = replaceDatabaseName(serverUrl, databaseName);

const [migrationName, ...cliOptions] = process.argv.slice(2);
if (!migrationName) {
  throw new Error('usage: npm run db:migrations:generate -- <MigrationName>');
}

await runStatement(
  adminUrl,
  `CREATE DATABASE ${databaseName} TEMPLATE template0`,
);
try {
  const dataSource = await createDataSource(databaseUrl).initialize();
  await runMigrations(dataSource).finally(() => dataSource.destroy());
  const { status } = spawnSync(
    'typeorm',
    [
      'migration:generate',
      `src/database/migrations/${migrationName}`,
      '--dataSource=scripts/cliDataSource.ts',
      '--pretty',
      ...cliOptions,
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        NODE_OPTIONS: '--import=tsx --preserve-symlinks',
      },
    },
  );
  process.exitCode = status ?? 1;
} finally {
  await runStatement(adminUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`);
}
