import type { CustomerPayment } from '@forecount/domain';
import { ListGroup } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerPaymentSheet } from '@/features/customers/components/CustomerPaymentSheet';
import { useCustomers } from '@/features/customers/hooks/useCustomers';

import type { EntryCardProps } from '../models/entryCard';
import { CustomerPaymentRows } from './CustomerPaymentRows';
import { EmptyCardText } from './EmptyCardText';

export function CustomerPaymentsCard({
  detail,
  shiftId,
  isReadOnly = false,
}: EntryCardProps): ReactNode {
  const { t } = useTranslation(['cash', 'common']);
  const [sheet, setSheet] = useState<{ payment?: CustomerPayment } | null>(
    null,
  );
  const { station, balance, businessDate, customerPayments } = detail;
  const hasNoCustomers = useCustomers(station.id).data?.length === 0;
  const isEditable = !isReadOnly && balance?.status !== 'closed';
  const canAdd =
    isEditable && station.enabledFeatures.includes('credit_customers');
  const addAction = {
    label: t('common:actions.add'),
    'aria-label': t('payments.add'),
    onPress: () => setSheet({}),
  };

  return (
    <>
      {(canAdd || customerPayments.length > 0) && (
        <ListGroup
          testID="customer-payments"
          title={t('payments.title')}
          action={canAdd && !hasNoCustomers ? addAction : undefined}
        >
          {customerPayments.length === 0 ? (
            <EmptyCardText>
              {t(hasNoCustomers ? 'payments.noCustomers' : 'payments.empty')}
            </EmptyCardText>
          ) : (
            <CustomerPaymentRows
              detail={detail}
              onEdit={
                isEditable ? (payment) => setSheet({ payment }) : undefined
              }
            />
          )}
        </ListGroup>
      )}
      {sheet && (
        <CustomerPaymentSheet
          station={station}
          date={businessDate}
          payment={sheet.payment}
          shiftId={shiftId}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
