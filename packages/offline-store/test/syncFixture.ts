import { createApiClient } from '@forecount/api-client';
import {
  createId,
  ENTITIES,
  sortByKey,
  type Entity,
  type RecordEdit,
  type Role,
} from '@forecount/domain';
import {
  buildExpense,
  buildProduct,
  buildStation,
  buildUpsert,
  getBalanceId,
  MONDAY,
  SERVER_TIME,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { expect, vi } from 'vitest';

import { MemoryServer } from '../../../apps/mobile/dev/memoryServer';
import { openOfflineStore, SyncEngine, type SyncFailure } from '../src';
import { entityTables } from '../src/database/entityTables';
import { findRecords } from '../src/database/recordReader';
import { ManualTimers } from './manualTimers';
import { MemoryPhotoFiles } from './memoryPhotoFiles';
import { RecordingConnection } from './recordingConnection';

export const PHOTO_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);
export const DAY_MS = 24 * 3_600_000;

/** Replaces the network for one request; forward sends it to the server. */
type Interceptor = (
  forward: () => Promise<Response>,
  request: Request,
) => Promise<Response>;

export async function failConnection(): Promise<Response> {
  throw new TypeError('Network request failed');
}

export async function respondWithError(status: number, code: string) {
  return Response.json({ error: { code, message: code } }, { status });
}

/** The parts of a device that outlive a restart of the app. */
function createHardware() {
  return {
    connection: new RecordingConnection(),
    photoFiles: new MemoryPhotoFiles(),
    clockErrorMs: 0,
  };
}

/** An organisation on the in-memory server, with one station and one product. */
export async function createSyncFixture({ pageChangeCount = 5000 } = {}) {
  const time = { now: SERVER_TIME.getTime() };
  const server = new MemoryServer({
    pageChangeCount,
    getTime: () => new Date(time.now),
  });
  const getUserId = (role: Role) =>
    server.createUser({ subject: role, name: role }).id;
  const organisationId = server.createOrganisation(getUserId('owner'), 'Atlas')
    .organisation.id;

  function assignStations(role: Role, stationIds: string[]) {
    server.addMember(organisationId, getUserId(role), { role, stationIds });
  }

  /** Saves edits as the owner on another device, one second later. */
  function pushEdits(...edits: RecordEdit[]) {
    time.now += 1000;
    return server.pushEdits(organisationId, getUserId('owner'), edits);
  }

  function listServerRecords<E extends Entity>(entity: E) {
    return sortByKey(
      server.listRecords(organisationId, entity),
      ({ id }) => id,
    );
  }

  function buildReopen(date: string) {
    const balanceId = getBalanceId(date);
    const { closeEventId } = listServerRecords('balance').find(
      ({ id }) => id === balanceId,
    )!;
    return buildUpsert('balanceEvent', {
      type: 'reopened',
      balanceId,
      closeEventId: closeEventId!,
      reason: 'Recount',
    });
  }

  async function openDevice(
    role: Role = 'manager',
    hardware = createHardware(),
  ) {
    const token = server.createSession(getUserId(role));
    const requestPaths: string[] = [];
    const interceptors = new Map<string, Interceptor>();
    const apiClient = createApiClient({
      baseUrl: 'https://api.forecount.test',
      getToken: () => token,
      fetch: (request) => {
        const { pathname } = new URL(request.url);
        requestPaths.push(pathname);
        const forward = () => server.fetch(request.clone());
        return (
          interceptors.get(pathname)?.(forward, request.clone()) ?? forward()
        );
      },
    });
    const store = await openOfflineStore({
      ...hardware,
      organisationId,
      userId: getUserId(role),
      getDeviceTime: () => time.now + hardware.clockErrorMs,
    });
    const failures: SyncFailure[] = [];
    const hooks = {
      timers: new ManualTimers(),
      onUnauthorized: vi.fn(),
      onMembershipRemoved: vi.fn(),
    };
    const engine = new SyncEngine({
      ...hooks,
      store,
      apiClient,
      onSyncFailure: (failure) => failures.push(failure),
    });

    function saveEdits(...edits: RecordEdit[]) {
      time.now += 1000;
      return store.saveEdits(edits);
    }

    async function saveExpenseWithPhoto(bytes = PHOTO_BYTES) {
      const receiptPhotoId = createId();
      await hardware.photoFiles.writePhoto(receiptPhotoId, bytes);
      await saveEdits(buildExpense(MONDAY, { receiptPhotoId }));
      return receiptPhotoId;
    }

    function listRecords<E extends Entity>(entity: E) {
      return store.read(async ({ db }) => {
        const table = entityTables[entity as Entity];
        const rows = await db.select({ id: table.id }).from(table);
        const records = await findRecords(db, entity, {
          type: 'ids',
          ids: rows.map(({ id }) => id),
        });
        return sortByKey(records, ({ id }) => id);
      });
    }

    async function expectServerRecords() {
      for (const entity of ENTITIES) {
        expect(await listRecords(entity)).toEqual(listServerRecords(entity));
      }
    }

    return {
      ...hooks,
      store,
      engine,
      hardware,
      failures,
      requestPaths,
      interceptors,
      saveEdits,
      saveExpenseWithPhoto,
      listRecords,
      expectServerRecords,
    };
  }

  async function openSyncedDevice(role?: Role) {
    const device = await openDevice(role);
    await device.engine.syncNow();
    device.requestPaths.length = 0;
    return device;
  }

  await pushEdits(buildStation(), buildProduct());
  assignStations('manager', [STATION_ID]);
  assignStations('clerk', [STATION_ID]);
  return {
    server,
    time,
    assignStations,
    pushEdits,
    listServerRecords,
    buildReopen,
    openDevice,
    openSyncedDevice,
    createBackup: () => server.createBackup(organisationId),
    removeMember: (role: Role) =>
      server.removeMember(organisationId, getUserId(role)),
    listPhotoIds: () => [
      ...server.getOrganisation(organisationId).photosById.keys(),
    ],
  };
}

/** Creates a fixture whose server has edits, and a device that has pulled them. */
export async function setUpDevice(
  role: Role = 'manager',
  ...edits: RecordEdit[]
) {
  const fixture = await createSyncFixture();
  await fixture.pushEdits(...edits);
  return { fixture, device: await fixture.openSyncedDevice(role) };
}
