import { randomUUID } from 'node:crypto';

import { canManageMember } from '@forecount/domain';
import type { EntityManager } from 'typeorm';

import type { UserContext } from '../../http/defineRoute';
import { HttpError } from '../../http/httpError';
import { addDaysToInstant } from '../../time';
import {
  assertPermission,
  requireActiveMembership,
} from '../memberships/access';
import {
  assertCanManage,
  validateAssignment,
} from '../memberships/assignments';
import { runMemberTransaction } from '../memberships/memberTransaction';
import { InviteEntity } from './entities/invite.entity';
import { generateInviteCode } from './inviteCodes';
import type { Invite, NewInvite, OpenInvite } from './invites.schemas';
import { findOpenInvites } from './openInvites';

const INVITE_VALIDITY_DAYS = 7;

function serializeInvite(invite: InviteEntity): Invite {
  const { id, code, role, stationIds, email, createdBy } = invite;
  const expiresAt = invite.expiresAt.toISOString();
  return { id, code, role, stationIds, email, createdBy, expiresAt };
}

async function insertWithUniqueCode(
  manager: EntityManager,
  fields: Omit<InviteEntity, 'code'>,
): Promise<InviteEntity> {
  const invite = { ...fields, code: generateInviteCode() };
  const { raw: insertedRows } = await manager
    .createQueryBuilder()
    .insert()
    .into(InviteEntity)
    .values(invite)
    .orIgnore()
    .returning('id')
    .execute();
  return insertedRows.length > 0
    ? invite
    : insertWithUniqueCode(manager, fields);
}

export function createInvite(
  context: UserContext,
  { organisationId, email, ...assignment }: NewInvite,
): Promise<Invite> {
  return runMemberTransaction(
    context,
    organisationId,
    'manage_members',
    async ({ manager, reader }, member) => {
      const invite = await insertWithUniqueCode(manager, {
        ...(await validateAssignment(reader, member, assignment)),
        organisationId,
        id: randomUUID(),
        email: email || null,
        createdBy: context.userId,
        expiresAt: addDaysToInstant(
          context.getCurrentTime(),
          INVITE_VALIDITY_DAYS,
        ),
        usedBy: null,
        revokedAt: null,
      });
      return serializeInvite(invite);
    },
  );
}

export async function listInvites(
  { dataSource: { manager }, userId, getCurrentTime }: UserContext,
  organisationId: string,
): Promise<OpenInvite[]> {
  const member = await requireActiveMembership(manager, organisationId, userId);
  assertPermission(member, 'manage_members');
  const invites = await findOpenInvites(
    manager,
    { organisationId },
    getCurrentTime(),
  );
  return invites
    .filter((invite) => canManageMember(member, invite))
    .map((invite) => ({
      ...serializeInvite(invite),
      // Another author's code would let the user rejoin after a removal.
      code: invite.createdBy === userId ? invite.code : null,
    }));
}

export function revokeInvite(
  context: UserContext,
  organisationId: string,
  id: string,
): Promise<void> {
  return runMemberTransaction(
    context,
    organisationId,
    'manage_members',
    async ({ manager }, member) => {
      const key = { organisationId, id };
      const invite = await manager.findOneBy(InviteEntity, key);
      if (!invite) {
        throw new HttpError('invite_not_found', `invite ${id} does not exist`);
      }
      assertCanManage(member, invite);
      if (invite.usedBy !== null) {
        throw new HttpError('invite_used', `invite ${id} has been used`);
      }
      await manager.update(InviteEntity, key, {
        revokedAt: context.getCurrentTime(),
      });
    },
  );
}
