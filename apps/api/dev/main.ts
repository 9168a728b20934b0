import cors from 'cors';
import express from 'express';

import { createApp } from '../src/app';
import { parseConfig } from '../src/config';
import { createDataSource, runMigrations } from '../src/database/dataSource';
import type { Dependencies } from '../src/dependencies';
import { CURSOR_HEADER } from '../src/features/sync/sync.routes';
import { createLogger } from '../src/logger';
import { apiRoutes } from '../src/routes';
import { runServer } from '../src/server';
import {
  describeDatabaseFailure,
  DEV_DATABASE_URL,
  ensureDatabaseExists,
} from './devDatabase';
import { createIdentityIssuer } from './identityIssuer';
import { createIdentityTokenRoute } from './identityToken.routes';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

if (process.env.NODE_ENV === 'production') {
  exitWithMessage(
    'The dev server lets anyone sign in, so it refuses NODE_ENV=production. Use "npm run build" and "npm start".',
  );
}

const config = parseConfig({
  ...process.env,
  DATABASE_URL: process.env.DATABASE_URL || DEV_DATABASE_URL,
  LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
});
await ensureDatabaseExists(config.DATABASE_URL).catch((error: unknown) =>
  exitWithMessage(describeDatabaseFailure(config.DATABASE_URL, error)),
);

const getCurrentTime = (): Date => new Date();
const issuer = await createIdentityIssuer(getCurrentTime);
const dependencies: Dependencies = {
  dataSource: createDataSource(config.DATABASE_URL, config.DATABASE_POOL_SIZE),
  logger: createLogger(config.LOG_LEVEL),
  identityProviders: { google: issuer.provider },
  trustedProxyCount: config.TRUST_PROXY,
  getCurrentTime,
};
await dependencies.dataSource.initialize();
await runMigrations(dependencies.dataSource);

const routes = [...apiRoutes, createIdentityTokenRoute(issuer)];
// The browser preview is served from another origin.
const app = express().use(
  cors({ exposedHeaders: [CURSOR_HEADER] }),
  createApp(dependencies, routes),
);
await runServer(app, config.PORT, dependencies, () => {
  console.log(
    `Forecount dev server: http://localhost:${config.PORT} (also reachable from the local network)`,
  );
});
