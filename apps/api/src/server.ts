import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';

import type { Dependencies } from './dependencies';
import { scheduleCleanup } from './features/cleanup/cleanup';

/** Above the 60 s for which common proxies reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops listening and waits for the requests in progress, up to SHUTDOWN_TIMEOUT_MS. */
async function closeServer(server: Server): Promise<void> {
  // close() leaves a keep-alive connection open when its request ends later.
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const deadlineTimer = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/** Serves app on every interface until SIGINT or SIGTERM, then shuts down gracefully. */
export async function runServer(
  app: RequestListener,
  port: number,
  dependencies: Dependencies,
  onListening: () => void,
): Promise<void> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(port), 'listening');
  const shutdownSignal = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  const stopCleanup = scheduleCleanup(dependencies);
  onListening();

  const signal = await shutdownSignal;
  dependencies.logger.info({ signal }, 'shutting down');
  await closeServer(server);
  await stopCleanup();
  await dependencies.dataSource.destroy();
}
