import type { Membership } from '@forecount/domain';
import type { EntityManager } from 'typeorm';

import type { UserContext } from '../../http/defineRoute';
import { HttpError } from '../../http/httpError';
import { DeletedOrganisationEntity } from './entities/deletedOrganisation.entity';

export type SyncContext = Pick<
  UserContext,
  'dataSource' | 'getCurrentTime' | 'userId'
>;

/**
 * Returns the 403 for a user without an active membership. A device wipes its
 * data on membership_removed, so that code needs a stored removal or deletion:
 * a missing row can also mean that the database was restored from a backup.
 */
export async function createAccessError(
  manager: EntityManager,
  organisationId: string,
  status: Membership['status'] | undefined,
): Promise<HttpError> {
  const isRemoved =
    status === 'removed' ||
    (await manager.existsBy(DeletedOrganisationEntity, { organisationId }));
  return isRemoved
    ? new HttpError(
        'membership_removed',
        `user is no longer a member of organisation ${organisationId}`,
      )
    : new HttpError(
        'not_a_member',
        `user is not a member of organisation ${organisationId}`,
      );
}
