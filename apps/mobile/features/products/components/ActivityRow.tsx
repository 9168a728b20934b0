import type { Product, Station, StockReceipt } from '@forecount/domain';
import {
  Badge,
  ListRow,
  Row,
  Text,
  useWidthClass,
  Column,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VarianceBadge } from '@/components/VarianceBadge';
import { openBalanceDetail } from '@/features/history/historyRoutes';
import { joinLabels } from '@/formatting/joinLabels';
import { useFormatters } from '@/formatting/useFormatters';

import type { ActivityItem } from '../hooks/useProductActivity';
import { ShortfallBadge } from './ShortfallBadge';

interface BadgedFigureProps {
  value: string;
  children: ReactNode;
}

function BadgedFigure({ value, children }: BadgedFigureProps): ReactNode {
  const isCompact = useWidthClass() === 'compact';
  const figure = (
    <Text variant="bodyStrong" tabular>
      {value}
    </Text>
  );
  return isCompact ? (
    <Column gap="xs" align="flex-end">
      {figure}
      {children}
    </Column>
  ) : (
    <Row gap="md">
      {children}
      {figure}
    </Row>
  );
}

interface ActivityRowProps {
  item: ActivityItem;
  station: Station;
  product: Product;
  onReceiptPress: (receipt: StockReceipt) => void;
}

export function ActivityRow({
  item,
  station,
  product: { unit },
  onReceiptPress,
}: ActivityRowProps): ReactNode {
  const { t } = useTranslation('products');
  const { formatCurrency, formatDate, formatQuantity, formatUnitPrice } =
    useFormatters();
  const openBalanceBadge = (
    <Badge label={t('detail.openBalance')} tone="accent" />
  );

  switch (item.type) {
    case 'receipts': {
      const { receipt } = item;
      const cost =
        receipt.unitCost &&
        formatUnitPrice(receipt.unitCost, station.currency, unit);
      return (
        <ListRow
          chevron
          title={formatDate(receipt.date)}
          subtitle={joinLabels(receipt.note, cost)}
          trailing={
            <BadgedFigure value={formatQuantity(receipt.quantity, unit)}>
              <ShortfallBadge receipt={receipt} unit={unit} />
            </BadgedFigure>
          }
          onPress={() => onReceiptPress(receipt)}
        />
      );
    }
    case 'sales': {
      const { date, quantity, amount, isClosed } = item.sales;
      return (
        <ListRow
          chevron
          title={formatDate(date)}
          subtitle={formatQuantity(quantity, unit)}
          trailing={
            <BadgedFigure value={formatCurrency(amount, station.currency)}>
              {!isClosed && openBalanceBadge}
            </BadgedFigure>
          }
          onPress={() => openBalanceDetail(station.id, date)}
        />
      );
    }
    case 'counts': {
      const { date, closingCounted, figures } = item.count;
      return (
        <ListRow
          chevron
          title={formatDate(date)}
          subtitle={
            figures &&
            t('detail.expected', {
              quantity: formatQuantity(figures.expectedQuantity, unit),
            })
          }
          trailing={
            <BadgedFigure value={formatQuantity(closingCounted, unit)}>
              {figures ? (
                <VarianceBadge
                  variance={figures.variance}
                  isFlagged={figures.isFlagged}
                  unit={unit}
                />
              ) : (
                openBalanceBadge
              )}
            </BadgedFigure>
          }
          onPress={() => openBalanceDetail(station.id, date)}
        />
      );
    }
  }
}
