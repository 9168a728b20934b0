import type { Shift } from '@forecount/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';
import { useUserName } from '@/workspace/useUserName';

import { useWizard } from '../hooks/useWizard';

interface ShiftLabels {
  getShiftName: (shift: Shift) => string;
  getShiftPeriod: (shift: Shift) => string;
}

export function useShiftLabels(): ShiftLabels {
  const { t } = useTranslation('balance');
  const { formatTime } = useFormatters();
  const getUserName = useUserName();
  const { shifts, station } = useWizard().detail;

  return {
    getShiftName: (shift) =>
      t('shifts.name', {
        number: shifts.findIndex(({ id }) => id === shift.id) + 1,
        name: getUserName(shift.userId),
      }),
    getShiftPeriod: ({ openedAt, handedOverAt }) =>
      handedOverAt === null
        ? t('shifts.openSince', {
            time: formatTime(openedAt, station.timezone),
          })
        : t('shifts.handedOverAt', {
            time: formatTime(handedOverAt, station.timezone),
          }),
  };
}
