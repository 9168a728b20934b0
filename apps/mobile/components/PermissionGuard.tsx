import type { Permission } from '@forecount/domain';
import { StateMessage } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openDestination } from '@/navigation/openDestination';
import { usePermission } from '@/workspace/useMember';

import { ScreenFrame } from './ScreenFrame';

export function NoPermissionScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <StateMessage
        icon="lock-outline"
        title={t('states.noPermission.title')}
        message={t('states.noPermission.message')}
        action={{
          label: t('actions.goHome'),
          onPress: () => openDestination('/'),
        }}
      />
    </ScreenFrame>
  );
}

interface PermissionGuardProps {
  permission: Permission;
  children: ReactNode;
}

/** Wraps a whole screen, which a deep link can open for any role. */
export function PermissionGuard({
  permission,
  children,
}: PermissionGuardProps): ReactNode {
  return usePermission(permission) ? children : <NoPermissionScreen />;
}
