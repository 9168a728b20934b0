import { LessThan } from 'typeorm';

import type { Dependencies } from '../../dependencies';
import { addDaysToInstant } from '../../time';
import { retryPendingRevocations } from '../accounts/appleRevocations';
import { PendingRevocationEntity } from '../accounts/entities/pendingRevocation.entity';
import { SessionEntity } from '../auth/entities/session.entity';
import { UsedIdentityTokenEntity } from '../auth/entities/usedIdentityToken.entity';
import { InviteEntity } from '../invites/entities/invite.entity';
import { RateLimitEntity } from '../rateLimits/entities/rateLimit.entity';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

/** For this long, an expired code is reported as expired instead of wrong. */
const EXPIRED_INVITE_RETENTION_DAYS = 30;

/** Idempotent, so every instance runs it without coordination. */
export async function runCleanup(dependencies: Dependencies): Promise<void> {
  const { manager } = dependencies.dataSource;
  const now = dependencies.getCurrentTime();
  await manager.delete(SessionEntity, { expiresAt: LessThan(now) });
  await manager.delete(UsedIdentityTokenEntity, { expiresAt: LessThan(now) });
  await manager.delete(PendingRevocationEntity, { expiresAt: LessThan(now) });
  await manager.delete(RateLimitEntity, { expire: LessThan(now.getTime()) });
  await manager.delete(InviteEntity, {
    expiresAt: LessThan(addDaysToInstant(now, -EXPIRED_INVITE_RETENTION_DAYS)),
  });
  await retryPendingRevocations(dependencies);
}

/** Runs the clean-up now and every hour. The result stops it and waits for a run in progress. */
export function scheduleCleanup(
  dependencies: Dependencies,
): () => Promise<void> {
  const startRun = (): Promise<void> =>
    runCleanup(dependencies).catch((error: unknown) => {
      dependencies.logger.error({ err: error }, 'clean-up failed');
    });
  let latestRun = startRun();
  const timer = setInterval(() => {
    latestRun = startRun();
  }, CLEANUP_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return latestRun;
  };
}
