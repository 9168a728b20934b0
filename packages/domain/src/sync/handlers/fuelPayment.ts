import { deriveFuelPaymentId } from '../../records/recordIds';
import { createRecordHandler } from '../recordHandler';
import {
  assertCustomerIsOnCredit,
  resolveLineParents,
  updateAmountOwed,
} from './balanceLine';

export const handleFuelPaymentOp = createRecordHandler({
  entity: 'fuelPayment',
  permission: 'add_entries',
  isDeletable: true,
  isShared: (payment) => payment.id === deriveFuelPaymentId(payment),
  locksCurrency: () => true,
  buildFields({ currency: _currency, ...fields }, context) {
    assertCustomerIsOnCredit(fields);
    return { ...fields, ...resolveLineParents(fields, context) };
  },
  applySideEffects: updateAmountOwed,
});
