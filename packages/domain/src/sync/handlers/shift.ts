import type { Shift } from '../../records/cash';
import { BALANCE_CONTENT_ENTITIES } from '../../records/entityNames';
import type { RecordSet } from '../../records/recordSet';
import { assertPermission, assertValidTransition } from '../opChecks';
import { createRecordHandler } from '../recordHandler';
import { resolveLineParents } from './balanceLine';

function hasEntries(records: RecordSet, shift: Shift): boolean {
  return BALANCE_CONTENT_ENTITIES.some((entity) =>
    records
      .listByDate(entity, shift.stationId, shift.date)
      .some((entry) => 'shiftId' in entry && entry.shiftId === shift.id),
  );
}

export const handleShiftOp = createRecordHandler({
  entity: 'shift',
  permission: 'add_entries',
  isDeletable: true,
  isShared: (shift, { member }) => shift.userId === member.userId,
  locksCurrency: (shift) => shift.cashCounted !== null,
  buildFields: ({ currency: _currency, ...fields }, context, storedRecord) => ({
    ...fields,
    ...resolveLineParents(fields, context),
    meterShiftId:
      fields.meterShiftId === undefined
        ? (storedRecord?.meterShiftId ?? null)
        : fields.meterShiftId,
    openedAt: storedRecord?.openedAt ?? context.opTime,
    handedOverAt:
      fields.cashCounted === null
        ? null
        : (storedRecord?.handedOverAt ?? context.opTime),
  }),
  checkChange({ storedRecord, record }, context) {
    if (
      [record, storedRecord ?? record].some(
        ({ userId }) => userId !== context.member.userId,
      )
    ) {
      assertPermission(context, 'edit_all_entries', record.stationId);
    }
  },
  applySideEffects({ record }, { records }) {
    assertValidTransition(
      record.deletedAt === null || !hasEntries(records, record),
      `shift ${record.id} has entries`,
    );
  },
});
