import type {
  PushEntity,
  RecordByEntity,
  RecordFilter,
  RecordReader,
} from '@forecount/domain';
import type { EntityManager } from 'typeorm';

import { buildSelectSql } from './recordSql';

/** Parameters start at $2, after the organisation id. */
function buildCondition(
  entity: PushEntity,
  filter: RecordFilter,
): { sql: string; parameters: unknown[] } {
  switch (filter.type) {
    case 'ids':
      return { sql: 'id = ANY($2)', parameters: [filter.ids] };
    case 'stations':
      return { sql: 'station_id = ANY($2)', parameters: [filter.stationIds] };
    case 'dates': {
      const dateColumn = entity === 'balance' ? 'business_date' : 'date';
      return {
        sql: `station_id = $2 AND ${dateColumn} BETWEEN $3 AND $4`,
        parameters: [
          filter.stationId,
          filter.fromDate,
          filter.toDate ?? 'infinity',
        ],
      };
    }
    case 'late_entries':
      return {
        sql: "type = 'late_entry' AND target_record_id = ANY($2)",
        parameters: [filter.targetRecordIds],
      };
  }
}

export function createRecordReader(
  manager: EntityManager,
  organisationId: string,
): RecordReader {
  return {
    findRecords<E extends PushEntity>(
      entity: E,
      filter: RecordFilter,
    ): Promise<RecordByEntity[E][]> {
      const { sql, parameters } = buildCondition(entity, filter);
      return manager.query(buildSelectSql(manager, entity, sql), [
        organisationId,
        ...parameters,
      ]);
    },

    async findPreviousClosedDate(stationId, date): Promise<string | null> {
      const [row] = await manager.query<{ date: string }[]>(
        `SELECT to_char(business_date, 'YYYY-MM-DD') AS date FROM balances
         WHERE organisation_id = $1 AND station_id = $2
           AND business_date < $3 AND status <> 'draft'
         ORDER BY business_date DESC LIMIT 1`,
        [organisationId, stationId, date],
      );
      return row?.date ?? null;
    },
  };
}
