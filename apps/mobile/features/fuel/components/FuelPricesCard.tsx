import type { Station } from '@forecount/domain';
import { ListGroup, ListRow } from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PriceChangeSheet } from '@/features/products/components/PriceChangeSheet';
import { usePriceLabels } from '@/features/products/hooks/usePriceLabels';
import type { ProductWithPrices } from '@/features/products/hooks/useStationProducts';
import { useFormatters } from '@/formatting/useFormatters';

interface FuelPricesCardProps {
  station: Station;
  products: readonly ProductWithPrices[];
}

export function FuelPricesCard({
  station,
  products,
}: FuelPricesCardProps): ReactNode {
  const { t } = useTranslation('fuel');
  const { formatUnitPrice } = useFormatters();
  const { describeSchedule } = usePriceLabels(station.currency);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedProduct = products.find(({ id }) => id === selectedId);

  return (
    <>
      <ListGroup title={t('prices')}>
        {products.map((product) => (
          <ListRow
            key={product.id}
            chevron
            icon={product.nextChange ? 'clock-outline' : 'tag-outline'}
            title={product.name}
            subtitle={describeSchedule(product)}
            trailing={formatUnitPrice(product.currentPrice, station.currency)}
            onPress={() => setSelectedId(product.id)}
          />
        ))}
      </ListGroup>
      {selectedProduct && (
        <PriceChangeSheet
          station={station}
          product={selectedProduct}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
