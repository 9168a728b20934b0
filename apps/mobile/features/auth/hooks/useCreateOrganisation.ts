import type { ApiClient } from '@forecount/api-client';
import { router } from 'expo-router';

import { useSessionManager } from '@/session/useSession';

/** Returns a server request that creates an organisation and opens its Stations screen. */
export function useCreateOrganisation(): (
  apiClient: ApiClient,
  name: string,
) => Promise<void> {
  const sessionManager = useSessionManager();

  return async (apiClient, name) => {
    const { membership } = await apiClient.createOrganisation({ name });
    await sessionManager.addMembership(membership);
    router.replace('/stations');
  };
}
