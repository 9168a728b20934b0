import {
  loadEntryResolver,
  type EntryEdit,
  type ResolvedEntry,
} from './entryResolver';
import { listFailedOps, type FailedOp } from './listFailedOps';
import type { QueryContext } from './queryContext';

export interface FailedEntry extends Pick<FailedOp, 'id' | 'code'> {
  entry: ResolvedEntry;
}

function getEdit({ entity, recordId, op, payload }: FailedOp): EntryEdit {
  return {
    entity,
    recordId,
    payload: op === 'delete' ? null : (payload as EntryEdit['payload']),
  };
}

/** Lists the entries that the server refused, newest first, with the records that they refer to. */
export async function listFailedEntries(
  context: QueryContext,
): Promise<FailedEntry[]> {
  const failedOps = await listFailedOps(context);
  const resolveEntry = await loadEntryResolver(context, failedOps.map(getEdit));
  return failedOps.map((failedOp) => ({
    id: failedOp.id,
    code: failedOp.code,
    entry: resolveEntry(getEdit(failedOp)),
  }));
}
