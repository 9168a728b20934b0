import {
  ENTITIES,
  recordSchemas,
  type BalanceAccess,
  type Entity,
  type RecordBatch,
} from '@forecount/domain';
import type { EntityManager } from 'typeorm';

import { buildSelectSql } from './recordSql';

export interface ChangeRange {
  organisationId: string;
  /** Exclusive. */
  fromChangeNumber: number;
  /** Inclusive. */
  toChangeNumber: number;
  /** Null reads every station. It only saves work; filterPulledChanges decides access. */
  stationIds: string[] | null;
}

function buildRangeSubquery(manager: EntityManager, entity: Entity): string {
  const conditions = ['change_number > $2', 'change_number <= $3'];
  if ('stationId' in recordSchemas[entity].shape) {
    conditions.push('($4::uuid[] IS NULL OR station_id = ANY($4))');
  }
  return `(${buildSelectSql(manager, entity, conditions.join(' AND '))}) AS "${entity}"`;
}

/** Reads one index range per table, all in one statement. */
export async function findChangedRecords(
  manager: EntityManager,
  { organisationId, fromChangeNumber, toChangeNumber, stationIds }: ChangeRange,
): Promise<RecordBatch> {
  const subqueries = ENTITIES.map((entity) =>
    buildRangeSubquery(manager, entity),
  );
  const [row] = await manager.query<[Record<Entity, unknown[] | null>]>(
    `SELECT ${subqueries.join(', ')}`,
    [organisationId, fromChangeNumber, toChangeNumber, stationIds],
  );
  return Object.fromEntries(
    Object.entries(row).filter(([, records]) => records !== null),
  );
}

/** Returns the access fields of the balances that the records in batch belong to. */
export async function findBalanceAccess(
  manager: EntityManager,
  organisationId: string,
  batch: RecordBatch,
): Promise<Map<string, BalanceAccess>> {
  const balanceIds = Object.values(batch)
    .flat()
    .flatMap((record) =>
      'balanceId' in record && record.balanceId ? record.balanceId : [],
    );
  const balances = await manager.query<(BalanceAccess & { id: string })[]>(
    `SELECT id, station_id AS "stationId", status, participant_ids AS "participantIds"
     FROM balances WHERE organisation_id = $1 AND id = ANY($2)`,
    [organisationId, [...new Set(balanceIds)]],
  );
  return new Map(balances.map((balance) => [balance.id, balance]));
}
