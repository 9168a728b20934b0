import { randomUUID } from 'node:crypto';

import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { afterAll, beforeEach, expect, it } from 'vitest';

import { parseConfig } from '../src/config';
import { createAppleTokenClient } from '../src/features/auth/appleTokenClient';
import { hashText } from '../src/features/auth/hashing';
import { runCleanup } from '../src/features/cleanup/cleanup';
import { createLogger } from '../src/logger';
import { startTestServer } from './support/testServer';

const TOKEN_URL = 'https://appleid.apple.com/auth/token';
const REVOKE_URL = 'https://appleid.apple.com/auth/revoke';

let appleRequests: Record<string, string>[];
let isAppleAvailable: boolean;
beforeEach(() => {
  appleRequests = [];
  isAppleAvailable = true;
});

/** Stands in for Apple's token and revoke endpoints. */
const fetchFromApple: typeof fetch = async (input, init) => {
  if (!isAppleAvailable) {
    return new Response('', { status: 503 });
  }
  const request = new Request(input, init);
  const fields = Object.fromEntries(new URLSearchParams(await request.text()));
  appleRequests.push({ url: request.url, ...fields });
  return request.url === TOKEN_URL
    ? Response.json({ refresh_token: 'refresh-token' })
    : new Response();
};

const keys = await generateKeyPair('ES256', { extractable: true });
const config = parseConfig({
  DATABASE_URL: 'postgres://unused',
  APPLE_BUNDLE_ID: 'com.example.app',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: (await exportPKCS8(keys.privateKey)).replaceAll(
    '\n',
    '\\n',
  ),
});
const server = await startTestServer({
  logger: createLogger('silent'),
  appleTokenClient: await createAppleTokenClient(config, fetchFromApple),
});
afterAll(server.stop);

async function signInWithApple() {
  return server.api.post('/auth/session').send({
    provider: 'apple',
    identityToken: await server.issuer.issueToken({
      sub: randomUUID(),
      nonce: hashText('nonce'),
    }),
    nonce: 'nonce',
    authorizationCode: 'authorization-code',
  });
}

function deleteAccount(token: string) {
  return server.api.delete('/me').auth(token, { type: 'bearer' }).expect(204);
}

it('exchanges the authorization code at sign-in', async () => {
  await signInWithApple();

  expect(appleRequests).toMatchObject([
    {
      url: TOKEN_URL,
      client_id: 'com.example.app',
      grant_type: 'authorization_code',
      code: 'authorization-code',
    },
  ]);
});

it("signs the client secret with the team's key", async () => {
  await signInWithApple();

  expect(
    await jwtVerify(appleRequests[0]!.client_secret!, keys.publicKey),
  ).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
    payload: {
      iss: 'TEAM',
      sub: 'com.example.app',
      aud: 'https://appleid.apple.com',
    },
  });
});

it('signs the user in when the exchange fails', async () => {
  isAppleAvailable = false;

  expect((await signInWithApple()).status).toBe(200);
});

it('revokes the refresh token when the account is deleted', async () => {
  const { body } = await signInWithApple();

  await deleteAccount(body.token);

  expect(appleRequests.at(-1)).toMatchObject({
    url: REVOKE_URL,
    client_id: 'com.example.app',
    token: 'refresh-token',
    token_type_hint: 'refresh_token',
  });
});

it('retries a failed revocation until it succeeds', async () => {
  const { body } = await signInWithApple();
  isAppleAvailable = false;
  await deleteAccount(body.token);
  isAppleAvailable = true;

  await runCleanup(server.dependencies);
  await runCleanup(server.dependencies);

  expect(appleRequests.map(({ url }) => url)).toEqual([TOKEN_URL, REVOKE_URL]);
});

it('refuses a malformed private key at start-up', async () => {
  await expect(
    createAppleTokenClient(
      { ...config, APPLE_PRIVATE_KEY: 'text' },
      fetchFromApple,
    ),
  ).rejects.toThrow('APPLE_PRIVATE_KEY');
});
