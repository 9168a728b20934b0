import { randomUUID } from 'node:crypto';

import { organisationSchema, type Organisation } from '@forecount/domain';
import type { EntityManager } from 'typeorm';

import type { UserContext } from '../../http/defineRoute';
import { runUserTransaction } from '../accounts/users';
import type { AccountMembership } from '../memberships/memberships.schemas';
import {
  activateMembership,
  writeUserProfile,
} from '../memberships/membershipWrites';
import { runMemberTransaction } from '../memberships/memberTransaction';
import { createMetadata, reviseRecord } from '../memberships/recordMetadata';
import { recordEntities } from '../sync/entities';
import {
  deleteOrganisationData,
  runOrganisationTransaction,
} from '../sync/storage/organisationTransaction';

export async function getOrganisation(
  manager: EntityManager,
  organisationId: string,
): Promise<Organisation> {
  const row = await manager.findOneByOrFail(recordEntities.organisation, {
    organisationId,
  });
  return organisationSchema.parse(row);
}

export function createOrganisation(
  context: UserContext,
  { name }: { name: string },
): Promise<{ organisation: Organisation; membership: AccountMembership }> {
  const id = randomUUID();
  const metadata = createMetadata(context, id);
  const organisation = { ...metadata, name, createdAt: metadata.updatedAt };
  return runUserTransaction(context, (manager, user) =>
    runOrganisationTransaction(manager, id, async (transaction) => {
      await transaction.writeRecords({ organisation: [organisation] });
      await writeUserProfile(context, transaction, id, {
        name: user.name,
        deletedAt: null,
      });
      const membership = await activateMembership(context, transaction, id, {
        role: 'owner',
        stationIds: [],
      });
      return {
        organisation,
        membership: { ...membership, organisationName: name },
      };
    }),
  );
}

export function renameOrganisation(
  context: UserContext,
  id: string,
  name: string,
): Promise<Organisation> {
  return runMemberTransaction(
    context,
    id,
    'manage_stations',
    async ({ manager, writeRecords }) => {
      const organisation = reviseRecord(
        context,
        await getOrganisation(manager, id),
        { name },
      );
      await writeRecords({ organisation: [organisation] });
      return organisation;
    },
  );
}

export function deleteOrganisation(
  context: UserContext,
  id: string,
): Promise<void> {
  return runMemberTransaction(context, id, 'manage_stations', ({ manager }) =>
    deleteOrganisationData(manager, id),
  );
}
