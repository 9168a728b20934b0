import {
  createId,
  deriveFuelPaymentId,
  deriveOpeningFloatId,
} from '@forecount/domain';
import {
  buildCount,
  buildDraft,
  buildExpense,
  buildNozzle,
  buildProduct,
  buildReading,
  buildStation,
  buildUpsert,
  getBalanceId,
  PRODUCT_ID,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';

/**
 * Builds a station and one closed day that uses every fuel and cash record. Its two
 * shifts expect 8,000 and 6,000, and count 7,950 and 6,000.
 */
export function buildBusyDay(
  date: string,
  firstUserId: string,
  secondUserId: string,
) {
  const [customerId, tankId, firstShiftId, secondShiftId] = [
    createId(),
    createId(),
    createId(),
    createId(),
  ];
  const balanceId = getBalanceId(date);
  const line = { balanceId, currency: 'MAD' };
  const cardPayment = {
    ...line,
    paymentMethod: 'card' as const,
    shiftId: firstShiftId,
  };
  const stationRecord = { stationId: STATION_ID, archived: false };
  return [
    buildStation({
      enabledFeatures: ['cash_movements', 'shifts', 'credit_customers'],
    }),
    buildProduct({ initialStock: '12000' }),
    buildNozzle('5000'),
    buildUpsert(
      'tank',
      {
        ...stationRecord,
        productId: PRODUCT_ID,
        name: 'Tank A',
        capacity: '20000',
        calibrationTable: [],
      },
      tankId,
    ),
    buildUpsert(
      'customer',
      {
        ...stationRecord,
        name: 'Atlas Transport',
        note: '',
        creditLimit: null,
        currency: 'MAD',
      },
      customerId,
    ),
    ...[1, 2, 3].map((step) => buildDraft(date, step)),
    buildUpsert(
      'cashMovement',
      { ...line, type: 'opening_float', amount: 50_000 },
      deriveOpeningFloatId(balanceId),
    ),

    buildUpsert(
      'shift',
      { ...line, userId: firstUserId, cashCounted: 795_000 },
      firstShiftId,
    ),
    buildReading(date, '6000', {
      boundary: 'shift_end',
      shiftId: firstShiftId,
    }),
    buildUpsert(
      'fuelPayment',
      { ...cardPayment, amount: 200_000 },
      deriveFuelPaymentId(cardPayment),
    ),

    buildUpsert(
      'shift',
      { ...line, userId: secondUserId, cashCounted: 600_000 },
      secondShiftId,
    ),
    buildReading(date, '7400', {
      boundary: 'shift_end',
      shiftId: secondShiftId,
    }),
    buildUpsert('fuelPayment', {
      ...line,
      shiftId: secondShiftId,
      paymentMethod: 'credit',
      amount: 400_000,
      customerId,
      reference: 'BL-77',
    }),
    buildUpsert('customerPayment', {
      ...line,
      shiftId: secondShiftId,
      paymentMethod: 'cash',
      amount: 300_000,
      customerId,
      reference: 'R-12',
    }),
    buildUpsert('cashMovement', {
      ...line,
      shiftId: secondShiftId,
      type: 'bank_deposit',
      amount: 670_000,
      reference: 'Slip 981',
    }),
    buildExpense(date, {
      shiftId: secondShiftId,
      amount: 30_000,
      note: 'Gloves',
    }),

    buildCount(date, '9500', {
      dips: [{ tankId, height: '121', volume: '9500' }],
    }),
    buildUpsert('balanceEvent', {
      type: 'closed',
      balanceId,
      cashDeclared: 1_445_000,
    }),
  ];
}
