import type {
  Entity,
  RecordByEntity,
  RecordFilter,
  RecordReader,
} from '@forecount/domain';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  lt,
  lte,
  ne,
  type SQL,
} from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { isInList } from './columns';
import { entityTables } from './entityTables';
import { balanceEvents, balances } from './schema';
import { selectRows } from './selectRows';

function getColumn(entity: Entity, fieldName: string): SQLiteColumn {
  const column = getTableColumns<SQLiteTable>(entityTables[entity])[fieldName];
  if (!column) {
    throw new Error(`entity ${entity} has no field ${fieldName}`);
  }
  return column;
}

function buildCondition(entity: Entity, filter: RecordFilter): SQL | undefined {
  switch (filter.type) {
    case 'ids':
      return isInList(getColumn(entity, 'id'), filter.ids);
    case 'stations':
      return inArray(getColumn(entity, 'stationId'), filter.stationIds);
    case 'late_entries':
      return and(
        isInList(balanceEvents.targetRecordId, filter.targetRecordIds),
        eq(balanceEvents.type, 'late_entry'),
      );
    case 'dates': {
      const date = getColumn(
        entity,
        entity === 'balance' ? 'businessDate' : 'date',
      );
      return and(
        eq(getColumn(entity, 'stationId'), filter.stationId),
        gte(date, filter.fromDate),
        filter.toDate === null ? undefined : lte(date, filter.toDate),
      );
    }
  }
}

/** Returns the records that match filter, tombstones included. */
export async function findRecords<E extends Entity>(
  db: SqliteRemoteDatabase,
  entity: E,
  filter: RecordFilter,
): Promise<RecordByEntity[E][]> {
  const table: SQLiteTable = entityTables[entity];
  const rows = await selectRows(db, table, {
    where: buildCondition(entity, filter),
  });
  return rows as RecordByEntity[E][];
}

export function createRecordReader(db: SqliteRemoteDatabase): RecordReader {
  return {
    findRecords: (entity, filter) => findRecords(db, entity, filter),

    async findPreviousClosedDate(stationId, date) {
      const [balance] = await db
        .select({ businessDate: balances.businessDate })
        .from(balances)
        .where(
          and(
            eq(balances.stationId, stationId),
            lt(balances.businessDate, date),
            ne(balances.status, 'draft'),
          ),
        )
        .orderBy(desc(balances.businessDate))
        .limit(1);
      return balance?.businessDate ?? null;
    },
  };
}
