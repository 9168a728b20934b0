import { UnexpectedResponseError } from '@forecount/api-client';
import type { OpResult } from '@forecount/domain';

import type { QueuedOp } from '../database/schema';
import { listUnsettledOps } from '../store/localChanges';
import { storePushResults, type PushedOp } from '../store/opQueue';
import {
  getMaxBatchOpCount,
  requestPush,
  sendWithBisection,
  splitIntoBatches,
} from './batches';
import type { SyncContext } from './syncContext';

function matchResults(
  batch: readonly QueuedOp[],
  results: readonly OpResult[],
): PushedOp[] {
  const resultsByOpId = new Map(results.map((result) => [result.opId, result]));
  return batch.map((op) => {
    const result = resultsByOpId.get(op.id);
    if (!result) {
      throw new UnexpectedResponseError(200);
    }
    return {
      op,
      code:
        result.outcome === 'rejected'
          ? (result.code ?? 'invalid_payload')
          : null,
    };
  });
}

async function storeResults(
  context: SyncContext,
  pushedOps: readonly PushedOp[],
): Promise<void> {
  await context.store.write((tx) => storePushResults(tx, pushedOps));
  for (const code of new Set(
    pushedOps.flatMap((pushedOp) => pushedOp.code ?? []),
  )) {
    context.reportFailure({ stage: 'push', code });
  }
}

/**
 * Sends the pending ops, and the acknowledged ops that no pull has confirmed.
 * The cursor predates those, so a restore that lost them would go undetected.
 * Returns the cursor suffix by which the next pull detects the loss of this push.
 */
export async function pushOps(context: SyncContext): Promise<string> {
  const cursorSuffixes: string[] = [];
  const ops = await context.store.read(listUnsettledOps);
  for (const batch of splitIntoBatches(ops, getMaxBatchOpCount(ops))) {
    await sendWithBisection(batch, {
      async sendBatch(part) {
        const { results, cursorSuffix = '' } = await requestPush(context, part);
        await storeResults(context, matchResults(part, results));
        cursorSuffixes.push(cursorSuffix);
      },
      handleRefusedOp: (op, code) => storeResults(context, [{ op, code }]),
    });
  }
  // The first covers a restore between two batches, and the last one after them.
  return [cursorSuffixes.shift(), cursorSuffixes.pop()].join('');
}
