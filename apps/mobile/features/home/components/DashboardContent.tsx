import type { Station } from '@forecount/domain';
import type { Dashboard } from '@forecount/offline-store';
import { Skeleton, useWidthClass } from '@forecount/ui';
import type { ReactNode } from 'react';

import { AttentionCard } from '@/features/attention/components/AttentionCard';
import { useMember } from '@/workspace/useMember';
import { useIsDataComplete } from '@/workspace/useSyncStatus';

import { DashboardDetails } from './DashboardDetails';
import { EarlierBalanceBanner } from './EarlierBalanceBanner';
import { NoProductsState } from './NoProductsState';
import { TodayBalanceCard } from './TodayBalanceCard';
import { TodayFigures } from './TodayFigures';

interface DashboardContentProps {
  station: Station;
  today: string;
  dashboard: Dashboard;
}

export function DashboardContent({
  station,
  today,
  dashboard,
}: DashboardContentProps): ReactNode {
  const isCompact = useWidthClass() === 'compact';
  const isDataComplete = useIsDataComplete();
  const isManager = useMember().role === 'manager';
  const { todayBalance, todayTotals, setupStep, recentBalances } = dashboard;
  const needsProducts = setupStep === 'add_products' && !todayBalance;
  const isEmpty = needsProducts && recentBalances.length === 0;
  const figures = todayTotals && (
    <TodayFigures
      totals={todayTotals}
      currency={station.currency}
      today={today}
    />
  );
  const details = isDataComplete ? (
    <>
      {isManager && <AttentionCard station={station} today={today} />}
      <DashboardDetails station={station} dashboard={dashboard} />
    </>
  ) : (
    <Skeleton variant="cards" />
  );

  return (
    <>
      {isCompact && figures}
      <EarlierBalanceBanner balances={dashboard.earlierOpenBalances} />
      {needsProducts ? (
        <NoProductsState />
      ) : (
        <TodayBalanceCard
          stationId={station.id}
          today={today}
          balance={todayBalance}
          isReadable={todayTotals !== null}
        />
      )}
      {!isCompact && figures}
      {!isEmpty && details}
    </>
  );
}
