import { calculateNetResult, type Station } from '@forecount/domain';
import type { BalanceOverview } from '@forecount/offline-store';
import { Badge, Card, ListGroup, ListRow, Text } from '@forecount/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BalanceStatusBadge,
  getDisplayStatus,
} from '@/components/BalanceStatusBadge';
import { openBalanceDetail } from '@/features/history/historyRoutes';
import { useFormatters } from '@/formatting/useFormatters';

interface RecentBalanceRowProps {
  station: Station;
  overview: BalanceOverview;
}

function RecentBalanceRow({
  station,
  overview: { balance, totals },
}: RecentBalanceRowProps): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const { formatCurrency, formatDateTitle } = useFormatters();
  const date = formatDateTitle(balance.businessDate, 'short');
  const netResult = formatCurrency(
    calculateNetResult(totals),
    station.currency,
  );
  const status = getDisplayStatus(balance);
  const showsVariance = status === 'closed' && totals.flaggedLineCount > 0;
  const badgeLabel = showsVariance
    ? t('recent.variance')
    : t(`common:balanceStatuses.${status}`);

  return (
    <ListRow
      aria-label={`${date} ${netResult} ${badgeLabel}`}
      title={date}
      subtitle={
        <Text variant="small" tone="secondary" tabular>
          {netResult}
        </Text>
      }
      trailing={
        showsVariance ? (
          <Badge label={badgeLabel} tone="negative" icon="alert-outline" />
        ) : (
          <BalanceStatusBadge balance={balance} />
        )
      }
      onPress={() => openBalanceDetail(station.id, balance.businessDate)}
    />
  );
}

interface RecentBalancesCardProps {
  station: Station;
  overviews: readonly BalanceOverview[];
}

export function RecentBalancesCard({
  station,
  overviews,
}: RecentBalancesCardProps): ReactNode {
  const { t } = useTranslation(['home', 'common']);

  if (overviews.length === 0) {
    return (
      <Card title={t('recent.title')} grow>
        <Text variant="small" tone="secondary">
          {t('recent.empty')}
        </Text>
      </Card>
    );
  }
  return (
    <ListGroup
      testID="recent-balances"
      title={t('recent.title')}
      action={{
        label: t('common:navigation.history'),
        onPress: () => router.navigate('/history'),
      }}
      grow
    >
      {overviews.map((overview) => (
        <RecentBalanceRow
          key={overview.balance.id}
          station={station}
          overview={overview}
        />
      ))}
    </ListGroup>
  );
}
