import {
  canAccessStation,
  canReadMembership,
  type Membership,
  type RecordReader,
} from '@forecount/domain';
import { In } from 'typeorm';

import type { UserContext } from '../../http/defineRoute';
import { HttpError } from '../../http/httpError';
import { UserEntity } from '../accounts/entities/user.entity';
import { recordEntities } from '../sync/entities';
import { MemberSyncEntity } from '../sync/entities/memberSync.entity';
import type { OrganisationTransaction } from '../sync/storage/organisationTransaction';
import { requireActiveMembership } from './access';
import { assertCanManage, validateAssignment } from './assignments';
import type {
  Assignment,
  Member,
  MembershipChanges,
} from './memberships.schemas';
import { isLastOwner, writeMembershipChanges } from './membershipWrites';
import { runMemberTransaction } from './memberTransaction';

/** Returns the active members that the user may read, ordered by name. */
export async function listMembers(
  { dataSource: { manager }, userId }: UserContext,
  organisationId: string,
): Promise<Member[]> {
  const member = await requireActiveMembership(manager, organisationId, userId);
  const memberships: Membership[] = await manager.findBy(
    recordEntities.membership,
    {
      organisationId,
      status: 'active',
    },
  );
  const membershipsByUserId = new Map(
    memberships
      .filter((target) => canReadMembership(member, target))
      .map((target) => [target.userId, target]),
  );
  const users = await manager.find(UserEntity, {
    where: { id: In([...membershipsByUserId.keys()]) },
    order: { name: 'ASC', id: 'ASC' },
  });
  const syncs = await manager.findBy(MemberSyncEntity, { organisationId });
  const syncTimesByUserId = new Map(
    syncs.map((sync) => [sync.userId, sync.lastSyncedAt]),
  );
  return users.flatMap(({ id, name, email }) => {
    const membership = membershipsByUserId.get(id);
    const lastSyncAt = syncTimesByUserId.get(id) ?? null;
    return membership ? [{ ...membership, name, email, lastSyncAt }] : [];
  });
}

/** Searches only the user's organisations, so the ids of others are not revealed. */
async function requireOrganisationId(
  { dataSource: { manager }, userId }: UserContext,
  membershipId: string,
): Promise<string> {
  const ownMemberships = await manager.findBy(recordEntities.membership, {
    userId,
  });
  const membership = await manager.findOneBy(recordEntities.membership, {
    organisationId: In(
      ownMemberships.map(({ organisationId }) => organisationId),
    ),
    id: membershipId,
  });
  if (!membership) {
    throw new HttpError(
      'not_found',
      `membership ${membershipId} does not exist`,
    );
  }
  return membership.organisationId;
}

/** Runs callback on an active membership that the user may manage. */
async function manageMembership<Result>(
  context: UserContext,
  id: string,
  callback: (
    transaction: OrganisationTransaction,
    target: Membership,
    member: Membership,
  ) => Promise<Result>,
): Promise<Result> {
  const organisationId = await requireOrganisationId(context, id);
  return runMemberTransaction(
    context,
    organisationId,
    'manage_members',
    async (transaction, member) => {
      const target = await transaction.manager.findOneBy(
        recordEntities.membership,
        {
          organisationId,
          id,
          status: 'active',
        },
      );
      if (!target) {
        throw new HttpError('not_found', `membership ${id} is not active`);
      }
      assertCanManage(member, target);
      return callback(transaction, target, member);
    },
  );
}

async function isTeamAssignable(
  reader: RecordReader,
  teamId: string,
  assignment: Assignment,
): Promise<boolean> {
  const [team] = await reader.findRecords('team', {
    type: 'ids',
    ids: [teamId],
  });
  return (
    team?.deletedAt === null && canAccessStation(assignment, team.stationId)
  );
}

export function updateMembership(
  context: UserContext,
  id: string,
  changes: MembershipChanges,
): Promise<Membership> {
  return manageMembership(context, id, async (transaction, target, member) => {
    const { manager, reader } = transaction;
    const requested = { ...target, ...changes };
    if (requested.role !== 'owner' && (await isLastOwner(manager, target))) {
      throw new HttpError('last_owner', 'the last owner cannot be demoted');
    }
    const assignment = await validateAssignment(reader, member, requested);
    let { teamId } = requested;
    if (teamId && !(await isTeamAssignable(reader, teamId, assignment))) {
      if (teamId !== target.teamId) {
        throw new HttpError(
          'team_not_found',
          "teamId is not a team of the member's stations",
        );
      }
      // The member's current team was deleted, or is at a station that they lose.
      teamId = null;
    }
    return writeMembershipChanges(context, transaction, target, {
      ...assignment,
      teamId,
    });
  });
}

/** Keeps role and stationIds, which scope the member's unsent work. */
export function removeMembership(
  context: UserContext,
  id: string,
): Promise<void> {
  return manageMembership(context, id, async (transaction, target) => {
    if (await isLastOwner(transaction.manager, target)) {
      throw new HttpError('last_owner', 'the last owner cannot be removed');
    }
    await writeMembershipChanges(context, transaction, target, {
      status: 'removed',
    });
  });
}
