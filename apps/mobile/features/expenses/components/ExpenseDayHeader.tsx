import { getCalendarRange } from '@forecount/domain';
import type { ExpenseDay } from '@forecount/offline-store';
import {
  Icon,
  Row,
  Text,
  useGutters,
  useTheme,
  useWidthClass,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';

interface ExpenseDayHeaderProps {
  day: ExpenseDay;
  currency: string;
  today: string;
}

/** A heading above the day's card when compact, and a full-width table row otherwise. */
export function ExpenseDayHeader({
  day,
  currency,
  today,
}: ExpenseDayHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatCurrency, formatDateTitle } = useFormatters();
  const { colors, spacing } = useTheme();
  const gutters = useGutters();
  const isCompact = useWidthClass() === 'compact';
  const isThisYear = day.date >= getCalendarRange(today, 'year').fromDate;
  const recentDateStyle = isCompact ? 'short' : 'long';
  const tableRowStyle = {
    backgroundColor: colors.muted,
    marginHorizontal: -gutters.card,
    paddingVertical: spacing.sm,
  };

  return (
    <Row
      gap="sm"
      justify="space-between"
      wrap
      style={[{ paddingHorizontal: gutters.card }, !isCompact && tableRowStyle]}
    >
      <Row gap="md">
        <Text variant="smallStrong" heading>
          {formatDateTitle(day.date, isThisYear ? recentDateStyle : 'medium')}
        </Text>
        {day.isClosed && (
          <Row gap="xs">
            <Icon name="lock-outline" size={14} tone="secondary" />
            <Text variant="caption" tone="secondary">
              {t('balanceStatuses.closed')}
            </Text>
          </Row>
        )}
      </Row>
      <Text variant="smallStrong" tone="secondary" tabular>
        {formatCurrency(day.total, currency)}
      </Text>
    </Row>
  );
}
