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
  buildFields(payload, context, storedRecord) {
    assertDerivedId(
      context,
      deriveStockLineId(payload.balanceId, payload.productId),
    );
    assertValidPayload(
      payload.dips === null ||
        payload.closingCounted ===
          sumDecimals(payload.dips.map((dip) => dip.volume)),
      'closingCounted differs from the sum of the volumes in dips',
    );
    return {
      ...payload,
      ...resolveLineParents(payload, context),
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
