import type { LowStockProduct } from '@forecount/offline-store';
import {
  Badge,
  BarListRow,
  Card,
  Column,
  Icon,
  ListRow,
  Row,
  Text,
  useWidthClass,
} from '@forecount/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductIcon } from '@/components/ProductIcon';
import { useFormatters } from '@/formatting/useFormatters';

const MAX_ROW_COUNT = 4;

function LowStockRow({ product }: { product: LowStockProduct }): ReactNode {
  const { t } = useTranslation('home');
  const { formatQuantity } = useFormatters();
  const isCompact = useWidthClass() === 'compact';
  const stock = formatQuantity(product.stockOnHand, product.unit);
  const threshold = t('lowStock.threshold', {
    quantity: formatQuantity(product.lowStockThreshold, product.unit),
  });

  if (isCompact) {
    return (
      <ListRow
        leading={<ProductIcon category={product.category} />}
        title={product.name}
        subtitle={threshold}
        trailing={<Badge label={stock} tone="warning" />}
      />
    );
  }
  return (
    <BarListRow
      strong
      label={product.name}
      value={stock}
      ratio={product.stockRatio}
      tone="warning"
      caption={threshold}
    />
  );
}

export function LowStockCard({
  products,
}: {
  products: readonly LowStockProduct[];
}): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const isCompact = useWidthClass() === 'compact';

  return (
    <Card
      testID="low-stock"
      title={t('lowStock.title')}
      action={{
        label: t('common:navigation.products'),
        onPress: () => router.navigate('/products'),
      }}
      grow
    >
      <Column gap={isCompact ? 'none' : 'md'}>
        {products.slice(0, MAX_ROW_COUNT).map((product) => (
          <LowStockRow key={product.id} product={product} />
        ))}
        {products.length > MAX_ROW_COUNT && (
          <Text variant="small" tone="secondary">
            {t('lowStock.more', { count: products.length - MAX_ROW_COUNT })}
          </Text>
        )}
        {products.length === 0 && (
          <Row gap="sm">
            <Icon name="check-circle-outline" tone="positive" size={20} />
            <Text variant="small" tone="secondary">
              {t('lowStock.empty')}
            </Text>
          </Row>
        )}
      </Column>
    </Card>
  );
}
