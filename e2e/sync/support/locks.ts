import { vi } from 'vitest';

import type { Server } from './server';

const BLOCKED_BACKENDS =
  "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";

/** Runs task while requests that use tableName are blocked. A "SHARE" lock blocks only writes. */
export function runWithTableLock<Result>(
  { dataSource }: Server,
  tableName: string,
  mode: 'SHARE' | 'ACCESS EXCLUSIVE',
  task: () => Promise<Result>,
) {
  return dataSource.transaction(async (manager) => {
    await manager.query(`LOCK TABLE ${tableName} IN ${mode} MODE`);
    return task();
  });
}

export async function countBlockedRequests({ dataSource }: Server) {
  const rows: unknown[] = await dataSource.query(
    `SELECT FROM ${BLOCKED_BACKENDS}`,
  );
  return rows.length;
}

export function waitUntil(condition: () => Promise<boolean>) {
  return vi.waitUntil(condition, { timeout: 60_000 });
}

export function waitForBlockedRequest(server: Server) {
  return waitUntil(async () => (await countBlockedRequests(server)) > 0);
}

/** Affects only the test's own database. */
export async function terminateBlockedBackends({ dataSource }: Server) {
  await dataSource.query(
    `SELECT pg_terminate_backend(pid) FROM ${BLOCKED_BACKENDS}`,
  );
}
