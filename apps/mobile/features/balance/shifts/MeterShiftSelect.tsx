import { buildUpdateEdit, hasMeterReadings } from '@forecount/domain';
import { Select } from '@forecount/ui';
import type { ReactNode } from 'react';

import { useSaveEdits } from '@/workspace/useSaveEdits';

import { useWizard } from '../hooks/useWizard';
import { NO_SHIFT, useShiftLabels } from './useShiftLabels';

/** Asks which other shift the selected shift's fuel payments are deducted from, and saves the answer at once. */
export function MeterShiftSelect(): ReactNode {
  const { detail, shift, isShiftReadOnly, lock, inputContext } = useWizard();
  const { t, currency } = inputContext;
  const { getShiftOption } = useShiftLabels();
  const { saveEdits, errorMessage } = useSaveEdits();
  const otherShifts = detail.shifts.filter(({ id }) => id !== shift?.id);

  if (!shift || otherShifts.length === 0) {
    return null;
  }
  const isChosenShiftUnread = otherShifts.some(
    ({ id }) => id === shift.meterShiftId && !hasMeterReadings(detail, id),
  );
  return (
    <Select
      label={t('fuelPayments.meterShift.label')}
      placeholder={t('fuelPayments.meterShift.placeholder')}
      hint={t(
        `fuelPayments.meterShift.${isChosenShiftUnread ? 'unreadHint' : 'hint'}`,
      )}
      error={errorMessage}
      disabled={isShiftReadOnly || lock !== null}
      options={[
        ...otherShifts.map(getShiftOption),
        { value: NO_SHIFT, label: t('shifts.none') },
      ]}
      value={shift.meterShiftId}
      onChange={(value) => {
        const meterShiftId = value === NO_SHIFT ? null : value;
        void saveEdits([
          buildUpdateEdit('shift', shift, { meterShiftId }, currency),
        ]);
      }}
    />
  );
}
