import type { Expense } from '@forecount/domain';
import type { ExpenseDay } from '@forecount/offline-store';
import {
  List,
  type ListProps,
  type TableColumn,
  useWidthClass,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncNow } from '@/workspace/useSyncStatus';

import { ExpenseDayHeader } from './ExpenseDayHeader';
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
      return <ExpenseDayHeader day={item} currency={currency} today={today} />;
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
      isSectionHeader={isCompact ? isDay : undefined}
      getItemType={(item) => (isDay(item) ? 'day' : 'expense')}
      columns={isCompact ? undefined : columns}
      renderItem={renderItem}
      onRefresh={syncNow}
    />
  );
}
