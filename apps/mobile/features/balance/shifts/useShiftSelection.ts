import {
  hasPermission,
  type BalanceDetail,
  type Shift,
} from '@forecount/domain';
import { useState } from 'react';

import { useMember } from '@/workspace/useMember';

import {
  canOpenShift,
  findDefaultShift,
  hasShiftSales,
  isShiftOpen,
} from './shiftRules';

export interface ShiftSelection {
  /** The shift that new entries belong to. */
  shift: Shift | null;
  /** Stays set when another device deletes the shift, which a save then restores. */
  shiftId: string | null;
  /** True for a clerk who views another member's shift, or their own after handover. */
  isShiftReadOnly: boolean;
  /** True until the member opens a shift or chooses to work without one. */
  needsShiftChoice: boolean;
  selectShift: (shiftId: string | null) => void;
  /** Asks for a shift again, after the member deleted the selected one. */
  resetShiftSelection: () => void;
}

export function useShiftSelection(detail: BalanceDetail): ShiftSelection {
  const member = useMember();
  // Decided once, so a shift that syncs in never replaces the form that is being typed in.
  const [selection, setSelection] = useState(() => {
    const shiftId = findDefaultShift(detail, member)?.id ?? null;
    const isDayWithoutShifts =
      detail.shifts.length === 0 && hasShiftSales(detail, null);
    return {
      shiftId,
      needsShiftChoice:
        shiftId === null && canOpenShift(detail, member) && !isDayWithoutShifts,
    };
  });
  const shift =
    detail.shifts.find(({ id }) => id === selection.shiftId) ?? null;
  const canEdit =
    shift === null ||
    hasPermission(member, 'edit_all_entries') ||
    (shift.userId === member.userId && isShiftOpen(shift));

  return {
    shift,
    shiftId: selection.shiftId,
    isShiftReadOnly: !canEdit,
    needsShiftChoice: selection.needsShiftChoice,
    selectShift: (shiftId) =>
      setSelection({ shiftId, needsShiftChoice: false }),
    resetShiftSelection: () =>
      setSelection({
        shiftId: null,
        needsShiftChoice: detail.station.enabledFeatures.includes('shifts'),
      }),
  };
}
