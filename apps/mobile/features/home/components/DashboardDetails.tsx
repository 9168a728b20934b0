import type { Station } from '@forecount/domain';
import type { Dashboard } from '@forecount/offline-store';
import {
  Column,
  Grid,
  SummaryLayout,
  useGutters,
  useWidthClass,
} from '@forecount/ui';
import type { ReactNode } from 'react';

import { TankGaugesCard } from '@/features/fuel/components/TankGaugesCard';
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
  const gap = useGutters().section;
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
  const gaugesCard = <TankGaugesCard station={station} />;

  if (widthClass === 'compact') {
    return (
      <Column style={{ gap }}>
        {lowStockCard}
        <ShortcutButtons stationId={station.id} />
        {gaugesCard}
        {trendCard}
        {recentCard}
      </Column>
    );
  }
  if (widthClass === 'expanded' && trendCard) {
    return (
      <>
        <SummaryLayout
          summaryWidth={340}
          summary={
            <>
              {lowStockCard}
              {recentCard}
            </>
          }
        >
          {trendCard}
        </SummaryLayout>
        {gaugesCard}
      </>
    );
  }
  return (
    <Column style={{ gap, flexGrow: 1 }}>
      {trendCard}
      <Grid minColumnWidth={280}>
        {lowStockCard}
        {recentCard}
      </Grid>
      {gaugesCard}
    </Column>
  );
}
