import { deriveBalanceId, sortShifts, type Balance } from '@forecount/domain';
import { and, eq, isNull } from 'drizzle-orm';

import { shifts } from '../database/schema';
import { getRecord } from './getRecord';
import type { QueryContext } from './queryContext';

export interface DayState {
  /** Null when the day has not been started. On a clerk's device it can be a stub. */
  balance: Balance | null;
  /** The user's open shift, else the latest open shift of anyone. */
  openShiftId: string | null;
}

/** Returns what a form needs to know about date before it saves an entry on it. */
export async function getDayState(
  context: QueryContext,
  stationId: string,
  date: string,
): Promise<DayState> {
  const balance = await getRecord(
    context,
    'balance',
    deriveBalanceId(stationId, date),
  );
  const openShifts = await context.db
    .select()
    .from(shifts)
    .where(
      and(
        eq(shifts.stationId, stationId),
        eq(shifts.date, date),
        isNull(shifts.cashCounted),
        isNull(shifts.deletedAt),
      ),
    );
  const openShift =
    openShifts.find((shift) => shift.userId === context.userId) ??
    sortShifts(openShifts).at(-1);
  return { balance, openShiftId: openShift?.id ?? null };
}
