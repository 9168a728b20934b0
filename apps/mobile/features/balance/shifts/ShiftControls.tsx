import {
  Badge,
  Button,
  Chip,
  OptionPicker,
  Row,
  type Action,
} from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWizard } from '../hooks/useWizard';
import { canOpenShift, isShiftOpen } from './shiftRules';
import { useOpenShift } from './useOpenShift';
import { useShiftLabels } from './useShiftLabels';

const NO_SHIFT = 'none';

/** Shows which shift the step's entries belong to, switches it and hands it over. */
export function ShiftControls({
  onHandOver,
}: {
  onHandOver: Action['onPress'];
}): ReactNode {
  const { t } = useTranslation('balance');
  const { detail, member, lock, shift, isShiftReadOnly, selectShift } =
    useWizard();
  const { getShiftName, getShiftPeriod } = useShiftLabels();
  const openShift = useOpenShift();
  const [isChoosing, setIsChoosing] = useState(false);
  const options = [
    ...detail.shifts.map((dayShift) => ({
      value: dayShift.id,
      label: getShiftName(dayShift),
      description: getShiftPeriod(dayShift),
    })),
    { value: NO_SHIFT, label: t('shifts.none') },
  ];

  async function openOwnShift(): Promise<void> {
    await openShift();
    setIsChoosing(false);
  }

  return (
    <Row gap="sm" justify="space-between" wrap>
      <Chip
        dropdown
        label={shift ? getShiftName(shift) : t('shifts.none')}
        onPress={() => setIsChoosing(true)}
      />
      {isShiftReadOnly && (
        <Badge icon="lock-outline" label={t('shifts.readOnly')} />
      )}
      {shift && !isShiftReadOnly && lock === null && (
        <Button
          variant="tinted"
          label={t(
            isShiftOpen(shift) ? 'shifts.handOver' : 'shifts.correctCount',
          )}
          onPress={onHandOver}
        />
      )}
      {isChoosing && (
        <OptionPicker
          title={t('shifts.title')}
          options={options}
          value={shift?.id ?? NO_SHIFT}
          onChange={(value) => selectShift(value === NO_SHIFT ? null : value)}
          onClose={() => setIsChoosing(false)}
          footer={
            canOpenShift(detail, member) && (
              <Button
                variant="tinted"
                icon="plus"
                label={t('shifts.open')}
                onPress={openOwnShift}
              />
            )
          }
        />
      )}
    </Row>
  );
}
