import { addDays, type Station } from '@forecount/domain';
import { ScrollArea, StateMessage } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openBalanceWizard } from '@/features/balance/balanceRoutes';
import { useBusinessDate } from '@/workspace/useBusinessDate';
import { usePermission } from '@/workspace/useMember';
import { useSyncNow } from '@/workspace/useSyncStatus';

import { StartDaySheet } from './StartDaySheet';

interface HistoryEmptyStateProps {
  station: Station;
  /** True when the list is empty only because of its filter. */
  hasBalances: boolean;
  onClearFilter: () => void;
}

export function HistoryEmptyState({
  station,
  hasBalances,
  onClearFilter,
}: HistoryEmptyStateProps): ReactNode {
  const { t } = useTranslation('history');
  const today = useBusinessDate(station);
  const canManage = usePermission('manage_balances');
  const syncNow = useSyncNow();
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const earlierDayAction = {
    label: t('start.earlierDay'),
    onPress: () => setIsChoosingDate(true),
  };

  return (
    <ScrollArea onRefresh={syncNow}>
      {hasBalances ? (
        <StateMessage
          icon="filter-outline"
          title={t('filter.noMatch')}
          action={{ label: t('filter.clear'), onPress: onClearFilter }}
        />
      ) : (
        <StateMessage
          icon="history"
          title={t('empty.title')}
          message={t(canManage ? 'empty.message' : 'empty.clerkMessage')}
          action={{
            label: t('empty.action'),
            onPress: () => openBalanceWizard(station.id, today),
          }}
          secondaryAction={canManage ? earlierDayAction : undefined}
        />
      )}
      {isChoosingDate && (
        <StartDaySheet
          stationId={station.id}
          toDate={addDays(today, -1)}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
    </ScrollArea>
  );
}
