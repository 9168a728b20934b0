import type { CustomerTransaction } from '@forecount/offline-store';
import {
  type IconName,
  IconTile,
  ListRow,
  type ListRowProps,
} from '@forecount/ui';
import type { ReactNode } from 'react';

import { prependSign } from '@/features/cash/models/cashTerms';
import { joinLabels } from '@/formatting/joinLabels';
import { useFormatters } from '@/formatting/useFormatters';

import { useDescribeTransaction } from '../hooks/useDescribeTransaction';

const ICONS: Record<CustomerTransaction['entity'], IconName> = {
  saleLine: 'tag-outline',
  fuelPayment: 'gas-station-outline',
  customerPayment: 'cash-check',
  openingDebt: 'history',
};

interface TransactionRowProps extends Pick<
  ListRowProps,
  'chevron' | 'onPress'
> {
  transaction: CustomerTransaction;
  currency: string;
}

export function TransactionRow({
  transaction,
  currency,
  ...rowProps
}: TransactionRowProps): ReactNode {
  const { formatAmount, formatDateTitle } = useFormatters();
  const describeTransaction = useDescribeTransaction();
  const { date, reference, amount } = transaction.record;
  const isPayment = transaction.entity === 'customerPayment';

  return (
    <ListRow
      {...rowProps}
      leading={
        <IconTile
          icon={ICONS[transaction.entity]}
          tone={isPayment ? 'positive' : 'accent'}
        />
      }
      title={describeTransaction(transaction)}
      subtitle={joinLabels(formatDateTitle(date, 'short'), reference)}
      trailing={prependSign(
        isPayment ? '−' : null,
        formatAmount(amount, currency),
      )}
    />
  );
}
