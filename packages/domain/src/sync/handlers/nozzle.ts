import { requireStationRecord } from '../opChecks';
import { createRecordHandler } from '../recordHandler';

export const handleNozzleOp = createRecordHandler({
  entity: 'nozzle',
  permission: 'manage_products',
  isDeletable: false,
  buildFields(payload, context, storedRecord) {
    requireStationRecord(
      context,
      'product',
      payload.productId,
      payload.stationId,
    );
    return {
      ...payload,
      lastReading: storedRecord?.readingDate
        ? storedRecord.lastReading
        : payload.initialReading,
      readingDate: storedRecord?.readingDate ?? null,
      usualDailyVolume: storedRecord?.usualDailyVolume ?? null,
    };
  },
});
