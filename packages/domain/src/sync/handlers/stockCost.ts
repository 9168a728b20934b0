import { deriveStockCostId } from '../../records/recordIds';
import {
  assertDerivedId,
  assertValidPayload,
  requireStationRecord,
} from '../opChecks';
import { createRecordHandler } from '../recordHandler';

/** A close does not lock a cost, because the supplier's invoice often comes later. */
export const handleStockCostOp = createRecordHandler({
  entity: 'stockCost',
  permission: 'manage_costs',
  isDeletable: true,
  locksCurrency: () => true,
  buildFields({ currency: _currency, ...fields }, context) {
    assertValidPayload(
      (fields.stockReceiptId === null) !== (fields.valuationDate === null),
      'exactly one of stockReceiptId and valuationDate must be set',
    );
    assertDerivedId(context, deriveStockCostId(fields));
    requireStationRecord(
      context,
      'product',
      fields.productId,
      fields.stationId,
    );
    if (fields.stockReceiptId !== null) {
      requireStationRecord(
        context,
        'stockReceipt',
        fields.stockReceiptId,
        fields.stationId,
      );
    }
    return fields;
  },
});
