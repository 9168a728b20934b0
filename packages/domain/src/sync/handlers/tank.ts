import { findNonMonotonicRowIndex } from '../../fuel/calibration';
import { assertValidPayload, requireStationRecord } from '../opChecks';
import { createRecordHandler } from '../recordHandler';

export const handleTankOp = createRecordHandler({
  entity: 'tank',
  permission: 'manage_products',
  isDeletable: false,
  buildFields(payload, context, storedRecord) {
    const rowIndex = findNonMonotonicRowIndex(payload.calibrationTable);
    assertValidPayload(
      rowIndex === -1,
      `calibrationTable[${rowIndex}] is not above the previous row`,
    );
    requireStationRecord(
      context,
      'product',
      payload.productId,
      payload.stationId,
    );
    return {
      ...payload,
      lastDipVolume: storedRecord?.lastDipVolume ?? null,
      dipDate: storedRecord?.dipDate ?? null,
    };
  },
});
