import { type Expense, getCalendarRange } from '@forecount/domain';
import type { ExpenseDay } from '@forecount/offline-store';
import {
  Badge,
  List,
  type ListProps,
  Row,
  type TableColumn,
  Text,
  useGutters,
  useWidthClass,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';
import { useSyncNow } from '@/workspace/useSyncStatus';

import { ExpenseRow } from './ExpenseRow';
import { ExpenseTableRow } from './ExpenseTableRow';

type ExpenseListItem = ExpenseDay | Expense;

interface ExpenseListProps extends Pick<
  ListProps<ExpenseListItem>,
  'ListHeaderComponent' | 'onEndReached'
> {
  days: readonly ExpenseDay[];
  currency: string;
  today: string;
  onSelect: (expense: Expense) => void;
}

function isDay(item: ExpenseListItem): item is ExpenseDay {
  return 'expenses' in item;
}

export function ExpenseList({
  days,
  currency,
  today,
  onSelect,
  ...listProps
}: ExpenseListProps): ReactNode {
  const { t } = useTranslation('expenses');
  const syncNow = useSyncNow();
  const isCompact = useWidthClass() === 'compact';
  const columns: TableColumn[] = [
    { key: 'expense', title: t('details'), flex: 2.4, stretch: true },
    { key: 'author', title: t('fields.author') },
    {
      key: 'amount',
      title: t('amountColumn', { currency }),
      width: 150,
      align: 'right',
    },
  ];

  function renderItem({ item }: { item: ExpenseListItem }): ReactNode {
    if (isDay(item)) {
      return <DayHeader day={item} currency={currency} today={today} />;
    }
    const rowProps = { expense: item, currency, onPress: () => onSelect(item) };
    return isCompact ? (
      <ExpenseRow {...rowProps} />
    ) : (
      <ExpenseTableRow {...rowProps} columns={columns} />
    );
  }

  return (
    <List<ExpenseListItem>
      {...listProps}
      testID="expense-list"
      data={days.flatMap((day) => [day, ...day.expenses])}
      keyExtractor={(item) => (isDay(item) ? item.date : item.id)}
      isSectionHeader={isDay}
      columns={isCompact ? undefined : columns}
      renderItem={renderItem}
      onRefresh={syncNow}
    />
  );
}

interface DayHeaderProps {
  day: ExpenseDay;
  currency: string;
  today: string;
}

function DayHeader({ day, currency, today }: DayHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatCurrency, formatDateTitle } = useFormatters();
  const isCompact = useWidthClass() === 'compact';
  const gutters = useGutters();
  const isThisYear = day.date >= getCalendarRange(today, 'year').fromDate;
  const recentDateStyle = isCompact ? 'short' : 'long';

  return (
    <Row
      gap="sm"
      justify="space-between"
      wrap
      style={{ paddingHorizontal: gutters.card }}
    >
      <Row gap="sm">
        <Text variant="smallStrong" heading>
          {formatDateTitle(day.date, isThisYear ? recentDateStyle : 'medium')}
        </Text>
        {day.isClosed && (
          <Badge
            tone="secondary"
            icon="lock-outline"
            label={t('balanceStatuses.closed')}
          />
        )}
      </Row>
      <Text variant="smallStrong" tone="secondary" tabular>
        {formatCurrency(day.total, currency)}
      </Text>
    </Row>
  );
}
