import type { Station } from '@forecount/domain';
import { getRecord } from '@forecount/offline-store';
import { StateMessage } from '@forecount/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StationGuard } from '@/components/StationGuard';
import { useStationEquipment } from '@/features/fuel/hooks/useStationEquipment';
import { filterActiveEquipment } from '@/features/fuel/models/equipmentEdits';
import { goBack } from '@/navigation/goBack';
import { useStoreQuery } from '@/workspace/useStoreQuery';

import { ProductDetail } from '../components/ProductDetail';
import { useStationProducts } from '../hooks/useStationProducts';

export function ProductDetailScreen(): ReactNode {
  const productId = String(useLocalSearchParams().productId);
  const query = useStoreQuery({
    queryKey: ['product', productId],
    topics: ['product'],
    read: (context) => getRecord(context, 'product', productId),
  });

  return (
    <StationGuard stationId={query.data?.stationId}>
      {(station) =>
        query.data ? (
          <StationProduct station={station} productId={productId} />
        ) : (
          <ProductFallback query={query} />
        )
      }
    </StationGuard>
  );
}

interface StationProductProps {
  station: Station;
  productId: string;
}

function StationProduct({
  station,
  productId,
}: StationProductProps): ReactNode {
  const productsQuery = useStationProducts(station);
  const equipmentQuery = useStationEquipment(station.id);
  const products = productsQuery.data ?? [];
  const product = products.find(({ id }) => id === productId);

  if (!product || !equipmentQuery.data) {
    return <ProductFallback query={product ? equipmentQuery : productsQuery} />;
  }
  return (
    <ProductDetail
      station={station}
      product={product}
      stationProducts={products}
      equipment={filterActiveEquipment(equipmentQuery.data, productId)}
    />
  );
}

/** The loading, error and not-found states. */
function ProductFallback({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation('products');
  return (
    <ScreenFrame title={t('columns.product')} onBack={goBack}>
      <QueryBoundary query={query}>
        {() => (
          <StateMessage
            icon="package-variant-closed"
            title={t('detail.notFound')}
            message={t('detail.notFoundMessage')}
            action={{
              label: t('noMatch.action'),
              onPress: () => router.dismissTo('/products'),
            }}
          />
        )}
      </QueryBoundary>
    </ScreenFrame>
  );
}
