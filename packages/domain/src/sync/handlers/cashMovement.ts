import { deriveOpeningFloatId } from '../../records/recordIds';
import { assertValidPayload } from '../opChecks';
import { createRecordHandler } from '../recordHandler';
import { resolveLineParents } from './balanceLine';

export const handleCashMovementOp = createRecordHandler({
  entity: 'cashMovement',
  permission: 'add_entries',
  isDeletable: true,
  isShared: (movement) => movement.type === 'opening_float',
  locksCurrency: () => true,
  // Devices save the carried float by themselves, so it never beats a user's change.
  getMergePriority: ({ type, amount, deletedAt }, { carriedFloat }) =>
    Number(
      type !== 'opening_float' || deletedAt !== null || amount !== carriedFloat,
    ),
  buildFields({ currency: _currency, ...fields }, context) {
    const floatId = deriveOpeningFloatId(fields.balanceId);
    assertValidPayload(
      (fields.type === 'opening_float') === (context.op.recordId === floatId),
      `recordId must be ${floatId} exactly when type is "opening_float"`,
    );
    return { ...fields, ...resolveLineParents(fields, context) };
  },
});
