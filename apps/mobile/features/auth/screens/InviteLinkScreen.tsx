import { extractInviteCode } from '@forecount/domain';
import { Screen } from '@forecount/ui';
import { router, useCanGoBack, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { useSessionManager } from '@/session/useSession';

/** Stores an invite link's code and closes. It needs no session, so the code survives signing in. */
export function InviteLinkScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const sessionManager = useSessionManager();
  // In a mount effect, router.canGoBack() still answers for the previous screen.
  const [hasPreviousScreen] = useState(useCanGoBack());

  useEffect(() => {
    void sessionManager.setPendingInviteCode(extractInviteCode(code));
    if (hasPreviousScreen) {
      router.back();
    } else {
      router.replace('/');
    }
  }, [sessionManager, code, hasPreviousScreen]);

  return <Screen />;
}
