import { listPendingPhotos } from '../store/photoQueue';
import { listUnappliedOps, wipeDatabase } from '../store/wipe';
import {
  getMaxBatchOpCount,
  requestPush,
  sendWithBisection,
  splitIntoBatches,
} from './batches';
import { hasErrorCode } from './failures';
import { uploadPhoto } from './photoTransfers';
import type { SyncContext } from './syncContext';

/** The server keeps what a removed member sends, and still returns 403. */
async function awaitDelivery(request: Promise<unknown>): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (!hasErrorCode(error, 'membership_removed')) {
      throw error;
    }
  }
}

/** Returns the sequence of the last op sent, or afterSequence when there was none. */
async function sendRemainingWork(
  context: SyncContext,
  afterSequence: number,
): Promise<number> {
  const ops = await context.store.read(listUnappliedOps, afterSequence);
  for (const batch of splitIntoBatches(ops, getMaxBatchOpCount(ops))) {
    await sendWithBisection(batch, {
      sendBatch: (part) => awaitDelivery(requestPush(context, part)),
      handleRefusedOp: async (_op, code) =>
        context.reportFailure({ stage: 'push', code }),
    });
  }
  for (const photo of await context.store.read(listPendingPhotos)) {
    await awaitDelivery(uploadPhoto(context, photo));
  }
  return ops.at(-1)?.sequence ?? afterSequence;
}

/** Sends every unsent entry and photo, then wipes the device. A failed request wipes nothing. */
export async function completeRemoval(context: SyncContext): Promise<void> {
  const { store } = context;
  let lastSentSequence = 0;
  // The user can save another entry while the requests are in flight.
  do {
    lastSentSequence = await sendRemainingWork(context, lastSentSequence);
  } while (!(await store.write((tx) => wipeDatabase(tx, lastSentSequence))));
  await store.photoFiles.deleteAllPhotos();
}
