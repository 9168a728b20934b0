import type { ApiClient } from '@forecount/api-client';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/services/ServicesContext';

import { useSessionManager } from './useSession';

type ServerRequest = (apiClient: ApiClient) => Promise<unknown>;

export interface ServerRequestResult {
  /** Resolves to false, and sets error, when request throws. Success refetches the server queries. */
  sendRequest: (request: ServerRequest) => Promise<boolean>;
  error: Error | null;
  errorMessage: string | undefined;
  clearError: () => void;
}

/** For a change that only the server can make, such as creating an invite. */
export function useServerRequest(): ServerRequestResult {
  const sessionManager = useSessionManager();
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const getErrorMessage = useErrorMessage();
  const { mutateAsync, error, reset } = useMutation({
    mutationFn: (request: ServerRequest) => sessionManager.sendRequest(request),
    onSuccess() {
      haptics.notifySuccess();
      void queryClient.invalidateQueries();
    },
    onError: () => haptics.notifyError(),
  });

  return {
    sendRequest: (request) =>
      mutateAsync(request).then(
        () => true,
        () => false,
      ),
    error,
    errorMessage: error ? getErrorMessage(error) : undefined,
    clearError: reset,
  };
}
