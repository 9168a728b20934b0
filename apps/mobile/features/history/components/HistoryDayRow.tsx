import { calculateNetResult } from '@forecount/domain';
import type { HistoryRow } from '@forecount/offline-store';
import { Column, Icon, ListRow, Row, Text, useWidthClass } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  BalanceStatusBadge,
  getDisplayStatus,
} from '@/components/BalanceStatusBadge';
import { useFormatters } from '@/formatting/useFormatters';

const MIN_TOTALS_WIDTH = 720;

interface HistoryDayRowProps {
  date: string;
  /** Null for a day without a balance. */
  row: HistoryRow | null;
  currency: string;
  selected: boolean;
  onPress: () => void;
}

function TotalColumn({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactNode {
  return (
    <Column align="flex-end" style={styles.column}>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text tabular>{value}</Text>
    </Column>
  );
}

export function HistoryDayRow({
  date,
  row,
  currency,
  selected,
  onPress,
}: HistoryDayRowProps): ReactNode {
  const { t } = useTranslation(['history', 'common']);
  const { formatAmount, formatDateTitle, formatCurrency } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  // An expanded window gives most of its width to the detail pane.
  const isWide =
    useWidthClass() === 'medium' && width >= MIN_TOTALS_WIDTH * fontScale;
  const title = formatDateTitle(date, 'short');
  const subtitle = row
    ? formatCurrency(calculateNetResult(row.totals), currency)
    : t('list.noBalance');
  const isFlagged = row !== null && row.totals.flaggedLineCount > 0;
  const labels = [
    title,
    subtitle,
    t(`common:balanceStatuses.${getDisplayStatus(row?.balance)}`),
    isFlagged && t('list.varianceFlag'),
  ];

  return (
    <ListRow
      aria-label={labels.filter(Boolean).join(', ')}
      title={title}
      subtitle={
        <Text variant="small" tone="secondary" tabular>
          {subtitle}
        </Text>
      }
      trailing={
        <Row gap="lg">
          {isWide && row && (
            <>
              <TotalColumn
                label={t('common:balanceSteps.sales')}
                value={formatAmount(row.totals.totalSales, currency)}
              />
              <TotalColumn
                label={t('common:balanceSteps.expenses')}
                value={formatAmount(row.totals.totalExpenses, currency)}
              />
            </>
          )}
          <Row gap="sm" justify="flex-end" style={isWide && styles.column}>
            {isFlagged && <Icon name="alert-outline" tone="negative" />}
            <BalanceStatusBadge balance={row?.balance} />
          </Row>
        </Row>
      }
      selected={selected}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ column: { minWidth: 116 } });
