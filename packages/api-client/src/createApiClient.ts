import createClient, { type Middleware } from 'openapi-fetch';

import type { paths } from './schema.generated';
import { requestJpeg, requestJson, requestNoContent } from './transport';
import type { ApiClient, PullRequest } from './types';

/** Long enough for a full sync page or a photo on a slow mobile connection. */
const TRANSFER_TIMEOUT_MS = 120_000;

export interface ApiClientOptions {
  baseUrl: string;
  fetch: (request: Request) => Promise<Response>;
  /** Returns the session token, or null when nobody is signed in. */
  getToken: () => string | null | Promise<string | null>;
}

function createAuthMiddleware(
  getToken: ApiClientOptions['getToken'],
): Middleware {
  return {
    async onRequest({ request }) {
      const token = await getToken();
      if (token) {
        request.headers.set('Authorization', `Bearer ${token}`);
      }
    },
  };
}

function createCursorMiddleware(
  onNextCursor: PullRequest['onNextCursor'],
): Middleware {
  return {
    onResponse({ response }) {
      const cursor = response.headers.get('Sync-Cursor');
      if (cursor) {
        onNextCursor?.(cursor);
      }
    },
  };
}

function serializeUpload({ file }: { file: Blob }): FormData {
  const formData = new FormData();
  formData.append('file', file);
  return formData;
}

export function createApiClient({
  baseUrl,
  fetch,
  getToken,
}: ApiClientOptions): ApiClient {
  const http = createClient<paths>({ baseUrl, fetch });
  http.use(createAuthMiddleware(getToken));

  return {
    createSession: (body) =>
      requestJson((signal) => http.POST('/auth/session', { body, signal }), {
        token: 'string',
        user: 'object',
        memberships: 'array',
      }),
    deleteSession: () =>
      requestNoContent((signal) => http.DELETE('/auth/session', { signal })),

    getAccount: () =>
      requestJson((signal) => http.GET('/me', { signal }), {
        user: 'object',
        memberships: 'array',
      }),
    updateAccount: (body) =>
      requestJson((signal) => http.PATCH('/me', { body, signal }), {
        user: 'object',
        memberships: 'array',
      }),
    deleteAccount: () =>
      requestNoContent((signal) => http.DELETE('/me', { signal })),

    createOrganisation: (body) =>
      requestJson((signal) => http.POST('/organisations', { body, signal }), {
        organisation: 'object',
        membership: 'object',
      }),
    renameOrganisation: (id, body) =>
      requestJson(
        (signal) =>
          http.PATCH('/organisations/{id}', {
            params: { path: { id } },
            body,
            signal,
          }),
        { organisation: 'object' },
      ),
    deleteOrganisation: (id) =>
      requestNoContent(
        (signal) =>
          http.DELETE('/organisations/{id}', {
            params: { path: { id } },
            signal,
          }),
        TRANSFER_TIMEOUT_MS,
      ),

    async listMembers(organisationId) {
      const params = { query: { organisationId } };
      const { members } = await requestJson(
        (signal) => http.GET('/memberships', { params, signal }),
        { members: 'array' },
      );
      return members;
    },
    updateMembership: (id, body) =>
      requestJson(
        (signal) =>
          http.PATCH('/memberships/{id}', {
            params: { path: { id } },
            body,
            signal,
          }),
        { membership: 'object' },
      ),
    removeMembership: (id) =>
      requestNoContent((signal) =>
        http.DELETE('/memberships/{id}', { params: { path: { id } }, signal }),
      ),

    createInvite: (body) =>
      requestJson((signal) => http.POST('/invites', { body, signal }), {
        code: 'string',
        expiresAt: 'string',
      }),
    async listInvites(organisationId) {
      const params = { query: { organisationId } };
      const { invites } = await requestJson(
        (signal) => http.GET('/invites', { params, signal }),
        { invites: 'array' },
      );
      return invites;
    },
    revokeInvite({ organisationId, id }) {
      const params = { path: { id }, query: { organisationId } };
      return requestNoContent((signal) =>
        http.DELETE('/invites/{id}', { params, signal }),
      );
    },
    previewInvite: (code) =>
      requestJson(
        (signal) => http.POST('/invites/preview', { body: { code }, signal }),
        { organisation: 'object', stations: 'array' },
      ),
    acceptInvite: (code) =>
      requestJson(
        (signal) => http.POST('/invites/accept', { body: { code }, signal }),
        { membership: 'object' },
      ),

    pushOps({ organisationId, sentAt, ops }) {
      const params = { query: { organisationId, sentAt } };
      return requestJson(
        (signal) => http.POST('/sync/push', { params, body: ops, signal }),
        { results: 'array' },
        TRANSFER_TIMEOUT_MS,
      );
    },
    pullChanges({ organisationId, since, onNextCursor }) {
      const params = { query: { organisationId, since: since ?? undefined } };
      const middleware = [createCursorMiddleware(onNextCursor)];
      return requestJson(
        (signal) => http.GET('/sync/pull', { params, middleware, signal }),
        { changes: 'object', cursor: 'string', hasMore: 'boolean' },
        TRANSFER_TIMEOUT_MS,
      );
    },

    async uploadReceipt({ organisationId, stationId, id, file }) {
      await requestJson(
        (signal) =>
          http.POST('/receipts', {
            params: { query: { organisationId, stationId, id } },
            body: { file },
            bodySerializer: serializeUpload,
            signal,
          }),
        { photoId: 'string' },
        TRANSFER_TIMEOUT_MS,
      );
    },
    downloadReceipt: ({ organisationId, id }) =>
      requestJpeg(
        (signal) =>
          http.GET('/receipts/{id}', {
            params: { path: { id }, query: { organisationId } },
            parseAs: 'arrayBuffer',
            signal,
          }),
        TRANSFER_TIMEOUT_MS,
      ),
  };
}
