import {
  createId,
  type Member,
  type Membership,
  type PulledRecords,
} from '@forecount/domain';
import { OWNER, SERVER_TIME } from '@forecount/domain/test/stationFixture';

import {
  openOfflineStore,
  type OfflineStore,
  type OfflineStoreOptions,
} from '../src';
import { storePullPage } from '../src/store/pullPage';
import { MemoryPhotoFiles } from './memoryPhotoFiles';
import { openNodeConnection } from './nodeConnection';

/** Stores records as if the server had sent them in a complete pull. */
export function storePulledRecords(
  store: OfflineStore,
  changes: PulledRecords,
) {
  const serverTime = store.clock.getTime().toISOString();
  return store.write((tx) =>
    storePullPage(tx, {
      changes,
      serverTime,
      cursor: createId(),
      hasMore: false,
    }),
  );
}

/** Opens an in-memory store that has a membership and no server. Its time is SERVER_TIME. */
export async function openTestStore({
  member = OWNER,
  ...options
}: Partial<OfflineStoreOptions> & { member?: Member } = {}) {
  const store = await openOfflineStore({
    connection: options.connection ?? openNodeConnection(),
    photoFiles: new MemoryPhotoFiles(),
    userId: member.userId,
    organisationId: createId(),
    getDeviceTime: () => SERVER_TIME.getTime(),
    ...options,
  });
  const membership: Membership = {
    ...member,
    id: member.userId,
    organisationId: store.organisationId,
    status: 'active',
    teamId: null,
    version: 1,
    updatedAt: SERVER_TIME.toISOString(),
    deletedAt: null,
    createdBy: member.userId,
    updatedBy: member.userId,
    lastOpId: null,
  };
  await storePulledRecords(store, { membership: [membership] });
  return store;
}
