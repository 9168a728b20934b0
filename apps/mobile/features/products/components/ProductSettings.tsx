import {
  hasStock,
  isActiveFuel,
  type Product,
  type Station,
} from '@forecount/domain';
import type { StationEquipment } from '@forecount/offline-store';
import { ListGroup, ListRow } from '@forecount/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';
import { useSelectStation } from '@/workspace/useStations';

import { useStockValuations } from '../hooks/useStockValuations';

export type ProductSetting = 'prices' | 'valuation' | 'archive';

interface ProductSettingsProps {
  station: Station;
  product: Product;
  /** The product's active nozzles and tanks. */
  equipment: StationEquipment;
  onOpen: (setting: ProductSetting) => void;
}

export function ProductSettings({
  station,
  product,
  equipment: { nozzles, tanks },
  onOpen,
}: ProductSettingsProps): ReactNode {
  const { t } = useTranslation(['products', 'common']);
  const { formatDate, formatUnitPrice } = useFormatters();
  const selectStation = useSelectStation();
  const { data: valuations } = useStockValuations(product);
  const valuation = valuations?.[0];
  const valuationSummary = valuation
    ? t('cost.summary', {
        cost: formatUnitPrice(valuation.unitCost, station.currency),
        date: formatDate(valuation.valuationDate),
      })
    : t('cost.missing');
  const equipmentSummary =
    nozzles.length + tanks.length === 0
      ? t('detail.equipmentSetup')
      : `${t('detail.nozzleCount', { count: nozzles.length })} · ${t('detail.tankCount', { count: tanks.length })}`;

  function openEquipment(): void {
    selectStation(station.id);
    router.dismissTo('/fuel');
  }

  return (
    <ListGroup>
      <ListRow
        chevron
        icon="tag-outline"
        title={t('prices.title')}
        subtitle={t('prices.subtitle')}
        onPress={() => onOpen('prices')}
      />
      {hasStock(product) && (
        <ListRow
          chevron
          icon="calculator-variant-outline"
          title={t('cost.title')}
          subtitle={valuations && valuationSummary}
          onPress={() => onOpen('valuation')}
        />
      )}
      {isActiveFuel(product) && !station.archived && (
        <ListRow
          chevron
          icon="gauge"
          title={t('common:navigation.fuel')}
          subtitle={equipmentSummary}
          onPress={openEquipment}
        />
      )}
      {!product.archived && (
        <ListRow
          destructive
          icon="archive-outline"
          title={t('archive.action')}
          onPress={() => onOpen('archive')}
        />
      )}
    </ListGroup>
  );
}
