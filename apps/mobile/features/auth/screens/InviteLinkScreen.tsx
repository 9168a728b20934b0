import { extractInviteCode } from '@forecount/domain';
import { Screen } from '@forecount/ui';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { goBack } from '@/navigation/goBack';
import { useSessionManager } from '@/session/useSession';

/** Stores an invite link's code and closes. It needs no session, so the code survives signing in. */
export function InviteLinkScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const sessionManager = useSessionManager();

  useEffect(() => {
    void sessionManager.setPendingInviteCode(extractInviteCode(code));
    goBack();
  }, [sessionManager, code]);

  return <Screen />;
}
