import cors from 'cors';
import express from 'express';

import { createApp } from '../src/app';
import { createDataSource, runMigrations } from '../src/database/dataSource';
import type { Dependencies } from '../src/dependencies';
import { CURSOR_HEADER } from '../src/features/sync/sync.routes';
import { createLogger } from '../src/logger';
import { apiRoutes } from '../src/routes';
import { runServer } from '../src/server';
import { seedDemoData } from './demoData/seedDemoData';
import { createIdentityIssuer } from './identityIssuer';
import { createIdentityTokenRoute } from './identityToken.routes';
import { config } from './preflight';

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
if (process.env.SKIP_DEMO_DATA !== 'true') {
  await seedDemoData(dependencies);
}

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
