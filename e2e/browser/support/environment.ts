import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.flatMap((command) =>
      directories.map((directory) => path.join(directory, command)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

async function findFreePort() {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  server.close();
  return String(port);
}

// Workers load this module again, and inherit these values from the runner.
process.env.BROWSER_TEST_API_PORT ??= await findFreePort();
process.env.BROWSER_TEST_APP_PORT ??= await findFreePort();
process.env.BROWSER_TEST_DATABASE ??= `forecount_browser_${randomUUID().slice(0, 8)}`;

export const apiPort = process.env.BROWSER_TEST_API_PORT;
export const appPort = process.env.BROWSER_TEST_APP_PORT;
export const apiUrl = `http://localhost:${apiPort}`;
export const appUrl = `http://localhost:${appPort}`;
export const databaseName = process.env.BROWSER_TEST_DATABASE;
export const postgresUrl =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@localhost:5432/postgres';
