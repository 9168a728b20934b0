import { hasStock } from '@forecount/domain';
import {
  Badge,
  Column,
  Icon,
  ListRow,
  Row,
  TableRow,
  Text,
  type TableColumn,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductIcon } from '@/components/ProductIcon';
import { useFormatters } from '@/formatting/useFormatters';

import { usePriceLabels } from '../hooks/usePriceLabels';
import type { ProductWithPrices } from '../hooks/useStationProducts';
import { openProductDetail } from '../productRoutes';

function StockLevel({ product }: { product: ProductWithPrices }): ReactNode {
  const { t } = useTranslation('products');
  const { formatQuantity } = useFormatters();
  const { stockOnHand, lowStockThreshold, unit, isLowStock } = product;

  return (
    <Column>
      <Text
        variant="bodyStrong"
        tone={isLowStock ? 'warning' : 'default'}
        align="right"
        tabular
      >
        {formatQuantity(stockOnHand, unit)}
      </Text>
      {lowStockThreshold !== '0' && (
        <Text variant="caption" tone="secondary" align="right" tabular>
          {t('alertBelow', { quantity: formatQuantity(lowStockThreshold) })}
        </Text>
      )}
    </Column>
  );
}

interface ProductRowProps {
  product: ProductWithPrices;
  currency: string;
  /** Absent in a compact window. */
  columns?: readonly TableColumn[];
}

export function ProductRow({
  product,
  currency,
  columns,
}: ProductRowProps): ReactNode {
  const { t } = useTranslation('products');
  const { formatUnitPrice } = useFormatters();
  const { describeSchedule } = usePriceLabels(currency);
  const price = formatUnitPrice(product.currentPrice, currency, product.unit);
  const stockLevel = hasStock(product) ? (
    <StockLevel product={product} />
  ) : undefined;
  const lowStockBadge = product.isLowStock && (
    <Badge label={t('lowStock')} tone="warning" icon="alert-outline" />
  );

  if (!columns) {
    return (
      <ListRow
        title={product.name}
        subtitle={
          <Column gap="xs">
            <Text variant="small" tone="secondary" tabular>
              {price}
            </Text>
            {lowStockBadge && <Row>{lowStockBadge}</Row>}
          </Column>
        }
        leading={<ProductIcon category={product.category} />}
        trailing={stockLevel}
        onPress={() => openProductDetail(product.id)}
      />
    );
  }
  return (
    <TableRow
      columns={columns}
      onPress={() => openProductDetail(product.id)}
      cells={{
        product: (
          <Row gap="md">
            <ProductIcon category={product.category} />
            <Row flex={1} gap="sm" wrap>
              <Text variant="bodyStrong" numberOfLines={3}>
                {product.name}
              </Text>
              {lowStockBadge}
            </Row>
          </Row>
        ),
        price: (
          <Column>
            <Text align="right" tabular>
              {price}
            </Text>
            {product.nextChange && (
              <Text variant="caption" tone="accent" align="right" tabular>
                {describeSchedule(product)}
              </Text>
            )}
          </Column>
        ),
        stock: stockLevel ?? (
          <Text variant="small" tone="secondary">
            {t('noStock')}
          </Text>
        ),
        chevron: <Icon name="chevron-right" tone="secondary" />,
      }}
    />
  );
}
