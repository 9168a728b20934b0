import { createId } from '@forecount/domain';
import { getPhotoState, type OfflineStore } from '@forecount/offline-store';
import { useEffect, useRef, useState } from 'react';

import type { PhotoSource } from '@/services/photoPicker';
import { useServices } from '@/services/ServicesContext';
import { useWorkspace } from '@/workspace/WorkspaceContext';

type PickFailure = 'denied' | 'failed';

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
export function usePhotoPicker(onPick: (photoId: string) => void): PhotoPicker {
  const { store } = useWorkspace();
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

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setFailure(null);
    try {
      const result = await photoPicker.pickPhoto(source);
      if (result.status === 'picked') {
        await storePhoto(result.jpegBytes);
      } else if (result.status === 'denied') {
        setFailure('denied');
      }
    } catch {
      setFailure('failed');
    }
  }

  return { pickPhoto, failure };
}
