import type {
  Entity,
  PushEntity,
  RecordByEntity,
  RejectionCode,
  SyncOp,
} from '@forecount/domain';
import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

/**
 * - pending: the server has returned no result.
 * - acknowledged: applied or superseded; replayed until the next complete pull.
 * - settled: its effect has been pulled; kept for a resend after a restore.
 * - failed: rejected; listed for Retry or Discard.
 */
export type OpState = 'pending' | 'acknowledged' | 'settled' | 'failed';

export type OpFailureCode = RejectionCode | 'payload_too_large';

export const syncOps = sqliteTable(
  'sync_ops',
  {
    /** The order of saving. createdAt cannot give it, because clocks change. */
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    entity: text().$type<PushEntity>().notNull(),
    recordId: text().notNull(),
    op: text().$type<SyncOp['op']>().notNull(),
    payload: text({ mode: 'json' }).$type<Record<string, unknown>>().notNull(),
    /** On the device's uncorrected clock, like the sentAt of a push. */
    createdAt: text().notNull(),
    baseOpId: text(),
    /** Shared by the ops that a user counts as one entry; null for wizard progress. */
    entryId: text(),
    state: text().$type<OpState>().notNull(),
    /** Number of pushes of this op that timed out. */
    attempts: integer().notNull(),
    code: text().$type<OpFailureCode>(),
    answeredAt: text(),
  },
  (table) => [
    index('sync_ops_state').on(table.state),
    index('sync_ops_record').on(table.recordId),
  ],
);
export type QueuedOp = typeof syncOps.$inferSelect;
export type NewQueuedOp = Omit<QueuedOp, 'sequence' | 'code' | 'answeredAt'>;

/** The server's version of each row that a local op changed. */
export const serverCopies = sqliteTable(
  'server_copies',
  {
    entity: text().$type<Entity>().notNull(),
    recordId: text().notNull(),
    /** Null when the server has sent no such row. */
    record: text({ mode: 'json' }).$type<RecordByEntity[Entity]>(),
  },
  (table) => [primaryKey({ columns: [table.entity, table.recordId] })],
);

/** The records that the full download of an unfinished reset has delivered. */
export const receivedRecords = sqliteTable('received_records', {
  entity: text().$type<Entity>().notNull(),
  recordIds: text({ mode: 'json' }).$type<string[]>().notNull(),
});

export type PhotoState = 'pending' | 'uploaded' | 'failed' | 'downloaded';

/** One row per photo file; the pending rows are the upload queue. */
export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    state: text().$type<PhotoState>().notNull(),
    // The remaining columns are null for a downloaded photo.
    stationId: text(),
    opId: text(),
    entryId: text(),
    answeredAt: text(),
  },
  (table) => [index('photos_state').on(table.state)],
);

/** Holds at most one row. */
export const syncStates = sqliteTable('sync_state', {
  id: integer().primaryKey(),
  cursor: text(),
  lastSyncAt: text(),
  /** From 0 to 1 while pages remain; null after the last page. */
  downloadProgress: real(),
  isResetting: integer({ mode: 'boolean' }).notNull(),
  wasServerRestored: integer({ mode: 'boolean' }).notNull(),
  /** Server time minus device time. */
  clockOffsetMs: integer().notNull(),
  /** Server time, in epoch milliseconds, at which clockOffsetMs was measured. */
  clockMeasuredAt: integer().notNull(),
});
export type SyncState = typeof syncStates.$inferSelect;

/** State that never leaves this device, such as unsaved input. */
export const localValues = sqliteTable('local_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});
