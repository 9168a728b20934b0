import { calculateNetResult } from '@forecount/domain';
import {
  Card,
  Divider,
  Figure,
  Grid,
  KeyValueRow,
  StatCard,
  useWidthClass,
} from '@forecount/ui';
import type { ReactNode } from 'react';

import { joinLabels } from '@/formatting/joinLabels';

import { useWizard } from '../hooks/useWizard';

export function ReviewTotals(): ReactNode {
  const { detail, inputContext } = useWizard();
  const { t, formatters, currency } = inputContext;
  const isCompact = useWidthClass() === 'compact';
  const { totals, saleLines, expenses, summary } = detail;
  const netResult = calculateNetResult(totals);

  const sales = {
    label: t('review.sales'),
    value: formatters.formatAmount(totals.totalSales, currency),
  };
  const spending = {
    label: t('review.expenses'),
    value: formatters.formatAmount(totals.totalExpenses, currency),
  };
  const net = {
    value: formatters.formatAmount(netResult, currency),
    unit: currency,
    tone: netResult < 0 ? 'negative' : 'positive',
  } as const;

  if (isCompact) {
    return (
      <Card title={t('review.netResult')} testID="net-result">
        <Figure {...net} />
        <Divider />
        <KeyValueRow {...sales} />
        <KeyValueRow {...spending} />
      </Card>
    );
  }
  const meterCount = summary.meters.length;
  const salesCaptions = [
    meterCount > 0 && t('review.meterCount', { count: meterCount }),
    (saleLines.length > 0 || meterCount === 0) &&
      t('review.lineCount', { count: saleLines.length }),
  ];
  return (
    <Grid minColumnWidth={170}>
      <StatCard
        {...sales}
        unit={currency}
        caption={joinLabels(...salesCaptions)}
        testID="total-sales"
      />
      <StatCard
        {...spending}
        unit={currency}
        caption={t('expenses.count', { count: expenses.length })}
        testID="total-expenses"
      />
      <StatCard
        {...net}
        label={t('review.netResult')}
        caption={t('review.netCaption')}
        testID="net-result"
      />
    </Grid>
  );
}
