import type {
  AccountMembership,
  ApiClient,
  Member,
} from '@forecount/api-client';
import type { UseQueryResult } from '@tanstack/react-query';

import { isLastOwner } from '@/features/teams/models/members';
import { useServerQuery } from '@/session/useServerQuery';
import { useSession } from '@/session/useSession';

export interface SolelyOwnedOrganisation {
  id: string;
  name: string;
  otherMembers: Member[];
}

async function listSolelyOwnedOrganisations(
  apiClient: ApiClient,
  ownerMemberships: AccountMembership[],
): Promise<SolelyOwnedOrganisation[]> {
  const organisations: SolelyOwnedOrganisation[] = [];
  for (const membership of ownerMemberships) {
    const members = await apiClient.listMembers(membership.organisationId);
    if (isLastOwner(membership, members)) {
      organisations.push({
        id: membership.organisationId,
        name: membership.organisationName,
        otherMembers: members.filter(({ id }) => id !== membership.id),
      });
    }
  }
  return organisations;
}

/** Lists the organisations for which the server refuses to delete the account. */
export function useSolelyOwnedOrganisations(): UseQueryResult<
  SolelyOwnedOrganisation[]
> {
  const { memberships } = useSession();
  const ownerMemberships = memberships.filter(({ role }) => role === 'owner');

  return useServerQuery({
    queryKey: [
      'solelyOwnedOrganisations',
      ownerMemberships.map(({ id }) => id),
    ],
    request: (apiClient) =>
      listSolelyOwnedOrganisations(apiClient, ownerMemberships),
  });
}
