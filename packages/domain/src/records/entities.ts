import type { z } from 'zod';

import { balancePayloadSchema, balanceSchema } from './balance';
import { balanceEventPayloadSchema, balanceEventSchema } from './balanceEvent';
import {
  cashMovementPayloadSchema,
  cashMovementSchema,
  customerPayloadSchema,
  customerPaymentPayloadSchema,
  customerPaymentSchema,
  customerSchema,
  shiftPayloadSchema,
  shiftSchema,
} from './cash';
import type { Entity, PushEntity } from './entityNames';
import { expensePayloadSchema, expenseSchema } from './expense';
import {
  meterReadingPayloadSchema,
  meterReadingSchema,
  nozzlePayloadSchema,
  nozzleSchema,
  tankPayloadSchema,
  tankSchema,
} from './fuel';
import {
  membershipSchema,
  organisationSchema,
  userProfileSchema,
} from './organisation';
import {
  priceChangePayloadSchema,
  priceChangeSchema,
  productPayloadSchema,
  productSchema,
} from './product';
import {
  fuelPaymentPayloadSchema,
  fuelPaymentSchema,
  saleLinePayloadSchema,
  saleLineSchema,
} from './sales';
import {
  stationPayloadSchema,
  stationSchema,
  teamPayloadSchema,
  teamSchema,
} from './station';
import {
  stockCostPayloadSchema,
  stockCostSchema,
  stockLinePayloadSchema,
  stockLineSchema,
  stockReceiptPayloadSchema,
  stockReceiptSchema,
} from './stock';

/** Schemas of the records that a pull returns. */
export const recordSchemas = {
  organisation: organisationSchema,
  membership: membershipSchema,
  userProfile: userProfileSchema,
  station: stationSchema,
  team: teamSchema,
  product: productSchema,
  priceChange: priceChangeSchema,
  nozzle: nozzleSchema,
  tank: tankSchema,
  customer: customerSchema,
  balance: balanceSchema,
  saleLine: saleLineSchema,
  stockLine: stockLineSchema,
  meterReading: meterReadingSchema,
  fuelPayment: fuelPaymentSchema,
  cashMovement: cashMovementSchema,
  shift: shiftSchema,
  customerPayment: customerPaymentSchema,
  expense: expenseSchema,
  stockReceipt: stockReceiptSchema,
  stockCost: stockCostSchema,
  balanceEvent: balanceEventSchema,
} satisfies Record<Entity, z.ZodType>;

/** Schemas of upsert payloads. */
export const payloadSchemas = {
  station: stationPayloadSchema,
  team: teamPayloadSchema,
  product: productPayloadSchema,
  priceChange: priceChangePayloadSchema,
  nozzle: nozzlePayloadSchema,
  tank: tankPayloadSchema,
  customer: customerPayloadSchema,
  balance: balancePayloadSchema,
  saleLine: saleLinePayloadSchema,
  stockLine: stockLinePayloadSchema,
  meterReading: meterReadingPayloadSchema,
  fuelPayment: fuelPaymentPayloadSchema,
  cashMovement: cashMovementPayloadSchema,
  shift: shiftPayloadSchema,
  customerPayment: customerPaymentPayloadSchema,
  expense: expensePayloadSchema,
  stockReceipt: stockReceiptPayloadSchema,
  stockCost: stockCostPayloadSchema,
  balanceEvent: balanceEventPayloadSchema,
} satisfies Record<PushEntity, z.ZodType>;

export type RecordByEntity = {
  [E in Entity]: z.output<(typeof recordSchemas)[E]>;
};

/** Payloads after validation, with defaults filled in. */
export type PayloadByEntity = {
  [E in PushEntity]: z.output<(typeof payloadSchemas)[E]>;
};

/** Payloads as a caller writes them; fields with a default are optional. */
export type PayloadInputByEntity = {
  [E in PushEntity]: z.input<(typeof payloadSchemas)[E]>;
};

/** Records grouped by entity; an entity without records can be absent. */
export type RecordBatch = { [E in Entity]?: RecordByEntity[E][] };
