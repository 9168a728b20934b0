import { ApiError, NetworkError } from '@forecount/api-client';
import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from '@/workspace/WorkspaceContext';

const RETRY_INTERVAL_MS = 30_000;

export type PhotoFailure = 'offline' | 'notUploaded' | 'failed';

interface Photo {
  /** Undefined while loading and after a failure. */
  uri: string | undefined;
  failure: PhotoFailure | null;
  retryDownload: () => Promise<unknown>;
}

function classifyFailure(error: Error): PhotoFailure {
  if (error instanceof NetworkError) {
    return 'offline';
  }
  // An entry reaches the server before its photo does.
  return error instanceof ApiError && error.code === 'not_found'
    ? 'notUploaded'
    : 'failed';
}

/** Returns the photo's local file, and downloads it first when this device lacks it. */
export function usePhoto(photoId: string): Photo {
  const { store, engine, queryClient } = useWorkspace();
  const { data, error, refetch } = useQuery(
    {
      queryKey: ['photo', photoId],
      queryFn: async () => {
        await engine.downloadPhoto(photoId);
        return store.photoFiles.getPhotoUri(photoId);
      },
      refetchInterval: ({ state }) =>
        state.status === 'error' && RETRY_INTERVAL_MS,
    },
    queryClient,
  );

  return {
    uri: data,
    failure: error && classifyFailure(error),
    retryDownload: () => refetch(),
  };
}
