import { hasStock } from '@forecount/domain';
import { Grid, StatCard } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';

import { usePriceLabels } from '../hooks/usePriceLabels';
import type { PricedProduct } from '../hooks/useStationProducts';

interface ProductFiguresProps {
  product: PricedProduct;
  currency: string;
}

export function ProductFigures({
  product,
  currency,
}: ProductFiguresProps): ReactNode {
  const { t } = useTranslation('products');
  const { formatPrice, formatQuantity } = useFormatters();
  const { describeSchedule } = usePriceLabels(currency);
  const { unit, isLowStock, lowStockThreshold } = product;

  return (
    <Grid minColumnWidth={160}>
      {hasStock(product) && (
        <StatCard
          label={t('columns.stock')}
          value={formatQuantity(product.stockOnHand)}
          unit={unit}
          badge={
            isLowStock
              ? { label: t('lowStock'), tone: 'warning', icon: 'alert-outline' }
              : undefined
          }
          caption={
            lowStockThreshold === '0'
              ? t('noAlert')
              : t('alertBelow', {
                  quantity: formatQuantity(lowStockThreshold, unit),
                })
          }
        />
      )}
      <StatCard
        label={t('columns.price')}
        value={formatPrice(product.currentPrice, currency)}
        unit={`${currency} / ${unit}`}
        caption={describeSchedule(product)}
      />
    </Grid>
  );
}
