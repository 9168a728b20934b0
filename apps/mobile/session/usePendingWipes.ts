import { useEffect } from 'react';

import type { DeviceServices } from '@/services/deviceServices';
import { useServices } from '@/services/ServicesContext';
import { waitForWorkspaceCloses } from '@/workspace/useOpenWorkspace';
import { getWorkspaceId } from '@/workspace/workspaceId';

import type { LocalOrganisation } from './sessionState';
import { setUnsentCount } from './unsentCounts';
import { useSessionManager, useSessionState } from './useSession';

async function wipeWorkspace(
  services: DeviceServices,
  { identityKey, organisationId }: LocalOrganisation,
): Promise<void> {
  const workspaceId = getWorkspaceId(identityKey, organisationId);
  const fileName = `${workspaceId}.db`;
  await waitForWorkspaceCloses();
  await services.openPhotoFiles(workspaceId).deleteAllPhotos();
  await services.sharing.deleteExports(workspaceId);
  // deleteDatabase rejects a missing file, and a workspace that was never opened has none.
  const connection = await services.database.openDatabase(fileName);
  await connection.close();
  await services.database.deleteDatabase(fileName);
  setUnsentCount(workspaceId, 0);
}

/** Deletes the files of each pendingWipes entry. An interrupted wipe repeats at the next launch. */
export function usePendingWipes(): void {
  const services = useServices();
  const sessionManager = useSessionManager();
  const nextWipe = useSessionState((state) => state.stored.pendingWipes[0]);

  useEffect(() => {
    if (nextWipe) {
      void wipeWorkspace(services, nextWipe).then(() =>
        sessionManager.recordWipe(nextWipe),
      );
    }
  }, [services, sessionManager, nextWipe]);
}
