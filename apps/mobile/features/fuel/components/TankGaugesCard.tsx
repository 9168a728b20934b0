import type { Station } from '@forecount/domain';
import { listTankGauges } from '@forecount/offline-store';
import { Card, Grid } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';
import { STOCK_ON_HAND_TOPICS } from '@/features/products/hooks/useStationProducts';
import { useBusinessDate } from '@/workspace/useBusinessDate';
import { useStoreQuery } from '@/workspace/useStoreQuery';

import { TankGaugeRow } from './TankGaugeRow';

/** Renders nothing for a station without tanks. */
export function TankGaugesCard({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation('fuel');
  const today = useBusinessDate(station);
  const query = useStoreQuery({
    queryKey: ['tankGauges', station.id, today],
    topics: [...STOCK_ON_HAND_TOPICS, 'tank', 'stockLine'],
    read: (context) => listTankGauges(context, station.id, today),
  });

  return (
    <QueryBoundary query={query} skeleton={null}>
      {(gauges) =>
        gauges.length > 0 && (
          <Card title={t('gauges.title')} testID="tank-gauges">
            <Grid minColumnWidth={300}>
              {gauges.map((gauge) => (
                <TankGaugeRow key={gauge.product.id} gauge={gauge} />
              ))}
            </Grid>
          </Card>
        )
      }
    </QueryBoundary>
  );
}
