import {
  createId,
  type Expense,
  EXPENSE_CATEGORIES,
  MAX_NOTE_LENGTH,
  type Station,
} from '@forecount/domain';
import { FormSheet, Grid, useAppForm } from '@forecount/ui';
import { useSelector } from '@tanstack/react-form';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ClosedDateNotice } from '@/features/history/components/ClosedDateNotice';
import { PhotoField } from '@/features/photos/components/PhotoField';
import type { InterruptedExpenseForm } from '@/features/recovery/models/interruptedForm';
import { useFormatters } from '@/formatting/useFormatters';
import { useFieldSchemas } from '@/forms/useFieldSchemas';
import { useRestoredValues } from '@/forms/useRestoredValues';
import { useBusinessDate } from '@/workspace/useBusinessDate';
import { useSaveEdits } from '@/workspace/useSaveEdits';

import { useDayState } from '@/workspace/useDayState';
import { useResolveShiftId } from '@/workspace/useResolveShiftId';
import { buildExpenseEdit } from '../models/expenseEdit';
import { DeleteEntryDialog } from '@/components/DeleteEntryDialog';

export interface ExpenseSheetProps {
  station: Station;
  /** Absent for a new expense. */
  expense?: Expense;
  /** Sets the date of a new expense and hides the date field. */
  fixedDate?: string;
  /** The shift of a new expense. When undefined, the date's open shift is used. */
  shiftId?: string | null;
  restoredValues?: InterruptedExpenseForm['values'];
  onClose: () => void;
}

export function ExpenseFormSheet({
  fixedDate,
  shiftId,
  restoredValues,
  onClose,
  ...records
}: ExpenseSheetProps): ReactNode {
  const { t } = useTranslation(['expenses', 'common']);
  const { formatCurrency, formatCurrencyInput, formatDateTitle } =
    useFormatters();
  const fields = useFieldSchemas();
  const resolveShiftId = useResolveShiftId(records.station.id, shiftId);
  const { saveEdits, errorMessage } = useSaveEdits();
  const today = useBusinessDate(records.station);
  const [isDeleting, setIsDeleting] = useState(false);
  // Fixed at mount, so that neither a sync nor midnight changes the form.
  const [{ station, expense, recordId, defaultDate }] = useState(() => ({
    ...records,
    recordId: records.expense?.id ?? createId(),
    defaultDate: records.expense?.date ?? fixedDate ?? today,
  }));
  const { currency } = station;
  const isPaidElsewhere = expense?.paidFromDrawer === false;

  const schema = z.object({
    amount: fields.amount(currency),
    category: z.enum(EXPENSE_CATEGORIES),
    date: z.iso
      .date(t('common:validation.required.date'))
      .refine(
        (date) => date <= today || date === defaultDate,
        t('common:validation.futureDate'),
      ),
    note: fields.note(),
    receiptPhotoId: z.string().nullable(),
    isPaidElsewhere: z.boolean(),
  });
  const form = useAppForm({
    defaultValues: {
      amount: formatCurrencyInput(expense?.amount ?? null, currency),
      category: expense?.category ?? 'supplies',
      date: defaultDate,
      note: expense?.note ?? '',
      receiptPhotoId: expense?.receiptPhotoId ?? null,
      isPaidElsewhere,
    },
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => saveExpense(schema.parse(value)),
  });
  useRestoredValues(form, restoredValues);
  const date = useSelector(form.store, (state) => state.values.date);
  const balance = useDayState(station.id, date).data?.balance;
  const isDateClosed = balance?.status === 'closed';

  async function saveExpense({
    isPaidElsewhere: isNotFromDrawer,
    ...values
  }: z.output<typeof schema>): Promise<void> {
    const edit = buildExpenseEdit(
      { ...values, paidFromDrawer: !isNotFromDrawer },
      {
        station,
        recordId,
        expense,
        shiftId: await resolveShiftId(values.date),
      },
    );
    if (await saveEdits([edit])) {
      onClose();
    }
  }

  return (
    <FormSheet
      form={form}
      title={expense ? t('edit') : t('new')}
      subtitle={fixedDate && formatDateTitle(fixedDate)}
      submitLabel={t('common:actions.save')}
      submitDisabled={isDateClosed}
      error={errorMessage}
      destructiveAction={
        expense && {
          label: t('common:actions.delete'),
          onPress: () => setIsDeleting(true),
        }
      }
      onClose={onClose}
    >
      <form.AppField name="amount">
        {(field) => (
          <field.NumberField
            label={t('fields.amount')}
            unit={currency}
            returnKeyType="done"
          />
        )}
      </form.AppField>
      <Grid minColumnWidth={160}>
        <form.AppField name="category">
          {(field) => (
            <field.SelectField
              label={t('fields.category')}
              options={EXPENSE_CATEGORIES.map((category) => ({
                value: category,
                label: t(`common:expenseCategories.${category}`),
              }))}
            />
          )}
        </form.AppField>
        {fixedDate === undefined && (
          <form.AppField name="date">
            {(field) => (
              <field.DateField label={t('fields.date')} max={today} />
            )}
          </form.AppField>
        )}
      </Grid>
      {isDateClosed && (
        <ClosedDateNotice
          balance={balance}
          canChangeDate={!fixedDate && date !== expense?.date}
        />
      )}
      <form.AppField name="note">
        {(field) => (
          <field.TextField
            multiline
            label={t('fields.note')}
            hint={t('noteHint', { max: MAX_NOTE_LENGTH })}
          />
        )}
      </form.AppField>
      <form.AppField name="receiptPhotoId">
        {(field) => (
          <PhotoField
            label={t('fields.photo')}
            value={field.state.value}
            onChange={field.handleChange}
            isRestored={restoredValues !== undefined}
            getFormState={() => ({
              entity: 'expense',
              stationId: station.id,
              expense,
              fixedDate,
              shiftId,
              values: form.state.values,
            })}
          />
        )}
      </form.AppField>
      {(station.enabledFeatures.includes('cash_movements') ||
        isPaidElsewhere) && (
        <form.AppField name="isPaidElsewhere">
          {(field) => (
            <field.SwitchField
              label={t('notFromDrawer')}
              hint={t('notFromDrawerHint')}
            />
          )}
        </form.AppField>
      )}
      {expense && isDeleting && (
        <DeleteEntryDialog
          entity="expense"
          record={expense}
          title={t('delete.title')}
          message={t('delete.message', {
            amount: formatCurrency(expense.amount, currency),
          })}
          onDeleted={onClose}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
