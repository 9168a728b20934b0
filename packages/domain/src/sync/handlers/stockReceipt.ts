import { findReceiptBalance } from '../../balances/balanceRecords';
import { assertDateNotInFuture, requireStationRecord } from '../opChecks';
import { createRecordHandler } from '../recordHandler';

export const handleStockReceiptOp = createRecordHandler({
  entity: 'stockReceipt',
  permission: 'add_entries',
  isDeletable: true,
  findBalance: (receipt, { records }) => findReceiptBalance(records, receipt),
  getMeasuredProductId: (receipt) => receipt.productId,
  buildFields({ unit: _unit, ...fields }, context) {
    assertDateNotInFuture(context, fields.stationId, fields.date);
    requireStationRecord(
      context,
      'product',
      fields.productId,
      fields.stationId,
    );
    return fields;
  },
});
