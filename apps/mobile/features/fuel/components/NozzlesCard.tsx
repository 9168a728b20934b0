import type { Nozzle, Product, Station } from '@forecount/domain';
import { ListRow } from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';

import { EquipmentCard } from './EquipmentCard';
import { NozzleSheet } from './NozzleSheet';

interface NozzlesCardProps {
  station: Station;
  nozzles: readonly Nozzle[];
  products: readonly Product[];
}

export function NozzlesCard(props: NozzlesCardProps): ReactNode {
  const { nozzles, products } = props;
  const { t } = useTranslation('fuel');
  const { formatQuantity } = useFormatters();
  const [sheet, setSheet] = useState<{ nozzle?: Nozzle } | null>(null);

  return (
    <>
      <EquipmentCard
        title={t('nozzles.title')}
        emptyMessage={t('nozzles.empty')}
        addLabel={t('nozzles.add')}
        onAdd={() => setSheet({})}
      >
        {nozzles.map((nozzle) => (
          <ListRow
            key={nozzle.id}
            chevron
            icon="counter"
            title={nozzle.name}
            subtitle={products.find(({ id }) => id === nozzle.productId)?.name}
            trailing={formatQuantity(nozzle.lastReading)}
            onPress={() => setSheet({ nozzle })}
          />
        ))}
      </EquipmentCard>
      {sheet && (
        <NozzleSheet
          {...props}
          nozzle={sheet.nozzle}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
