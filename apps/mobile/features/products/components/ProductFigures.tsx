import { hasStock } from '@forecount/domain';
import {
  Badge,
  Column,
  Figure,
  Grid,
  ListGroup,
  ListRow,
  StatCard,
  useWidthClass,
  type BadgeProps,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';

import { usePriceLabels } from '../hooks/usePriceLabels';
import type { ProductWithPrices } from '../hooks/useStationProducts';

interface ProductFigure {
  label: string;
  value: string;
  unit: string;
  caption: string | undefined;
  badge?: BadgeProps;
}

interface ProductFiguresProps {
  product: ProductWithPrices;
  currency: string;
}

export function ProductFigures({
  product,
  currency,
}: ProductFiguresProps): ReactNode {
  const { t } = useTranslation('products');
  const { formatPrice, formatQuantity, formatUnit } = useFormatters();
  const { describeSchedule } = usePriceLabels(currency);
  const isCompact = useWidthClass() === 'compact';
  const { unit, isLowStock, lowStockThreshold } = product;

  const stock: ProductFigure = {
    label: t('columns.stock'),
    value: formatQuantity(product.stockOnHand),
    unit: formatUnit(product.stockOnHand, unit),
    badge: isLowStock
      ? { label: t('lowStock'), tone: 'warning', icon: 'alert-outline' }
      : undefined,
    caption:
      lowStockThreshold === '0'
        ? t('noAlert')
        : t('alertBelow', {
            quantity: formatQuantity(lowStockThreshold, unit),
          }),
  };
  const price: ProductFigure = {
    label: t('columns.price'),
    value: formatPrice(product.currentPrice, currency),
    unit: `${currency} / ${unit}`,
    caption: describeSchedule(product),
  };
  const figures = hasStock(product) ? [stock, price] : [price];

  if (!isCompact) {
    return (
      <Grid>
        {figures.map((figure) => (
          <StatCard key={figure.label} {...figure} />
        ))}
      </Grid>
    );
  }
  return (
    <ListGroup>
      {figures.map((figure) => (
        <ListRow
          key={figure.label}
          title={figure.label}
          subtitle={figure.caption}
          trailing={
            <Column gap="xs" align="flex-end">
              <Figure value={figure.value} unit={figure.unit} size="small" />
              {figure.badge && <Badge {...figure.badge} />}
            </Column>
          }
        />
      ))}
    </ListGroup>
  );
}
