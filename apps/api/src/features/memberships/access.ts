import {
  hasPermission,
  REMOVED_MEMBER_RETENTION_DAYS,
  type Membership,
  type Permission,
} from '@forecount/domain';
import type { EntityManager } from 'typeorm';

import { HttpError } from '../../http/httpError';
import { addDaysToInstant } from '../../time';
import { recordEntities } from '../sync/entities';
import { createAccessError } from '../sync/syncAccess';

/** A device that receives this error deletes its copy of the organisation. */
export function createRemovedError(): HttpError {
  return new HttpError('membership_removed', 'membership has been removed');
}

async function requireMembership(
  manager: EntityManager,
  organisationId: string,
  userId: string,
): Promise<Membership> {
  const membership = await manager.findOneBy(recordEntities.membership, {
    organisationId,
    userId,
  });
  if (!membership) {
    throw await createAccessError(manager, organisationId, undefined);
  }
  return membership;
}

export async function requireActiveMembership(
  manager: EntityManager,
  organisationId: string,
  userId: string,
): Promise<Membership> {
  const membership = await requireMembership(manager, organisationId, userId);
  if (membership.status !== 'active') {
    throw createRemovedError();
  }
  return membership;
}

/** Also returns a removed membership while its unsent work is still accepted. */
export async function requireRetainedMembership(
  manager: EntityManager,
  organisationId: string,
  userId: string,
  now: Date,
): Promise<Membership> {
  const membership = await requireMembership(manager, organisationId, userId);
  // A removed membership is not written again, so updatedAt is the removal time.
  const retainedUntil = addDaysToInstant(
    new Date(membership.updatedAt),
    REMOVED_MEMBER_RETENTION_DAYS,
  );
  if (membership.status !== 'active' && now > retainedUntil) {
    throw createRemovedError();
  }
  return membership;
}

export function assertPermission(
  member: Membership,
  permission: Permission,
): void {
  if (!hasPermission(member, permission)) {
    throw new HttpError(
      'forbidden',
      `role ${member.role} lacks permission ${permission}`,
    );
  }
}
