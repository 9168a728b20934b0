import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { openInvite } from '@/features/auth/inviteRoutes';
import { useSessionManager, useSessionState } from '@/session/useSession';

/** Opens Accept invite once for the session's pendingInviteCode. */
export function usePendingInviteRedirect(): void {
  const sessionManager = useSessionManager();
  const code = useSessionState((state) => state.stored.pendingInviteCode);
  // False until the invite link's own route has closed.
  const isFocused = useIsFocused();

  useEffect(() => {
    if (code !== null && isFocused) {
      openInvite(code);
      void sessionManager.setPendingInviteCode(null);
    }
  }, [sessionManager, code, isFocused]);
}
