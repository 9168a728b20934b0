import type { Member, OpenInvite } from '@forecount/api-client';
import type { Team } from '@forecount/domain';
import { listTeams } from '@forecount/offline-store';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServerQuery } from '@/session/useServerQuery';
import { useStoreQuery } from '@/workspace/useStoreQuery';
import { useWorkspace } from '@/workspace/WorkspaceContext';

interface StaffQueries {
  membersQuery: UseQueryResult<Member[]>;
  invitesQuery: UseQueryResult<OpenInvite[]>;
  teamsQuery: UseQueryResult<Team[]>;
  refreshAll: () => Promise<unknown>;
}

/** Members and invites are read from the server, teams from the local database. */
export function useStaffQueries(): StaffQueries {
  const { engine, organisationId, store } = useWorkspace();
  const serverQueryClient = useQueryClient();
  const membersQuery = useServerQuery({
    queryKey: ['members', organisationId],
    request: (apiClient) => apiClient.listMembers(organisationId),
  });
  const invitesQuery = useServerQuery({
    queryKey: ['invites', organisationId],
    request: (apiClient) => apiClient.listInvites(organisationId),
  });
  const teamsQuery = useStoreQuery({
    queryKey: ['teams'],
    topics: ['team'],
    read: listTeams,
  });

  // A pulled membership means that someone joined, left or was reassigned.
  useEffect(
    () =>
      store.subscribe((topics) => {
        if (topics.has('membership')) {
          void serverQueryClient.invalidateQueries();
        }
      }),
    [store, serverQueryClient],
  );

  return {
    membersQuery,
    invitesQuery,
    teamsQuery,
    refreshAll: () =>
      Promise.all([engine.syncNow(), serverQueryClient.invalidateQueries()]),
  };
}
