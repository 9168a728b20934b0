import { sumDecimals } from '../../money/decimals';
import { deriveStockLineId } from '../../records/recordIds';
import {
  assertDerivedId,
  assertValidPayload,
  assertValidTransition,
} from '../opChecks';
import { createRecordHandler } from '../recordHandler';
import { resolveLineParents } from './balanceLine';

export const handleStockLineOp = createRecordHandler({
  entity: 'stockLine',
  permission: 'add_entries',
  isDeletable: true,
  isShared: () => true,
  // "Not counted" never beats a concurrent count.
  getMergePriority: (line) => Number(line.closingCounted !== null),
  getMeasuredProductId: (line) =>
    line.closingCounted === null ? null : line.productId,
  buildFields({ unit: _unit, ...fields }, context, storedRecord) {
    assertDerivedId(
      context,
      deriveStockLineId(fields.balanceId, fields.productId),
    );
    assertValidPayload(
      fields.dips === null ||
        fields.closingCounted ===
          sumDecimals(fields.dips.map((dip) => dip.volume)),
      'closingCounted differs from the sum of the volumes in dips',
    );
    return {
      ...fields,
      ...resolveLineParents(fields, context),
      opening: storedRecord?.opening ?? null,
      received: storedRecord?.received ?? null,
      sold: storedRecord?.sold ?? null,
      variance: storedRecord?.variance ?? null,
      closingQuantity: storedRecord?.closingQuantity ?? null,
    };
  },
  applySideEffects({ record }) {
    assertValidTransition(
      record.deletedAt === null || record.opening === null,
      `stockLine ${record.id} holds closed figures that later balances use`,
    );
  },
});
