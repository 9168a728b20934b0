import { canEditEntry, deriveStockCostId } from '@forecount/domain';
import {
  getReceiptLockingBalance,
  getRecord,
  listProducts,
} from '@forecount/offline-store';
import { Banner, Sheet } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetQueryBoundary } from '@/components/SheetQueryBoundary';
import { ClosedDateNotice } from '@/features/history/components/ClosedDateNotice';
import { useBusinessDate } from '@/workspace/useBusinessDate';
import { useMember, usePermission } from '@/workspace/useMember';
import { useStoreQuery } from '@/workspace/useStoreQuery';
import { useUserName } from '@/workspace/useUserName';

import {
  ReceiptFormSheet,
  type StockReceiptSheetProps,
} from './ReceiptFormSheet';
import { ReceiptSummary } from './ReceiptSummary';

/** Adds, edits or deletes a receipt. Read-only when the member can change none of it. */
export function StockReceiptSheet(props: StockReceiptSheetProps): ReactNode {
  const { station, receipt, onClose } = props;
  const { t } = useTranslation('products');
  const member = useMember();
  const canManageCosts = usePermission('manage_costs');
  const getUserName = useUserName();
  const today = useBusinessDate(station);
  const costId =
    receipt &&
    deriveStockCostId({
      productId: receipt.productId,
      stockReceiptId: receipt.id,
      valuationDate: null,
    });
  const query = useStoreQuery({
    queryKey: ['receiptSheet', station.id, today, costId, receipt?.date],
    topics: ['product', 'stockCost', 'balance'],
    read: async (context) => ({
      products: await listProducts(context, station.id, today),
      cost: costId ? await getRecord(context, 'stockCost', costId) : null,
      lockingBalance: receipt
        ? await getReceiptLockingBalance(context, station.id, receipt.date)
        : null,
    }),
    keepsPreviousData: true,
  });

  return (
    <SheetQueryBoundary
      query={query}
      title={t('receipt.title')}
      onClose={onClose}
    >
      {(data) => {
        const { products, lockingBalance } = data;
        if (
          !receipt ||
          canManageCosts ||
          (!lockingBalance && canEditEntry(member, receipt))
        ) {
          return <ReceiptFormSheet {...props} {...data} />;
        }
        return (
          <Sheet title={t('receipt.title')} onClose={onClose}>
            {lockingBalance ? (
              <ClosedDateNotice
                balance={lockingBalance}
                canChangeDate={false}
              />
            ) : (
              <Banner
                tone="secondary"
                icon="lock-outline"
                title={t('receipt.otherAuthor', {
                  name: getUserName(receipt.createdBy),
                })}
                message={t('receipt.otherAuthorMessage')}
              />
            )}
            <ReceiptSummary
              receipt={receipt}
              product={products.find(({ id }) => id === receipt.productId)}
            />
          </Sheet>
        );
      }}
    </SheetQueryBoundary>
  );
}
