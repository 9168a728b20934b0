import type { Entity, RecordByEntity } from '@forecount/domain';

import { isInList } from '../database/columns';
import { entityTables } from '../database/entityTables';
import { insertRows } from '../database/insertRows';
import type { Transaction } from './transaction';

export async function storeRecords(
  tx: Transaction,
  entity: Entity,
  records: readonly RecordByEntity[Entity][],
): Promise<void> {
  if (records.length > 0) {
    await insertRows(tx, entityTables[entity], records, 'replace');
    tx.changedTopics.add(entity);
  }
}

export async function deleteRecords(
  tx: Transaction,
  entity: Entity,
  ids: readonly string[],
): Promise<void> {
  if (ids.length > 0) {
    const table = entityTables[entity];
    await tx.db.delete(table).where(isInList(table.id, ids));
    tx.changedTopics.add(entity);
  }
}
