import { getAttentionRange, type AttentionItem } from '@forecount/domain';
import { router } from 'expo-router';

import { openBalanceWizard } from '@/features/balance/balanceRoutes';
import { openBalanceDetail } from '@/features/history/historyRoutes';
import { useSelectStation } from '@/workspace/useStations';

/** Returns a function that switches to the station and opens the screen that resolves an item. */
export function useOpenAttentionItem(
  stationId: string,
  today: string,
): (item: AttentionItem) => void {
  const selectStation = useSelectStation();

  return (item) => {
    selectStation(stationId);
    switch (item.type) {
      case 'cash_shortage':
      case 'shift_shortage':
      case 'daily_variance':
      case 'awaiting_approval':
        return openBalanceDetail(stationId, item.date);
      case 'missing_days':
      case 'open_days':
        return openBalanceWizard(stationId, item.date);
      case 'cumulative_variance':
        return router.navigate({
          pathname: '/reports',
          params: { stationId, ...getAttentionRange(today), section: 'stock' },
        });
      case 'late_entries':
        return router.push('/late-entries');
      case 'low_stock':
        return router.navigate('/products');
      case 'over_limit':
      case 'overdue_debt':
      case 'unassigned_credit':
        return router.navigate('/customers');
    }
  };
}
