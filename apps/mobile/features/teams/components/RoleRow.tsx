import type { Role } from '@forecount/domain';
import { ListRow } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function RoleRow({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation(['teams', 'common']);
  return (
    <ListRow
      icon="badge-account-outline"
      title={t(`common:roles.${role}`)}
      subtitle={t(`roleDescriptions.${role}`)}
    />
  );
}
