import { expect, it, onTestFinished } from 'vitest';

import { findFreePort, spawnServer } from './support/serverProcess';
import { reserveTestDatabase } from './support/testDatabase';

function spawnDevServer(environment: Record<string, string>) {
  return spawnServer(
    ['--preserve-symlinks', '--import', 'tsx', 'dev/main.ts'],
    { SKIP_DEMO_DATA: 'true', ...environment },
  );
}

it('creates a missing database and signs in a test login', async () => {
  const database = reserveTestDatabase();
  onTestFinished(database.drop);
  const { api, waitForOutput } = await spawnDevServer({
    DATABASE_URL: database.url,
  });
  await waitForOutput('Forecount dev server');

  const { body } = await api
    .post('/dev/identity-token')
    .send({ subject: 'amina', name: 'Amina', email: 'amina@example.com' })
    .expect('Access-Control-Allow-Origin', '*');
  const session = await api
    .post('/auth/session')
    .send({ provider: 'google', identityToken: body.identityToken });

  expect(session.body.user).toMatchObject({
    name: 'Amina',
    email: 'amina@example.com',
  });
});

it('refuses NODE_ENV=production', async () => {
  const server = await spawnDevServer({
    NODE_ENV: 'production',
    DATABASE_URL: reserveTestDatabase().url,
  });

  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toContain('refuses NODE_ENV=production');
});

it('names the address of an unreachable database, without its password', async () => {
  const address = `127.0.0.1:${await findFreePort()}`;

  const server = await spawnDevServer({
    DATABASE_URL: `postgres://user:secret@${address}/forecount`,
  });

  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toContain(
    `Cannot connect to PostgreSQL at ${address}`,
  );
  expect(server.getOutput()).not.toContain('secret');
});

it('says what to set when the login is refused', async () => {
  const url = new URL(reserveTestDatabase().url);
  url.username = 'forecount_unknown_user';

  const server = await spawnDevServer({ DATABASE_URL: url.href });

  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toContain(
    'refused the login of user "forecount_unknown_user".\nSet DATABASE_URL=',
  );
});
