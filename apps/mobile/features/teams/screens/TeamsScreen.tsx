import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionGuard } from '@/components/PermissionGuard';
import { ScreenFrame } from '@/components/ScreenFrame';

export function TeamsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <PermissionGuard permission="manage_members">
      <ScreenFrame title={t('navigation.teams')} />
    </PermissionGuard>
  );
}
