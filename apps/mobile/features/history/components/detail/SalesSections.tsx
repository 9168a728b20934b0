import type { BalanceDetail } from '@forecount/domain';
import { KeyValueRow } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';

import { attachProducts } from '../../models/balanceEntries';
import { DetailSection } from './DetailSection';
import { SaleLinesSheet } from './SaleLinesSheet';

export function SalesSections({
  detail,
}: {
  detail: BalanceDetail;
}): ReactNode {
  const { t } = useTranslation(['history', 'common']);
  const { formatAmount, formatQuantity } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { summary, products, station } = detail;
  const productSales = attachProducts(summary.salesByProduct, products).sort(
    (first, second) => second.amount - first.amount,
  );

  return (
    <>
      <DetailSection
        title={t('sales.title')}
        action={{
          label: t('sales.showLines'),
          onPress: () => setIsSheetOpen(true),
        }}
      >
        {productSales.map(({ product, quantity, amount }) => (
          <KeyValueRow
            key={product.id}
            padded
            label={`${product.name} · ${formatQuantity(quantity, product.unit)}`}
            value={formatAmount(amount, station.currency)}
          />
        ))}
      </DetailSection>
      <DetailSection title={t('sales.paymentMethods')}>
        {summary.salesByPaymentMethod.map(({ paymentMethod, amount }) => (
          <KeyValueRow
            key={paymentMethod}
            padded
            label={t(`common:paymentMethods.${paymentMethod}`)}
            value={formatAmount(amount, station.currency)}
          />
        ))}
      </DetailSection>
      {isSheetOpen && (
        <SaleLinesSheet detail={detail} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
