import { hasStock, type Station } from '@forecount/domain';
import { IconButton, StateMessage, useWidthClass } from '@forecount/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderAction } from '@/components/HeaderAction';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StationGuard } from '@/components/StationGuard';
import { usePermission } from '@/workspace/useMember';
import { useStations } from '@/workspace/useStations';

import { CopyProductsSheet } from '../components/CopyProductsSheet';
import { ProductList } from '../components/ProductList';
import { ProductSheet } from '../components/ProductSheet';
import { StockReceiptSheet } from '../components/StockReceiptSheet';
import { useStationProducts } from '../hooks/useStationProducts';

export function ProductsScreen(): ReactNode {
  const { t } = useTranslation(['products', 'common']);
  const title = t(
    useWidthClass() === 'compact' ? 'common:navigation.products' : 'title',
  );
  return (
    <StationGuard title={title}>
      {(station) => <StationProducts station={station} title={title} />}
    </StationGuard>
  );
}

interface StationProductsProps {
  station: Station;
  title: string;
}

function StationProducts({ station, title }: StationProductsProps): ReactNode {
  const { t } = useTranslation('products');
  const { action } = useLocalSearchParams();
  const canManage = usePermission('manage_products');
  const query = useStationProducts(station);
  const [openSheet, setOpenSheet] = useState<'receipt' | 'copy' | null>(null);
  const sourceStations = useStations().filter(({ id }) => id !== station.id);
  const initialSource =
    sourceStations.find(({ currency }) => currency === station.currency) ??
    sourceStations[0];
  const products = query.data ?? [];
  const canReceiveStock = products.some(
    (product) => hasStock(product) && !product.archived,
  );
  const showsManagerActions = canManage && products.length > 0;

  const addAction = {
    label: t('add'),
    onPress: () => router.setParams({ action: 'add' }),
  };
  const copyAction = {
    label: t('copy.title'),
    onPress: () => setOpenSheet('copy'),
  };
  const emptyStateGuidance = canManage
    ? {
        message: t('empty.managerMessage'),
        action: addAction,
        secondaryAction: initialSource && copyAction,
      }
    : { message: t('empty.clerkMessage') };

  return (
    <ScreenFrame
      scroll={false}
      eyebrow={station.name}
      title={title}
      actions={
        <>
          {showsManagerActions && initialSource && (
            <IconButton
              icon="content-copy"
              variant="secondary"
              {...copyAction}
            />
          )}
          {canReceiveStock && (
            <HeaderAction
              icon="truck-delivery-outline"
              variant="secondary"
              label={t('receipt.title')}
              onPress={() => setOpenSheet('receipt')}
            />
          )}
          {showsManagerActions && (
            <HeaderAction icon="plus" variant="primary" {...addAction} />
          )}
        </>
      }
    >
      <QueryBoundary query={query}>
        {() =>
          products.length > 0 ? (
            <ProductList products={products} currency={station.currency} />
          ) : (
            <StateMessage
              icon="package-variant-closed"
              title={t('empty.title')}
              {...emptyStateGuidance}
            />
          )
        }
      </QueryBoundary>
      {action === 'add' && canManage && query.data && (
        <ProductSheet
          station={station}
          stationProducts={products}
          onClose={() => router.setParams({ action: undefined })}
        />
      )}
      {openSheet === 'receipt' && (
        <StockReceiptSheet
          station={station}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'copy' && initialSource && (
        <CopyProductsSheet
          station={station}
          stationProducts={products}
          sourceStations={sourceStations}
          initialSource={initialSource}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </ScreenFrame>
  );
}
