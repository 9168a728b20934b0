import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { getCurrentMembership } from '@/session/sessionState';
import { useAccountRefresh } from '@/session/useAccountRefresh';
import {
  SessionContext,
  useSession,
  useSessionState,
} from '@/session/useSession';
import { FormerWorkspaces } from '@/workspace/FormerWorkspaces';

import { usePendingInviteRedirect } from './usePendingInviteRedirect';

export function SignedInLayout(): ReactNode {
  const { apiClient, stored } = useSessionState((state) => state);
  if (!apiClient || !stored.account) {
    return null;
  }
  const membership = getCurrentMembership(stored);
  return (
    <SessionContext value={{ ...stored.account, apiClient, membership }}>
      <SignedInStack />
      <FormerWorkspaces />
    </SessionContext>
  );
}

function SignedInStack(): ReactNode {
  const { membership } = useSession();
  useAccountRefresh();
  usePendingInviteRedirect();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected
        guard={membership !== null}
        redirectTo="create-organisation"
      >
        <Stack.Screen name="(workspace)" />
      </Stack.Protected>
      <Stack.Protected guard={membership === null} redirectTo="(workspace)">
        <Stack.Screen name="create-organisation" />
      </Stack.Protected>
    </Stack>
  );
}
