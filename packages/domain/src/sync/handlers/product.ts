import { requireRecord } from '../opChecks';
import { OpRejection } from '../opRejection';
import { createRecordHandler } from '../recordHandler';

export const handleProductOp = createRecordHandler({
  entity: 'product',
  permission: 'manage_products',
  isDeletable: false,
  buildFields({ currency: _currency, ...fields }, context, storedRecord) {
    requireRecord(context, 'station', fields.stationId);
    return {
      ...fields,
      currentStock: storedRecord?.stockDate
        ? storedRecord.currentStock
        : fields.initialStock,
      stockDate: storedRecord?.stockDate ?? null,
      unitLocked: storedRecord?.unitLocked ?? false,
    };
  },
  checkChange({ storedRecord, record }) {
    if (storedRecord?.unitLocked && storedRecord.unit !== record.unit) {
      throw new OpRejection(
        'unit_locked',
        `product ${record.id} has quantities in its stored unit`,
      );
    }
  },
});
