import { createRecordHandler } from '../recordHandler';
import { resolveLineParents, updateAmountOwed } from './balanceLine';

export const handleCustomerPaymentOp = createRecordHandler({
  entity: 'customerPayment',
  permission: 'add_entries',
  isDeletable: true,
  locksCurrency: () => true,
  buildFields: ({ currency: _currency, ...fields }, context) => ({
    ...fields,
    ...resolveLineParents(fields, context),
  }),
  applySideEffects: (change, context) => updateAmountOwed(change, context, -1),
});
