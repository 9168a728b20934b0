import { requireRecord } from '../opChecks';
import { createRecordHandler } from '../recordHandler';

export const handleCustomerOp = createRecordHandler({
  entity: 'customer',
  permission: 'manage_customers',
  isDeletable: false,
  locksCurrency: (customer) => customer.creditLimit !== null,
  buildFields({ currency: _currency, ...fields }, context, storedRecord) {
    requireRecord(context, 'station', fields.stationId);
    return { ...fields, amountOwed: storedRecord?.amountOwed ?? 0 };
  },
});
