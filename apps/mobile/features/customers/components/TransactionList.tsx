import {
  canEditEntry,
  getCalendarRange,
  groupItems,
  type Station,
} from '@forecount/domain';
import {
  type CustomerTransaction,
  listCustomerTransactions,
} from '@forecount/offline-store';
import { List, SectionHeader, StateMessage, useOpenSheet } from '@forecount/ui';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';
import { openBalanceDetail } from '@/features/history/historyRoutes';
import { useFormatters } from '@/formatting/useFormatters';
import { useMember } from '@/workspace/useMember';
import { useStoreQuery } from '@/workspace/useStoreQuery';
import { useSyncNow } from '@/workspace/useSyncStatus';

import { TRANSACTION_TOPICS } from '../models/transactionTopics';
import { CustomerPaymentSheet } from './CustomerPaymentSheet';
import { TransactionRow } from './TransactionRow';

const PAGE_SIZE = 50;

/** A string is the first date of a month, and heads that month's rows. */
type ListItem = CustomerTransaction | string;

function groupByMonth(transactions: CustomerTransaction[]): ListItem[] {
  const months = groupItems(
    transactions,
    ({ record }) => getCalendarRange(record.date, 'month').fromDate,
  );
  return [...months].flatMap(([month, rows]) => [month, ...rows]);
}

interface TransactionListProps {
  station: Station;
  customerId: string;
  /** Scrolls with the rows. */
  header: ReactElement;
}

export function TransactionList({
  station,
  customerId,
  header,
}: TransactionListProps): ReactNode {
  const { t } = useTranslation('customers');
  const { formatDate } = useFormatters();
  const member = useMember();
  const syncNow = useSyncNow();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const openSheet = useOpenSheet();
  const query = useStoreQuery({
    queryKey: ['customerTransactions', customerId, limit],
    topics: TRANSACTION_TOPICS,
    read: (context) => listCustomerTransactions(context, customerId, { limit }),
    keepsPreviousData: true,
  });
  const transactions = query.data ?? [];
  const hasMore = transactions.length === limit;

  function openTransaction({
    entity,
    record,
    isClosed,
  }: Exclude<CustomerTransaction, { entity: 'openingDebt' }>): void {
    if (
      entity === 'customerPayment' &&
      !isClosed &&
      canEditEntry(member, record)
    ) {
      openSheet((onClose) => (
        <CustomerPaymentSheet
          station={station}
          date={record.date}
          payment={record}
          onClose={onClose}
        />
      ));
    } else {
      openBalanceDetail(station.id, record.date);
    }
  }

  return (
    <List<ListItem>
      data={groupByMonth(transactions)}
      keyExtractor={(item) =>
        typeof item === 'string' ? item : item.record.id
      }
      isSectionHeader={(item) => typeof item === 'string'}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionHeader title={formatDate(item, 'monthYear')} />
        ) : (
          <TransactionRow
            transaction={item}
            currency={station.currency}
            onPress={
              item.entity === 'openingDebt'
                ? undefined
                : () => openTransaction(item)
            }
          />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryBoundary query={query}>
          {() => (
            <StateMessage
              icon="swap-horizontal"
              title={t('transactions.empty.title')}
              message={t('transactions.empty.message')}
            />
          )}
        </QueryBoundary>
      }
      onEndReached={hasMore ? () => setLimit(limit + PAGE_SIZE) : null}
      onRefresh={syncNow}
    />
  );
}
