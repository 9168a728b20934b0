import { requireStationRecord } from '../opChecks';
import { createRecordHandler } from '../recordHandler';

export const handlePriceChangeOp = createRecordHandler({
  entity: 'priceChange',
  permission: 'manage_products',
  isDeletable: true,
  locksCurrency: () => true,
  buildFields({ currency: _currency, ...fields }, context) {
    requireStationRecord(
      context,
      'product',
      fields.productId,
      fields.stationId,
    );
    return fields;
  },
});
