import { canManageMember, type Membership } from '@forecount/domain';
import {
  In,
  IsNull,
  MoreThan,
  type EntityManager,
  type FindOptionsWhere,
} from 'typeorm';

import { UserEntity } from '../accounts/entities/user.entity';
import { InviteEntity } from './entities/invite.entity';

/** Returns the matching invites that are not used, revoked or expired, newest first. */
export function findOpenInvites(
  manager: EntityManager,
  filter: FindOptionsWhere<InviteEntity>,
  now: Date,
): Promise<InviteEntity[]> {
  return manager.find(InviteEntity, {
    where: {
      ...filter,
      usedBy: IsNull(),
      revokedAt: IsNull(),
      expiresAt: MoreThan(now),
    },
    order: { expiresAt: 'DESC' },
  });
}

/**
 * Revokes the invites that could undo a change to membership: those its user
 * may no longer issue and, after a removal, those addressed to that user.
 */
export async function revokeOutdatedInvites(
  manager: EntityManager,
  membership: Membership,
  now: Date,
): Promise<void> {
  const { organisationId, userId } = membership;
  const isRemoved = membership.status === 'removed';
  const { email } = await manager.findOneByOrFail(UserEntity, { id: userId });
  const invites = await findOpenInvites(manager, { organisationId }, now);
  const outdatedInvites = invites.filter((invite) =>
    invite.createdBy === userId
      ? isRemoved || !canManageMember(membership, invite)
      : isRemoved && email !== null && invite.email === email,
  );
  await manager.update(
    InviteEntity,
    { organisationId, id: In(outdatedInvites.map(({ id }) => id)) },
    { revokedAt: now },
  );
}
