import { afterAll, beforeEach, expect, it, onTestFinished } from 'vitest';

import { createDataSource } from '../src/database/dataSource';
import {
  acceptInvite,
  createOrganisationFixture,
} from './support/organisationFixture';
import { getOutcome } from './support/responses';
import {
  createClientAddress,
  startInstance,
  startTestServer,
  type TestUser,
} from './support/testServer';

const WRONG_CODE = '000000';

const server = await startTestServer();
afterAll(server.stop);
beforeEach(async () => {
  await server.dataSource.query('DELETE FROM rate_limits');
});

const organisation = await createOrganisationFixture(server);
const { code: validCode } = await organisation.createInvite();

async function repeatRequest(
  count: number,
  sendRequest: () => PromiseLike<unknown>,
) {
  for (let index = 0; index < count; index += 1) {
    await sendRequest();
  }
}

function attemptSignIn(forwardedFor: string, api = server.api) {
  return api
    .post('/auth/session')
    .set('X-Forwarded-For', forwardedFor)
    .send({ provider: 'google', identityToken: 'invalid' });
}

function previewInvite(user: TestUser, code: string) {
  return user.api.post('/invites/preview').send({ code });
}

async function createLimitedUser() {
  const user = await server.signIn();
  await repeatRequest(10, () => previewInvite(user, WRONG_CODE).expect(404));
  return user;
}

it('limits sign-in to 120 attempts per address', async () => {
  const address = createClientAddress();
  await repeatRequest(120, () => attemptSignIn(address).expect(401));

  expect(getOutcome(await attemptSignIn(address))).toBe('429 rate_limited');
  expect((await attemptSignIn(createClientAddress())).status).toBe(401);
});

it('ignores addresses that a client puts before that of the proxy', async () => {
  const address = createClientAddress();
  const sendRequest = () =>
    attemptSignIn(`${createClientAddress()}, ${address}`);
  await repeatRequest(120, sendRequest);

  expect((await sendRequest()).status).toBe(429);
});

it('ignores X-Forwarded-For when no proxy is trusted', async () => {
  const instance = await startInstance({
    ...server.dependencies,
    trustedProxyCount: 0,
  });
  onTestFinished(instance.stop);
  const sendRequest = () => attemptSignIn(createClientAddress(), instance.api);
  await repeatRequest(120, sendRequest);

  expect((await sendRequest()).status).toBe(429);
});

it('refuses even a valid code after ten wrong ones', async () => {
  const user = await createLimitedUser();

  expect(getOutcome(await acceptInvite(user, validCode))).toBe(
    '429 rate_limited',
  );
});

it('says when to retry', async () => {
  const { body, headers } = await previewInvite(
    await createLimitedUser(),
    validCode,
  );

  expect(body.error.retryAfterSeconds).toBeGreaterThan(0);
  expect(headers['retry-after']).toBe(String(body.error.retryAfterSeconds));
});

it('accepts codes again when the window has ended', async () => {
  const user = await createLimitedUser();
  await server.dataSource.query(
    'UPDATE rate_limits SET expire = expire - 3600000',
  );

  expect((await previewInvite(user, validCode)).status).toBe(200);
});

it('does not count valid codes', async () => {
  const user = await server.signIn();
  await repeatRequest(10, () => previewInvite(user, validCode));

  expect((await previewInvite(user, validCode)).status).toBe(200);
});

it('checks only ten of many concurrent wrong codes', async () => {
  const user = await server.signIn();

  const responses = await Promise.all(
    Array.from({ length: 25 }, () => previewInvite(user, WRONG_CODE)),
  );

  expect(responses.filter(({ status }) => status === 404)).toHaveLength(10);
});

it('limits wrong codes to 100 per address', async () => {
  await repeatRequest(10, createLimitedUser);

  expect((await previewInvite(await server.signIn(), validCode)).status).toBe(
    429,
  );
});

it("does not count a limited user's attempts against their address", async () => {
  const user = await createLimitedUser();
  await repeatRequest(100, () => previewInvite(user, WRONG_CODE));

  expect((await previewInvite(await server.signIn(), validCode)).status).toBe(
    200,
  );
});

it('shares a limit between instances', async () => {
  const dataSource = await createDataSource(server.database.url).initialize();
  onTestFinished(() => dataSource.destroy());
  const instance = await startInstance({ ...server.dependencies, dataSource });
  onTestFinished(instance.stop);
  const { token } = await createLimitedUser();

  const response = await instance.api
    .post('/invites/preview')
    .auth(token, { type: 'bearer' })
    .send({ code: validCode });

  expect(response.status).toBe(429);
});
