import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { DataSource } from 'typeorm';

import { HttpError, type ErrorCode } from '../../http/httpError';
import { hashText } from '../auth/hashing';
import { RATE_LIMIT_TABLE } from './entities/rateLimit.entity';

export interface RateLimit {
  /** Names the limit and whom it counts, such as "sign-in:203.0.113.7". */
  key: string;
  maxAttemptCount: number;
  windowSeconds: number;
}

function createLimiter(
  dataSource: DataSource,
  limit: RateLimit,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: dataSource,
    storeType: 'typeorm',
    tableName: RATE_LIMIT_TABLE,
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: limit.maxAttemptCount,
    duration: limit.windowSeconds,
  });
}

/** Counts one attempt, and throws rate_limited when it exceeds limit. */
export async function countAttempt(
  dataSource: DataSource,
  limit: RateLimit,
): Promise<void> {
  try {
    await createLimiter(dataSource, limit).consume(hashText(limit.key));
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) {
      throw new HttpError(
        'rate_limited',
        `more than ${limit.maxAttemptCount} attempts in ${limit.windowSeconds} s`,
        { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) },
      );
    }
    throw rejection;
  }
}

/**
 * Limits the attempts that fail with failureCode. Each attempt is counted first
 * and refunded afterwards, so concurrent attempts cannot exceed limit.
 */
export async function limitFailures<Result>(
  dataSource: DataSource,
  limit: RateLimit,
  failureCode: ErrorCode,
  runAttempt: () => Promise<Result>,
): Promise<Result> {
  await countAttempt(dataSource, limit);
  let isCounted = false;
  try {
    return await runAttempt();
  } catch (error) {
    isCounted = error instanceof HttpError && error.code === failureCode;
    throw error;
  } finally {
    if (!isCounted) {
      await createLimiter(dataSource, limit).reward(hashText(limit.key));
    }
  }
}
