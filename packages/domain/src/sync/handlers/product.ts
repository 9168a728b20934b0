import { requireRecord } from '../opChecks';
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
});
