import { createId } from '@forecount/domain';
import { getPhotoState, type OfflineStore } from '@forecount/offline-store';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { InterruptedForm } from '@/features/recovery/models/interruptedForm';
import { INTERRUPTED_FORM_KEY } from '@/features/recovery/models/interruptedFormKey';
import type { PhotoPickResult, PhotoSource } from '@/services/photoPicker';
import { useServices } from '@/services/ServicesContext';
import { useWorkspace } from '@/workspace/WorkspaceContext';

type PickFailure = 'denied' | 'failed';

export interface PhotoPickerOptions {
  /** Returns what reopens the enclosing form if Android kills the app during a pick. */
  getFormState: () => InterruptedForm;
  /** True in a reopened form, which receives the result of the interrupted pick. */
  isRestored: boolean;
}

interface PhotoPicker {
  pickPhoto: (source: PhotoSource) => Promise<void>;
  failure: PickFailure | null;
}

async function deleteUnsavedPhoto(
  store: OfflineStore,
  photoId: string,
): Promise<void> {
  if ((await store.read(getPhotoState, photoId)) === null) {
    await store.photoFiles.deletePhoto(photoId);
  }
}

/** Stores picked photos. On unmount it deletes those that no entry was saved with. */
export function usePhotoPicker(
  onPick: (photoId: string) => void,
  { getFormState, isRestored }: PhotoPickerOptions,
): PhotoPicker {
  const { store, runWithPausedQueries } = useWorkspace();
  const { photoPicker } = useServices();
  const [failure, setFailure] = useState<PickFailure | null>(null);
  // Null once the component has unmounted.
  const pickedIdsRef = useRef<string[] | null>(null);

  useEffect(() => {
    const pickedIds: string[] = [];
    pickedIdsRef.current = pickedIds;
    return () => {
      pickedIdsRef.current = null;
      // The read fails when a sign-out has closed the store; the file is then kept.
      void Promise.allSettled(
        pickedIds.map((photoId) => deleteUnsavedPhoto(store, photoId)),
      );
    };
  }, [store]);

  async function storePhoto(jpegBytes: Uint8Array): Promise<void> {
    const photoId = createId();
    await store.photoFiles.writePhoto(photoId, jpegBytes);
    if (pickedIdsRef.current) {
      pickedIdsRef.current.push(photoId);
      onPick(photoId);
    } else {
      await store.photoFiles.deletePhoto(photoId);
    }
  }

  async function receivePhoto(
    getResult: () => Promise<PhotoPickResult>,
  ): Promise<PickFailure | null> {
    try {
      const result = await getResult();
      if (result.status === 'picked') {
        await storePhoto(result.jpegBytes);
      }
      return result.status === 'denied' ? 'denied' : null;
    } catch {
      return 'failed';
    } finally {
      // The deletion fails when a sign-out has closed the store.
      await store.deleteLocalValue(INTERRUPTED_FORM_KEY).catch(() => {});
    }
  }

  async function launchPicker(source: PhotoSource): Promise<PhotoPickResult> {
    await store.setLocalValue(INTERRUPTED_FORM_KEY, getFormState());
    return photoPicker.pickPhoto(source);
  }

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setFailure(null);
    setFailure(
      await runWithPausedQueries(() =>
        receivePhoto(() => launchPicker(source)),
      ),
    );
  }

  const receivePendingPhoto = useEffectEvent(() =>
    receivePhoto(() => photoPicker.getPendingPhoto()),
  );
  useEffect(() => {
    if (isRestored) {
      void receivePendingPhoto().then(setFailure);
    }
  }, [isRestored]);

  return { pickPhoto, failure };
}
