import { createApiClient } from '@forecount/api-client';
import { SERVER_TIME } from '@forecount/domain/test/stationFixture';
import { afterAll } from 'vitest';

import { createLogger } from '../../../apps/api/src/logger';
import { startTestServer } from '../../../apps/api/test/support/testServer';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
export const YEAR_MS = 365 * DAY_MS;

export type Server = Awaited<ReturnType<typeof startServer>>;

export interface User {
  id: string;
  subject: string;
  token: string;
}

/** Runs the real server on a new database until the test file ends. Time moves only through time.now. */
export async function startServer() {
  const time = { now: SERVER_TIME.getTime() };
  const server = await startTestServer({
    logger: createLogger('silent'),
    getCurrentTime: () => new Date(time.now),
  });
  afterAll(server.stop);
  return {
    ...server,
    time,
    createClient: ({ token }: User) =>
      createApiClient({ baseUrl: server.url, fetch, getToken: () => token }),
  };
}
