import {
  type BalanceDetail,
  canEditEntry,
  type CustomerPayment,
} from '@forecount/domain';
import { Avatar, DividedRows, ListRow } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCustomers } from '@/features/customers/hooks/useCustomers';
import { joinLabels } from '@/formatting/joinLabels';
import { useFormatters } from '@/formatting/useFormatters';
import { useMember } from '@/workspace/useMember';

interface CustomerPaymentRowsProps {
  detail: BalanceDetail;
  /** Makes the payments that the member may change pressable. */
  onEdit?: (payment: CustomerPayment) => void;
}

export function CustomerPaymentRows({
  detail: { station, customerPayments },
  onEdit,
}: CustomerPaymentRowsProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const member = useMember();
  const { data: customers = [] } = useCustomers(station.id);

  function renderPayment(payment: CustomerPayment): ReactNode {
    const name =
      customers.find(({ id }) => id === payment.customerId)?.name ?? '';
    const method = t(`paymentMethods.${payment.paymentMethod}`);
    const isEditable = onEdit && canEditEntry(member, payment);
    return (
      <ListRow
        key={payment.id}
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinLabels(method, payment.reference)}
        trailing={formatAmount(payment.amount, station.currency)}
        onPress={isEditable ? () => onEdit(payment) : undefined}
      />
    );
  }

  return <DividedRows>{customerPayments.map(renderPayment)}</DividedRows>;
}
