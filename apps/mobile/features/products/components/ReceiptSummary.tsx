import type { Product, StockReceipt } from '@forecount/domain';
import { DividedRows, KeyValueRow } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';

import { ShortfallBadge } from './ShortfallBadge';

interface ReceiptSummaryProps {
  receipt: StockReceipt;
  product: Product | undefined;
}

export function ReceiptSummary({
  receipt,
  product,
}: ReceiptSummaryProps): ReactNode {
  const { t } = useTranslation('products');
  const { formatDate, formatQuantity } = useFormatters();
  const unit = product?.unit ?? '';

  return (
    <DividedRows>
      <KeyValueRow padded label={t('receipt.product')} value={product?.name} />
      <KeyValueRow
        padded
        label={t('receipt.date')}
        value={formatDate(receipt.date)}
      />
      <KeyValueRow
        padded
        label={t('receipt.quantity')}
        value={formatQuantity(receipt.quantity, unit)}
      />
      {receipt.deliveryNoteQuantity !== null && (
        <KeyValueRow
          padded
          label={t('receipt.deliveryNoteQuantity')}
          value={formatQuantity(receipt.deliveryNoteQuantity, unit)}
        />
      )}
      {receipt.deliveryNoteQuantity !== null && (
        <KeyValueRow
          padded
          label={t('receipt.difference')}
          value={<ShortfallBadge receipt={receipt} unit={unit} />}
        />
      )}
      {receipt.note !== '' && (
        <KeyValueRow padded label={t('receipt.note')} value={receipt.note} />
      )}
    </DividedRows>
  );
}
