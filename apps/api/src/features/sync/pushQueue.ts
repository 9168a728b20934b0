import pLimit, { type LimitFunction } from 'p-limit';
import type { DataSource } from 'typeorm';

import { HttpError } from '../../http/httpError';

/** The default of pg. */
const DEFAULT_POOL_SIZE = 10;
/** The other connections stay free for sessions, pulls and health checks. */
const PUSH_POOL_FRACTION = 0.8;
export const MAX_WAITING_PUSH_COUNT = 1000;
const RETRY_AFTER_SECONDS = 30;

const queuesByDataSource = new WeakMap<DataSource, LimitFunction>();

function createQueue({ options }: DataSource): LimitFunction {
  const poolSize = options.poolSize ?? DEFAULT_POOL_SIZE;
  return pLimit(Math.floor(poolSize * PUSH_POOL_FRACTION));
}

/**
 * Stations close at the same hour. Such a burst waits here, because in the
 * pool's own queue it would time out and delay every other request.
 */
export async function queuePush<Result>(
  dataSource: DataSource,
  runPush: () => Promise<Result>,
): Promise<Result> {
  const queue = queuesByDataSource.get(dataSource) ?? createQueue(dataSource);
  queuesByDataSource.set(dataSource, queue);
  if (queue.pendingCount >= MAX_WAITING_PUSH_COUNT) {
    throw new HttpError(
      'rate_limited',
      `${MAX_WAITING_PUSH_COUNT} pushes are waiting`,
      { retryAfterSeconds: RETRY_AFTER_SECONDS },
    );
  }
  return queue(runPush);
}
