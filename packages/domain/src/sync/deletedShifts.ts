import type { RecordByEntity } from '../records/entities';
import { extractPayload } from '../records/payloads';
import type { MergedEntity } from './entityRules';
import { appendDerivedEvent } from './events';
import { requireRecord } from './opChecks';
import type { OpContext } from './opContext';

/**
 * A deleted shift returns with its entry, which no step could otherwise show or
 * order. The deletion is logged as the loser of a conflict.
 */
export function restoreDeletedShift(
  entry: RecordByEntity[MergedEntity],
  context: OpContext,
): void {
  if (
    entry.deletedAt !== null ||
    !('shiftId' in entry) ||
    entry.shiftId === null
  ) {
    return;
  }
  const shift = requireRecord(context, 'shift', entry.shiftId);
  if (shift.deletedAt === null) {
    return;
  }
  const { currency } = requireRecord(context, 'station', shift.stationId);
  context.records.updateFields('shift', shift.id, { deletedAt: null });
  appendDerivedEvent(context, 'conflict/shift', {
    type: 'conflict',
    stationId: shift.stationId,
    balanceId: shift.balanceId,
    date: shift.date,
    targetEntity: 'shift',
    targetRecordId: shift.id,
    conflict: {
      winner: {
        userId: context.member.userId,
        payload: extractPayload('shift', shift, currency),
      },
      loser: { userId: shift.updatedBy, payload: null },
    },
  });
}
