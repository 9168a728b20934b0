import {
  buildBalanceEdit,
  CASH_MOVEMENT_TYPES,
  deriveBalanceId,
  deriveFuelPaymentId,
  deriveMeterReadingId,
  deriveOpeningFloatId,
  deriveStockCostId,
  deriveStockLineId,
  type EditableEntity,
  type MeterBoundary,
  type RecordEdit,
} from '@forecount/domain';
import {
  buildExpense,
  buildProduct,
  buildStation,
  buildUpsert,
  MONDAY,
  TUESDAY,
  WEDNESDAY,
} from '@forecount/domain/test/stationFixture';

import type { Device } from '../support/Device';
import type { Choices } from './Choices';

export const DATES: string[] = [MONDAY, TUESDAY, WEDNESDAY];
export const CURRENCY = 'MAD';

type ParentEntity = Exclude<EditableEntity, 'station'>;
type Form = ReturnType<typeof openForm>;

/** The values that a user of device can choose from, for one station and date. */
export function openForm(
  device: Device,
  choices: Choices,
  stationId: string,
  date: string,
) {
  const balanceId = deriveBalanceId(stationId, date);

  async function pickParent<E extends ParentEntity>(entity: E) {
    const records = await device.listRecords(entity);
    return choices.pickItem(
      records.filter(
        (record) =>
          record.stationId === stationId &&
          record.deletedAt === null &&
          (!('balanceId' in record) || record.balanceId === balanceId),
      ),
    );
  }

  return {
    choices,
    stationId,
    date,
    balanceId,
    id: choices.createId(),
    userId: device.user.id,
    name: `Name ${choices.pickInteger(1, 9999)}`,
    amount: choices.pickInteger(1, 99_999),
    quantity: String(choices.pickInteger(1, 9999) / 100),
    unitPrice: String(choices.pickInteger(9000, 15_000) / 10),
    pickParent,
    /** Without a candidate, the id is unknown and the store rejects the edit. */
    pickId: async (entity: ParentEntity) =>
      (await pickParent(entity))?.id ?? choices.createId(),
    pickOptionalId: async (entity: ParentEntity) =>
      choices.pickBoolean() ? ((await pickParent(entity))?.id ?? null) : null,
  };
}

async function buildMeterReading({
  choices,
  balanceId,
  date,
  unitPrice,
  pickId,
  pickOptionalId,
}: Form) {
  const shiftId = await pickOptionalId('shift');
  const priceChangeId = await pickOptionalId('priceChange');
  const endBoundary = shiftId ? 'shift_end' : 'day_end';
  const boundary: MeterBoundary = priceChangeId ? 'price_change' : endBoundary;
  // Readings mostly rise through the days, or few closes would succeed.
  const offset = { price_change: 100, shift_end: 400, day_end: 700 }[boundary];
  const reading =
    DATES.indexOf(date) * 1000 + offset + choices.pickInteger(0, 400) / 2;
  const payload = {
    balanceId,
    boundary,
    shiftId,
    priceChangeId,
    unitPrice,
    nozzleId: await pickId('nozzle'),
    reading: String(reading),
    testReturnVolume: String(choices.pickInteger(0, 2)),
    currency: CURRENCY,
  };
  return buildUpsert('meterReading', payload, deriveMeterReadingId(payload));
}

/** One builder per entity, so that a new entity fails the type check until it is simulated. */
export const entryBuilders: Record<
  EditableEntity,
  (form: Form) => RecordEdit | Promise<RecordEdit>
