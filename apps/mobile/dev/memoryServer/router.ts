import { MAX_PUSH_BYTE_COUNT } from '@forecount/domain';
import { ZodError } from 'zod';

import { assertRequest, HttpError } from './httpError';
import { accountRoutes } from './routes/accountRoutes';
import { inviteRoutes } from './routes/inviteRoutes';
import { membershipRoutes } from './routes/membershipRoutes';
import { organisationRoutes } from './routes/organisationRoutes';
import { receiptRoutes } from './routes/receiptRoutes';
import type { Routes } from './routes/route';
import { syncRoutes } from './routes/syncRoutes';
import type { ServerState } from './ServerState';

const PATH_ID_PATTERN = /[\da-f-]{36}$/;

export const routes: Routes = {
  ...accountRoutes,
  ...inviteRoutes,
  ...membershipRoutes,
  ...organisationRoutes,
  ...receiptRoutes,
  ...syncRoutes,
  'GET /health': () => ({ status: 'ok' }),
};

function createJsonResponse(body: unknown, status: number): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}

export function createErrorResponse({ body, status }: HttpError): Response {
  return createJsonResponse({ error: body }, status);
}

async function readJsonBody(request: Request): Promise<unknown> {
  if (!request.headers.get('Content-Type')?.startsWith('application/json')) {
    return undefined;
  }
  const text = await request.text();
  assertRequest(
    new TextEncoder().encode(text).length <= MAX_PUSH_BYTE_COUNT,
    413,
    'payload_too_large',
  );
  return text === '' ? undefined : JSON.parse(text);
}

async function runRoute(
  state: ServerState,
  request: Request,
): Promise<Response> {
  const { pathname, searchParams } = new URL(request.url);
  const handler =
    routes[`${request.method} ${pathname.replace(PATH_ID_PATTERN, '{id}')}`];
  assertRequest(handler, 404, 'not_found');
  const token =
    request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
  const result = await handler({
    state,
    request,
    token,
    pathId: PATH_ID_PATTERN.exec(pathname)?.[0] ?? '',
    query: Object.fromEntries(searchParams),
    body: await readJsonBody(request),
    requireUser: () => state.getUser(state.userIdsByToken.get(token)),
  });
  if (result === undefined) {
    return new Response(null, { status: 204 });
  }
  return result instanceof Response ? result : createJsonResponse(result, 200);
}

export async function handleRequest(
  state: ServerState,
  request: Request,
): Promise<Response> {
  try {
    return await runRoute(state, request);
  } catch (error) {
    if (error instanceof ZodError || error instanceof SyntaxError) {
      return createErrorResponse(new HttpError(400, 'invalid_request'));
    }
    if (error instanceof HttpError) {
      return createErrorResponse(error);
    }
    throw error;
  }
}
