import type { Membership, Permission } from '@forecount/domain';

import type { UserContext } from '../../http/defineRoute';
import {
  runOrganisationTransaction,
  type OrganisationTransaction,
} from '../sync/storage/organisationTransaction';
import { assertPermission, requireActiveMembership } from './access';

/** Checks permission under the organisation's lock, so a concurrent removal is seen. */
export function runMemberTransaction<Result>(
  { dataSource, userId }: UserContext,
  organisationId: string,
  permission: Permission,
  callback: (
    transaction: OrganisationTransaction,
    member: Membership,
  ) => Promise<Result>,
): Promise<Result> {
  return runOrganisationTransaction(
    dataSource.manager,
    organisationId,
    async (transaction) => {
      const member = await requireActiveMembership(
        transaction.manager,
        organisationId,
        userId,
      );
      assertPermission(member, permission);
      return callback(transaction, member);
    },
  );
}
