import { v5 as createUuidV5, v7 as createUuidV7 } from 'uuid';

import type { MeterReading } from './fuel';
import type { FuelPayment } from './sales';
import type { StockCost } from './stock';

/** Returns a random UUIDv7, so records sort by creation time on their id. */
export function createId(): string {
  return createUuidV7();
}

// Two offline devices derive the same id for the same fact, so it is stored once.

export function deriveBalanceId(
  stationId: string,
  businessDate: string,
): string {
  return createUuidV5(businessDate, stationId);
}

export function deriveStockLineId(
  balanceId: string,
  productId: string,
): string {
  return createUuidV5(productId, balanceId);
}

export function deriveOpeningFloatId(balanceId: string): string {
  return createUuidV5('opening_float', balanceId);
}

export function deriveMeterReadingId(
  reading: Pick<
    MeterReading,
    'balanceId' | 'nozzleId' | 'boundary' | 'priceChangeId' | 'shiftId'
  >,
): string {
  const boundaryKeys = {
    day_end: 'day_end',
    price_change: `price_change/${reading.priceChangeId}`,
    shift_end: `shift_end/${reading.shiftId}`,
  };
  return createUuidV5(
    `${reading.nozzleId}/${boundaryKeys[reading.boundary]}`,
    reading.balanceId,
  );
}

/** Id of one method's total for a day or shift. A customer's credit has a random id. */
export function deriveFuelPaymentId(
  payment: Pick<FuelPayment, 'balanceId' | 'paymentMethod' | 'shiftId'>,
): string {
  return createUuidV5(
    `${payment.paymentMethod}/${payment.shiftId ?? 'day'}`,
    payment.balanceId,
  );
}

export function deriveStockCostId(
  cost: Pick<StockCost, 'productId' | 'stockReceiptId' | 'valuationDate'>,
): string {
  return createUuidV5(
    `cost/${cost.stockReceiptId ?? cost.valuationDate}`,
    cost.productId,
  );
}

/** Id of an event that an op causes, so a repeated op never adds a second event. */
export function deriveEventId(opId: string, eventKey: string): string {
  return createUuidV5(eventKey, opId);
}
