import { createApiClient } from '@forecount/api-client';
import {
  sortByKey,
  type Entity,
  type RecordByEntity,
  type RecordEdit,
} from '@forecount/domain';
import {
  listFailedOps,
  openOfflineStore,
  SyncEngine,
  type OfflineStore,
  type SqliteConnection,
} from '@forecount/offline-store';
import { MemoryPhotoFiles } from '@forecount/offline-store/test/memoryPhotoFiles';
import { gt } from 'drizzle-orm';

import { entityTables } from '../../../packages/offline-store/src/database/entityTables';
import { syncOps } from '../../../packages/offline-store/src/database/schema';
import type { Interceptor } from './network';
import type { Server, User } from './server';

export interface DeviceOptions {
  server: Pick<Server, 'url' | 'time'>;
  organisationId: string;
  user: User;
  openConnection: () => SqliteConnection;
  clockErrorMs?: number;
}

/** The app's store, engine and API client. It is offline except during sync(). */
export class Device {
  readonly photoFiles = new MemoryPhotoFiles();
  readonly failureCodes: string[] = [];
  readonly responseStatuses: number[] = [];
  user: User;
  serverUrl: string;
  clockErrorMs: number;
  isRemoved = false;
  connection!: SqliteConnection;
  store!: OfflineStore;
  engine!: SyncEngine;
  private readonly options: DeviceOptions;
  private interceptor: Interceptor | undefined;

  private constructor(options: DeviceOptions) {
    this.options = options;
    this.user = options.user;
    this.serverUrl = options.server.url;
    this.clockErrorMs = options.clockErrorMs ?? 0;
  }

  static async open(options: DeviceOptions) {
    const device = new Device(options);
    await device.startApp();
    return device;
  }

  async stopApp() {
    this.engine.stop();
    await this.store.close();
  }

  async restartApp() {
    await this.stopApp();
    await this.startApp();
  }

  /** Advances the time first, so that a later save is also the later edit. */
  saveEdits(...edits: RecordEdit[]) {
    this.options.server.time.now += 1000;
    return this.store.saveEdits(edits);
  }

  async sync(interceptor?: Interceptor) {
    this.interceptor = interceptor;
    await this.engine.syncNow();
    this.interceptor = undefined;
  }

  getStatus() {
    return this.engine.getStatus();
  }

  /** Includes tombstones, in id order. */
  async listRecords<E extends Entity>(entity: E) {
    const rows = await this.store.read(async ({ db }) =>
      db.select().from(entityTables[entity as Entity]),
    );
    return sortByKey(rows as RecordByEntity[E][], ({ id }) => id);
  }

  listOps(afterSequence = 0) {
    return this.store.read(async ({ db }) =>
      db
        .select()
        .from(syncOps)
        .where(gt(syncOps.sequence, afterSequence))
        .orderBy(syncOps.sequence),
    );
  }

  listFailedOps() {
    return this.store.read(listFailedOps);
  }

  private async startApp() {
    const { server, organisationId, openConnection } = this.options;
    this.connection = openConnection();
    this.store = await openOfflineStore({
      organisationId,
      connection: this.connection,
      photoFiles: this.photoFiles,
      userId: this.user.id,
      getDeviceTime: () => server.time.now + this.clockErrorMs,
    });
    this.engine = new SyncEngine({
      store: this.store,
      apiClient: createApiClient({
        baseUrl: this.serverUrl,
        getToken: () => this.user.token,
        fetch: (request) =>
          this.interceptor?.(
            () => this.sendRequest(request.clone()),
            request,
          ) ?? this.sendRequest(request),
      }),
      onSyncFailure: ({ code }) => this.failureCodes.push(code),
      onMembershipRemoved: () => {
        this.isRemoved = true;
      },
    });
  }

  private async sendRequest(request: Request) {
    const response = await fetch(request);
    this.responseStatuses.push(response.status);
    return response;
  }
}
