import { calculateNetResult, type ReportInterval } from '@forecount/domain';
import {
  BarChart,
  Button,
  Card,
  Column,
  Figure,
  Row,
  SectionHeader,
  SegmentedControl,
  Text,
} from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';

import { sumDailyTotals, type CurrencyReport } from '../models/currencyReport';
import {
  buildTrend,
  getDefaultInterval,
  listIntervals,
  type TrendPeriod,
} from '../models/trend';
import { DaySheet } from './DaySheet';

function getNetResult({ days }: TrendPeriod): number {
  return calculateNetResult(sumDailyTotals(days));
}

export function TrendCard({ report }: { report: CurrencyReport }): ReactNode {
  const { t } = useTranslation('reports');
  const {
    formatAmount,
    formatCompactAmount,
    formatCurrency,
    formatDate,
    formatDateRange,
    formatDateTitle,
  } = useFormatters();
  const [chosenInterval, setChosenInterval] = useState<ReportInterval>();
  const [selectedDate, setSelectedDate] = useState<string>();
  const [isShowingDays, setIsShowingDays] = useState(false);

  const { currency, filter } = report;
  const intervals = listIntervals(filter);
  const interval =
    intervals.find((option) => option === chosenInterval) ??
    getDefaultInterval(filter);
  const periods = buildTrend(report.days, filter, interval);
  const selectedPeriod =
    periods.find((period) => period.fromDate === selectedDate) ??
    periods.filter((period) => period.days.length > 0).at(-1);
  const title = t('trend.title', { currency });

  function formatPeriod(period: TrendPeriod): string {
    return interval === 'day'
      ? formatDateTitle(period.fromDate)
      : formatDateRange(period);
  }

  if (!selectedPeriod) {
    return null;
  }
  return (
    <Card testID="report-trend">
      <Row gap="md" justify="space-between" wrap>
        <SectionHeader title={title} />
        <SegmentedControl
          hideLabel
          label={t('trend.interval')}
          options={intervals.map((value) => ({
            value,
            label: t(`trend.${value}`),
          }))}
          value={interval}
          onChange={setChosenInterval}
        />
      </Row>
      <BarChart
        label={title}
        bars={periods.map((period) => ({
          key: period.fromDate,
          value: getNetResult(period),
          label: formatDate(
            period.fromDate,
            interval === 'month' ? 'month' : 'dayMonth',
          ),
          description: t('trend.bar', {
            period: formatPeriod(period),
            value: formatCurrency(getNetResult(period), currency),
          }),
        }))}
        formatTick={(amount) => formatCompactAmount(amount, currency)}
        selectedKey={selectedPeriod.fromDate}
        onSelect={setSelectedDate}
      />
      <Row gap="md" justify="space-between" wrap>
        <Column>
          <Text variant="small" tone="secondary">
            {formatPeriod(selectedPeriod)}
          </Text>
          <Figure
            size="small"
            value={formatAmount(getNetResult(selectedPeriod), currency)}
            unit={currency}
          />
        </Column>
        <Button
          variant="link"
          trailingIcon="chevron-right"
          label={t(interval === 'day' ? 'trend.showDay' : 'trend.showDays')}
          disabled={selectedPeriod.days.length === 0}
          onPress={() => setIsShowingDays(true)}
        />
      </Row>
      {isShowingDays && (
        <DaySheet
          report={report}
          title={title}
          subtitle={formatPeriod(selectedPeriod)}
          rows={selectedPeriod.days}
          renderValue={(day) => formatAmount(calculateNetResult(day), currency)}
          onClose={() => setIsShowingDays(false)}
        />
      )}
    </Card>
  );
}
