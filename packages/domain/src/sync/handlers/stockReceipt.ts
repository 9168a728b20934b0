import { findReceiptBalance } from '../../balances/balanceRecords';
import { assertDateNotInFuture, requireStationRecord } from '../opChecks';
import { createRecordHandler } from '../recordHandler';

export const handleStockReceiptOp = createRecordHandler({
  entity: 'stockReceipt',
  permission: 'add_entries',
  isDeletable: true,
  findBalance: (receipt, { records }) => findReceiptBalance(records, receipt),
  buildFields(payload, context) {
    assertDateNotInFuture(context, payload.stationId, payload.date);
    requireStationRecord(
      context,
      'product',
      payload.productId,
      payload.stationId,
    );
    return payload;
  },
});
