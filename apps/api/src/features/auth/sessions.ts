import { randomBytes } from 'node:crypto';

import { MoreThan, type EntityManager } from 'typeorm';

import type { Dependencies } from '../../dependencies';
import { HttpError } from '../../http/httpError';
import { addDaysToInstant } from '../../time';
import { createAccountDeletedError } from '../accounts/users';
import { SessionEntity } from './entities/session.entity';
import { hashText } from './hashing';

const TOKEN_BYTE_COUNT = 32;
const SESSION_IDLE_DAYS = 90;

/** Returns the bearer token of a new session. Only its hash is stored. */
export async function createSession(
  manager: EntityManager,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await manager.insert(SessionEntity, {
    tokenHash: hashText(token),
    userId,
    expiresAt: addDaysToInstant(now, SESSION_IDLE_DAYS),
  });
  return token;
}

/** Returns the session of an Authorization header and extends it, at most once a day. */
export async function authenticateSession(
  { dataSource, getCurrentTime }: Dependencies,
  authorization = '',
): Promise<{ userId: string; tokenHash: string }> {
  const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  if (!token) {
    throw new HttpError('unauthorized', 'bearer token is missing');
  }
  const now = getCurrentTime();
  const tokenHash = hashText(token);
  const sessions = dataSource.getRepository(SessionEntity);
  const session = await sessions.findOneBy({
    tokenHash,
    expiresAt: MoreThan(now),
  });
  if (!session) {
    throw new HttpError('unauthorized', 'bearer token is unknown or expired');
  }
  if (session.userId === null) {
    throw createAccountDeletedError();
  }
  if (session.expiresAt < addDaysToInstant(now, SESSION_IDLE_DAYS - 1)) {
    await sessions.update(
      { tokenHash },
      { expiresAt: addDaysToInstant(now, SESSION_IDLE_DAYS) },
    );
  }
  return { userId: session.userId, tokenHash };
}

export async function deleteSession(
  manager: EntityManager,
  tokenHash: string,
): Promise<void> {
  await manager.delete(SessionEntity, { tokenHash });
}
