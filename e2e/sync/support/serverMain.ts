// Entry point of a server process that a test can kill. It reports its address to the parent.
import { createApp } from '../../../apps/api/src/app';
import { createDataSource } from '../../../apps/api/src/database/dataSource';
import { createLogger } from '../../../apps/api/src/logger';

const httpServer = createApp({
  dataSource: await createDataSource(process.env.DATABASE_URL!).initialize(),
  logger: createLogger('silent'),
  identityProviders: {},
  trustedProxyCount: 0,
  getCurrentTime: () => new Date(Number(process.env.SERVER_TIME_MS)),
}).listen(0, '127.0.0.1', () => process.send!(httpServer.address()));
