import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import type { JWTPayload } from 'jose';
import supertest from 'supertest';
import { inject } from 'vitest';

import { createIdentityIssuer } from '../../dev/identityIssuer';
import { createApp } from '../../src/app';
import { createDataSource } from '../../src/database/dataSource';
import type { Dependencies } from '../../src/dependencies';
import { createLogger } from '../../src/logger';
import { createTestDatabase } from './testDatabase';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signIn']>>;

let addressCount = 0;

/** Returns an unused value for X-Forwarded-For, which has its own rate limits. */
export function createClientAddress() {
  addressCount += 1;
  return `2001:db8:${addressCount.toString(16)}::1`;
}

/** Starts one server instance on a free loopback port. */
export async function startInstance(dependencies: Dependencies) {
  const httpServer = createApp(dependencies).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  return {
    url,
    /** Sends requests without a token. */
    api: supertest.agent(url),
    stop: async () => {
      httpServer.closeAllConnections();
      await once(httpServer.close(), 'close');
    },
  };
}

/** Starts the app on a new database. Call stop in afterAll. */
export async function startTestServer(overrides: Partial<Dependencies> = {}) {
  const database = await createTestDatabase(inject('templateDatabaseName'));
  const dataSource = await createDataSource(database.url).initialize();
  /** offsetMs is added to the server's time. */
  const clock = { offsetMs: 0 };
  const getCurrentTime =
    overrides.getCurrentTime ?? (() => new Date(Date.now() + clock.offsetMs));
  const issuer = await createIdentityIssuer(getCurrentTime);
  const dependencies: Dependencies = {
    dataSource,
    logger: createLogger('error'),
    identityProviders: { google: issuer.provider, apple: issuer.provider },
    trustedProxyCount: 1,
    getCurrentTime,
    ...overrides,
  };
  const instance = await startInstance(dependencies);

  /** Signs in a new user, or the same user again when claims.sub repeats. */
  async function signIn(claims: JWTPayload = {}) {
    const subject = claims.sub ?? randomUUID();
    const identityToken = await issuer.issueToken({
      sub: subject,
      name: 'Test User',
      email: `${subject}@example.com`,
      ...claims,
    });
    const { body } = await instance.api
      .post('/auth/session')
      .set('X-Forwarded-For', createClientAddress())
      .send({ provider: 'google', identityToken })
      .expect(200);
    return {
      id: body.user.id as string,
      subject,
      email: body.user.email as string,
      token: body.token as string,
      /** Sends requests with the user's token. */
      api: supertest.agent(instance.url).auth(body.token, { type: 'bearer' }),
    };
  }

  return {
    ...instance,
    database,
    dataSource,
    dependencies,
    clock,
    issuer,
    signIn,
    stop: async () => {
      await instance.stop();
      await dataSource.destroy();
      await database.drop();
    },
  };
}
