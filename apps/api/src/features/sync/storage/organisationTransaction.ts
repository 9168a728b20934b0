import { randomUUID } from 'node:crypto';

import {
  ENTITIES,
  type RecordBatch,
  type RecordReader,
} from '@forecount/domain';
import type { EntityManager } from 'typeorm';

import { createRecordReader } from './recordReader';
import { buildUpsertSql } from './recordSql';

export interface OrganisationTransaction {
  manager: EntityManager;
  reader: RecordReader;
  /** Upserts records with one statement per entity. An id may appear once per entity. */
  writeRecords: (batch: RecordBatch) => Promise<void>;
  /** Adds a commit unless writeRecords did, so that devices detect the loss of other writes. */
  ensureCommit: () => Promise<void>;
}

/** Returns the last change number, which is 0 before the organisation's first write. */
async function lockChangeCounter(
  manager: EntityManager,
  organisationId: string,
): Promise<number> {
  const [counter] = await manager.query<{ lastChangeNumber: number }[]>(
    `SELECT last_change_number AS "lastChangeNumber" FROM change_counters
     WHERE organisation_id = $1 FOR UPDATE`,
    [organisationId],
  );
  return counter?.lastChangeNumber ?? 0;
}

async function appendCommit(
  manager: EntityManager,
  organisationId: string,
  lastChangeNumber: number,
): Promise<void> {
  await manager.query(
    `WITH new_commit AS (INSERT INTO commits (organisation_id, id) VALUES ($1, $2))
     INSERT INTO change_counters (organisation_id, last_commit_id, last_change_number)
     VALUES ($1, $2, $3)
     ON CONFLICT (organisation_id) DO UPDATE
     SET last_commit_id = $2, last_change_number = $3`,
    [organisationId, randomUUID(), lastChangeNumber],
  );
}

/**
 * Runs callback in a transaction that holds the organisation's change counter.
 * Every write of a synchronised record goes through it, so callback sees all
 * earlier writes and no concurrent one.
 */
export function runOrganisationTransaction<Result>(
  parentManager: EntityManager,
  organisationId: string,
  callback: (transaction: OrganisationTransaction) => Promise<Result>,
): Promise<Result> {
  return parentManager.transaction(async (manager) => {
    const initialChangeNumber = await lockChangeCounter(
      manager,
      organisationId,
    );
    let lastChangeNumber = initialChangeNumber;

    async function writeRecords(batch: RecordBatch): Promise<void> {
      const previousChangeNumber = lastChangeNumber;
      // ENTITIES lists parents before children, as the foreign keys require.
      for (const entity of ENTITIES) {
        const records = batch[entity] ?? [];
        if (records.length > 0) {
          await manager.query(buildUpsertSql(manager, entity), [
            organisationId,
            lastChangeNumber,
            JSON.stringify(records),
          ]);
          lastChangeNumber += records.length;
        }
      }
      if (lastChangeNumber > previousChangeNumber) {
        await appendCommit(manager, organisationId, lastChangeNumber);
      }
    }

    async function ensureCommit(): Promise<void> {
      if (lastChangeNumber === initialChangeNumber) {
        await appendCommit(manager, organisationId, lastChangeNumber);
      }
    }

    return callback({
      manager,
      reader: createRecordReader(manager, organisationId),
      writeRecords,
      ensureCommit,
    });
  });
}

/** Call it inside runOrganisationTransaction, after the writes. */
export async function getLastCommitId(
  manager: EntityManager,
  organisationId: string,
): Promise<string> {
  const [{ id }] = await manager.query<[{ id: string }]>(
    'SELECT last_commit_id AS id FROM change_counters WHERE organisation_id = $1',
    [organisationId],
  );
  return id;
}

/** Deletes every row of the organisation by cascade, and keeps only its id. */
export async function deleteOrganisationData(
  manager: EntityManager,
  organisationId: string,
): Promise<void> {
  await manager.query(
    `WITH deleted AS (
       DELETE FROM organisations WHERE organisation_id = $1 RETURNING organisation_id
     )
     INSERT INTO deleted_organisations (organisation_id)
     SELECT organisation_id FROM deleted`,
    [organisationId],
  );
}
