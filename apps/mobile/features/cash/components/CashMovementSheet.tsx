import {
  type BalanceDetail,
  buildBalanceEdit,
  type CashMovement,
  type CashMovementType,
  createId,
  deriveOpeningFloatId,
} from '@forecount/domain';
import { FormSheet, useAppForm } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DeleteEntryDialog } from '@/components/DeleteEntryDialog';
import { useResolveShiftId } from '@/workspace/useResolveShiftId';
import { ClosedDateNotice } from '@/features/history/components/ClosedDateNotice';
import { PhotoField } from '@/features/photos/components/PhotoField';
import type { InterruptedDepositForm } from '@/features/recovery/models/interruptedForm';
import { useFormatters } from '@/formatting/useFormatters';
import { useFieldSchemas } from '@/forms/useFieldSchemas';
import { useRestoredValues } from '@/forms/useRestoredValues';
import { useSaveEdits } from '@/workspace/useSaveEdits';

interface CashMovementSheetProps {
  detail: BalanceDetail;
  type: CashMovementType;
  /** The record as it was when the sheet opened; absent for a new movement. */
  movement?: CashMovement;
  shiftId?: string | null;
  restoredValues?: InterruptedDepositForm['values'];
  onClose: () => void;
}

export function CashMovementSheet({
  detail: { station, balance, balanceId, businessDate },
  type,
  movement,
  shiftId,
  restoredValues,
  onClose,
}: CashMovementSheetProps): ReactNode {
  const { t } = useTranslation(['cash', 'common']);
  const { formatCurrency, formatCurrencyInput } = useFormatters();
  const fields = useFieldSchemas();
  const resolveShiftId = useResolveShiftId(station.id, shiftId);
  const { saveEdits, errorMessage } = useSaveEdits();
  const isFloat = type === 'opening_float';
  const [newId] = useState(() =>
    isFloat ? deriveOpeningFloatId(balanceId) : createId(),
  );
  const [isDeleting, setIsDeleting] = useState(false);
  const isDateClosed = balance?.status === 'closed';
  const { currency } = station;

  const schema = z.object({
    amount: fields.amount(currency),
    reference: fields.reference(),
    receiptPhotoId: z.string().nullable(),
  });

  async function saveMovement(values: z.output<typeof schema>): Promise<void> {
    // The float stays in the drawer, so it belongs to no shift.
    const newShiftId = isFloat ? null : await resolveShiftId(businessDate);
    const isSaved = await saveEdits([
      buildBalanceEdit(station.id, businessDate),
      {
        entity: 'cashMovement',
        op: 'upsert',
        recordId: movement?.id ?? newId,
        baseOpId: movement?.lastOpId,
        payload: {
          ...values,
          balanceId,
          type,
          currency,
          shiftId: movement ? movement.shiftId : newShiftId,
        },
      },
    ]);
    if (isSaved) {
      onClose();
    }
  }

  const form = useAppForm({
    defaultValues: {
      amount: formatCurrencyInput(movement?.amount ?? null, currency),
      reference: movement?.reference ?? '',
      receiptPhotoId: movement?.receiptPhotoId ?? null,
    },
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => saveMovement(schema.parse(value)),
  });
  useRestoredValues(form, restoredValues);

  return (
    <FormSheet
      form={form}
      title={t(`common:cashMovementTypes.${type}`)}
      subtitle={t(`movements.descriptions.${type}`)}
      submitLabel={t('common:actions.save')}
      submitDisabled={isDateClosed}
      error={errorMessage}
      destructiveAction={
        movement && {
          label: t('common:actions.delete'),
          onPress: () => setIsDeleting(true),
        }
      }
      onClose={onClose}
    >
      {isDateClosed && (
        <ClosedDateNotice balance={balance} canChangeDate={false} />
      )}
      <form.AppField name="amount">
        {(field) => (
          <field.NumberField
            label={t('amount')}
            unit={currency}
            returnKeyType="done"
          />
        )}
      </form.AppField>
      {!isFloat && (
        <form.AppField name="reference">
          {(field) => (
            <field.TextField
              label={t('reference')}
              hint={t(
                type === 'bank_deposit'
                  ? 'movements.depositReferenceHint'
                  : 'movements.referenceHint',
              )}
            />
          )}
        </form.AppField>
      )}
      {type === 'bank_deposit' && (
        <form.AppField name="receiptPhotoId">
          {(field) => (
            <PhotoField
              label={t('movements.depositPhoto')}
              value={field.state.value}
              onChange={field.handleChange}
              isRestored={restoredValues !== undefined}
              getFormState={() => ({
                entity: 'cashMovement',
                stationId: station.id,
                date: businessDate,
                movement,
                shiftId,
                values: form.state.values,
              })}
            />
          )}
        </form.AppField>
      )}
      {movement && isDeleting && (
        <DeleteEntryDialog
          entity="cashMovement"
          record={movement}
          title={t('movements.delete.title')}
          message={t('movements.delete.message', {
            amount: formatCurrency(movement.amount, currency),
          })}
          onDeleted={onClose}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
