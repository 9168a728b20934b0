import { ListGroup, ListRow, StateMessage } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/ScreenFrame';
import { usePermission } from '@/workspace/useMember';

import { WizardTopBar } from '../components/WizardTopBar';
import { useWizard } from '../hooks/useWizard';
import { MemberShiftButton } from './MemberShiftButton';
import { isShiftOpen } from './shiftRules';
import { useOpenShift } from './useOpenShift';
import { useShiftCandidates } from './useShiftCandidates';
import { useShiftLabels } from './useShiftLabels';

const CONTENT_WIDTH = 560;

/** Asks for a shift before any sale is typed, so that the cash belongs to someone. */
export function ShiftGuard({ children }: { children: ReactNode }): ReactNode {
  const { needsShiftChoice, lock } = useWizard();
  return needsShiftChoice && lock === null ? <ShiftChoice /> : children;
}

function ShiftChoice(): ReactNode {
  const { t } = useTranslation('balance');
  const { detail, member, selectShift } = useWizard();
  const { getShiftName, getShiftPeriod } = useShiftLabels();
  const openShift = useOpenShift();
  const otherMembers = useShiftCandidates();
  const canSkipShift = usePermission('edit_all_entries');
  const skipAction = {
    label: t('shifts.continueWithout'),
    onPress: () => selectShift(null),
  };

  return (
    <ScreenFrame
      topBar={<WizardTopBar stepName="sales" />}
      maxWidth={CONTENT_WIDTH}
    >
      <StateMessage
        icon="account-clock-outline"
        title={t('shifts.choiceTitle')}
        message={t(
          detail.shifts.some(isShiftOpen)
            ? 'shifts.otherShiftOpen'
            : 'shifts.choiceMessage',
        )}
        action={{
          label: t('shifts.open'),
          onPress: () => openShift(member.userId),
        }}
        secondaryAction={canSkipShift ? skipAction : undefined}
      >
        <MemberShiftButton members={otherMembers} onSelect={openShift} />
      </StateMessage>
      {detail.shifts.length > 0 && (
        <ListGroup title={t('shifts.earlierShifts')}>
          {detail.shifts.map((shift) => (
            <ListRow
              key={shift.id}
              title={getShiftName(shift)}
              subtitle={getShiftPeriod(shift)}
              chevron
              onPress={() => selectShift(shift.id)}
            />
          ))}
        </ListGroup>
      )}
    </ScreenFrame>
  );
}
