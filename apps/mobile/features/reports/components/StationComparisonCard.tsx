import {
  calculateNetResult,
  calculatePercentChange,
  groupItems,
} from '@forecount/domain';
import type { DailyTotals } from '@forecount/offline-store';
import { BarListRow, Column, Row, Text, useTheme } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenHistory } from '@/features/history/historyRoutes';
import { useFormatters } from '@/formatting/useFormatters';

import { sumDailyTotals, type CurrencyReport } from '../models/currencyReport';
import { sortByAmount } from '../models/rankings';
import { ChangeBadge } from './ChangeBadge';
import { PreviewCard } from './PreviewCard';

interface StationComparisonCardProps {
  report: CurrencyReport;
  previousDays: DailyTotals[];
}

export function StationComparisonCard({
  report,
  previousDays,
}: StationComparisonCardProps): ReactNode {
  const { t } = useTranslation('reports');
  const { formatAmount } = useFormatters();
  const { spacing } = useTheme();
  const openHistory = useOpenHistory();
  const { currency } = report;
  const { fromDate, toDate } = report.filter;
  const daysByStationId = groupItems(report.days, (day) => day.stationId);
  const previousDaysByStationId = groupItems(
    previousDays,
    (day) => day.stationId,
  );
  const rows = report.stations.map(({ id, name }) => {
    const totals = sumDailyTotals(daysByStationId.get(id) ?? []);
    const previousTotals = sumDailyTotals(
      previousDaysByStationId.get(id) ?? [],
    );
    const amount = calculateNetResult(totals);
    return {
      id,
      name,
      totals,
      amount,
      changePct: calculatePercentChange(
        amount,
        calculateNetResult(previousTotals),
      ),
    };
  });
  const largestAmount = Math.max(1, ...rows.map((row) => Math.abs(row.amount)));

  return (
    <PreviewCard
      section="stations"
      title={t('stations.title', { currency })}
      rows={sortByAmount(rows)}
      getKey={(row) => row.id}
      renderRow={({ id, name, totals, amount, changePct }) => (
        <Column style={{ paddingVertical: spacing.sm }}>
          <BarListRow
            strong
            label={name}
            value={
              <Row gap="sm">
                <ChangeBadge changePct={changePct} />
                <Text variant="bodyStrong" tabular>
                  {formatAmount(amount, currency)}
                </Text>
              </Row>
            }
            ratio={Math.abs(amount) / largestAmount}
            tone={amount < 0 ? 'negative' : 'accent'}
            caption={t('totals.terms', {
              sales: formatAmount(totals.totalSales, currency),
              expenses: formatAmount(totals.totalExpenses, currency),
            })}
            onPress={() =>
              openHistory({ stationId: id, dateRange: { fromDate, toDate } })
            }
          />
        </Column>
      )}
    />
  );
}
