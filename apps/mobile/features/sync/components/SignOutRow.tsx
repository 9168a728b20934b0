import { ConfirmDialog, ListRow } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionManager } from '@/session/useSession';
import { useSyncStatus } from '@/workspace/useSyncStatus';

/** Signs out at once, or after a note when this device holds unsent work. */
export function SignOutRow(): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const sessionManager = useSessionManager();
  const { pendingCount, failedCount } = useSyncStatus();
  // Fixed when the note opens, so that a sync does not change or close it.
  const [unsentCount, setUnsentCount] = useState(0);

  async function requestSignOut(): Promise<void> {
    if (pendingCount + failedCount === 0) {
      await sessionManager.signOut();
    } else {
      setUnsentCount(pendingCount + failedCount);
    }
  }

  return (
    <>
      <ListRow
        icon="logout"
        title={t('common:actions.signOut')}
        destructive
        onPress={requestSignOut}
      />
      {unsentCount > 0 && (
        <ConfirmDialog
          title={t('signOut.title', { count: unsentCount })}
          message={t('signOut.message')}
          confirmLabel={t('common:actions.signOut')}
          onConfirm={() => sessionManager.signOut()}
          onCancel={() => setUnsentCount(0)}
        />
      )}
    </>
  );
}
