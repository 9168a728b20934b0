import { hasPermission, type Shift } from '@forecount/domain';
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
import { MemberShiftButton } from './MemberShiftButton';
import { canOpenShift, hasShiftSales, isShiftOpen } from './shiftRules';
import { useOpenShift } from './useOpenShift';
import { useShiftCandidates } from './useShiftCandidates';
import { NO_SHIFT, useShiftLabels } from './useShiftLabels';

interface ShiftControlsProps {
  shift: Shift | null;
  onSelect: (shiftId: string | null) => void;
  onHandOver: Action['onPress'];
}

/** Shows which shift the step's entries belong to, switches it and hands it over. */
export function ShiftControls({
  shift,
  onSelect,
  onHandOver,
}: ShiftControlsProps): ReactNode {
  const { t } = useTranslation('balance');
  const { detail, member, lock, isShiftReadOnly } = useWizard();
  const { getShiftName, getShiftOption } = useShiftLabels();
  const openShift = useOpenShift();
  const otherMembers = useShiftCandidates();
  const canOpenOwnShift = canOpenShift(detail, member);
  const [isChoosing, setIsChoosing] = useState(false);
  const offersNoShift =
    shift === null ||
    hasPermission(member, 'edit_all_entries') ||
    hasShiftSales(detail, null);
  const options = [
    ...detail.shifts.map(getShiftOption),
    ...(offersNoShift ? [{ value: NO_SHIFT, label: t('shifts.none') }] : []),
  ];

  async function openMemberShift(userId: string): Promise<void> {
    await openShift(userId);
    setIsChoosing(false);
  }

  const footer = (
    <>
      <MemberShiftButton members={otherMembers} onSelect={openMemberShift} />
      {canOpenOwnShift && (
        <Button
          variant="tinted"
          icon="plus"
          label={t('shifts.open')}
          onPress={() => openMemberShift(member.userId)}
        />
      )}
    </>
  );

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
          onChange={(value) => onSelect(value === NO_SHIFT ? null : value)}
          onClose={() => setIsChoosing(false)}
          footer={(canOpenOwnShift || otherMembers.length > 0) && footer}
        />
      )}
    </Row>
  );
}
