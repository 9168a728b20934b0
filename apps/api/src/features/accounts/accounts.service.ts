import { sortByKey, type Membership } from '@forecount/domain';
import type { EntityManager } from 'typeorm';

import type { UserContext } from '../../http/defineRoute';
import { HttpError } from '../../http/httpError';
import { addDaysToInstant } from '../../time';
import { InviteEntity } from '../invites/entities/invite.entity';
import { describeInvite } from '../invites/inviteAcceptance';
import type { InvitePreview } from '../invites/invites.schemas';
import { findOpenInvites } from '../invites/openInvites';
import type { AccountMembership } from '../memberships/memberships.schemas';
import {
  isLastOwner,
  writeMembershipChanges,
  writeUserProfile,
} from '../memberships/membershipWrites';
import { getOrganisation } from '../organisations/organisations.service';
import { recordEntities } from '../sync/entities';
import { MemberSyncEntity } from '../sync/entities/memberSync.entity';
import {
  runOrganisationTransaction,
  type OrganisationTransaction,
} from '../sync/storage/organisationTransaction';
import type { Account } from './accounts.schemas';
import { attemptRevocation } from './appleRevocations';
import { PendingRevocationEntity } from './entities/pendingRevocation.entity';
import { UserEntity } from './entities/user.entity';
import { getIdentityKey, requireUser, runUserTransaction } from './users';

const REVOCATION_RETRY_DAYS = 30;

/** Bounds the work of a sign-in, because anyone can address invites to an email. */
const MAX_PENDING_INVITE_COUNT = 20;

async function listActiveMemberships(
  manager: EntityManager,
  userId: string,
): Promise<AccountMembership[]> {
  const records: Membership[] = await manager.findBy(
    recordEntities.membership,
    {
      userId,
      status: 'active',
    },
  );
  const memberships: AccountMembership[] = [];
  for (const record of records) {
    const { name } = await getOrganisation(manager, record.organisationId);
    memberships.push({ ...record, organisationName: name });
  }
  return sortByKey(memberships, ({ organisationName }) => organisationName);
}

export function getAccount({
  dataSource,
  userId,
  getCurrentTime,
}: UserContext): Promise<Account> {
  return dataSource.transaction('REPEATABLE READ', async (manager) => {
    const user = await requireUser(manager, userId);
    const { id, name, email } = user;
    const memberships = await listActiveMemberships(manager, userId);
    const joinedIds = new Set(
      memberships.map(({ organisationId }) => organisationId),
    );
    const invites = email
      ? await findOpenInvites(manager, { email }, getCurrentTime())
      : [];
    const acceptableInvites = invites
      .filter(({ organisationId }) => !joinedIds.has(organisationId))
      .slice(0, MAX_PENDING_INVITE_COUNT);
    const pendingInvites: InvitePreview[] = [];
    for (const invite of acceptableInvites) {
      pendingInvites.push(await describeInvite(manager, invite));
    }
    return {
      user: { id, identityKey: getIdentityKey(user), name, email },
      memberships,
      pendingInvites,
    };
  });
}

/** Runs callback under the lock of each organisation that the user is or was a member of. */
async function visitMemberships(
  manager: EntityManager,
  userId: string,
  callback: (
    transaction: OrganisationTransaction,
    membership: Membership,
  ) => Promise<void>,
): Promise<void> {
  const memberships = await manager.find(recordEntities.membership, {
    where: { userId },
    // One lock order for all users prevents deadlocks.
    order: { organisationId: 'ASC' },
  });
  for (const { organisationId } of memberships) {
    await runOrganisationTransaction(
      manager,
      organisationId,
      async (transaction) => {
        const membership = await manager.findOneBy(recordEntities.membership, {
          organisationId,
          userId,
        });
        if (membership) {
          await callback(transaction, membership);
        }
      },
    );
  }
}

export function renameUser(context: UserContext, name: string): Promise<void> {
  return runUserTransaction(context, async (manager, { id }) => {
    await manager.update(UserEntity, { id }, { name });
    await visitMemberships(manager, id, (transaction, { organisationId }) =>
      writeUserProfile(context, transaction, organisationId, {
        name,
        deletedAt: null,
      }),
    );
  });
}

async function leaveOrganisations(
  context: UserContext,
  manager: EntityManager,
): Promise<void> {
  const solelyOwned: { id: string; name: string }[] = [];
  await visitMemberships(
    manager,
    context.userId,
    async (transaction, membership) => {
      const { organisationId } = membership;
      if (await isLastOwner(manager, membership)) {
        const { id, name } = await getOrganisation(manager, organisationId);
        solelyOwned.push({ id, name });
        return;
      }
      if (membership.status === 'active') {
        await writeMembershipChanges(context, transaction, membership, {
          status: 'removed',
        });
      }
      await writeUserProfile(context, transaction, organisationId, {
        name: null,
        deletedAt: context.getCurrentTime().toISOString(),
      });
    },
  );
  if (solelyOwned.length > 0) {
    throw new HttpError(
      'sole_owner',
      'user is the only owner of the listed organisations',
      {
        organisations: solelyOwned,
      },
    );
  }
}

/** Deletes the identity, which unlinks its sessions. Business records stay. */
export async function deleteAccount(context: UserContext): Promise<void> {
  const { appleRefreshToken } = await runUserTransaction(
    context,
    async (manager, user) => {
      await leaveOrganisations(context, manager);
      await manager.delete(MemberSyncEntity, { userId: user.id });
      if (user.email) {
        await manager.update(
          InviteEntity,
          { email: user.email },
          { email: null },
        );
      }
      if (user.appleRefreshToken) {
        await manager.save(PendingRevocationEntity, {
          refreshToken: user.appleRefreshToken,
          expiresAt: addDaysToInstant(
            context.getCurrentTime(),
            REVOCATION_RETRY_DAYS,
          ),
        });
      }
      await manager.delete(UserEntity, { id: user.id });
      return user;
    },
  );
  if (appleRefreshToken) {
    await attemptRevocation(context, appleRefreshToken);
  }
}
