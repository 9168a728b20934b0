import Big from 'big.js';

import type { PayloadByEntity } from '../../records/entities';
import type { MeterReading } from '../../records/fuel';
import { deriveMeterReadingId } from '../../records/recordIds';
import {
  assertDerivedId,
  assertPermission,
  assertValidPayload,
  requireStationRecord,
} from '../opChecks';
import { createRecordHandler } from '../recordHandler';
import { resolveLineParents } from './balanceLine';

function checkFieldCombination(
  fields: Omit<PayloadByEntity['meterReading'], 'currency'>,
): void {
  assertValidPayload(
    (fields.boundary === 'price_change') === (fields.priceChangeId !== null),
    'priceChangeId must be set exactly when boundary is "price_change"',
  );
  assertValidPayload(
    fields.boundary !== 'shift_end' || fields.shiftId !== null,
    'boundary "shift_end" requires shiftId',
  );
  assertValidPayload(
    (fields.replacedMeterReading === null) ===
      (fields.newMeterReading === null),
    'replacedMeterReading and newMeterReading must be set together',
  );
  assertValidPayload(
    Big(fields.reading).gte(fields.newMeterReading ?? 0),
    'reading is below newMeterReading',
  );
}

function getReplacementKey(reading: MeterReading | undefined): string | null {
  return reading?.deletedAt === null && reading.newMeterReading !== null
    ? `${reading.replacedMeterReading}/${reading.newMeterReading}`
    : null;
}

export const handleMeterReadingOp = createRecordHandler({
  entity: 'meterReading',
  permission: 'add_entries',
  isDeletable: true,
  isShared: () => true,
  locksCurrency: () => true,
  buildFields({ currency: _currency, ...fields }, context, storedRecord) {
    checkFieldCombination(fields);
    assertDerivedId(context, deriveMeterReadingId(fields));
    const { stationId, date } = resolveLineParents(fields, context);
    const nozzle = requireStationRecord(
      context,
      'nozzle',
      fields.nozzleId,
      stationId,
    );
    const priceChange =
      fields.priceChangeId === null
        ? null
        : requireStationRecord(
            context,
            'priceChange',
            fields.priceChangeId,
            stationId,
          );
    return {
      ...fields,
      stationId,
      date,
      productId:
        storedRecord?.deletedAt === null
          ? storedRecord.productId
          : nozzle.productId,
      priceChangeTime: priceChange?.effectiveTime ?? null,
    };
  },
  checkChange({ storedRecord, record }, context) {
    if (getReplacementKey(record) !== getReplacementKey(storedRecord)) {
      assertPermission(context, 'manage_products', record.stationId);
    }
  },
});
