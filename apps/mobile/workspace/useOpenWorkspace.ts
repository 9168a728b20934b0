import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useSession, useSessionManager } from '@/session/useSession';

import { openWorkspace, type Workspace } from './openWorkspace';

interface WorkspaceState {
  workspace?: Workspace;
  error?: unknown;
}

// Opening waits for this, so a database file never has two connections.
let pendingCloses: Promise<unknown> = Promise.resolve();

/** Resolves when every unmounted workspace has closed its database. */
export async function waitForWorkspaceCloses(): Promise<void> {
  await pendingCloses;
}

/** Keeps a workspace open and syncing while the calling component is mounted. */
export function useOpenWorkspace(organisationId: string): WorkspaceState {
  const services = useServices();
  const sessionManager = useSessionManager();
  const { apiClient, user } = useSession();
  const [state, setState] = useState<WorkspaceState>({});

  useEffect(() => {
    let isMounted = true;
    const opening = pendingCloses
      .then(() =>
        openWorkspace({
          services,
          apiClient,
          userId: user.id,
          identityKey: user.identityKey,
          organisationId,
          onUnauthorized: (code) =>
            void sessionManager.expireSession(apiClient, code),
          onMembershipRemoved: () =>
            void sessionManager.recordRemoval(organisationId),
        }),
      )
      .then(
        (workspace): WorkspaceState => ({ workspace }),
        (error: unknown): WorkspaceState => ({ error }),
      );
    void opening.then((result) => isMounted && setState(result));

    return () => {
      isMounted = false;
      setState({});
      pendingCloses = Promise.allSettled([
        pendingCloses,
        opening.then(({ workspace }) => workspace?.close()),
      ]);
    };
  }, [
    services,
    sessionManager,
    apiClient,
    user.id,
    user.identityKey,
    organisationId,
  ]);

  return state;
}