> = {
  station: ({ stationId, name }) => buildStation({ name }, stationId),
  team: ({ id, stationId, name }) =>
    buildUpsert('team', { stationId, name }, id),
  product: ({ id, stationId, name, quantity }) =>
    buildProduct({ stationId, name, initialStock: quantity }, id),
  priceChange: async ({ id, stationId, date, unitPrice, pickId }) =>
    buildUpsert(
      'priceChange',
      {
        stationId,
        unitPrice,
        productId: await pickId('product'),
        effectiveDate: date,
        effectiveTime: '12:00',
        currency: CURRENCY,
      },
      id,
    ),
  async nozzle({ id, stationId, name, pickId }) {
    const fields = { stationId, name, archived: false, initialReading: '0' };
    const productId = await pickId('product');
    return buildUpsert('nozzle', { ...fields, productId }, id);
  },
  async tank({ id, stationId, name, pickId }) {
    const fields = { stationId, name, archived: false, capacity: '9000' };
    const productId = await pickId('product');
    return buildUpsert(
      'tank',
      { ...fields, productId, calibrationTable: [] },
      id,
    );
  },
  customer({ id, choices, stationId, name, amount, date }) {
    const openingDebt = choices.pickBoolean() ? { amount, date } : null;
    const fields = { note: '', creditLimit: null, archived: false };
    return buildUpsert(
      'customer',
      { ...fields, stationId, name, openingDebt, currency: CURRENCY },
      id,
    );
  },
  balance: ({ choices, stationId, date, amount }) =>
    buildBalanceEdit(stationId, date, {
      savedStep: choices.pickInteger(1, 3),
      cashDeclared: choices.pickBoolean() ? amount : undefined,
    }),
  async saleLine(form) {
    const { id, choices, balanceId, quantity, unitPrice } = form;
    const customerId = await form.pickOptionalId('customer');
    const product = await form.pickParent('product');
    const paymentMethod = choices.pickBoolean() ? 'cash' : 'card';
    return buildUpsert(
      'saleLine',
      {
        balanceId,
        quantity,
        unitPrice,
        customerId,
        productId: product?.id ?? choices.createId(),
        unit: product?.unit,
        shiftId: await form.pickOptionalId('shift'),
        paymentMethod: customerId ? 'credit' : paymentMethod,
        currency: CURRENCY,
      },
      id,
    );
  },
  async stockLine({ choices, balanceId, quantity, pickId, pickOptionalId }) {
    const productId = await pickId('product');
    const tankId = await pickOptionalId('tank');
    const closingCounted = tankId || choices.pickBoolean() ? quantity : null;
    const dips = tankId ? [{ tankId, height: null, volume: quantity }] : null;
    return buildUpsert(
      'stockLine',
      { balanceId, productId, closingCounted, dips },
      deriveStockLineId(balanceId, productId),
    );
  },
  meterReading: buildMeterReading,
  async fuelPayment({ id, balanceId, amount, pickOptionalId }) {
    const customerId = await pickOptionalId('customer');
    const key = {
      balanceId,
      paymentMethod: customerId ? 'credit' : 'card',
      shiftId: await pickOptionalId('shift'),
    } as const;
    return buildUpsert(
      'fuelPayment',
      { ...key, amount, customerId, currency: CURRENCY },
      customerId ? id : deriveFuelPaymentId(key),
    );
  },
  cashMovement({ id, choices, balanceId, amount }) {
    const type = choices.pickItem(CASH_MOVEMENT_TYPES)!;
    return buildUpsert(
      'cashMovement',
      { balanceId, type, amount, currency: CURRENCY },
      type === 'opening_float' ? deriveOpeningFloatId(balanceId) : id,
    );
  },
  async shift({ id, balanceId, userId, pickOptionalId }) {
    const meterShiftId = await pickOptionalId('shift');
    return buildUpsert(
      'shift',
      {
        balanceId,
        userId,
        meterShiftId,
        cashCounted: null,
        currency: CURRENCY,
      },
      id,
    );
  },
  async customerPayment({ id, choices, balanceId, amount, pickId }) {
    const customerId = await pickId('customer');
    const paymentMethod = choices.pickBoolean() ? 'cash' : 'cheque';
    return buildUpsert(
      'customerPayment',
      { balanceId, customerId, paymentMethod, amount, currency: CURRENCY },
      id,
    );
  },
  expense({ id, choices, stationId, date, amount }) {
    const paidFromDrawer = choices.pickBoolean(80);
    return buildExpense(date, { stationId, amount, paidFromDrawer }, id);
  },
  async stockReceipt({ id, stationId, date, quantity, pickId }) {
    const productId = await pickId('product');
    return buildUpsert(
      'stockReceipt',
      { stationId, productId, date, quantity, note: '' },
      id,
    );
  },
  async stockCost({ stationId, date, unitPrice, pickId, pickParent }) {
    const receipt = await pickParent('stockReceipt');
    const payload = {
      stationId,
      productId: receipt?.productId ?? (await pickId('product')),
      stockReceiptId: receipt?.id ?? null,
      valuationDate: receipt ? null : date,
      unitCost: unitPrice,
      currency: CURRENCY,
    };
    return buildUpsert('stockCost', payload, deriveStockCostId(payload));
  },
};
