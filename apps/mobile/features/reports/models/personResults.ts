import { groupItems } from '@forecount/domain';
import type { ShiftResult } from '@forecount/offline-store';

export interface PersonResult {
  userId: string;
  shifts: ShiftResult[];
  shortShiftCount: number;
  shortage: number;
}

/** Adds up each person's shifts. The largest shortage is first. */
export function listPersonResults(
  allShifts: readonly ShiftResult[],
): PersonResult[] {
  return [...groupItems(allShifts, (shift) => shift.userId)]
    .map(([userId, shifts]) => ({
      userId,
      shifts,
      shortShiftCount: shifts.filter((shift) => shift.shortage > 0).length,
      shortage: shifts.reduce((total, shift) => total + shift.shortage, 0),
    }))
    .sort((first, second) => second.shortage - first.shortage);
}
