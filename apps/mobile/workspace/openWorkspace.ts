import type { ApiClient, SessionEndCode } from '@forecount/api-client';
import {
  type OfflineStore,
  openOfflineStore,
  SyncEngine,
} from '@forecount/offline-store';
import { AppState } from 'react-native';

import type { DeviceServices } from '@/services/deviceServices';

import { createStoreQueryCache, type StoreQueryCache } from './storeQueryCache';
import { getWorkspaceId } from './workspaceId';

/** The local data and sync of one user in one organisation. */
export interface Workspace extends StoreQueryCache {
  /** Names this workspace's database file and directories. */
  workspaceId: string;
  userId: string;
  organisationId: string;
  store: OfflineStore;
  engine: SyncEngine;
  /** After a membership removal, this also deletes the workspace's files. */
  close: () => Promise<void>;
}

interface WorkspaceOptions {
  services: DeviceServices;
  apiClient: ApiClient;
  userId: string;
  identityKey: string;
  organisationId: string;
  onUnauthorized: (code: SessionEndCode) => void;
  onMembershipRemoved: () => void;
}

export async function openWorkspace({
  services,
  apiClient,
  userId,
  identityKey,
  organisationId,
  onUnauthorized,
  onMembershipRemoved,
}: WorkspaceOptions): Promise<Workspace> {
  const workspaceId = getWorkspaceId(identityKey, organisationId);
  const fileName = `${workspaceId}.db`;
  const connection = await services.database.openDatabase(fileName);
  const store = await openOfflineStore({
    connection,
    photoFiles: services.openPhotoFiles(workspaceId),
    userId,
    organisationId,
  });
  const queryCache = createStoreQueryCache(store);

  let isMembershipRemoved = false;
  const engine = new SyncEngine({
    store,
    apiClient,
    onUnauthorized,
    onSyncFailure: services.crashReporter.reportSyncFailure,
    onMembershipRemoved() {
      isMembershipRemoved = true;
      onMembershipRemoved();
    },
  });
  const unsubscribeFromNetwork = services.network.subscribe((isOnline) =>
    engine.setOnline(isOnline),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    engine.setForeground(state !== 'background'),
  );
  engine.start();

  async function closeWorkspace(): Promise<void> {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    engine.stop();
    queryCache.queryClient.clear();
    await store.close();
    if (isMembershipRemoved) {
      await services.sharing.deleteExports(workspaceId);
      await services.database.deleteDatabase(fileName);
    }
  }

  return {
    ...queryCache,
    workspaceId,
    userId,
    organisationId,
    store,
    engine,
    close: closeWorkspace,
  };
}
