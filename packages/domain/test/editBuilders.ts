import {
  buildBalanceEdit,
  createId,
  deriveBalanceId,
  deriveMeterReadingId,
  deriveOpeningFloatId,
  deriveStockCostId,
  deriveStockLineId,
  type Member,
  type PayloadInputByEntity,
  type PushEntity,
  type RecordEdit,
} from '../src';

export const SERVER_TIME = new Date('2027-01-09T12:00:00.000Z');
export const [MONDAY, TUESDAY, WEDNESDAY] = [
  '2027-01-04',
  '2027-01-05',
  '2027-01-06',
] as const;
export const STATION_ID = createId();
export const PRODUCT_ID = createId();
export const NOZZLE_ID = createId();
export const CUSTOMER_ID = createId();

export const OWNER: Member = {
  userId: createId(),
  role: 'owner',
  stationIds: [],
};
export const MANAGER: Member = {
  userId: createId(),
  role: 'manager',
  stationIds: [STATION_ID],
};
export const CLERK: Member = {
  userId: createId(),
  role: 'clerk',
  stationIds: [STATION_ID],
};

type Overrides<E extends PushEntity> = Partial<PayloadInputByEntity[E]>;

export function buildUpsert<E extends PushEntity>(
  entity: E,
  payload: PayloadInputByEntity[E],
  recordId = createId(),
) {
  return { entity, op: 'upsert', recordId, payload } as RecordEdit;
}

export function buildDeletion({ entity, recordId }: RecordEdit): RecordEdit {
  return { entity, recordId, op: 'delete' };
}

export function buildStation(
  overrides: Overrides<'station'> = {},
  id = STATION_ID,
) {
  const payload = {
    name: 'North',
    currency: 'MAD',
    timezone: 'Africa/Casablanca',
    varianceTolerancePct: '0.5',
    archived: false,
  };
  return buildUpsert('station', { ...payload, ...overrides }, id);
}

export function buildProduct(
  overrides: Overrides<'product'> = {},
  id = PRODUCT_ID,
) {
  return buildUpsert(
    'product',
    {
      stationId: STATION_ID,
      name: 'Diesel',
      category: 'fuel',
      unit: 'L',
      unitPrice: '1000',
      lowStockThreshold: '0',
      initialStock: '100',
      archived: false,
      currency: 'MAD',
      ...overrides,
    },
    id,
  );
}

export function buildCustomer(overrides: Overrides<'customer'> = {}) {
  return buildUpsert(
    'customer',
    {
      stationId: STATION_ID,
      name: 'Atlas Taxis',
      note: '',
      creditLimit: null,
      archived: false,
      currency: 'MAD',
      ...overrides,
    },
    CUSTOMER_ID,
  );
}

export function getBalanceId(date: string) {
  return deriveBalanceId(STATION_ID, date);
}

export function buildDraft(date: string, savedStep?: number): RecordEdit {
  return buildBalanceEdit(STATION_ID, date, { savedStep });
}

export function buildSale(
  date: string,
  overrides: Overrides<'saleLine'> = {},
  id?: string,
) {
  return buildUpsert(
    'saleLine',
    {
      balanceId: getBalanceId(date),
      productId: PRODUCT_ID,
      quantity: '40',
      unitPrice: '1000',
      paymentMethod: 'cash',
      currency: 'MAD',
      ...overrides,
    },
    id,
  );
}

export function buildCount(
  date: string,
  closingCounted: string | null,
  overrides: Overrides<'stockLine'> = {},
) {
  const balanceId = getBalanceId(date);
  return buildUpsert(
    'stockLine',
    { balanceId, productId: PRODUCT_ID, closingCounted, ...overrides },
    deriveStockLineId(balanceId, PRODUCT_ID),
  );
}

export function buildExpense(
  date: string,
  overrides: Overrides<'expense'> = {},
  id?: string,
) {
  return buildUpsert(
    'expense',
    {
      stationId: STATION_ID,
      date,
      category: 'supplies',
      amount: 3000,
      note: '',
      currency: 'MAD',
      ...overrides,
    },
    id,
  );
}

export function buildReceipt(date: string, quantity: string) {
  return buildUpsert('stockReceipt', {
    stationId: STATION_ID,
    productId: PRODUCT_ID,
    date,
    quantity,
    note: '',
  });
}

export function buildCost(
  target: { valuationDate?: string; stockReceiptId?: string },
  unitCost: string,
) {
  const key = {
    productId: PRODUCT_ID,
    stockReceiptId: null,
    valuationDate: null,
    ...target,
  };
  return buildUpsert(
    'stockCost',
    { ...key, stationId: STATION_ID, unitCost, currency: 'MAD' },
    deriveStockCostId(key),
  );
}

export function buildNozzle(initialReading: string) {
  return buildUpsert(
    'nozzle',
    {
      stationId: STATION_ID,
      productId: PRODUCT_ID,
      name: 'Pump 1',
      archived: false,
      initialReading,
    },
    NOZZLE_ID,
  );
}

export function buildReading(
  date: string,
  reading: string,
  overrides: Overrides<'meterReading'> = {},
) {
  const payload = {
    balanceId: getBalanceId(date),
    nozzleId: NOZZLE_ID,
    boundary: 'day_end' as const,
    priceChangeId: null,
    shiftId: null,
    reading,
    unitPrice: '1000',
    currency: 'MAD',
    ...overrides,
  };
  return buildUpsert('meterReading', payload, deriveMeterReadingId(payload));
}

export function buildClose(date: string) {
  return buildUpsert('balanceEvent', {
    type: 'closed',
    balanceId: getBalanceId(date),
    cashDeclared: 0,
  });
}

export function buildOpeningFloat(date: string, amount: number) {
  const balanceId = getBalanceId(date);
  return buildUpsert(
    'cashMovement',
    { balanceId, type: 'opening_float', amount, currency: 'MAD' },
    deriveOpeningFloatId(balanceId),
  );
}

export function buildPriceChange(
  unitPrice: string,
  effectiveDate: string,
  effectiveTime: string | null = null,
) {
  return buildUpsert('priceChange', {
    stationId: STATION_ID,
    productId: PRODUCT_ID,
    currency: 'MAD',
    unitPrice,
    effectiveDate,
    effectiveTime,
  });
}
