import { createApp } from './app';
import { parseConfig } from './config';
import { createDataSource, runMigrations } from './database/dataSource';
import type { Dependencies } from './dependencies';
import { createAppleTokenClient } from './features/auth/appleTokenClient';
import { createIdentityProviders } from './features/auth/identityProviders';
import { createLogger } from './logger';
import { runServer } from './server';

const config = parseConfig(process.env);
const dependencies: Dependencies = {
  dataSource: createDataSource(config.DATABASE_URL, config.DATABASE_POOL_SIZE),
  logger: createLogger(config.LOG_LEVEL),
  identityProviders: createIdentityProviders(config),
  appleTokenClient: await createAppleTokenClient(config, fetch),
  trustedProxyCount: config.TRUST_PROXY,
  getCurrentTime: () => new Date(),
};

await dependencies.dataSource.initialize();
await runMigrations(dependencies.dataSource);
await runServer(createApp(dependencies), config.PORT, dependencies, () => {
  const providers = Object.keys(dependencies.identityProviders);
  dependencies.logger.info({ port: config.PORT, providers }, 'listening');
  if (providers.length === 0) {
    dependencies.logger.warn(
      'nobody can sign in: set GOOGLE_CLIENT_IDS or the APPLE_ settings',
    );
  }
});
