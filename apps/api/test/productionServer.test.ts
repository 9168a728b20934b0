import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm } from 'node:fs/promises';
import { request as createRequest } from 'node:http';

import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';

import { getOutcome } from './support/responses';
import { spawnServer } from './support/serverProcess';
import { createTestDatabase } from './support/testDatabase';

const outputDirectory = `dist/test-${randomUUID()}`;
const bundlePath = `${outputDirectory}/main.js`;

beforeAll(() => {
  execFileSync(process.execPath, [
    '--import',
    'tsx',
    'scripts/build.ts',
    bundlePath,
  ]);
});
afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

async function createEmptyDatabase() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database.url;
}

async function startBundle(databaseUrl: string) {
  const server = await spawnServer([bundlePath], { DATABASE_URL: databaseUrl });
  await server.waitForOutput('listening');
  return server;
}

it('bundles nothing from dev/ or test/', async () => {
  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));

  expect(sources).toContain('../../src/main.ts');
  expect(sources).not.toContainEqual(expect.stringMatching(/\/(dev|test)\//));
});

it('has neither the dev route nor CORS', async () => {
  const { api } = await startBundle(await createEmptyDatabase());

  const response = await api
    .post('/dev/identity-token')
    .set('Origin', 'https://example.com')
    .send({ subject: 'a' });

  expect(getOutcome(response)).toBe('404 not_found');
  expect(response.headers).not.toHaveProperty('access-control-allow-origin');
});

it('starts two instances together on an empty database', async () => {
  const databaseUrl = await createEmptyDatabase();

  const servers = await Promise.all([
    startBundle(databaseUrl),
    startBundle(databaseUrl),
  ]);

  const responses = await Promise.all(
    servers.map(({ api }) => api.get('/health')),
  );
  expect(responses.map(getOutcome)).toEqual(['200', '200']);
});

it('finishes a request in progress before it exits on SIGTERM', async () => {
  const server = await startBundle(await createEmptyDatabase());
  const request = createRequest(`${server.url}/auth/session`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(request, 'continue');

  server.child.kill('SIGTERM');
  await server.waitForOutput('shutting down');
  request.end(JSON.stringify({ provider: 'google', identityToken: 'token' }));

  const [response] = await once(request, 'response');
  expect(String(await response.toArray())).toContain('provider_not_configured');
  expect(await server.exitCode).toBe(0);
});

it('exits and names a missing setting', async () => {
  const server = await spawnServer([bundlePath], {});

  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toContain('DATABASE_URL');
});
