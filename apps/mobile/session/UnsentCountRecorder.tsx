import { type ReactNode, useEffect } from 'react';

import { useSyncStatus } from '@/workspace/useSyncStatus';
import { useWorkspace } from '@/workspace/WorkspaceContext';

import { setUnsentCount } from './unsentCounts';

export function UnsentCountRecorder(): ReactNode {
  const { workspaceId } = useWorkspace();
  const { pendingCount, failedCount } = useSyncStatus();

  useEffect(
    () => setUnsentCount(workspaceId, pendingCount + failedCount),
    [workspaceId, pendingCount, failedCount],
  );
  return null;
}
