import type { CreditAssignment, Station } from '@forecount/domain';
import { Button, FormSheet, Row, useAppForm } from '@forecount/ui';
import { useSelector } from '@tanstack/react-form';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormatters } from '@/formatting/useFormatters';
import { useFieldSchemas } from '@/forms/useFieldSchemas';
import { usePermission } from '@/workspace/useMember';

import { useCustomerOptions } from '../hooks/useCustomerOptions';
import { useCustomers } from '../hooks/useCustomers';
import { CreditLimitWarning } from './CreditLimitWarning';
import { CustomerSheet } from './CustomerSheet';

const NO_CUSTOMER = 'none';

interface CreditCustomerSheetProps {
  station: Station;
  /** The amount of the sale; null while it is not known. */
  amount: number | null;
  value: CreditAssignment;
  /** The stored state of this sale, which its customer's amountOwed already includes. */
  savedSale?: { customerId: string | null; amount: number };
  /** The reason that onConfirm failed. */
  error?: string;
  /** The sheet then closes, unless the result is or resolves to false. */
  onConfirm: (assignment: CreditAssignment) => unknown;
  onClose: () => void;
}

/** Chooses the customer and reference of a credit sale. The caller saves the sale. */
export function CreditCustomerSheet({
  station,
  amount,
  value,
  savedSale,
  error,
  onConfirm,
  onClose,
}: CreditCustomerSheetProps): ReactNode {
  const { t } = useTranslation(['customers', 'common']);
  const { formatCurrency } = useFormatters();
  const fields = useFieldSchemas();
  const canAddCustomer = usePermission('manage_customers');
  const [isAddingCustomer, setIsAddingCustomer] = useState(false);
  const [defaultValues] = useState({
    customerId: value.customerId ?? NO_CUSTOMER,
    reference: value.reference,
  });
  const { currency } = station;
  const { data: customers = [] } = useCustomers(station.id);
  const options = useCustomerOptions(
    customers.filter(
      ({ id, archived }) => !archived || id === value.customerId,
    ),
    currency,
  );

  const schema = z.object({
    customerId: z.string().transform((id) => (id === NO_CUSTOMER ? null : id)),
    reference: fields.reference(),
  });
  const form = useAppForm({
    defaultValues,
    validators: { onDynamic: schema },
    onSubmit: async (submission) => {
      if ((await onConfirm(schema.parse(submission.value))) !== false) {
        onClose();
      }
    },
  });
  const customerId = useSelector(
    form.store,
    (state) => state.values.customerId,
  );
  const customer = customers.find(({ id }) => id === customerId);
  const savedAmount =
    savedSale?.customerId === customerId ? savedSale.amount : 0;

  return (
    <FormSheet
      form={form}
      title={t('creditSale.title')}
      subtitle={amount === null ? undefined : formatCurrency(amount, currency)}
      submitLabel={t('common:actions.confirm')}
      error={error}
      onClose={onClose}
    >
      <form.AppField name="customerId">
        {(field) => (
          <field.SelectField
            label={t('customer')}
            hint={
              options.find((option) => option.value === customerId)
                ?.description ?? t('creditSale.noCustomerHint')
            }
            options={[
              { value: NO_CUSTOMER, label: t('creditSale.noCustomer') },
              ...options,
            ]}
          />
        )}
      </form.AppField>
      {customer && (
        <CreditLimitWarning
          customer={customer}
          addedAmount={(amount ?? 0) - savedAmount}
          currency={currency}
        />
      )}
      {canAddCustomer && !customer && (
        <Row>
          <Button
            variant="tinted"
            icon="plus"
            label={t('new')}
            onPress={() => setIsAddingCustomer(true)}
          />
        </Row>
      )}
      <form.AppField name="reference">
        {(field) => (
          <field.TextField
            label={t('reference')}
            hint={t('creditSale.referenceHint')}
          />
        )}
      </form.AppField>
      {isAddingCustomer && (
        <CustomerSheet
          station={station}
          onSaved={(id) => form.setFieldValue('customerId', id)}
          onClose={() => setIsAddingCustomer(false)}
        />
      )}
    </FormSheet>
  );
}
