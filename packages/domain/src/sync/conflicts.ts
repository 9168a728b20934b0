import isEqual from 'fast-deep-equal';

import type { ConflictingEdit } from '../records/balanceEvent';
import type { RecordByEntity } from '../records/entities';
import { extractPayload } from '../records/payloads';
import {
  getBalanceId,
  getStationId,
  type EntityRules,
  type MergedEntity,
} from './entityRules';
import { appendDerivedEvent } from './events';
import { requireRecord } from './opChecks';
import { isOpTimeUnknown, type OpContext } from './opContext';

function isLaterEdit(context: OpContext, storedUpdatedAt: string): boolean {
  return (
    !isOpTimeUnknown(context) &&
    Date.parse(context.opTime) > Date.parse(storedUpdatedAt)
  );
}

function getEntryDate(record: RecordByEntity[MergedEntity]): string | null {
  return 'date' in record ? record.date : null;
}

/**
 * Decides between the op's record and a concurrent edit, and logs both values
 * when they differ. Returns true when the op's record wins.
 */
export function resolveConflict<E extends MergedEntity>(
  rules: EntityRules<E>,
  record: RecordByEntity[E],
  storedRecord: RecordByEntity[E],
  context: OpContext,
): boolean {
  const station = requireRecord(context, 'station', getStationId(record));
  const priorityDifference =
    (rules.getMergePriority?.(record, station) ?? 0) -
    (rules.getMergePriority?.(storedRecord, station) ?? 0);
  const isWinner =
    priorityDifference === 0
      ? isLaterEdit(context, storedRecord.updatedAt)
      : priorityDifference > 0;

  function describeEdit(editedRecord: RecordByEntity[E]): ConflictingEdit {
    return {
      userId: editedRecord.updatedBy,
      payload:
        editedRecord.deletedAt === null
          ? extractPayload(rules.entity, editedRecord, station.currency)
          : null,
    };
  }

  const winningRecord = isWinner ? record : storedRecord;
  const losingRecord = isWinner ? storedRecord : record;
  const conflict = {
    winner: describeEdit(winningRecord),
    loser: describeEdit(losingRecord),
  };
  if (!isEqual(conflict.winner.payload, conflict.loser.payload)) {
    appendDerivedEvent(context, 'conflict', {
      type: 'conflict',
      stationId: station.id,
      balanceId: getBalanceId(winningRecord),
      date: getEntryDate(winningRecord),
      targetEntity: rules.entity,
      targetRecordId: record.id,
      conflict,
    });
  }
  return isWinner;
}
