import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';
import type { z } from 'zod';
import type { ZodOpenApiOperationObject } from 'zod-openapi';

import type { Dependencies } from '../dependencies';
import { authenticateSession } from '../features/auth/sessions';
import { HttpError } from './httpError';

const DEFAULT_MAX_BODY_BYTE_COUNT = 64 * 1024;
const MAX_REPORTED_ISSUE_COUNT = 5;

export interface PublicContext extends Dependencies {
  request: Request;
  response: Response;
}

/** The dependencies and the signed-in user; the first parameter of services. */
export interface UserContext extends Dependencies {
  userId: string;
}

export interface SessionContext extends PublicContext, UserContext {
  sessionTokenHash: string;
}

interface InputSchema<Input> extends z.ZodType<Input> {
  shape: { params?: z.ZodObject; query?: z.ZodObject; body?: z.ZodType };
}

interface RouteContract<Input = unknown, Output = unknown> {
  method: 'get' | 'post' | 'patch' | 'delete';
  /** In OpenAPI syntax: /memberships/{id}. */
  path: string;
  operationId: string;
  summary: string;
  /** An object schema with any of the keys params, query and body. */
  input: InputSchema<Input>;
  /** Types and documents the JSON response. Without it the status is 204. */
  output?: z.ZodType<Output>;
  maxBodyByteCount?: number;
  /** Replaces parts of the OpenAPI entry, for bodies that are not JSON. */
  openApi?: Partial<ZodOpenApiOperationObject>;
}

interface RouteDefinition<Input, Output, Context> extends RouteContract<
  Input,
  Output
> {
  handle: (input: Input, context: Context) => Promise<NoInfer<Output>>;
}

export interface Route extends RouteContract {
  isPublic: boolean;
  handleRequest: (context: PublicContext) => Promise<void>;
}

function parseInput<Input>(schema: z.ZodType<Input>, request: Request): Input {
  const { params, query, body } = request;
  const result = schema.safeParse({ params, query, body });
  if (result.success) {
    return result.data;
  }
  const causes = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new HttpError('invalid_request', causes.join('; '));
}

function createRequestHandler<Input, Output, Context extends PublicContext>(
  definition: RouteDefinition<Input, Output, Context>,
): (context: Context) => Promise<void> {
  const readJsonBody = promisify(
    express.json({
      limit: definition.maxBodyByteCount ?? DEFAULT_MAX_BODY_BYTE_COUNT,
    }),
  );
  return async (context) => {
    const { request, response } = context;
    if (definition.input.shape.body) {
      await readJsonBody(request, response);
    }
    const input = parseInput(definition.input, request);
    const output = await definition.handle(input, context);
    if (definition.output) {
      response.json(output);
    } else if (!response.headersSent) {
      response.status(204).end();
    }
  };
}

/** Defines a route that needs a bearer token, which is checked before the body is read. */
export function defineRoute<Input, Output = void>(
  definition: RouteDefinition<Input, Output, SessionContext>,
): Route {
  const handleSessionRequest = createRequestHandler(definition);
  return {
    ...definition,
    isPublic: false,
    async handleRequest(context) {
      const { userId, tokenHash } = await authenticateSession(
        context,
        context.request.headers.authorization,
      );
      await handleSessionRequest({
        ...context,
        userId,
        sessionTokenHash: tokenHash,
      });
    },
  };
}

export function definePublicRoute<Input, Output = void>(
  definition: RouteDefinition<Input, Output, PublicContext>,
): Route {
  return {
    ...definition,
    isPublic: true,
    handleRequest: createRequestHandler(definition),
  };
}
