import { findNonMonotonicRowIndex } from '../../fuel/calibration';
import { assertValidPayload, requireStationRecord } from '../opChecks';
import { createRecordHandler } from '../recordHandler';

export const handleTankOp = createRecordHandler({
  entity: 'tank',
  permission: 'manage_products',
  isDeletable: false,
  getMeasuredProductId: (tank) => tank.productId,
  buildFields({ unit: _unit, ...fields }, context, storedRecord) {
    const rowIndex = findNonMonotonicRowIndex(fields.calibrationTable);
    assertValidPayload(
      rowIndex === -1,
      `calibrationTable[${rowIndex}] is not above the previous row`,
    );
    requireStationRecord(
      context,
      'product',
      fields.productId,
      fields.stationId,
    );
    return {
      ...fields,
      lastDipVolume: storedRecord?.lastDipVolume ?? null,
      dipDate: storedRecord?.dipDate ?? null,
    };
  },
});
