import type { Dependencies } from '../../dependencies';
import type { UserContext } from '../../http/defineRoute';
import { getAccount, renameUser } from '../accounts/accounts.service';
import { UserEntity } from '../accounts/entities/user.entity';
import { runUserTransaction, upsertUser } from '../accounts/users';
import type { Credentials, Session } from './auth.schemas';
import { redeemIdentityToken } from './identityTokens';
import { createSession } from './sessions';

/** The identity is already verified, so a failed exchange does not fail the sign-in. */
async function storeAppleRefreshToken(
  { dataSource, appleTokenClient, logger, userId }: UserContext,
  authorizationCode: string,
): Promise<void> {
  const appleRefreshToken = await appleTokenClient
    ?.exchangeAuthorizationCode(authorizationCode)
    .catch((error: unknown) => {
      logger.warn({ err: error }, 'Apple authorization code exchange failed');
      return null;
    });
  if (appleRefreshToken) {
    await dataSource.manager.update(
      UserEntity,
      { id: userId },
      { appleRefreshToken },
    );
  }
}

export async function signInUser(
  dependencies: Dependencies,
  credentials: Credentials,
): Promise<Session> {
  const identity = await redeemIdentityToken(dependencies, credentials);
  const user = await upsertUser(dependencies, identity);
  const context = { ...dependencies, userId: user.id };
  if (user.name === null && identity.name !== null) {
    await renameUser(context, identity.name);
  }
  if (credentials.provider === 'apple' && credentials.authorizationCode) {
    await storeAppleRefreshToken(context, credentials.authorizationCode);
  }
  const token = await runUserTransaction(context, (manager) =>
    createSession(manager, user.id, context.getCurrentTime()),
  );
  return { token, ...(await getAccount(context)) };
}
