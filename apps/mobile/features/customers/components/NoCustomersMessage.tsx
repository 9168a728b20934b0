import type { Station } from '@forecount/domain';
import { type Action, StateMessage } from '@forecount/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/workspace/useMember';

interface NoCustomersMessageProps {
  station: Station;
  /** Absent when the member cannot add a customer. */
  addAction: Action | undefined;
}

export function NoCustomersMessage({
  station,
  addAction,
}: NoCustomersMessageProps): ReactNode {
  const { t } = useTranslation(['customers', 'common']);
  const canManageStations = usePermission('manage_stations');
  const stationsAction = {
    label: t('common:states.noStation.action'),
    onPress: () => router.navigate('/stations'),
  };

  if (!station.enabledFeatures.includes('credit_customers')) {
    return (
      <StateMessage
        icon="account-cash-outline"
        title={t('featureOff.title')}
        message={t('featureOff.message')}
        action={canManageStations ? stationsAction : undefined}
      />
    );
  }
  return (
    <StateMessage
      icon="account-cash-outline"
      title={t('empty.title')}
      message={t(addAction ? 'empty.message' : 'empty.clerkMessage')}
      action={addAction}
    />
  );
}
