import { expect, it, onTestFinished } from 'vitest';

import { createLogger } from '../src/logger';
import { startTestServer } from './support/testServer';

it('returns 200 when the database responds', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);

  const response = await server.api.get('/health');

  expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
});

it('returns 503 when the database is gone', async () => {
  const server = await startTestServer({ logger: createLogger('silent') });
  onTestFinished(server.stop);
  await server.database.drop();

  const response = await server.api.get('/health');

  expect(response.status).toBe(503);
  expect(response.body.error.code).toBe('database_unavailable');
});
