import { useUnsentCounts } from '@/session/unsentCounts';
import { useSession } from '@/session/useSession';
import { getWorkspaceId } from '@/workspace/workspaceId';

/** Returns a function from an organisation id to the user's unsent entry count on this device. */
export function useUnsentCount(): (organisationId: string) => number {
  const { user } = useSession();
  const counts = useUnsentCounts();
  return (organisationId) =>
    counts[getWorkspaceId(user.identityKey, organisationId)] ?? 0;
}
