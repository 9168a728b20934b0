import type { Expense, Station } from '@forecount/domain';
import { type ExpenseFilter, listExpenseDays } from '@forecount/offline-store';
import {
  type Action,
  ChipRow,
  StateMessage,
  SummaryLayout,
  useWidthClass,
} from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeChip } from '@/components/dateRange/DateRangeChip';
import { HeaderAction } from '@/components/HeaderAction';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StationGuard } from '@/components/StationGuard';
import { useBusinessDate } from '@/workspace/useBusinessDate';
import { useStoreQuery } from '@/workspace/useStoreQuery';

import { CategoryChip } from '../components/CategoryChip';
import { ExpenseList } from '../components/ExpenseList';
import { ExpenseSheet } from '../components/ExpenseSheet';
import { ExpenseSummaryCard } from '../components/ExpenseSummaryCard';

const PAGE_DAY_COUNT = 30;
const EMPTY_FILTER = { category: null, dateRange: null };

export function ExpensesScreen(): ReactNode {
  const { t } = useTranslation('expenses');
  return (
    <StationGuard title={t('title')}>
      {(station) => <StationExpenses station={station} />}
    </StationGuard>
  );
}

function StationExpenses({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation('expenses');
  const widthClass = useWidthClass();
  const today = useBusinessDate(station);
  const [filter, setFilter] = useState<ExpenseFilter>({
    ...EMPTY_FILTER,
    stationId: station.id,
  });
  const [dayLimit, setDayLimit] = useState(PAGE_DAY_COUNT);
  const [sheet, setSheet] = useState<{ expense?: Expense } | null>(null);
  const query = useStoreQuery({
    queryKey: ['expenseDays', filter, dayLimit],
    topics: ['expense', 'balance'],
    read: (context) => listExpenseDays(context, filter, dayLimit),
    keepsPreviousData: true,
  });

  const isExpanded = widthClass === 'expanded';
  const isFiltered = filter.category !== null || filter.dateRange !== null;
  const isEmpty = !isFiltered && query.data?.days.length === 0;
  const addAction = {
    icon: 'plus',
    label: t('add'),
    onPress: () => setSheet({}),
  } satisfies Action;
  const summary = (
    <ExpenseSummaryCard
      filter={filter}
      currency={station.currency}
      today={today}
    />
  );

  function updateFilter(changes: Partial<ExpenseFilter>): void {
    setFilter({ ...filter, ...changes });
    setDayLimit(PAGE_DAY_COUNT);
  }

  function renderEmptyState(): ReactNode {
    return isFiltered ? (
      <StateMessage
        icon="filter-outline"
        title={t('noMatch.title')}
        message={t('noMatch.message')}
        secondaryAction={{
          label: t('noMatch.action'),
          onPress: () => updateFilter(EMPTY_FILTER),
        }}
      />
    ) : (
      <StateMessage
        icon="receipt-text-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={addAction}
      />
    );
  }

  return (
    <ScreenFrame
      scroll={false}
      eyebrow={station.name}
      title={t('title')}
      actions={<HeaderAction variant="primary" {...addAction} />}
    >
      {!isEmpty && (
        <ChipRow>
          <DateRangeChip
            value={filter.dateRange}
            today={today}
            onChange={(dateRange) => updateFilter({ dateRange })}
            onClear={() => updateFilter({ dateRange: null })}
          />
          <CategoryChip
            value={filter.category}
            onChange={(category) => updateFilter({ category })}
          />
        </ChipRow>
      )}
      <QueryBoundary query={query}>
        {({ days, hasMore }) =>
          days.length === 0 ? (
            renderEmptyState()
          ) : (
            <SummaryLayout
              fill
              summary={isExpanded && summary}
              summaryWidth={280}
            >
              <ExpenseList
                // A new filter starts at the top of its list.
                key={JSON.stringify(filter)}
                days={days}
                currency={station.currency}
                today={today}
                ListHeaderComponent={isExpanded ? null : summary}
                onSelect={(expense) => setSheet({ expense })}
                onEndReached={
                  hasMore
                    ? () => setDayLimit(days.length + PAGE_DAY_COUNT)
                    : null
                }
              />
            </SummaryLayout>
          )
        }
      </QueryBoundary>
      {sheet && (
        <ExpenseSheet
          station={station}
          expense={sheet.expense}
          onClose={() => setSheet(null)}
        />
      )}
    </ScreenFrame>
  );
}
