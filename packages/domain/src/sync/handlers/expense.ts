import { deriveBalanceId } from '../../records/recordIds';
import { assertDateNotInFuture } from '../opChecks';
import { createRecordHandler } from '../recordHandler';
import { requireShift } from './balanceLine';

export const handleExpenseOp = createRecordHandler({
  entity: 'expense',
  permission: 'add_entries',
  isDeletable: true,
  locksCurrency: () => true,
  buildFields({ currency: _currency, ...fields }, context) {
    assertDateNotInFuture(context, fields.stationId, fields.date);
    const balanceId = deriveBalanceId(fields.stationId, fields.date);
    if (fields.shiftId !== null) {
      requireShift(context, fields.shiftId, balanceId);
    }
    const hasBalance =
      context.records.get('balance', balanceId)?.deletedAt === null;
    return { ...fields, balanceId: hasBalance ? balanceId : null };
  },
});
