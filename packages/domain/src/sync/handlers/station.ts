import { OpRejection } from '../opRejection';
import { createRecordHandler } from '../recordHandler';

export const handleStationOp = createRecordHandler({
  entity: 'station',
  permission: 'manage_stations',
  isDeletable: false,
  buildFields: (payload, _context, storedRecord) => ({
    ...payload,
    currencyLocked: storedRecord?.currencyLocked ?? false,
    carriedFloat: storedRecord?.carriedFloat ?? 0,
  }),
  checkChange({ storedRecord, record }) {
    if (
      storedRecord?.currencyLocked &&
      storedRecord.currency !== record.currency
    ) {
      throw new OpRejection(
        'currency_locked',
        `station ${record.id} has money records in ${storedRecord.currency}`,
      );
    }
  },
});
