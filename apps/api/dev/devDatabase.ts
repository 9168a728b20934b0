import pg from 'pg';

import { replaceDatabaseName, runStatement } from '../scripts/databaseAdmin';

export const DEV_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/forecount_dev';

const UNKNOWN_DATABASE_CODES = ['3D000'];
const LOGIN_REFUSED_CODES = ['28000', '28P01'];
/** Another instance created the database first. */
const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];

function hasErrorCode(error: unknown, codes: string[]): boolean {
  return error instanceof pg.DatabaseError && codes.includes(error.code ?? '');
}

async function createDatabase(url: string): Promise<void> {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  try {
    await runStatement(
      replaceDatabaseName(url, 'postgres'),
      `CREATE DATABASE ${pg.escapeIdentifier(name)}`,
    );
  } catch (error) {
    if (!hasErrorCode(error, DUPLICATE_DATABASE_CODES)) {
      throw error;
    }
  }
}

export async function ensureDatabaseExists(url: string): Promise<void> {
  try {
    await runStatement(url, 'SELECT 1');
  } catch (error) {
    if (!hasErrorCode(error, UNKNOWN_DATABASE_CODES)) {
      throw error;
    }
    await createDatabase(url);
  }
}

/** Names the address that failed and what to set, without the password. */
export function describeDatabaseFailure(url: string, error: unknown): string {
  const { hostname, port, username, pathname } = new URL(url);
  const server = `PostgreSQL at ${hostname}:${port || 5432}`;
  const setting = `DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT${pathname}`;
  if (hasErrorCode(error, LOGIN_REFUSED_CODES)) {
    return `${server} refused the login of user "${username}".\nSet ${setting}`;
  }
  if (error instanceof pg.DatabaseError) {
    return `${server} returned: ${error.message}.\nCreate the database, or set ${setting}`;
  }
  // A host name with several addresses fails with one error for each.
  const cause: unknown =
    error instanceof AggregateError ? error.errors[0] : error;
  return `Cannot connect to ${server} (${String(cause)}).\nStart PostgreSQL, or set ${setting}`;
}
