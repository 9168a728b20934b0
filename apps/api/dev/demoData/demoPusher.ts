import { groupItems, MAX_PUSH_OP_COUNT, type SyncOp } from '@forecount/domain';

import type { Dependencies } from '../../src/dependencies';
import { pushOps } from '../../src/features/sync/push.service';
import type { GetUserId } from './draftEntries';
import type { DemoEntry } from './entries';
import { createSeededId } from './seededValues';

/** Pushes entries author by author, so one call must not rely on the order between authors. */
export type PushEntries = (entries: readonly DemoEntry[]) => Promise<void>;

export function createDemoPusher(
  dependencies: Dependencies,
  organisationId: string,
  getUserId: GetUserId,
): PushEntries {
  const lastOpIds = new Map<string, string>();

  function buildOps({ createdAt, edits }: DemoEntry): SyncOp[] {
    return edits.map((edit) => {
      const baseOpId = lastOpIds.get(edit.recordId) ?? null;
      const id = createSeededId(`op/${edit.recordId}/${baseOpId}`);
      lastOpIds.set(edit.recordId, id);
      return { ...edit, id, createdAt, baseOpId };
    });
  }

  async function pushBatch(userId: string, ops: SyncOp[]): Promise<void> {
    const { results } = await pushOps(
      { ...dependencies, userId },
      { organisationId, sentAt: dependencies.getCurrentTime(), ops },
    );
    const failure = results.find(({ outcome }) => outcome !== 'applied');
    if (failure) {
      throw new Error(`demo op was not applied: ${JSON.stringify(failure)}`);
    }
  }

  return async (entries) => {
    for (const [author, authorEntries] of groupItems(
      entries,
      (entry) => entry.author,
    )) {
      const ops = authorEntries.flatMap(buildOps);
      while (ops.length > 0) {
        await pushBatch(getUserId(author), ops.splice(0, MAX_PUSH_OP_COUNT));
      }
    }
  };
}
