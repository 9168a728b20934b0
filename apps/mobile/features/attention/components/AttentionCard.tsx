import type { Station } from '@forecount/domain';
import { listAttentionItems, OVERVIEW_TOPICS } from '@forecount/offline-store';
import { ListGroup, Skeleton } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';
import { useStoreQuery } from '@/workspace/useStoreQuery';

import { AttentionList } from './AttentionList';

interface AttentionCardProps {
  station: Station;
  today: string;
}

export function AttentionCard({
  station,
  today,
}: AttentionCardProps): ReactNode {
  const { t } = useTranslation('attention');
  const query = useStoreQuery({
    queryKey: ['attentionItems', station.id, today],
    topics: OVERVIEW_TOPICS,
    read: (context) => listAttentionItems(context, station.id, today),
  });

  return (
    <QueryBoundary query={query} skeleton={<Skeleton count={2} />}>
      {(items) => (
        <ListGroup title={t('title')}>
          <AttentionList
            station={station}
            today={today}
            items={items}
            collapsedCount={3}
          />
        </ListGroup>
      )}
    </QueryBoundary>
  );
}
