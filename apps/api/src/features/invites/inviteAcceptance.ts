import type { Membership } from '@forecount/domain';
import { In, type EntityManager } from 'typeorm';

import type { UserContext } from '../../http/defineRoute';
import { HttpError } from '../../http/httpError';
import { runUserTransaction } from '../accounts/users';
import type { AccountMembership } from '../memberships/memberships.schemas';
import {
  activateMembership,
  writeUserProfile,
} from '../memberships/membershipWrites';
import { getOrganisation } from '../organisations/organisations.service';
import { recordEntities } from '../sync/entities';
import { runOrganisationTransaction } from '../sync/storage/organisationTransaction';
import { InviteEntity } from './entities/invite.entity';
import type { InvitePreview } from './invites.schemas';

async function requireInvite(
  manager: EntityManager,
  code: string,
): Promise<InviteEntity> {
  const invite = await manager.findOneBy(InviteEntity, { code });
  if (!invite) {
    throw new HttpError('invite_not_found', 'no invite has this code');
  }
  return invite;
}

function findActiveMembership(
  manager: EntityManager,
  organisationId: string,
  userId: string,
): Promise<Membership | null> {
  return manager.findOneBy(recordEntities.membership, {
    organisationId,
    userId,
    status: 'active',
  });
}

function assertAcceptable(
  invite: InviteEntity,
  activeMembership: Membership | null,
  now: Date,
): void {
  if (invite.usedBy !== null) {
    throw new HttpError('invite_used', 'invite has been used');
  }
  if (invite.revokedAt !== null) {
    throw new HttpError('invite_revoked', 'invite has been revoked');
  }
  if (invite.expiresAt <= now) {
    throw new HttpError('invite_expired', 'invite has expired');
  }
  if (activeMembership) {
    throw new HttpError('already_member', 'user is already a member');
  }
}

export async function describeInvite(
  manager: EntityManager,
  invite: InviteEntity,
): Promise<InvitePreview> {
  const { organisationId } = invite;
  const organisation = await getOrganisation(manager, organisationId);
  const stations = await manager.find(recordEntities.station, {
    where: { organisationId, id: In(invite.stationIds) },
    order: { name: 'ASC' },
  });
  return {
    code: invite.code,
    organisation: { id: organisationId, name: organisation.name },
    stations: stations.map(({ id, name }) => ({ id, name })),
    role: invite.role,
    expiresAt: invite.expiresAt.toISOString(),
  };
}

export function previewInvite(
  { dataSource, userId, getCurrentTime }: UserContext,
  code: string,
): Promise<InvitePreview> {
  return dataSource.transaction('REPEATABLE READ', async (manager) => {
    const invite = await requireInvite(manager, code);
    const membership = await findActiveMembership(
      manager,
      invite.organisationId,
      userId,
    );
    assertAcceptable(invite, membership, getCurrentTime());
    return describeInvite(manager, invite);
  });
}

/** Safe to repeat: a user whose response was lost receives the same membership. */
export function acceptInvite(
  context: UserContext,
  code: string,
): Promise<AccountMembership> {
  return runUserTransaction(context, async (manager, user) => {
    const { organisationId } = await requireInvite(manager, code);
    return runOrganisationTransaction(
      manager,
      organisationId,
      async (transaction) => {
        // Read again under the lock, which orders concurrent uses of the code.
        const invite = await requireInvite(manager, code);
        let membership = await findActiveMembership(
          manager,
          organisationId,
          user.id,
        );
        if (!membership || invite.usedBy !== user.id) {
          assertAcceptable(invite, membership, context.getCurrentTime());
          await manager.update(InviteEntity, { code }, { usedBy: user.id });
          await writeUserProfile(context, transaction, organisationId, {
            name: user.name,
            deletedAt: null,
          });
          membership = await activateMembership(
            context,
            transaction,
            organisationId,
            invite,
          );
        }
        const { name } = await getOrganisation(manager, organisationId);
        return { ...membership, organisationName: name };
      },
    );
  });
}
