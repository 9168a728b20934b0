import { sortByKey } from '../collections';
import type { Shift } from '../records/cash';

export function sortShifts<Item extends Pick<Shift, 'id' | 'openedAt'>>(
  shifts: readonly Item[],
): Item[] {
  return sortByKey(shifts, (shift) => `${shift.openedAt} ${shift.id}`);
}
