import { randomBytes } from 'node:crypto';

import { replaceDatabaseName, runStatement } from '../../scripts/databaseAdmin';

// Only the server and login of DATABASE_URL are used; its database is never touched.
const ADMIN_URL = replaceDatabaseName(
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432',
  'postgres',
);

/** Returns a unique database name and its URL, without creating the database. */
export function reserveTestDatabase() {
  const name = `forecount_test_${randomBytes(8).toString('hex')}`;
  return {
    name,
    url: replaceDatabaseName(ADMIN_URL, name),
    drop: () =>
      runStatement(ADMIN_URL, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}

export async function createTestDatabase(templateName = 'template0') {
  const database = reserveTestDatabase();
  await runStatement(
    ADMIN_URL,
    `CREATE DATABASE ${database.name} TEMPLATE ${templateName}`,
  );
  return database;
}

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}
