import { randomUUID } from 'node:crypto';

import type { EntityManager, FindOneOptions } from 'typeorm';

import type { Dependencies } from '../../dependencies';
import type { UserContext } from '../../http/defineRoute';
import { HttpError } from '../../http/httpError';
import { hashText } from '../auth/hashing';
import { UserEntity } from './entities/user.entity';

export type Identity = Pick<
  UserEntity,
  'provider' | 'subject' | 'name' | 'email'
>;

/** Creates the user or refreshes their email. A returning user keeps their name. */
export async function upsertUser(
  { dataSource, getCurrentTime }: Dependencies,
  { provider, subject, name, email }: Identity,
): Promise<UserEntity> {
  const users = dataSource.getRepository(UserEntity);
  await users
    .createQueryBuilder()
    .insert()
    .values({
      id: randomUUID(),
      provider,
      subject,
      name,
      email,
      createdAt: getCurrentTime(),
    })
    .orUpdate(['email'], ['provider', 'subject'])
    .execute();
  return users.findOneByOrFail({ provider, subject });
}

/** Derived and never stored, so it survives a restore and links no record to a deleted account. */
export function getIdentityKey({ provider, subject }: Identity): string {
  return hashText(`${provider}:${subject}`);
}

/** A device that receives this error deletes all data of its user. */
export function createAccountDeletedError(): HttpError {
  return new HttpError('account_deleted', 'account has been deleted');
}

export async function requireUser(
  manager: EntityManager,
  id: string,
  lock?: FindOneOptions['lock'],
): Promise<UserEntity> {
  const user = await manager.findOne(UserEntity, { where: { id }, lock });
  if (!user) {
    throw createAccountDeletedError();
  }
  return user;
}

/**
 * Locks the user, so that joining, renaming and deleting do not interleave.
 * This lock is always taken before an organisation's.
 */
export function runUserTransaction<Result>(
  { dataSource, userId }: UserContext,
  callback: (manager: EntityManager, user: UserEntity) => Promise<Result>,
): Promise<Result> {
  return dataSource.transaction(async (manager) => {
    const user = await requireUser(manager, userId, {
      mode: 'pessimistic_write',
    });
    return callback(manager, user);
  });
}
