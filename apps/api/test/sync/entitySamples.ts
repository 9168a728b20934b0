import {
  deriveStockCostId,
  type PushEntity,
  type RecordEdit,
} from '@forecount/domain';

import {
  buildClose,
  buildCount,
  buildDraft,
  buildExpense,
  buildNozzle,
  buildProduct,
  buildReading,
  buildReceipt,
  buildSale,
  buildStation,
  buildUpsert,
  getBalanceId,
  PRODUCT_ID,
  STATION_ID,
  TODAY,
} from './syncFixture';

/** Returns one valid edit per entity, parents first. The close needs steps 1 and 2 saved. */
export function buildEntitySamples(
  userId: string,
): Record<PushEntity, RecordEdit> {
  const currency = 'MAD';
  const productFields = { stationId: STATION_ID, productId: PRODUCT_ID };
  const lineFields = { balanceId: getBalanceId(TODAY), currency };
  const cost = {
    ...productFields,
    stockReceiptId: null,
    valuationDate: TODAY,
    unitCost: '987.654',
    currency,
  };
  const customer = buildUpsert('customer', {
    stationId: STATION_ID,
    name: 'Taxis',
    note: '',
    creditLimit: 1_000_000_000_000,
    openingDebt: { amount: 1_000_000_000_000, date: '2026-11-30' },
    archived: false,
    currency,
  });
  const tank = buildUpsert('tank', {
    ...productFields,
    name: 'Tank 1',
    archived: false,
    capacity: '9900',
    calibrationTable: [
      { height: '120', volume: '9400' },
      { height: '125', volume: '9900' },
    ],
  });
  return {
    station: buildStation({
      enabledFeatures: ['shifts', 'cash_movements'],
      extraPaymentMethods: ['cheque'],
    }),
    team: buildUpsert('team', {
      stationId: STATION_ID,
      name: 'Équipe "A", {الليل} \\ ⛽😀',
    }),
    product: buildProduct({ unitPrice: '131.9' }),
    priceChange: buildUpsert('priceChange', {
      ...productFields,
      unitPrice: '1280',
      effectiveDate: TODAY,
      effectiveTime: '09:05',
      currency,
    }),
    nozzle: buildNozzle('104250.5'),
    tank,
    customer,
    balance: buildDraft(TODAY, 3),
    saleLine: buildSale(TODAY, { quantity: '62.93', unitPrice: '131.9' }),
    stockLine: buildCount(TODAY, '9600', {
      dips: [{ tankId: tank.recordId, height: '122', volume: '9600' }],
    }),
    meterReading: buildReading(TODAY, '107271', { meterModulus: '1000000' }),
    fuelPayment: buildUpsert('fuelPayment', {
      ...lineFields,
      paymentMethod: 'card',
      amount: 600,
    }),
    cashMovement: buildUpsert('cashMovement', {
      ...lineFields,
      type: 'bank_deposit',
      amount: 500,
    }),
    shift: buildUpsert('shift', { ...lineFields, userId, cashCounted: 0 }),
    customerPayment: buildUpsert('customerPayment', {
      ...lineFields,
      customerId: customer.recordId,
      paymentMethod: 'cash',
      amount: 300,
    }),
    expense: buildExpense(TODAY, { note: 'null' }),
    stockReceipt: buildReceipt(TODAY, '99999999.999'),
    stockCost: buildUpsert('stockCost', cost, deriveStockCostId(cost)),
    balanceEvent: buildClose(TODAY),
  };
}
