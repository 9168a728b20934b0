import { calculateNetResult, calculatePercentChange } from '@forecount/domain';
import type { TodayTotals } from '@forecount/offline-store';
import {
  Grid,
  KeyValueColumn,
  StatCard,
  useWidthClass,
  type BadgeProps,
  type Tone,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';
import { useIsDataComplete } from '@/workspace/useSyncStatus';

interface TodayFiguresProps {
  totals: TodayTotals;
  currency: string;
  today: string;
}

interface Annotation {
  badge?: BadgeProps;
  caption: string;
}

function getSignTone(value: number): Tone | undefined {
  if (value === 0) {
    return undefined;
  }
  return value > 0 ? 'positive' : 'negative';
}

export function TodayFigures({
  totals,
  currency,
  today,
}: TodayFiguresProps): ReactNode {
  const { t } = useTranslation('home');
  const { formatAmount, formatDate, formatPercentChange } = useFormatters();
  const widthClass = useWidthClass();
  const isDataComplete = useIsDataComplete();
  const { totalSales, totalExpenses, expenseCount, previousWeekSales } = totals;
  const netResult = calculateNetResult(totals);
  const partialAnnotation: Annotation | null = isDataComplete
    ? null
    : {
        badge: { label: t('totals.partial'), tone: 'warning' },
        caption: t('totals.downloading'),
      };

  function getSalesAnnotation(): Annotation {
    if (totalSales === 0) {
      return { caption: t('totals.noSales') };
    }
    const weekday = formatDate(today, 'weekday');
    const change = calculatePercentChange(totalSales, previousWeekSales ?? 0);
    if (change === null) {
      return { caption: t('totals.noComparison', { weekday }) };
    }
    return {
      badge: {
        label: formatPercentChange(change),
        tone: getSignTone(change),
      },
      caption: t('totals.comparison', { weekday }),
    };
  }

  if (widthClass === 'compact') {
    return (
      <StatCard
        variant="accent"
        grow={false}
        label={t('totals.netResultToday')}
        value={formatAmount(netResult, currency)}
        unit={currency}
        caption={partialAnnotation?.caption}
      >
        <Grid minColumnWidth={130}>
          <KeyValueColumn
            label={t('totals.sales')}
            value={formatAmount(totalSales, currency)}
          />
          <KeyValueColumn
            label={t('totals.expenses')}
            value={formatAmount(totalExpenses, currency)}
          />
        </Grid>
      </StatCard>
    );
  }
  const size = widthClass === 'medium' ? 'medium' : 'large';
  return (
    <Grid minColumnWidth={200}>
      <StatCard
        testID="today-sales"
        size={size}
        label={t('totals.sales')}
        value={formatAmount(totalSales, currency)}
        unit={currency}
        {...(partialAnnotation ?? getSalesAnnotation())}
      />
      <StatCard
        testID="today-expenses"
        size={size}
        label={t('totals.expenses')}
        value={formatAmount(totalExpenses, currency)}
        unit={currency}
        caption={
          expenseCount > 0
            ? t('totals.expenseCount', { count: expenseCount })
            : t('totals.noExpenses')
        }
        {...partialAnnotation}
      />
      <StatCard
        testID="today-net-result"
        size={size}
        label={t('totals.netResult')}
        value={formatAmount(netResult, currency)}
        unit={currency}
        tone={getSignTone(netResult)}
        caption={t('totals.formula')}
        {...partialAnnotation}
      />
    </Grid>
  );
}
