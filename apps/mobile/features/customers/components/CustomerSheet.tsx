import {
  createId,
  type Customer,
  findByName,
  type Station,
} from '@forecount/domain';
import { FormSheet, useAppForm } from '@forecount/ui';
import { useSelector } from '@tanstack/react-form';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormatters } from '@/formatting/useFormatters';
import { useFieldSchemas } from '@/forms/useFieldSchemas';
import { useBusinessDate } from '@/workspace/useBusinessDate';
import { useSaveEdits } from '@/workspace/useSaveEdits';

import { useCustomers } from '../hooks/useCustomers';
import { ArchiveCustomerDialog } from './ArchiveCustomerDialog';

interface CustomerSheetProps {
  station: Station;
  /** Absent for a new customer. */
  customer?: Customer;
  onSaved?: (customerId: string) => void;
  onClose: () => void;
}

export function CustomerSheet({
  station,
  customer,
  onSaved,
  onClose,
}: CustomerSheetProps): ReactNode {
  const { id: stationId, currency } = station;
  const { t } = useTranslation(['customers', 'common']);
  const { formatCurrencyInput } = useFormatters();
  const fields = useFieldSchemas();
  const today = useBusinessDate(station);
  const { data: customers = [] } = useCustomers(stationId);
  const { saveEdits, errorMessage } = useSaveEdits();
  const [isArchiving, setIsArchiving] = useState(false);
  // Fixed at mount, so that a sync changes neither the fields nor the base of the edit.
  const [{ recordId, baseOpId, archived, defaultValues }] = useState(() => ({
    recordId: customer?.id ?? createId(),
    baseOpId: customer?.lastOpId ?? null,
    archived: customer?.archived ?? false,
    defaultValues: {
      name: customer?.name ?? '',
      creditLimit: formatCurrencyInput(customer?.creditLimit ?? null, currency),
      debtAmount: formatCurrencyInput(customer?.openingDebt?.amount, currency),
      debtDate: customer?.openingDebt?.date ?? today,
      note: customer?.note ?? '',
    },
  }));

  function isNameAvailable(name: string): boolean {
    const otherCustomers = customers.filter(({ id }) => id !== recordId);
    return name === defaultValues.name || !findByName(otherCustomers, name);
  }

  const optionalAmount = fields.optional(
    fields.amount(currency, { allowZero: true }),
  );
  const schema = z.object({
    name: fields.name().refine(isNameAvailable, t('form.duplicateName')),
    creditLimit: optionalAmount,
    debtAmount: optionalAmount,
    debtDate: z.string(),
    note: fields.note(),
  });
  const form = useAppForm({
    defaultValues,
    validators: { onDynamic: schema },
    onSubmit: async ({ value }) => {
      const { debtAmount, debtDate, ...values } = schema.parse(value);
      const openingDebt = debtAmount
        ? { amount: debtAmount, date: debtDate }
        : null;
      const payload = { ...values, openingDebt, stationId, currency, archived };
      const isSaved = await saveEdits([
        { entity: 'customer', op: 'upsert', recordId, baseOpId, payload },
      ]);
      if (isSaved) {
        onSaved?.(recordId);
        onClose();
      }
    },
  });
  const hasDebt = useSelector(
    form.store,
    (state) => state.values.debtAmount.trim() !== '',
  );
  const archiveAction = {
    label: t('common:actions.archive'),
    onPress: () => setIsArchiving(true),
  };

  return (
    <FormSheet
      form={form}
      title={customer ? t('edit') : t('new')}
      submitLabel={t('common:actions.save')}
      error={errorMessage}
      destructiveAction={customer && !archived ? archiveAction : undefined}
      onClose={onClose}
    >
      <form.AppField name="name">
        {(field) => (
          <field.TextField label={t('form.name')} autoCapitalize="words" />
        )}
      </form.AppField>
      <form.AppField name="creditLimit">
        {(field) => (
          <field.NumberField
            label={t('creditLimit')}
            hint={t('form.creditLimitHint')}
            unit={currency}
          />
        )}
      </form.AppField>
      <form.AppField name="debtAmount">
        {(field) => (
          <field.NumberField
            label={t('openingDebt')}
            hint={t('form.openingDebtHint')}
            unit={currency}
            returnKeyType="done"
          />
        )}
      </form.AppField>
      {hasDebt && (
        <form.AppField name="debtDate">
          {(field) => (
            <field.DateField
              label={t('form.openingDebtDate')}
              hint={t('form.openingDebtDateHint')}
              max={today}
            />
          )}
        </form.AppField>
      )}
      <form.AppField name="note">
        {(field) => (
          <field.TextField
            multiline
            label={t('form.note')}
            hint={t('form.noteHint')}
          />
        )}
      </form.AppField>
      {customer && isArchiving && (
        <ArchiveCustomerDialog
          customer={customer}
          currency={currency}
          onArchived={onClose}
          onCancel={() => setIsArchiving(false)}
        />
      )}
    </FormSheet>
  );
}
