import type { RecordEdit } from '@forecount/domain';

import type { SqliteConnection } from '../database/connection';
import { Database, type DatabaseSession } from '../database/Database';
import { migrateDatabase } from '../database/migrate';
import { MIGRATIONS } from '../database/migrations.generated';
import { createRecordReader } from '../database/recordReader';
import type { SyncState } from '../database/schema';
import type { Query, QueryContext } from '../queries/queryContext';
import { CorrectedClock } from './CorrectedClock';
import { Emitter } from './Emitter';
import { countEntries, type EntryCounts } from './entryCounts';
import { StoreWipedError } from './errors';
import { discardFailure, retryFailure } from './failedOps';
import { clearLocalValue, storeLocalValue } from './localValues';
import type { PhotoFiles } from './photoFiles';
import { queueEdits } from './queueEdits';
import { loadStoredSyncState } from './syncState';
import type { ChangeTopic, Transaction } from './transaction';
import { applyUserIdChange } from './userIdChange';

/**
 * With synchronous = full, a commit survives a power cut. A 16 MB cache and
 * temp_store keep a pull page in memory, so it is written once, at its commit.
 */
const CONNECTION_PRAGMAS = `
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma cache_size = -16000;
  pragma temp_store = memory;`;

export interface OfflineStoreOptions {
  connection: SqliteConnection;
  photoFiles: PhotoFiles;
  userId: string;
  organisationId: string;
  /** Returns epoch milliseconds; the default is Date.now. */
  getDeviceTime?: () => number;
}

export interface SaveOptions {
  /** A local value to delete in the same transaction, such as the form's unsaved input. */
  clearLocalKey?: string;
}

/** The committed values that are also kept in memory, for synchronous reads. */
export interface StoreSnapshot {
  syncState: SyncState;
  entryCounts: EntryCounts;
  isWiped: boolean;
}

/** The local database of one user in one organisation. */
export class OfflineStore {
  readonly userId: string;
  readonly organisationId: string;
  readonly photoFiles: PhotoFiles;
  readonly clock: CorrectedClock;
  private readonly database: Database;
  private readonly changeEmitter = new Emitter<ReadonlySet<ChangeTopic>>();
  private readonly commitEmitter = new Emitter();
  private readonly saveEmitter = new Emitter();
  private snapshot: StoreSnapshot;

  /** Calls a listener after each commit that changed something that a query can read. */
  readonly subscribe = this.changeEmitter.subscribe;
  readonly subscribeToCommits = this.commitEmitter.subscribe;
  /** Calls a listener after the user has queued work for the server. */
  readonly subscribeToSaves = this.saveEmitter.subscribe;

  constructor(
    database: Database,
    snapshot: StoreSnapshot,
    options: OfflineStoreOptions,
  ) {
    this.database = database;
    this.snapshot = snapshot;
    this.userId = options.userId;
    this.organisationId = options.organisationId;
    this.photoFiles = options.photoFiles;
    this.clock = new CorrectedClock(
      options.getDeviceTime ?? (() => Date.now()),
      () => this.snapshot.syncState,
    );
  }

  getSnapshot(): StoreSnapshot {
    return this.snapshot;
  }

  /** Runs query on one consistent state. A query that calls the store deadlocks. */
  read<Args extends unknown[], Result>(
    query: Query<Args, Result>,
    ...args: Args
  ): Promise<Result> {
    return this.database.runRead((session) =>
      query(this.createQueryContext(session), ...args),
    );
  }

  /** Commits the rows and ops of all edits, or of none. Throws an EditRejectedError or a StorageError. */
  async saveEdits(
    edits: readonly RecordEdit[],
    { clearLocalKey }: SaveOptions = {},
  ): Promise<void> {
    await this.write(async (tx) => {
      await queueEdits(tx, edits);
      if (clearLocalKey !== undefined) {
        await clearLocalValue(tx, clearLocalKey);
      }
    });
    this.saveEmitter.emit();
  }

  /** Throws an EditRejectedError, and keeps the entry, while the cause of its rejection remains. */
  async retryFailedOp(id: string): Promise<void> {
    await this.write((tx) => retryFailure(tx, id));
    this.saveEmitter.emit();
  }

  discardFailedOp(id: string): Promise<void> {
    return this.write((tx) => discardFailure(tx, id));
  }

  /** Stores a JSON value on this device only. */
  setLocalValue(key: string, value: unknown): Promise<void> {
    return this.write((tx) => storeLocalValue(tx, key, value));
  }

  deleteLocalValue(key: string): Promise<void> {
    return this.write((tx) => clearLocalValue(tx, key));
  }

  /** Runs task in one durable transaction. It is for the sync engine; screens use saveEdits. */
  async write<Result>(
    task: (tx: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const { result, changedTopics } = await this.database.runTransaction(
      async (session) => {
        const tx = this.createTransaction(session);
        return {
          result: await task(tx),
          changedTopics: tx.changedTopics,
          snapshot: await this.buildSnapshot(tx),
        };
      },
      ({ snapshot }) => {
        this.snapshot = snapshot;
      },
    );
    if (changedTopics.size > 0) {
      this.changeEmitter.emit(changedTopics);
    }
    this.commitEmitter.emit();
    return result;
  }

  close(): Promise<void> {
    return this.database.close();
  }

  private createQueryContext({ db }: DatabaseSession): QueryContext {
    return { db, reader: createRecordReader(db), userId: this.userId };
  }

  private createTransaction(session: DatabaseSession): Transaction {
    if (this.snapshot.isWiped) {
      throw new StoreWipedError();
    }
    const tx: Transaction = {
      ...session,
      ...this.createQueryContext(session),
      clock: new CorrectedClock(this.clock.getDeviceTime, () => tx.syncState),
      photoFiles: this.photoFiles,
      syncState: this.snapshot.syncState,
      changedTopics: new Set(),
      isWiped: false,
    };
    return tx;
  }

  private async buildSnapshot(tx: Transaction): Promise<StoreSnapshot> {
    const entryCounts = tx.changedTopics.has('syncOp')
      ? await countEntries(tx)
      : this.snapshot.entryCounts;
    return { entryCounts, syncState: tx.syncState, isWiped: tx.isWiped };
  }
}

/** Configures and migrates options.connection, which the store then owns. */
export async function openOfflineStore(
  options: OfflineStoreOptions,
): Promise<OfflineStore> {
  const database = new Database(options.connection);
  try {
    await database.runExclusive(({ connection }) =>
      connection.execute(CONNECTION_PRAGMAS),
    );
    await migrateDatabase(database, MIGRATIONS);
    const snapshot = await database.runExclusive(async (session) => ({
      syncState: await loadStoredSyncState(session),
      entryCounts: await countEntries(session),
      isWiped: false,
    }));
    const store = new OfflineStore(database, snapshot, options);
    await store.write(applyUserIdChange);
    return store;
  } catch (error) {
    await database.close();
    throw error;
  }
}
