import { NetworkError, UnexpectedResponseError } from '@forecount/api-client';
import { MAX_PUSH_OP_COUNT, type OpResult } from '@forecount/domain';

import type { QueuedOp } from '../database/schema';
import { listUnsettledOps } from '../store/localChanges';
import {
  incrementAttempts,
  storePushResults,
  type AnsweredOp,
} from '../store/opQueue';
import { requestPush, sendWithBisection, splitIntoBatches } from './batches';
import type { SyncContext } from './syncContext';

const MIN_BATCH_OP_COUNT = 25;
const BATCH_REDUCTION_FACTOR = 4;

/** Shrinks after each timeout, so that a backlog still drains over a slow connection. */
function getMaxBatchOpCount(ops: readonly QueuedOp[]): number {
  const attempts = ops.reduce((most, op) => Math.max(most, op.attempts), 0);
  return Math.max(
    MIN_BATCH_OP_COUNT,
    Math.floor(MAX_PUSH_OP_COUNT / BATCH_REDUCTION_FACTOR ** attempts),
  );
}

function matchResults(
  batch: readonly QueuedOp[],
  results: readonly OpResult[],
): AnsweredOp[] {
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

async function storeAnswers(
  context: SyncContext,
  answers: readonly AnsweredOp[],
): Promise<void> {
  await context.store.write((tx) => storePushResults(tx, answers));
  for (const code of new Set(answers.flatMap((answer) => answer.code ?? []))) {
    context.reportFailure({ stage: 'push', code });
  }
}

async function pushBatch(
  context: SyncContext,
  batch: readonly QueuedOp[],
): Promise<void> {
  try {
    await storeAnswers(
      context,
      matchResults(batch, await requestPush(context, batch)),
    );
  } catch (error) {
    if (error instanceof NetworkError && error.reason === 'timeout') {
      await context.store.write((tx) => incrementAttempts(tx, batch));
    }
    throw error;
  }
}

/**
 * Sends the pending ops, and the acknowledged ops that no pull has confirmed.
 * The cursor predates those, so a restore that lost them would go undetected.
 */
export async function pushOps(context: SyncContext): Promise<void> {
  const ops = await context.store.read(listUnsettledOps);
  for (const batch of splitIntoBatches(ops, getMaxBatchOpCount(ops))) {
    await sendWithBisection(batch, {
      sendBatch: (part) => pushBatch(context, part),
      handleRefusedOp: (op, code) => storeAnswers(context, [{ op, code }]),
    });
  }
}
