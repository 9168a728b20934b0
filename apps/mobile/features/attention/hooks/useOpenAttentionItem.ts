import {
  getAttentionRange,
  type AttentionItem,
  type NamedRecord,
} from '@forecount/domain';
import { router, type Href } from 'expo-router';

import { openBalanceWizard } from '@/features/balance/balanceRoutes';
import {
  openCustomer,
  openUnassignedCredit,
} from '@/features/customers/customerRoutes';
import { openBalanceDetail } from '@/features/history/historyRoutes';
import { openProductDetail } from '@/features/products/productRoutes';
import { useSelectStation } from '@/workspace/useStations';

/** Opens the detail of a single record, or listHref for several. */
function openRecords(
  records: readonly NamedRecord[],
  openDetail: (recordId: string) => void,
  listHref: Href,
): void {
  const [record] = records;
  if (record && records.length === 1) {
    openDetail(record.id);
  } else {
    router.navigate(listHref);
  }
}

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
          params: {
            stationId,
            ...getAttentionRange(today),
            status: 'closed',
            section: 'stock',
          },
        });
      case 'late_entries':
        return router.push('/late-entries');
      case 'low_stock':
        return openRecords(item.records, openProductDetail, '/products');
      case 'over_limit':
      case 'overdue_debt':
        return openRecords(item.records, openCustomer, '/customers');
      case 'unassigned_credit':
        return openUnassignedCredit(stationId);
    }
  };
}
