import { calculateTotal } from '@forecount/domain';
import {
  type ExpenseFilter,
  listExpenseCategoryTotals,
} from '@forecount/offline-store';
import {
  BarListRow,
  Card,
  Figure,
  KeyValueColumn,
  Row,
  Skeleton,
  useWidthClass,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPresetRange } from '@/components/dateRange/dateRangePresets';
import { QueryBoundary } from '@/components/QueryBoundary';
import { useFormatters } from '@/formatting/useFormatters';
import { useStoreQuery } from '@/workspace/useStoreQuery';

interface ExpenseSummaryCardProps {
  filter: ExpenseFilter;
  currency: string;
  today: string;
}

/** Totals the filtered period. Without one it totals 30 days, never all history. */
export function ExpenseSummaryCard({
  filter,
  currency,
  today,
}: ExpenseSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDateRange } = useFormatters();
  const widthClass = useWidthClass();
  const periodFilter = {
    ...filter,
    dateRange: filter.dateRange ?? getPresetRange('last30Days', today),
  };
  const query = useStoreQuery({
    queryKey: ['expenseCategoryTotals', periodFilter],
    topics: ['expense'],
    read: (context) => listExpenseCategoryTotals(context, periodFilter),
    keepsPreviousData: true,
  });
  const title = filter.dateRange
    ? formatDateRange(filter.dateRange)
    : t('dateRange.presets.last30Days');

  return (
    <Card testID="expense-summary" title={title}>
      <QueryBoundary
        query={query}
        skeleton={<Skeleton variant="plain" count={1} />}
      >
        {(categoryTotals) => {
          const total = calculateTotal(categoryTotals);
          return (
            <>
              <Row gap="lg" justify="space-between" wrap>
                <Figure value={formatAmount(total, currency)} unit={currency} />
                {widthClass === 'medium' &&
                  categoryTotals.map(({ category, amount }) => (
                    <KeyValueColumn
                      key={category}
                      label={t(`expenseCategories.${category}`)}
                      value={formatAmount(amount, currency)}
                    />
                  ))}
              </Row>
              {widthClass === 'expanded' &&
                categoryTotals.map(({ category, amount }) => (
                  <BarListRow
                    key={category}
                    label={t(`expenseCategories.${category}`)}
                    value={formatAmount(amount, currency)}
                    ratio={amount / total}
                  />
                ))}
            </>
          );
        }}
      </QueryBoundary>
    </Card>
  );
}
