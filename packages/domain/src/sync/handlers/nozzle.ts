import { requireStationRecord } from '../opChecks';
import { createRecordHandler } from '../recordHandler';

export const handleNozzleOp = createRecordHandler({
  entity: 'nozzle',
  permission: 'manage_products',
  isDeletable: false,
  getMeasuredProductId: (nozzle) => nozzle.productId,
  buildFields({ unit: _unit, ...fields }, context, storedRecord) {
    requireStationRecord(
      context,
      'product',
      fields.productId,
      fields.stationId,
    );
    return {
      ...fields,
      lastReading: storedRecord?.readingDate
        ? storedRecord.lastReading
        : fields.initialReading,
      readingDate: storedRecord?.readingDate ?? null,
      usualDailyVolume: storedRecord?.usualDailyVolume ?? null,
    };
  },
});
