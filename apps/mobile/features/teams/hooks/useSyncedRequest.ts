import {
  type ServerRequestResult,
  useServerRequest,
} from '@/session/useServerRequest';
import { useWorkspace } from '@/workspace/WorkspaceContext';

/**
 * Like useServerRequest, but first pushes unsent stations and teams, which the
 * request can name, and afterwards pulls the memberships that it changed.
 */
export function useSyncedRequest(): ServerRequestResult {
  const { engine } = useWorkspace();
  const serverRequest = useServerRequest();

  return {
    ...serverRequest,
    sendRequest: (request) =>
      serverRequest.sendRequest(async (apiClient) => {
        if (engine.getStatus().pendingCount > 0) {
          await engine.syncNow();
        }
        await request(apiClient);
        void engine.syncNow();
      }),
  };
}
