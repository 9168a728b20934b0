import type { Shift } from '@forecount/domain';
import type { Option } from '@forecount/ui';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';
import { useUserName } from '@/workspace/useUserName';

import { useWizard } from '../hooks/useWizard';

/** The option value that stands for a null shift id. */
export const NO_SHIFT = 'none';

interface ShiftLabels {
  getShiftName: (shift: Shift) => string;
  getShiftPeriod: (shift: Shift) => string;
  getShiftOption: (shift: Shift) => Option<string>;
}

export function useShiftLabels(): ShiftLabels {
  const { t } = useTranslation('balance');
  const { formatTime } = useFormatters();
  const getUserName = useUserName();
  const { shifts, station } = useWizard().detail;

  function getShiftName(shift: Shift): string {
    return t('shifts.name', {
      number: shifts.findIndex(({ id }) => id === shift.id) + 1,
      name: getUserName(shift.userId),
    });
  }

  function getShiftPeriod({ openedAt, handedOverAt }: Shift): string {
    return handedOverAt === null
      ? t('shifts.openSince', { time: formatTime(openedAt, station.timezone) })
      : t('shifts.handedOverAt', {
          time: formatTime(handedOverAt, station.timezone),
        });
  }

  return {
    getShiftName,
    getShiftPeriod,
    getShiftOption: (shift) => ({
      value: shift.id,
      label: getShiftName(shift),
      description: getShiftPeriod(shift),
    }),
  };
}
