import { getDayState } from '@forecount/offline-store';

import { useWorkspace } from './WorkspaceContext';

/**
 * Returns a function that finds the shift of a new entry: shiftId when given,
 * else the shift that is open on date, whose drawer the entry changes.
 */
export function useResolveShiftId(
  stationId: string,
  shiftId: string | null | undefined,
): (date: string) => Promise<string | null> {
  const { store } = useWorkspace();

  return async (date) => {
    if (shiftId !== undefined) {
      return shiftId;
    }
    const { openShiftId } = await store.read(getDayState, stationId, date);
    return openShiftId;
  };
}
