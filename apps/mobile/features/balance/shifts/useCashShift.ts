import { useState } from 'react';

import { useWizard } from '../hooks/useWizard';
import { isShiftOpen } from './shiftRules';
import type { ShiftSelection } from './useShiftSelection';

type CashShift = Pick<ShiftSelection, 'shift' | 'shiftId' | 'selectShift'>;

/**
 * Returns the shift of a new expense, cash movement or customer payment. The cash
 * of a handed-over shift is already counted, so it takes one only when it is chosen.
 */
export function useCashShift(): CashShift {
  const { shift, shiftId, isShiftReadOnly, selectShift } = useWizard();
  const [isChosen, setIsChosen] = useState(false);
  const isExcluded =
    shift !== null && !isShiftOpen(shift) && !isShiftReadOnly && !isChosen;

  return {
    shift: isExcluded ? null : shift,
    shiftId: isExcluded ? null : shiftId,
    selectShift: (chosenShiftId) => {
      setIsChosen(true);
      selectShift(chosenShiftId);
    },
  };
}
