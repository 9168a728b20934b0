import type { Product, Station } from '@forecount/domain';
import { Button, ListGroup, ListRow } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveEdits } from '@/workspace/useSaveEdits';

import {
  buildEquipmentArchiveEdit,
  isTank,
  type Equipment,
} from '../models/equipmentEdits';

interface ArchivedEquipmentCardProps {
  station: Station;
  equipment: readonly Equipment[];
  products: readonly Product[];
}

export function ArchivedEquipmentCard({
  station,
  equipment,
  products,
}: ArchivedEquipmentCardProps): ReactNode {
  const { t } = useTranslation(['fuel', 'common']);
  const { saveEdits } = useSaveEdits();

  function renderItem(item: Equipment): ReactNode {
    const product = products.find(({ id }) => id === item.productId);
    return (
      <ListRow
        key={item.id}
        icon={isTank(item) ? 'storage-tank-outline' : 'counter'}
        title={item.name}
        subtitle={
          product?.archived
            ? t('productArchived', { name: product.name })
            : product?.name
        }
        accessory={
          <Button
            variant="link"
            label={t('common:actions.restore')}
            aria-label={t('restoreLabel', { name: item.name })}
            disabled={product?.archived}
            onPress={() =>
              saveEdits([buildEquipmentArchiveEdit(station, item, false)], {
                showsErrorToast: true,
              })
            }
          />
        }
      />
    );
  }

  return (
    equipment.length > 0 && (
      <ListGroup title={t('archived')}>{equipment.map(renderItem)}</ListGroup>
    )
  );
}
