import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import supertest from 'supertest';
import { expect, onTestFinished, vi } from 'vitest';

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Runs node with nodeArguments until the test ends. */
export async function spawnServer(
  nodeArguments: string[],
  environment: Record<string, string>,
) {
  const port = await findFreePort();
  const child = spawn(process.execPath, nodeArguments, {
    env: { PORT: String(port), ...environment },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });
  const url = `http://127.0.0.1:${port}`;
  return {
    child,
    url,
    api: supertest(url),
    exitCode,
    getOutput: () => output,
    waitForOutput: (text: string) =>
      vi.waitFor(() => expect(output).toContain(text), 50_000),
  };
}
