import { randomUUID } from 'node:crypto';

import type { Membership, UserProfile } from '@forecount/domain';
import { Not, type EntityManager } from 'typeorm';

import type { UserContext } from '../../http/defineRoute';
import { revokeOutdatedInvites } from '../invites/openInvites';
import { recordEntities } from '../sync/entities';
import type { OrganisationTransaction } from '../sync/storage/organisationTransaction';
import type { Assignment } from './memberships.schemas';
import { createMetadata, reviseRecord } from './recordMetadata';

export async function isLastOwner(
  manager: EntityManager,
  membership: Membership,
): Promise<boolean> {
  if (membership.role !== 'owner' || membership.status !== 'active') {
    return false;
  }
  const hasOtherOwner = await manager.existsBy(recordEntities.membership, {
    organisationId: membership.organisationId,
    id: Not(membership.id),
    role: 'owner',
    status: 'active',
  });
  return !hasOtherOwner;
}

/** Creates or updates the signed-in user's profile in one organisation. */
export async function writeUserProfile(
  context: UserContext,
  { manager, writeRecords }: OrganisationTransaction,
  organisationId: string,
  fields: Pick<UserProfile, 'name' | 'deletedAt'>,
): Promise<void> {
  const storedProfile: UserProfile | null = await manager.findOneBy(
    recordEntities.userProfile,
    {
      organisationId,
      id: context.userId,
    },
  );
  const profile = storedProfile
    ? reviseRecord(context, storedProfile, fields)
    : { ...createMetadata(context, context.userId), ...fields };
  await writeRecords({ userProfile: [profile] });
}

/** Makes the signed-in user an active member. A former member's record is reused. */
export async function activateMembership(
  context: UserContext,
  { manager, writeRecords }: OrganisationTransaction,
  organisationId: string,
  { role, stationIds }: Assignment,
): Promise<Membership> {
  const key = { organisationId, userId: context.userId };
  const fields = {
    ...key,
    role,
    stationIds,
    teamId: null,
    status: 'active' as const,
  };
  const formerMembership = await manager.findOneBy(
    recordEntities.membership,
    key,
  );
  const membership = formerMembership
    ? reviseRecord(context, formerMembership, fields)
    : { ...createMetadata(context, randomUUID()), ...fields };
  await writeRecords({ membership: [membership] });
  return membership;
}

export async function writeMembershipChanges(
  context: UserContext,
  { manager, writeRecords }: OrganisationTransaction,
  storedMembership: Membership,
  changes: Partial<Membership>,
): Promise<Membership> {
  const membership = reviseRecord(context, storedMembership, changes);
  await writeRecords({ membership: [membership] });
  await revokeOutdatedInvites(manager, membership, context.getCurrentTime());
  return membership;
}
