import { Banner, showToast } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { openDestination } from '@/navigation/openDestination';
import { usePermission } from '@/workspace/useMember';
import { useWorkspace } from '@/workspace/WorkspaceContext';

/** Devices resend entries after a restore but not membership changes, so a removed member can be back. */
export function RestoreNotice(): ReactNode {
  const { t } = useTranslation('sync');
  const { engine } = useWorkspace();
  const getErrorMessage = useErrorMessage();
  const isOwner = usePermission('change_roles');
  if (!isOwner) {
    return null;
  }

  function dismissNotice(): void {
    engine
      .dismissRestoreNotice()
      .catch((error: unknown) =>
        showToast(getErrorMessage(error), { type: 'error' }),
      );
  }

  return (
    <Banner
      tone="warning"
      icon="backup-restore"
      title={t('restore.title')}
      message={t('restore.message')}
      actions={[
        {
          label: t('restore.action'),
          onPress: () => openDestination('/teams'),
        },
      ]}
      onDismiss={dismissNotice}
    />
  );
}
