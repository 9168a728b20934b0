import { constants } from 'node:zlib';

import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies';
import type { Route } from './http/defineRoute';
import { handleError, handleUnknownRoute } from './http/errorHandler';
import { createRequestLogger } from './http/requestLogger';
import { apiRoutes } from './routes';

/** The fastest levels: pull pages are large and repetitive. */
const COMPRESSION_OPTIONS = {
  level: 1,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

export function createApp(
  dependencies: Dependencies,
  routes: Route[] = apiRoutes,
): Express {
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.set('etag', false);
  app.use(
    createRequestLogger(dependencies.logger),
    helmet({
      // The server sends no pages, so the policy allows nothing.
      contentSecurityPolicy: {
        useDefaults: false,
        directives: { defaultSrc: ["'none'"] },
      },
    }),
    compression(COMPRESSION_OPTIONS),
  );
  app.use((_request, response, next) => {
    // A copy in a device's HTTP cache would outlive a sign-out or a removal.
    response.set('Cache-Control', 'no-store');
    next();
  });
  for (const { method, path, handleRequest } of routes) {
    app[method](path.replace(/\{(\w+)\}/g, ':$1'), (request, response) =>
      handleRequest({ ...dependencies, request, response }),
    );
  }
  app.use(handleUnknownRoute, handleError);
  return app;
}
