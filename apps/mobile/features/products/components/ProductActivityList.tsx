import {
  hasStock,
  type Product,
  type Station,
  type StockReceipt,
} from '@forecount/domain';
import {
  List,
  SectionHeader,
  SegmentedControl,
  StateMessage,
  type IconName,
} from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';
import { useSyncNow } from '@/workspace/useSyncStatus';

import {
  ACTIVITY_TYPES,
  useProductActivity,
  type ActivityType,
} from '../hooks/useProductActivity';
import { ActivityRow } from './ActivityRow';
import { StockReceiptSheet } from './StockReceiptSheet';

const PAGE_SIZE = 30;

const EMPTY_STATE_ICONS: Record<ActivityType, IconName> = {
  receipts: 'truck-delivery-outline',
  sales: 'cash-register',
  counts: 'clipboard-check-outline',
};

interface ProductActivityListProps {
  station: Station;
  product: Product;
  /** Scrolls with the list, above it. */
  header: ReactNode;
  onAddReceipt: () => void;
}

export function ProductActivityList({
  station,
  product,
  header,
  onAddReceipt,
}: ProductActivityListProps): ReactNode {
  const { t } = useTranslation('products');
  const syncNow = useSyncNow();
  const [selectedType, setSelectedType] = useState<ActivityType>('receipts');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [openReceipt, setOpenReceipt] = useState<StockReceipt | null>(null);
  const type = hasStock(product) ? selectedType : 'sales';
  const query = useProductActivity(product, type, limit);
  const items = query.data ?? [];

  function selectType(nextType: ActivityType): void {
    setSelectedType(nextType);
    setLimit(PAGE_SIZE);
  }

  function loadNextPage(): void {
    if (items.length === limit) {
      setLimit(limit + PAGE_SIZE);
    }
  }

  return (
    <>
      <List
        data={items}
        keyExtractor={(item) => item.key}
        onRefresh={syncNow}
        onEndReached={loadNextPage}
        renderItem={({ item }) => (
          <ActivityRow
            item={item}
            station={station}
            product={product}
            onReceiptPress={setOpenReceipt}
          />
        )}
        ListHeaderComponent={
          <>
            {header}
            {hasStock(product) ? (
              <SegmentedControl
                hideLabel
                label={t('detail.activity')}
                options={ACTIVITY_TYPES.map((value) => ({
                  value,
                  label: t(`detail.tabs.${value}`),
                }))}
                value={type}
                onChange={selectType}
              />
            ) : (
              <SectionHeader title={t('detail.tabs.sales')} />
            )}
          </>
        }
        ListEmptyComponent={
          <QueryBoundary query={query}>
            {() => (
              <StateMessage
                icon={EMPTY_STATE_ICONS[type]}
                title={t(`detail.empty.${type}.title`)}
                message={t(`detail.empty.${type}.message`)}
                action={
                  type === 'receipts' && !product.archived
                    ? { label: t('receipt.add'), onPress: onAddReceipt }
                    : undefined
                }
              />
            )}
          </QueryBoundary>
        }
      />
      {openReceipt && (
        <StockReceiptSheet
          station={station}
          receipt={openReceipt}
          onClose={() => setOpenReceipt(null)}
        />
      )}
    </>
  );
}
