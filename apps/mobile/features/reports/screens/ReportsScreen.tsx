import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionGuard } from '@/components/PermissionGuard';
import { ScreenFrame } from '@/components/ScreenFrame';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <PermissionGuard permission="read_reports">
      <ScreenFrame title={t('navigation.reports')} />
    </PermissionGuard>
  );
}
