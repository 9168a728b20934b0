import { calculateNetResult } from '@forecount/domain';
import type { HistoryRow } from '@forecount/offline-store';
import { Icon, ListRow, Row, Text } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BalanceStatusBadge,
  getDisplayStatus,
} from '@/components/BalanceStatusBadge';
import { useFormatters } from '@/formatting/useFormatters';

interface HistoryDayRowProps {
  date: string;
  /** Null for a day without a balance. */
  row: HistoryRow | null;
  currency: string;
  selected: boolean;
  onPress: () => void;
}

export function HistoryDayRow({
  date,
  row,
  currency,
  selected,
  onPress,
}: HistoryDayRowProps): ReactNode {
  const { t } = useTranslation(['history', 'common']);
  const { formatDateTitle, formatCurrency } = useFormatters();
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
        <Row gap="sm">
          {isFlagged && <Icon name="alert-outline" tone="negative" />}
          <BalanceStatusBadge balance={row?.balance} />
        </Row>
      }
      selected={selected}
      onPress={onPress}
    />
  );
}
