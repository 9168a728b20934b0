import pg from 'pg';

const CONNECT_TIMEOUT_MS = 5000;

export function replaceDatabaseName(url: string, databaseName: string): string {
  const result = new URL(url);
  result.pathname = databaseName;
  return result.href;
}

/** Runs one statement on its own connection, as CREATE and DROP DATABASE require. */
export async function runStatement(url: string, sql: string): Promise<void> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}
