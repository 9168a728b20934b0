import {
  calculateCashBreakdown,
  calculateExpectedCash,
  type Shift,
} from '@forecount/domain';
import { FormSheet, showToast, useAppForm } from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CashBreakdownRows } from '@/features/cash/components/CashBreakdownRows';
import { ClosedDateNotice } from '@/features/history/components/ClosedDateNotice';
import { useFieldSchemas } from '@/forms/useFieldSchemas';
import { useSaveEdits } from '@/workspace/useSaveEdits';

import { useUnsavedInput } from '../draft/useUnsavedInput';
import { useWizard } from '../hooks/useWizard';
import { CashDifferenceRow } from '../review/CashDifferenceRow';
import { useDenominationCounter } from '../review/useDenominationCounter';
import { NoticeBanner } from '../review/NoticeBanner';
import { listHandoverNotices } from '../review/reviewNotices';
import { hasShiftEntries, isShiftOpen } from './shiftRules';
import { useShiftLabels } from './useShiftLabels';

interface HandoverSheetProps {
  shift: Shift;
  onClose: () => void;
}

/** Ends a shift with its cash count, or corrects that count. */
export function HandoverSheet({
  shift,
  onClose,
}: HandoverSheetProps): ReactNode {
  const { t } = useTranslation(['balance', 'common']);
  const wizard = useWizard();
  const { detail } = wizard;
  const { formatters, currency, parseAmount } = wizard.inputContext;
  const fields = useFieldSchemas();
  const { getShiftName } = useShiftLabels();
  const { saveEdits, errorMessage } = useSaveEdits();
  const notices = listHandoverNotices(wizard, shift.id, useUnsavedInput());
  const [initialShift] = useState(shift);
  const isOpen = isShiftOpen(initialShift);
  const cash = calculateCashBreakdown(detail, shift.id);
  const { openingFloat } = detail.summary.cash;
  const target = {
    entity: 'shift',
    recordId: shift.id,
    baseOpId: initialShift.lastOpId,
  } as const;

  const schema = z.object({
    cashCounted: fields.amount(currency, { allowZero: true }),
  });
  const form = useAppForm({
    defaultValues: {
      cashCounted: formatters.formatCurrencyInput(
        initialShift.cashCounted,
        currency,
      ),
    },
    validators: { onDynamic: schema },
    onSubmit: async ({ value }) => {
      const payload = {
        balanceId: shift.balanceId,
        userId: shift.userId,
        currency,
        ...schema.parse(value),
      };
      if (await saveEdits([{ ...target, op: 'upsert', payload }])) {
        onClose();
        showToast(t(isOpen ? 'shifts.handedOver' : 'shifts.countCorrected'));
      }
    },
  });

  const counter = useDenominationCounter((text) =>
    form.setFieldValue('cashCounted', text),
  );

  async function deleteShift(): Promise<void> {
    if (await saveEdits([{ ...target, op: 'delete' }])) {
      onClose();
      wizard.resetShiftSelection();
    }
  }

  const { balance } = detail;
  const isDateClosed = balance?.status === 'closed';
  const isBlocked = isDateClosed || notices.some((notice) => notice.isBlocking);
  const isEmpty = isOpen && !isBlocked && !hasShiftEntries(detail, shift.id);

  return (
    <FormSheet
      form={form}
      title={t(isOpen ? 'shifts.handOverTitle' : 'shifts.correctCount')}
      subtitle={getShiftName(shift)}
      submitLabel={t(isOpen ? 'shifts.handOver' : 'common:actions.save')}
      submitDisabled={isBlocked}
      error={errorMessage}
      destructiveAction={
        isEmpty
          ? { label: t('shifts.delete'), onPress: deleteShift }
          : undefined
      }
      onClose={onClose}
    >
      {isDateClosed && (
        <ClosedDateNotice balance={balance} canChangeDate={false} />
      )}
      {notices.map((notice) => (
        <NoticeBanner key={notice.title} notice={notice} />
      ))}
      <CashBreakdownRows cash={cash} currency={currency} />
      <form.AppField name="cashCounted">
        {(field) => (
          <field.NumberField
            label={t('shifts.cashCounted')}
            hint={
              openingFloat > 0
                ? t('shifts.floatHint', {
                    amount: formatters.formatCurrency(openingFloat, currency),
                  })
                : undefined
            }
            unit={currency}
            returnKeyType="done"
          />
        )}
      </form.AppField>

      <form.Subscribe selector={(state) => state.values.cashCounted}>
        {(text) => (
          <CashDifferenceRow
            cashExpected={calculateExpectedCash(cash)}
            cashCounted={parseAmount(text).value}
          />
        )}
      </form.Subscribe>
      {counter.link}
      {counter.sheet}
    </FormSheet>
  );
}
