import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { UnsentCountRecorder } from '@/session/UnsentCountRecorder';
import { useSession } from '@/session/useSession';
import { WorkspaceProvider } from '@/workspace/WorkspaceProvider';

export function WorkspaceLayout(): ReactNode {
  const { membership } = useSession();
  if (!membership) {
    return null;
  }
  return (
    <WorkspaceProvider organisationId={membership.organisationId}>
      <Stack screenOptions={{ headerShown: false }} />
      <UnsentCountRecorder />
    </WorkspaceProvider>
  );
}
