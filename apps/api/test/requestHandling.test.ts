import { gzipSync } from 'node:zlib';

import { afterAll, expect, it, vi } from 'vitest';

import { createLogger } from '../src/logger';
import { getOutcome } from './support/responses';
import { startTestServer } from './support/testServer';

let log = '';
const server = await startTestServer({
  logger: createLogger('info', { write: (line) => (log += line) }),
});
afterAll(server.stop);
const user = await server.signIn();

function postOrganisation(body: string) {
  return user.api.post('/organisations').type('json').send(body);
}

it.each([
  ['malformed JSON', '{"name":'],
  ['an empty body', ''],
  ['null', 'null'],
  ['an array', '[]'],
  ['deeply nested arrays', '['.repeat(20_000) + ']'.repeat(20_000)],
  ['a wrong type', '{"name":1}'],
  ['a blank name', '{"name":" "}'],
  ['a name of 81 characters', `{"name":"${'x'.repeat(81)}"}`],
  ['NUL', '{"name":"a\\u0000b"}'],
  ['a lone surrogate', '{"name":"a\\ud800"}'],
])('returns 400 for %s', async (_label, body) => {
  expect(getOutcome(await postOrganisation(body))).toBe('400 invalid_request');
});

it('names the invalid field', async () => {
  const { body } = await postOrganisation('{}');

  expect(body.error.message).toMatch(/^body\.name: /);
});

it.each([
  ['Content-Type', 'text/plain', '400 invalid_request'],
  [
    'Content-Type',
    'application/json; charset=latin1',
    '415 unsupported_media_type',
  ],
  ['Content-Encoding', 'gzip', '400 invalid_request'],
  ['Content-Encoding', 'unknown', '415 unsupported_media_type'],
])(
  'responds to a JSON body with %s: %s by %s',
  async (name, value, expected) => {
    const response = await postOrganisation('{"name":"a"}').set(name, value);

    expect(getOutcome(response)).toBe(expected);
  },
);

it('returns 413 for an oversized body', async () => {
  const response = await postOrganisation(' '.repeat(100_000));

  expect(getOutcome(response)).toBe('413 payload_too_large');
});

it('applies the size limit to the decompressed body', async () => {
  const response = await fetch(`${server.url}/auth/session`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
    body: gzipSync(' '.repeat(1_000_000)),
  });

  expect(response.status).toBe(413);
});

it('checks the token before the body', async () => {
  const response = await server.api
    .post('/organisations')
    .type('json')
    .send('{');

  expect(getOutcome(response)).toBe('401 unauthorized');
});

it.each([
  ['/receipts/%E0%A4%A', '400 invalid_request'],
  ['/receipts/%00', '400 invalid_request'],
  ['/memberships', '400 invalid_request'],
  ['/memberships?organisationId=%', '400 invalid_request'],
  ['/memberships?organisationId=a&organisationId=b', '400 invalid_request'],
  ['/unknown', '404 not_found'],
])('responds to GET %s with %s', async (path, expected) => {
  expect(getOutcome(await user.api.get(path))).toBe(expected);
});

it('forbids caching and content sniffing', async () => {
  const { headers } = await user.api.get('/me');

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

it('logs a request without its token, query or body', async () => {
  await user.api.post('/invites/preview?key=SECRET').send({ code: 'SECRET' });

  await vi.waitFor(() => expect(log).toContain('"path":"/invites/preview"'));
  expect(log).not.toContain(user.token);
  expect(log).not.toContain('SECRET');
});

it('keeps the values of a failed query out of the response and the log', async () => {
  await server.dataSource.query(
    "ALTER TABLE organisations ADD CONSTRAINT forced_failure CHECK (name <> 'SECRET')",
  );

  const response = await postOrganisation('{"name":"SECRET"}');

  expect(response.body.error).toEqual({
    code: 'internal_error',
    message: 'internal server error',
  });
  await vi.waitFor(() => expect(log).toContain('forced_failure'));
  expect(log).not.toContain('SECRET');
});
