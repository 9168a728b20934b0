import type { BalanceDetail } from '@forecount/domain';
import { Divider, KeyValueRow, List, ListRow, Sheet } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VarianceBadge } from '@/components/VarianceBadge';
import { joinLabels } from '@/formatting/joinLabels';
import { useFormatters } from '@/formatting/useFormatters';

import {
  attachProducts,
  listStockRows,
  type StockRow,
} from '../../models/balanceEntries';
import { DetailSection } from './DetailSection';

const MOVEMENT_NAMES = [
  'opening',
  'received',
  'sold',
  'expectedQuantity',
  'closingCounted',
] as const;

function renderVariance({
  closingCounted,
  variance,
  product,
  isFlagged,
}: StockRow): ReactNode {
  return (
    <VarianceBadge
      variance={closingCounted === null ? null : variance}
      unit={product.unit}
      isFlagged={isFlagged}
    />
  );
}

export function StockSections({
  detail,
}: {
  detail: BalanceDetail;
}): ReactNode {
  const { t } = useTranslation('history');
  const { formatDate, formatDateTitle, formatQuantity } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rows = listStockRows(detail);

  function renderMovements({ item }: { item: StockRow }): ReactNode {
    return (
      <ListRow title={item.product.name} trailing={renderVariance(item)}>
        {MOVEMENT_NAMES.map(
          (name) =>
            item[name] !== null && (
              <KeyValueRow
                key={name}
                label={t(`stock.${name}`)}
                value={formatQuantity(item[name], item.product.unit)}
              />
            ),
        )}
      </ListRow>
    );
  }

  return (
    <>
      <DetailSection
        title={t('stock.title')}
        action={{
          label: t('stock.showMovements'),
          onPress: () => setIsSheetOpen(true),
        }}
      >
        {rows.map((row) => (
          <KeyValueRow
            key={row.productId}
            padded
            label={joinLabels(
              row.product.name,
              row.closingCounted !== null &&
                t('stock.counted', {
                  quantity: formatQuantity(
                    row.closingCounted,
                    row.product.unit,
                  ),
                }),
            )}
            value={renderVariance(row)}
          />
        ))}
      </DetailSection>
      <DetailSection title={t('stock.receipts')}>
        {attachProducts(detail.stockReceipts, detail.products).map(
          (receipt) => (
            <KeyValueRow
              key={receipt.id}
              padded
              label={joinLabels(
                receipt.product.name,
                receipt.date !== detail.businessDate &&
                  formatDate(receipt.date, 'dayMonth'),
                receipt.note,
              )}
              value={formatQuantity(receipt.quantity, receipt.product.unit)}
            />
          ),
        )}
      </DetailSection>
      {isSheetOpen && (
        <Sheet
          scroll={false}
          title={t('stock.movements')}
          subtitle={formatDateTitle(detail.businessDate, 'full')}
          onClose={() => setIsSheetOpen(false)}
        >
          <List
            appearance="plain"
            data={rows}
            keyExtractor={(row) => row.productId}
            renderItem={renderMovements}
            ItemSeparatorComponent={Divider}
          />
        </Sheet>
      )}
    </>
  );
}
