import { fork } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

import { onTestFinished } from 'vitest';

import type { Server } from './server';

/** Starts a second instance on the database of server, in its own process. */
export async function startServerProcess({ database, time }: Server) {
  const child = fork(resolve(import.meta.dirname, 'serverMain.ts'), {
    // tsx reads the decorator settings from the tsconfig.json of this directory.
    cwd: resolve(import.meta.dirname, '../../../apps/api'),
    execArgv: ['--import', 'tsx'],
    env: { DATABASE_URL: database.url, SERVER_TIME_MS: String(time.now) },
  });
  const exit = once(child, 'exit');

  async function killProcess() {
    child.kill('SIGKILL');
    await exit;
  }

  onTestFinished(killProcess);
  const [{ port }] = await once(child, 'message');
  return { url: `http://127.0.0.1:${port}`, killProcess };
}
