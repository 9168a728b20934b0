import { randomUUID } from 'node:crypto';

import {
  createRemoteJWKSet,
  customFetch,
  decodeJwt,
  UnsecuredJWT,
  type JWTPayload,
} from 'jose';
import { afterAll, expect, it, onTestFinished } from 'vitest';

import { createIdentityIssuer } from '../dev/identityIssuer';
import { hashText } from '../src/features/auth/hashing';
import type { IdentityProviders } from '../src/features/auth/identityProviders';
import { createLogger } from '../src/logger';
import { getOutcome } from './support/responses';
import { startInstance, startTestServer } from './support/testServer';

const server = await startTestServer();
afterAll(server.stop);

function issueToken(claims: JWTPayload = {}) {
  return server.issuer.issueToken({ sub: randomUUID(), ...claims });
}

function postSession(identityToken: string, fields = {}, api = server.api) {
  return api
    .post('/auth/session')
    .send({ provider: 'google', identityToken, ...fields });
}

async function startWithProviders(identityProviders: IdentityProviders) {
  const instance = await startInstance({
    ...server.dependencies,
    logger: createLogger('silent'),
    identityProviders,
  });
  onTestFinished(instance.stop);
  return instance;
}

it('creates a user on the first sign-in', async () => {
  const token = await issueToken({ name: 'Amina', email: 'Amina@Example.com' });

  const { body } = await postSession(token);

  expect(body).toEqual({
    token: expect.any(String),
    user: {
      id: expect.any(String),
      identityKey: expect.any(String),
      name: 'Amina',
      email: 'amina@example.com',
    },
    memberships: [],
    pendingInvites: [],
  });
});

it('creates one user for concurrent first sign-ins', async () => {
  const claims = { sub: randomUUID() };

  const [first, second] = await Promise.all([
    server.signIn(claims),
    server.signIn(claims),
  ]);

  expect(second.id).toBe(first.id);
});

it('does not identify a user by email', async () => {
  const first = await server.signIn();
  const second = await server.signIn({ email: first.email });

  expect(second.id).not.toBe(first.id);
});

it('separates equal subjects of different providers', async () => {
  const googleUser = await server.signIn();
  const token = await issueToken({
    sub: googleUser.subject,
    nonce: hashText('nonce'),
  });

  const { body } = await postSession(token, {
    provider: 'apple',
    nonce: 'nonce',
  });

  expect(body.user.id).not.toBe(googleUser.id);
});

it('accepts an Apple token without an email, and takes the name from the request', async () => {
  const token = await issueToken({ nonce: hashText('nonce') });

  const { body } = await postSession(token, {
    provider: 'apple',
    nonce: 'nonce',
    name: 'Youssef',
  });

  expect(body.user).toMatchObject({ name: 'Youssef', email: null });
});

it.each([
  ['true', 'a@example.com'],
  ['false', null],
  [false, null],
  [undefined, null],
])('stores the email for email_verified %j as %j', async (claim, expected) => {
  const user = await server.signIn({
    email: 'a@example.com',
    email_verified: claim,
  });

  expect(user.email).toBe(expected);
});

it.each([
  ['a long', 'x'.repeat(100), 'x'.repeat(80)],
  ['a blank', ' ', null],
  ['an unstorable', 'a\0b', null],
])('signs in a user with %s name', async (_label, name, expected) => {
  const { body } = await postSession(await issueToken({ name }));

  expect(body.user.name).toBe(expected);
});

it('fills in a missing name on a later sign-in', async () => {
  const { subject } = await server.signIn({ name: undefined });

  const { body } = await postSession(
    await issueToken({ sub: subject, name: 'Amina' }),
  );

  expect(body.user.name).toBe('Amina');
});

it.each([
  ['another issuer', { iss: 'other' }],
  ['another audience', { aud: 'other' }],
  ['no audience', { aud: undefined }],
  ['a past expiry', { exp: 1 }],
  ['no expiry', { exp: undefined }],
  ['no subject', { sub: undefined }],
  ['NUL in its subject', { sub: 'a\0b' }],
])('refuses a token with %s', async (_label, claims) => {
  const response = await postSession(await issueToken(claims));

  expect(getOutcome(response)).toBe('401 invalid_identity_token');
});

it('refuses a token signed with an unknown key', async () => {
  const otherIssuer = await createIdentityIssuer(() => new Date());

  const response = await postSession(
    await otherIssuer.issueToken({ sub: 'a' }),
  );

  expect(getOutcome(response)).toBe('401 invalid_identity_token');
});

it('refuses a token whose payload was replaced', async () => {
  const [header, , signature] = (await issueToken()).split('.');
  const [, payload] = (await issueToken()).split('.');

  const response = await postSession(`${header}.${payload}.${signature}`);

  expect(getOutcome(response)).toBe('401 invalid_identity_token');
});

it('refuses an unsigned token', async () => {
  const token = new UnsecuredJWT(decodeJwt(await issueToken())).encode();

  expect(getOutcome(await postSession(token))).toBe(
    '401 invalid_identity_token',
  );
});

it.each([
  ['apple', undefined, undefined],
  ['apple', hashText('nonce'), 'other'],
  ['apple', hashText('nonce'), hashText('nonce')],
  ['google', hashText('nonce'), undefined],
  ['google', undefined, 'nonce'],
])(
  'refuses %s with nonce claim %j and nonce %j',
  async (provider, claim, nonce) => {
    const response = await postSession(await issueToken({ nonce: claim }), {
      provider,
      nonce,
    });

    expect(getOutcome(response)).toBe('401 invalid_identity_token');
  },
);

it('accepts one of two concurrent uses of a token', async () => {
  const token = await issueToken();

  const responses = await Promise.all([postSession(token), postSession(token)]);

  expect(responses.map(getOutcome).sort()).toEqual([
    '200',
    '401 invalid_identity_token',
  ]);
});

it('refuses a used token with another spelling of its signature', async () => {
  const token = await issueToken();
  await postSession(token).expect(200);

  expect(getOutcome(await postSession(`${token}==`))).toBe(
    '401 invalid_identity_token',
  );
});

it('refuses a provider that is not configured', async () => {
  const { api } = await startWithProviders({});

  const response = await postSession(await issueToken(), {}, api);

  expect(getOutcome(response)).toBe('400 provider_not_configured');
});

it.each([
  ['is unreachable', () => Promise.reject(new TypeError('fetch failed'))],
  ['returns 500', async () => new Response('', { status: 500 })],
  ['returns HTML', async () => new Response('<html>')],
])("returns 503 when the provider's key server %s", async (_label, fetch) => {
  const getKey = createRemoteJWKSet(new URL('https://keys.invalid'), {
    [customFetch]: fetch,
  });
  const { api } = await startWithProviders({
    google: { ...server.issuer.provider, getKey },
  });

  const response = await postSession(await issueToken(), {}, api);

  expect(getOutcome(response)).toBe('503 provider_unavailable');
});
