import {
  truncateTankVolume,
  type Product,
  type Station,
  type Tank,
} from '@forecount/domain';
import { ListRow } from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';

import { EquipmentCard } from './EquipmentCard';
import { TankSheet } from './TankSheet';

interface TanksCardProps {
  station: Station;
  tanks: readonly Tank[];
  products: readonly Product[];
}

export function TanksCard(props: TanksCardProps): ReactNode {
  const { tanks, products } = props;
  const { t } = useTranslation('fuel');
  const { formatDate, formatQuantity } = useFormatters();
  const [sheet, setSheet] = useState<{ tank?: Tank } | null>(null);

  function renderTank(tank: Tank): ReactNode {
    const { lastDipVolume, dipDate } = tank;
    const product = products.find(({ id }) => id === tank.productId);
    const details = [
      product?.name,
      tank.calibrationTable.length === 0 && t('tanks.noChart'),
      lastDipVolume &&
        dipDate &&
        t('tanks.lastDip', {
          quantity: formatQuantity(
            truncateTankVolume(lastDipVolume),
            product?.unit,
          ),
          date: formatDate(dipDate, 'dayMonth'),
        }),
    ];
    return (
      <ListRow
        key={tank.id}
        chevron
        icon="storage-tank-outline"
        title={tank.name}
        subtitle={details.filter(Boolean).join('\n')}
        trailing={formatQuantity(tank.capacity, product?.unit)}
        onPress={() => setSheet({ tank })}
      />
    );
  }

  return (
    <>
      <EquipmentCard
        title={t('tanks.title')}
        emptyMessage={t('tanks.empty')}
        addLabel={t('tanks.add')}
        onAdd={() => setSheet({})}
      >
        {tanks.map(renderTank)}
      </EquipmentCard>
      {sheet && (
        <TankSheet
          {...props}
          tank={sheet.tank}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
