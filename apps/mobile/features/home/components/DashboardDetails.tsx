import type { Station } from '@forecount/domain';
import type { Dashboard } from '@forecount/offline-store';
import { Grid, SummaryLayout, useWidthClass } from '@forecount/ui';
import type { ReactNode } from 'react';

import { usePermission } from '@/workspace/useMember';

import { LowStockCard } from './LowStockCard';
import { RecentBalancesCard } from './RecentBalancesCard';
import { SalesTrendCard } from './SalesTrendCard';
import { ShortcutButtons } from './ShortcutButtons';

interface DashboardDetailsProps {
  station: Station;
  dashboard: Dashboard;
}

/** Arranges the stock and history cards for the window width. */
export function DashboardDetails({
  station,
  dashboard,
}: DashboardDetailsProps): ReactNode {
  const widthClass = useWidthClass();
  const canReadReports = usePermission('read_reports');
  const trendCard = canReadReports && (
    <SalesTrendCard station={station} days={dashboard.dailySales} />
  );
  const lowStockCard = <LowStockCard products={dashboard.lowStockProducts} />;
  const recentCard = (
    <RecentBalancesCard
      station={station}
      overviews={dashboard.recentBalances}
    />
  );

  if (widthClass === 'compact') {
    return (
      <>
        {lowStockCard}
        <ShortcutButtons stationId={station.id} />
        {trendCard}
        {recentCard}
      </>
    );
  }
  const listCards = (
    <Grid minColumnWidth={280}>
      {lowStockCard}
      {recentCard}
    </Grid>
  );
  if (!trendCard) {
    return listCards;
  }
  return (
    <SummaryLayout summaryWidth={340} summary={listCards}>
      {trendCard}
    </SummaryLayout>
  );
}
