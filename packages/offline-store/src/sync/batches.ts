import {
  ApiError,
  NetworkError,
  type PushResponse,
} from '@forecount/api-client';
import {
  MAX_PUSH_BYTE_COUNT,
  MAX_PUSH_OP_COUNT,
  type SyncOp,
} from '@forecount/domain';

import type { OpFailureCode, QueuedOp } from '../database/schema';
import { incrementAttempts } from '../store/opQueue';
import type { SyncContext } from './syncContext';

const MIN_BATCH_OP_COUNT = 25;
const BATCH_REDUCTION_FACTOR = 4;

/** Shrinks after each timeout, so that a backlog still drains over a slow connection. */
export function getMaxBatchOpCount(ops: readonly QueuedOp[]): number {
  const attempts = ops.reduce((max, op) => Math.max(max, op.attempts), 0);
  return Math.max(
    MIN_BATCH_OP_COUNT,
    Math.floor(MAX_PUSH_OP_COUNT / BATCH_REDUCTION_FACTOR ** attempts),
  );
}

function convertToSyncOp({
  id,
  entity,
  recordId,
  op,
  createdAt,
  baseOpId,
  payload,
}: QueuedOp): SyncOp {
  return { id, entity, recordId, op, createdAt, baseOpId, payload };
}

/** Splits ops, in order, into batches within maxOpCount and MAX_PUSH_BYTE_COUNT. */
export function splitIntoBatches(
  ops: readonly QueuedOp[],
  maxOpCount: number,
): QueuedOp[][] {
  const encoder = new TextEncoder();
  const batches: QueuedOp[][] = [];
  let batchByteCount = 0;
  for (const op of ops) {
    // The brackets of the one-element array also cover the comma between two ops.
    const byteCount = encoder.encode(
      JSON.stringify([convertToSyncOp(op)]),
    ).length;
    const batch = batches.at(-1);
    if (
      batch &&
      batch.length < maxOpCount &&
      batchByteCount + byteCount <= MAX_PUSH_BYTE_COUNT
    ) {
      batch.push(op);
      batchByteCount += byteCount;
    } else {
      batches.push([op]);
      batchByteCount = byteCount;
    }
  }
  return batches;
}

export async function requestPush(
  context: SyncContext,
  batch: readonly QueuedOp[],
): Promise<PushResponse> {
  const { store } = context;
  try {
    return await context.getApiClient().pushOps({
      organisationId: store.organisationId,
      sentAt: new Date(store.clock.getDeviceTime()).toISOString(),
      ops: batch.map(convertToSyncOp),
    });
  } catch (error) {
    if (error instanceof NetworkError && error.reason === 'timeout') {
      await store.write((tx) => incrementAttempts(tx, batch));
    }
    throw error;
  }
}

export interface BatchHandlers {
  sendBatch(batch: readonly QueuedOp[]): Promise<void>;
  /** Called for an op that the server refuses even when it is sent alone. */
  handleRefusedOp(op: QueuedOp, code: OpFailureCode): Promise<void>;
}

/** Sends batch, and halves it after a JSON 400 or 413 until the op at fault is alone. */
export async function sendWithBisection(
  batch: readonly QueuedOp[],
  handlers: BatchHandlers,
): Promise<void> {
  try {
    await handlers.sendBatch(batch);
  } catch (error) {
    if (!(error instanceof ApiError) || ![400, 413].includes(error.status)) {
      throw error;
    }
    const [firstOp] = batch;
    if (firstOp && batch.length === 1) {
      const code =
        error.status === 413 ? 'payload_too_large' : 'invalid_payload';
      await handlers.handleRefusedOp(firstOp, code);
      return;
    }
    const middleIndex = Math.ceil(batch.length / 2);
    await sendWithBisection(batch.slice(0, middleIndex), handlers);
    await sendWithBisection(batch.slice(middleIndex), handlers);
  }
}
