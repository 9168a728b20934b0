import {
  hasPermission,
  type Membership,
  type Permission,
} from '@forecount/domain';

import { useSession } from '@/session/useSession';

import { useOrganisationRecords } from './WorkspaceContext';

/** Returns the synced membership, or the session's copy before the first sync. */
export function useMember(): Membership {
  const session = useSession();
  const membership = useOrganisationRecords().membership ?? session.membership;
  if (!membership) {
    throw new Error('useMember was called without a current organisation');
  }
  return membership;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useMember(), permission);
}

export function useOrganisationName(): string {
  const { membership } = useSession();
  const { organisation } = useOrganisationRecords();
  return organisation?.name ?? membership?.organisationName ?? '';
}
