import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';

import type { Route } from './defineRoute';
import { errorResponseSchema } from './httpError';

function describeSuccess({ output }: Route): ZodOpenApiResponsesObject {
  if (!output) {
    return { 204: { description: 'Success' } };
  }
  return {
    200: {
      description: 'Success',
      content: { 'application/json': { schema: output } },
    },
  };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const { params, query, body } = route.input.shape;
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: route.isPublic ? [] : [{ session: [] }],
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    requestBody: body && {
      required: true,
      content: { 'application/json': { schema: body } },
    },
    ...route.openApi,
    responses: {
      ...(route.openApi?.responses ?? describeSuccess(route)),
      default: {
        description: 'Failure',
        content: { 'application/json': { schema: errorResponseSchema } },
      },
    },
  };
}

export function createOpenApiDocument(
  routes: Route[],
): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    paths[route.path] = {
      ...paths[route.path],
      [route.method]: describeOperation(route),
    };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Forecount API', version: '1.0.0' },
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
    },
    paths,
  });
}
