import type { Station } from '@forecount/domain';
import { getDashboard, OVERVIEW_TOPICS } from '@forecount/offline-store';
import { Skeleton, useWidthClass } from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StationGuard } from '@/components/StationGuard';
import { StationSwitcherSheet } from '@/components/StationSwitcherSheet';
import { useFormatters } from '@/formatting/useFormatters';
import { useBusinessDate } from '@/workspace/useBusinessDate';
import { useStoreQuery } from '@/workspace/useStoreQuery';

import { DashboardContent } from '../components/DashboardContent';
import { ShortcutButtons } from '../components/ShortcutButtons';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StationGuard title={t('navigation.home')}>
      {(station) => <StationHome station={station} />}
    </StationGuard>
  );
}

function StationHome({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTitle } = useFormatters();
  const isCompact = useWidthClass() === 'compact';
  const today = useBusinessDate(station);
  const [isSwitching, setIsSwitching] = useState(false);
  const query = useStoreQuery({
    queryKey: ['dashboard', station.id, today],
    topics: OVERVIEW_TOPICS,
    read: (context) => getDashboard(context, station.id, today),
  });

  return (
    <ScreenFrame
      eyebrow={formatDateTitle(today)}
      title={station.name}
      titleLabel={t('stationSwitcher.label', { name: station.name })}
      onTitlePress={() => setIsSwitching(true)}
      actions={!isCompact && <ShortcutButtons stationId={station.id} />}
    >
      <QueryBoundary query={query} skeleton={<Skeleton variant="cards" />}>
        {(dashboard) => (
          <DashboardContent
            station={station}
            today={today}
            dashboard={dashboard}
          />
        )}
      </QueryBoundary>
      {isSwitching && (
        <StationSwitcherSheet onClose={() => setIsSwitching(false)} />
      )}
    </ScreenFrame>
  );
}
