import type { Station } from '@forecount/domain';
import type { DailySales } from '@forecount/offline-store';
import {
  BarChart,
  Button,
  Card,
  Column,
  IconTile,
  KeyValueColumn,
  Row,
  Text,
} from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openBalanceWizard } from '@/features/balance/balanceRoutes';
import { openBalanceDetail } from '@/features/history/historyRoutes';
import { useFormatters } from '@/formatting/useFormatters';

import { openReports } from '../openReports';

interface SalesTrendCardProps {
  station: Station;
  days: readonly DailySales[];
}

export function SalesTrendCard({
  station,
  days,
}: SalesTrendCardProps): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const { formatCompactAmount, formatCurrency, formatDate, formatDateTitle } =
    useFormatters();
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedDay =
    days.find(({ date }) => date === selectedDate) ??
    days.findLast(({ totalSales }) => totalSales !== null);
  const { currency } = station;
  const title = t('trend.title', { dayCount: days.length, currency });

  function formatSales({ totalSales }: DailySales): string {
    return totalSales === null
      ? t('trend.noBalance')
      : formatCurrency(totalSales, currency);
  }

  if (!selectedDay || days.every(({ totalSales }) => !totalSales)) {
    return (
      <Card title={title} grow>
        <Column
          align="center"
          justify="center"
          gap="md"
          padding="xl"
          style={{ flexGrow: 1 }}
        >
          <IconTile icon="chart-bar" size={48} />
          <Text variant="small" tone="secondary" align="center">
            {t('trend.empty')}
          </Text>
        </Column>
      </Card>
    );
  }

  const hasBalance = selectedDay.totalSales !== null;
  const openDay = hasBalance ? openBalanceDetail : openBalanceWizard;
  return (
    <Card
      title={title}
      action={{
        label: t('common:navigation.reports'),
        onPress: () => openReports(station.id),
      }}
      gap="sm"
      grow
    >
      <Row gap="md" justify="space-between" wrap>
        <KeyValueColumn
          testID="selected-day"
          label={formatDateTitle(selectedDay.date)}
          value={formatSales(selectedDay)}
        />
        <Button
          variant="link"
          label={hasBalance ? t('trend.open') : t('trend.start')}
          trailingIcon="chevron-right"
          onPress={() => openDay(station.id, selectedDay.date)}
        />
      </Row>
      <BarChart
        label={title}
        bars={days.map((day) => ({
          key: day.date,
          value: day.totalSales ?? 0,
          label: formatDate(day.date, 'day'),
          description: t('trend.bar', {
            date: formatDateTitle(day.date),
            value: formatSales(day),
          }),
        }))}
        formatTick={(amount) => formatCompactAmount(amount, currency)}
        selectedKey={selectedDay.date}
        onSelect={setSelectedDate}
      />
    </Card>
  );
}
