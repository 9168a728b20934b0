import { MAX_AMOUNT } from '../../limits';
import { calculateLineAmount } from '../../money/amounts';
import { assertValidPayload } from '../opChecks';
import { createRecordHandler } from '../recordHandler';
import {
  assertCustomerIsOnCredit,
  resolveLineParents,
  updateAmountOwed,
} from './balanceLine';

export const handleSaleLineOp = createRecordHandler({
  entity: 'saleLine',
  permission: 'add_entries',
  isDeletable: true,
  locksCurrency: () => true,
  getMeasuredProductId: (line) => line.productId,
  buildFields({ currency: _currency, unit: _unit, ...fields }, context) {
    const amount = calculateLineAmount(fields.quantity, fields.unitPrice);
    assertValidPayload(
      amount <= MAX_AMOUNT,
      `quantity × unitPrice exceeds ${MAX_AMOUNT}`,
    );
    assertCustomerIsOnCredit(fields);
    return { ...fields, ...resolveLineParents(fields, context), amount };
  },
  applySideEffects: updateAmountOwed,
});
