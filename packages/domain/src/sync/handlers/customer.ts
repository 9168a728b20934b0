import { assertDateNotInFuture, requireRecord } from '../opChecks';
import { createRecordHandler } from '../recordHandler';

export const handleCustomerOp = createRecordHandler({
  entity: 'customer',
  permission: 'manage_customers',
  isDeletable: false,
  locksCurrency: ({ creditLimit, openingDebt }) =>
    creditLimit !== null || openingDebt !== null,
  buildFields({ currency: _currency, ...fields }, context, storedRecord) {
    requireRecord(context, 'station', fields.stationId);
    if (fields.openingDebt) {
      assertDateNotInFuture(context, fields.stationId, fields.openingDebt.date);
    }
    const storedDebt = storedRecord?.openingDebt ?? null;
    const openingDebt =
      fields.openingDebt === undefined ? storedDebt : fields.openingDebt;
    const debtChange = (openingDebt?.amount ?? 0) - (storedDebt?.amount ?? 0);
    return {
      ...fields,
      openingDebt,
      amountOwed: (storedRecord?.amountOwed ?? 0) + debtChange,
    };
  },
});
