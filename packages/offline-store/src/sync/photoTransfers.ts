import { eq } from 'drizzle-orm';

import { photos } from '../database/schema';
import {
  listPendingPhotos,
  markPhotoDownloaded,
  updatePhotoStates,
  type PendingPhoto,
} from '../store/photoQueue';
import { describeFailure, hasErrorCode } from './failures';
import type { SyncContext } from './syncContext';

function isPermanentFailure(error: unknown): boolean {
  return hasErrorCode(
    error,
    'forbidden',
    'invalid_image',
    'payload_too_large',
    'receipt_conflict',
    'station_not_found',
    'unsupported_media_type',
  );
}

/** Returns "failed" when a retry cannot succeed, and throws when it can. */
export async function uploadPhoto(
  context: SyncContext,
  { id, stationId }: PendingPhoto,
): Promise<'uploaded' | 'failed'> {
  const { organisationId, photoFiles } = context.store;
  if (!(await photoFiles.hasPhoto(id))) {
    context.reportFailure({ stage: 'photo', code: 'file_missing' });
    return 'failed';
  }
  try {
    const file = await photoFiles.readPhoto(id);
    await context
      .getApiClient()
      .uploadReceipt({ organisationId, stationId, id, file });
    return 'uploaded';
  } catch (error) {
    if (!isPermanentFailure(error)) {
      throw error;
    }
    context.reportFailure(describeFailure('photo', error));
    return 'failed';
  }
}

/** Tries every photo whose op the server has processed, then throws the first error, if any. */
export async function uploadPendingPhotos(context: SyncContext): Promise<void> {
  const { store } = context;
  const pendingPhotos = await store.read(listPendingPhotos);
  const errors: unknown[] = [];
  for (const photo of pendingPhotos.filter(({ isOpPending }) => !isOpPending)) {
    try {
      const state = await uploadPhoto(context, photo);
      await store.write((tx) =>
        updatePhotoStates(tx, eq(photos.id, photo.id), 'pending', state),
      );
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

export async function downloadPhoto(
  context: SyncContext,
  id: string,
): Promise<void> {
  const { store } = context;
  if (await store.photoFiles.hasPhoto(id)) {
    return;
  }
  const bytes = await context
    .getApiClient()
    .downloadReceipt({ organisationId: store.organisationId, id });
  // A wiped store refuses the transaction, so no file is written after a removal.
  await store.write(async (tx) => {
    await markPhotoDownloaded(tx, id);
    await store.photoFiles.writePhoto(id, bytes);
  });
}
