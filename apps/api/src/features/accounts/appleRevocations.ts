import type { Dependencies } from '../../dependencies';
import { PendingRevocationEntity } from './entities/pendingRevocation.entity';

/** A failure leaves the revocation pending, for the next clean-up to retry. */
export async function attemptRevocation(
  { dataSource, appleTokenClient, logger }: Dependencies,
  refreshToken: string,
): Promise<void> {
  if (!appleTokenClient) {
    return;
  }
  try {
    await appleTokenClient.revokeRefreshToken(refreshToken);
    await dataSource.manager.delete(PendingRevocationEntity, { refreshToken });
  } catch (error) {
    logger.warn({ err: error }, 'Apple token revocation failed');
  }
}

export async function retryPendingRevocations(
  dependencies: Dependencies,
): Promise<void> {
  const revocations = await dependencies.dataSource.manager.find(
    PendingRevocationEntity,
  );
  for (const { refreshToken } of revocations) {
    await attemptRevocation(dependencies, refreshToken);
  }
}
