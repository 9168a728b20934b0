import {
  buildBalanceEdit,
  createId,
  type CustomerPayment,
  customerPaymentSchema,
  deriveBalanceId,
  listPaymentMethods,
  type Station,
} from '@forecount/domain';
import { FormSheet, Grid, useAppForm } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DeleteEntryDialog } from '@/components/DeleteEntryDialog';
import { useDayState } from '@/workspace/useDayState';
import { useResolveShiftId } from '@/workspace/useResolveShiftId';
import { ClosedDateNotice } from '@/features/history/components/ClosedDateNotice';
import { useFormatters } from '@/formatting/useFormatters';
import { useFieldSchemas } from '@/forms/useFieldSchemas';
import { useSaveEdits } from '@/workspace/useSaveEdits';

import { useCustomerOptions } from '../hooks/useCustomerOptions';
import { useCustomers } from '../hooks/useCustomers';

interface CustomerPaymentSheetProps {
  station: Station;
  /** The business date whose balance receives the payment. */
  date: string;
  /** The record as it was when the sheet opened; absent for a new payment. */
  payment?: CustomerPayment;
  /** Preselects the customer of a new payment. */
  customerId?: string;
  /** The shift of a new payment. When undefined, the date's open shift is used. */
  shiftId?: string | null;
  onClose: () => void;
}

export function CustomerPaymentSheet({
  station,
  date,
  payment,
  customerId = '',
  shiftId,
  onClose,
}: CustomerPaymentSheetProps): ReactNode {
  const { t } = useTranslation(['customers', 'common']);
  const { formatCurrency, formatCurrencyInput, formatDate } = useFormatters();
  const fields = useFieldSchemas();
  const resolveShiftId = useResolveShiftId(station.id, shiftId);
  const { saveEdits, errorMessage } = useSaveEdits();
  const [recordId] = useState(() => payment?.id ?? createId());
  const [isDeleting, setIsDeleting] = useState(false);
  const balance = useDayState(station.id, date).data?.balance;
  const isDateClosed = balance?.status === 'closed';
  const { currency } = station;
  const defaultValues = {
    customerId: payment?.customerId ?? customerId,
    amount: formatCurrencyInput(payment?.amount ?? null, currency),
    paymentMethod: payment?.paymentMethod ?? 'cash',
    reference: payment?.reference ?? '',
  };

  const { data: customers = [] } = useCustomers(station.id);
  const customerOptions = useCustomerOptions(
    customers.filter(
      ({ id, archived, amountOwed }) =>
        !archived || amountOwed > 0 || id === defaultValues.customerId,
    ),
    currency,
  );
  // A saved payment keeps a method that the station has since switched off.
  const methodOptions = listPaymentMethods({
    extraPaymentMethods: [
      ...station.extraPaymentMethods,
      defaultValues.paymentMethod,
    ],
  })
    .filter((method) => method !== 'credit')
    .map((method) => ({
      value: method,
      label: t(`common:paymentMethods.${method}`),
    }));

  const schema = z.object({
    customerId: z.string().min(1, t('payment.customerRequired')),
    amount: fields.amount(currency),
    paymentMethod: customerPaymentSchema.shape.paymentMethod,
    reference: fields.reference(),
  });

  async function savePayment(values: z.output<typeof schema>): Promise<void> {
    const isSaved = await saveEdits([
      buildBalanceEdit(station.id, date),
      {
        entity: 'customerPayment',
        op: 'upsert',
        recordId,
        baseOpId: payment?.lastOpId ?? null,
        payload: {
          ...values,
          currency,
          balanceId: deriveBalanceId(station.id, date),
          shiftId: payment ? payment.shiftId : await resolveShiftId(date),
        },
      },
    ]);
    if (isSaved) {
      onClose();
    }
  }

  const form = useAppForm({
    defaultValues,
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => savePayment(schema.parse(value)),
  });

  return (
    <FormSheet
      form={form}
      title={payment ? t('payment.edit') : t('payment.record')}
      subtitle={t('payment.date', { date: formatDate(date, 'long') })}
      submitLabel={t('common:actions.save')}
      submitDisabled={isDateClosed}
      error={errorMessage}
      destructiveAction={
        payment && {
          label: t('common:actions.delete'),
          onPress: () => setIsDeleting(true),
        }
      }
      onClose={onClose}
    >
      {isDateClosed && (
        <ClosedDateNotice balance={balance} canChangeDate={false} />
      )}
      <form.AppField name="customerId">
        {(field) => (
          <field.SelectField
            label={t('customer')}
            hint={
              customerOptions.find(({ value }) => value === field.state.value)
                ?.description
            }
            options={customerOptions}
          />
        )}
      </form.AppField>
      <Grid minColumnWidth={200}>
        <form.AppField name="amount">
          {(field) => (
            <field.NumberField
              label={t('payment.amount')}
              unit={currency}
              returnKeyType="done"
            />
          )}
        </form.AppField>
        <form.AppField name="paymentMethod">
          {(field) => (
            <field.SelectField
              label={t('payment.method')}
              options={methodOptions}
            />
          )}
        </form.AppField>
      </Grid>
      <form.AppField name="reference">
        {(field) => (
          <field.TextField
            label={t('reference')}
            hint={t('payment.referenceHint')}
          />
        )}
      </form.AppField>
      {payment && isDeleting && (
        <DeleteEntryDialog
          entity="customerPayment"
          record={payment}
          title={t('payment.delete.title')}
          message={t('payment.delete.message', {
            amount: formatCurrency(payment.amount, currency),
          })}
          onDeleted={onClose}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
