import type { Customer, Station } from '@forecount/domain';
import {
  type CustomerStatement,
  getCustomerStatement,
} from '@forecount/offline-store';
import {
  Banner,
  Button,
  DividedRows,
  KeyValueRow,
  Row,
  Sheet,
  Skeleton,
} from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeChip } from '@/components/dateRange/DateRangeChip';
import { getPresetRange } from '@/components/dateRange/dateRangePresets';
import { QueryBoundary } from '@/components/QueryBoundary';
import { prependSign } from '@/features/cash/models/cashTerms';
import { useFormatters } from '@/formatting/useFormatters';
import { useBusinessDate } from '@/workspace/useBusinessDate';
import { useStoreQuery } from '@/workspace/useStoreQuery';

import { useShareStatement } from '../hooks/useShareStatement';
import { TRANSACTION_TOPICS } from '../models/transactionTopics';

interface StatementSheetProps {
  station: Station;
  customer: Customer;
  onClose: () => void;
}

export function StatementSheet({
  station,
  customer,
  onClose,
}: StatementSheetProps): ReactNode {
  const { t } = useTranslation('customers');
  const today = useBusinessDate(station);
  const { shareStatement, errorMessage } = useShareStatement(station);
  const [dateRange, setDateRange] = useState(() =>
    getPresetRange('thisMonth', today),
  );
  const query = useStoreQuery({
    queryKey: ['customerStatement', customer.id, dateRange],
    topics: TRANSACTION_TOPICS,
    read: (context) => getCustomerStatement(context, customer.id, dateRange),
    keepsPreviousData: true,
  });
  const statement = query.isPlaceholderData ? null : query.data;

  return (
    <Sheet
      title={t('statement.title')}
      subtitle={customer.name}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            icon="file-delimited-outline"
            label={t('statement.shareCsv')}
            disabled={!statement}
            onPress={() => statement && shareStatement(statement, 'csv')}
          />
          <Button
            icon="file-document-outline"
            label={t('statement.sharePdf')}
            disabled={!statement}
            onPress={() => statement && shareStatement(statement, 'pdf')}
          />
        </>
      }
    >
      <Row>
        <DateRangeChip
          value={dateRange}
          today={today}
          onChange={setDateRange}
        />
      </Row>
      <QueryBoundary
        query={query}
        skeleton={<Skeleton variant="plain" count={3} />}
      >
        {(data) =>
          data && (
            <StatementTotals statement={data} currency={station.currency} />
          )
        }
      </QueryBoundary>
      {errorMessage !== undefined && (
        <Banner tone="negative" title={errorMessage} />
      )}
    </Sheet>
  );
}

interface StatementTotalsProps {
  statement: CustomerStatement;
  currency: string;
}

function StatementTotals({
  statement,
  currency,
}: StatementTotalsProps): ReactNode {
  const { t } = useTranslation('customers');
  const { formatCurrency } = useFormatters();
  const {
    openingBalance,
    openingDebtAmount,
    totalSales,
    totalPayments,
    closingBalance,
  } = statement;

  return (
    <DividedRows>
      <KeyValueRow
        padded
        label={t('statement.openingBalance')}
        value={formatCurrency(openingBalance, currency)}
      />
      {openingDebtAmount > 0 && (
        <KeyValueRow
          padded
          label={t('openingDebt')}
          value={prependSign('+', formatCurrency(openingDebtAmount, currency))}
        />
      )}
      <KeyValueRow
        padded
        label={t('statement.sales')}
        value={prependSign(
          totalSales > 0 ? '+' : null,
          formatCurrency(totalSales, currency),
        )}
      />
      <KeyValueRow
        padded
        label={t('statement.payments')}
        value={prependSign(
          totalPayments > 0 ? '−' : null,
          formatCurrency(totalPayments, currency),
        )}
      />
      <KeyValueRow
        padded
        strong
        label={t('statement.closingBalance')}
        value={formatCurrency(closingBalance, currency)}
      />
    </DividedRows>
  );
}
