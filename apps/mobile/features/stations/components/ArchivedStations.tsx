import { buildUpdateEdit, type Station } from '@forecount/domain';
import { Button, IconTile, ListGroup, ListRow } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveEdits } from '@/workspace/useSaveEdits';
import { useStations } from '@/workspace/useStations';

export function ArchivedStations(): ReactNode {
  const { t } = useTranslation(['stations', 'common']);
  const { saveEdits } = useSaveEdits();
  const stations = useStations({ includeArchived: true }).filter(
    (station) => station.archived,
  );

  function restoreStation(station: Station): Promise<boolean> {
    const edit = buildUpdateEdit(
      'station',
      station,
      { archived: false },
      station.currency,
    );
    return saveEdits([edit], {
      showsErrorToast: true,
    });
  }

  if (stations.length === 0) {
    return null;
  }
  return (
    <ListGroup title={t('archive.section')}>
      {stations.map((station) => (
        <ListRow
          key={station.id}
          leading={<IconTile icon="archive-outline" tone="secondary" />}
          title={station.name}
          subtitle={station.currency}
          accessory={
            <Button
              variant="link"
              label={t('common:actions.restore')}
              aria-label={t('archive.restoreLabel', { name: station.name })}
              onPress={() => restoreStation(station)}
            />
          }
        />
      ))}
    </ListGroup>
  );
}
