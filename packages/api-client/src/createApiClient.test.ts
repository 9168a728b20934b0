import { afterEach, describe, expect, it, vi } from 'vitest';

import openApiDocument from '../../../apps/api/openapi.json';
import { createApiClient, type ApiClientOptions } from './createApiClient';
import { UnexpectedResponseError } from './errors';
import type { ApiClient } from './types';

const BASE_URL = 'https://api.invalid';
const key = { organisationId: 'organisation', id: 'record' };
const { organisationId, id } = key;

const calls: Record<keyof ApiClient, (client: ApiClient) => Promise<unknown>> =
  {
    createSession: (client) =>
      client.createSession({ provider: 'google', identityToken: 'token' }),
    deleteSession: (client) => client.deleteSession(),
    getAccount: (client) => client.getAccount(),
    updateAccount: (client) => client.updateAccount({ name: 'Amina' }),
    deleteAccount: (client) => client.deleteAccount(),
    createOrganisation: (client) => client.createOrganisation({ name: 'Rif' }),
    renameOrganisation: (client) =>
      client.renameOrganisation(id, { name: 'Rif' }),
    deleteOrganisation: (client) => client.deleteOrganisation(id),
    listMembers: (client) => client.listMembers(organisationId),
    updateMembership: (client) =>
      client.updateMembership(id, { role: 'clerk' }),
    removeMembership: (client) => client.removeMembership(id),
    createInvite: (client) =>
      client.createInvite({ organisationId, role: 'owner', stationIds: [] }),
    listInvites: (client) => client.listInvites(organisationId),
    revokeInvite: (client) => client.revokeInvite(key),
    previewInvite: (client) => client.previewInvite('ACDEFG'),
    acceptInvite: (client) => client.acceptInvite('ACDEFG'),
    pushOps: (client) =>
      client.pushOps({
        organisationId,
        sentAt: '2027-01-09T18:42:00Z',
        ops: [],
      }),
    pullChanges: (client) =>
      client.pullChanges({ organisationId, since: null }),
    uploadReceipt: (client) =>
      client.uploadReceipt({
        ...key,
        stationId: 'station',
        file: new Blob(['image']),
      }),
    downloadReceipt: (client) => client.downloadReceipt(key),
  };

function createClient(
  respond: ApiClientOptions['fetch'],
  getToken: ApiClientOptions['getToken'] = () => null,
) {
  const fetch = vi.fn(respond);
  return {
    client: createApiClient({ baseUrl: BASE_URL, fetch, getToken }),
    getLastRequest: () => fetch.mock.lastCall![0],
  };
}

afterEach(() => {
  vi.useRealTimers();
});

describe.each(Object.entries(calls))('%s', (operationId, sendRequest) => {
  it('calls the route with its operation id', async () => {
    const { client, getLastRequest } = createClient(() =>
      Promise.reject(new Error()),
    );

    await sendRequest(client).catch(() => undefined);

    const { url, method } = getLastRequest();
    const path = new URL(url).pathname.replace(id, '{id}');
    expect(openApiDocument.paths).toHaveProperty(
      [path, method.toLowerCase(), 'operationId'],
      operationId,
    );
  });

  it.each([
    [200, '<html>Sign in to Wi-Fi</html>'],
    [200, '{"status":"login required"}'],
    [200, 'null'],
    [200, ''],
    [403, '<html>Forbidden</html>'],
    [401, '{"error":"unauthorized"}'],
    [400, '{"error":{"code":"BadRequest","message":"from a gateway"}}'],
    [502, 'null'],
  ])('does not mistake %d %j for the server', async (status, body) => {
    const { client } = createClient(async () => new Response(body, { status }));

    await expect(sendRequest(client)).rejects.toEqual(
      new UnexpectedResponseError(status),
    );
  });
});

it.each([
  ['token', 'Bearer token'],
  [null, null],
])('sends the token %j as the header %j', async (token, expected) => {
  const { client, getLastRequest } = createClient(
    async () => new Response(null, { status: 204 }),
    async () => token,
  );

  await client.deleteSession();

  expect(getLastRequest().headers.get('Authorization')).toBe(expected);
});

it("rejects with the server's status, code and details", async () => {
  const error = {
    code: 'rate_limited',
    message: 'too many',
    retryAfterSeconds: 60,
  };
  const { client } = createClient(async () =>
    Response.json({ error }, { status: 429 }),
  );

  await expect(client.getAccount()).rejects.toMatchObject({
    name: 'ApiError',
    status: 429,
    ...error,
  });
});

it.each([
  ['before the response', () => Promise.reject(new TypeError('failed'))],
  [
    'within the body',
    async () =>
      new Response(
        new ReadableStream({
          pull: (stream) => stream.error(new TypeError('terminated')),
        }),
      ),
  ],
])('reports a connection that fails %s', async (_label, respond) => {
  await expect(createClient(respond).client.getAccount()).rejects.toMatchObject(
    { name: 'NetworkError', reason: 'unreachable' },
  );
});

it.each([
  ['before the response', () => new Promise<Response>(() => undefined)],
  ['within the body', async () => new Response(new ReadableStream())],
])('aborts a request that stalls %s', async (_label, respond) => {
  vi.useFakeTimers();
  const { client, getLastRequest } = createClient(respond);

  const failure = client.getAccount().catch((error: unknown) => error);
  await vi.advanceTimersByTimeAsync(15_000);

  expect(await failure).toMatchObject({
    name: 'NetworkError',
    reason: 'timeout',
  });
  expect(getLastRequest().signal.aborted).toBe(true);
});

it('omits since from the first pull', async () => {
  const page = { changes: {}, cursor: 'cursor', hasMore: false };
  const { client, getLastRequest } = createClient(async () =>
    Response.json(page),
  );

  expect(await calls.pullChanges(client)).toEqual(page);
  expect(getLastRequest().url).toBe(
    `${BASE_URL}/sync/pull?organisationId=${organisationId}`,
  );
});

it('reports the cursor header of a pull', async () => {
  const page = { changes: {}, cursor: 'next', hasMore: true };
  const { client } = createClient(async () =>
    Response.json(page, { headers: { 'Sync-Cursor': 'next' } }),
  );
  const onNextCursor = vi.fn();

  await client.pullChanges({ organisationId, onNextCursor });

  expect(onNextCursor).toHaveBeenCalledExactlyOnceWith('next');
});

it('uploads a photo as the multipart part named file', async () => {
  const { client, getLastRequest } = createClient(async () =>
    Response.json({ photoId: id }),
  );

  await calls.uploadReceipt(client);

  const formData = await getLastRequest().formData();
  expect(await (formData.get('file') as Blob).text()).toBe('image');
});

it('downloads the bytes of a photo', async () => {
  const bytes = new Uint8Array([0xff, 0xd8, 0xff]);
  const { client } = createClient(
    async () =>
      new Response(bytes, { headers: { 'Content-Type': 'image/jpeg' } }),
  );

  expect(await client.downloadReceipt(key)).toEqual(bytes);
});
