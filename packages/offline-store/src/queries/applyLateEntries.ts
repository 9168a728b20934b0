import { buildLateEntryEdits } from '@forecount/domain';

import { EditRejectedError } from '../store/errors';
import type { OfflineStore } from '../store/OfflineStore';

/**
 * Applies late entries in the order of eventIds, and returns the rejections.
 * Each entry is its own transaction, so a rejected one stays open and blocks no other.
 */
export async function applyLateEntries(
  store: OfflineStore,
  eventIds: readonly string[],
  reopenReason: string,
): Promise<EditRejectedError[]> {
  const rejections: EditRejectedError[] = [];
  for (const eventId of eventIds) {
    const edits = await store.read(({ reader }) =>
      buildLateEntryEdits(reader, eventId, reopenReason),
    );
    try {
      await store.saveEdits(edits);
    } catch (error) {
      if (!(error instanceof EditRejectedError)) {
        throw error;
      }
      rejections.push(error);
    }
  }
  return rejections;
}
