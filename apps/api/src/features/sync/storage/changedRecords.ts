import {
  ENTITIES,
  recordSchemas,
  type BalanceAccess,
  type Entity,
  type RecordBatch,
} from '@forecount/domain';
import type { EntityManager } from 'typeorm';

import { recordEntities } from '../entities';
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

const RANGE_CONDITION = 'change_number > $2 AND change_number <= $3';

/** Probes every table in one statement, because most ranges touch few of them. */
async function findChangedEntities(
  manager: EntityManager,
  rangeParameters: unknown[],
): Promise<Entity[]> {
  // With EXISTS the planner can choose a table scan; min() reads one index entry.
  const probes = ENTITIES.map((entity) => {
    const { tableName } = manager.dataSource.getMetadata(
      recordEntities[entity],
    );
    return `(
      SELECT min(change_number) FROM ${tableName}
      WHERE organisation_id = $1 AND ${RANGE_CONDITION}
    ) AS "${entity}"`;
  });
  const [firstChangeNumbers] = await manager.query<
    [Record<Entity, number | null>]
  >(`SELECT ${probes.join(', ')}`, rangeParameters);
  return ENTITIES.filter((entity) => firstChangeNumbers[entity] !== null);
}

/** Reads one index range per changed table. manager must hold a snapshot. */
export async function findChangedRecords(
  manager: EntityManager,
  { organisationId, fromChangeNumber, toChangeNumber, stationIds }: ChangeRange,
): Promise<RecordBatch> {
  const rangeParameters = [organisationId, fromChangeNumber, toChangeNumber];
  const batch: RecordBatch = {};
  for (const entity of await findChangedEntities(manager, rangeParameters)) {
    const sql = buildSelectSql(manager, entity, RANGE_CONDITION);
    batch[entity] =
      stationIds && 'stationId' in recordSchemas[entity].shape
        ? await manager.query(`${sql} AND station_id = ANY($4)`, [
            ...rangeParameters,
            stationIds,
          ])
        : await manager.query(sql, rangeParameters);
  }
  return batch;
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
