import { isActiveFuel, type Station } from '@forecount/domain';
import type { StationEquipment } from '@forecount/offline-store';
import { Column, Grid, StateMessage, useGutters } from '@forecount/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionGuard } from '@/components/PermissionGuard';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StationGuard } from '@/components/StationGuard';
import {
  useStationProducts,
  type ProductWithPrices,
} from '@/features/products/hooks/useStationProducts';

import { ArchivedEquipmentCard } from '../components/ArchivedEquipmentCard';
import { FuelPricesCard } from '../components/FuelPricesCard';
import { NozzlesCard } from '../components/NozzlesCard';
import { TankGaugesCard } from '../components/TankGaugesCard';
import { TanksCard } from '../components/TanksCard';
import { useStationEquipment } from '../hooks/useStationEquipment';

export function FuelScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <PermissionGuard permission="manage_products">
      <StationGuard title={t('navigation.fuel')}>
        {(station) => <StationFuel station={station} />}
      </StationGuard>
    </PermissionGuard>
  );
}

function StationFuel({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  const productsQuery = useStationProducts(station);
  const equipmentQuery = useStationEquipment(station.id);

  return (
    <ScreenFrame eyebrow={station.name} title={t('navigation.fuel')}>
      <QueryBoundary query={productsQuery}>
        {(products) => (
          <QueryBoundary query={equipmentQuery}>
            {(equipment) => (
              <FuelCards station={station} products={products} {...equipment} />
            )}
          </QueryBoundary>
        )}
      </QueryBoundary>
    </ScreenFrame>
  );
}

interface FuelCardsProps extends StationEquipment {
  station: Station;
  products: readonly ProductWithPrices[];
}

function FuelCards({
  station,
  products,
  nozzles,
  tanks,
}: FuelCardsProps): ReactNode {
  const { t } = useTranslation(['fuel', 'products']);
  const gutters = useGutters();
  const fuelProducts = products.filter(isActiveFuel);

  if (fuelProducts.length === 0) {
    return (
      <StateMessage
        icon="gauge"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('products:add'),
          onPress: () => router.navigate('/products?action=add'),
        }}
      />
    );
  }
  return (
    <>
      <TankGaugesCard station={station} />
      <Grid minColumnWidth={380}>
        <NozzlesCard
          station={station}
          products={products}
          nozzles={nozzles.filter(({ archived }) => !archived)}
        />
        <Column style={{ gap: gutters.section }}>
          <TanksCard
            station={station}
            products={products}
            tanks={tanks.filter(({ archived }) => !archived)}
          />
          <FuelPricesCard station={station} products={fuelProducts} />
        </Column>
      </Grid>
      <ArchivedEquipmentCard
        station={station}
        products={products}
        equipment={[...nozzles, ...tanks].filter(({ archived }) => archived)}
      />
    </>
  );
}
