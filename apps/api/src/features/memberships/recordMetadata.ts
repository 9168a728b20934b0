import type { RecordMetadata } from '@forecount/domain';

import type { UserContext } from '../../http/defineRoute';

/** Returns the metadata of a record that a route creates, without an op. */
export function createMetadata(
  { userId, getCurrentTime }: UserContext,
  id: string,
): RecordMetadata {
  return {
    id,
    version: 1,
    updatedAt: getCurrentTime().toISOString(),
    deletedAt: null,
    createdBy: userId,
    updatedBy: userId,
    lastOpId: null,
  };
}

/** Returns the next version of record, with changes applied. */
export function reviseRecord<Revised extends RecordMetadata>(
  { userId, getCurrentTime }: UserContext,
  record: Revised,
  changes: Partial<Revised>,
): Revised {
  return {
    ...record,
    ...changes,
    version: record.version + 1,
    updatedAt: getCurrentTime().toISOString(),
    updatedBy: userId,
  };
}
