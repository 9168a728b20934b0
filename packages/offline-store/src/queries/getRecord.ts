import type { Entity, RecordByEntity } from '@forecount/domain';

import { findRecords } from '../database/recordReader';
import type { QueryContext } from './queryContext';

/** Returns null when the record is absent or deleted. */
export async function getRecord<E extends Entity>(
  { db }: QueryContext,
  entity: E,
  id: string,
): Promise<RecordByEntity[E] | null> {
  const [record] = await findRecords(db, entity, { type: 'ids', ids: [id] });
  return record?.deletedAt === null ? record : null;
}
