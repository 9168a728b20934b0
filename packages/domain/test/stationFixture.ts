import {
  applySyncOps,
  buildBalanceEdit,
  createId,
  deriveBalanceId,
  deriveMeterReadingId,
  deriveStockLineId,
  loadBalanceDetail,
  loadSyncState,
  type BalanceEventType,
  type Member,
  type PayloadInputByEntity,
  type PushEntity,
  type RecordEdit,
  type SyncOp,
} from '../src';
import { MemoryRecordStore } from './memoryRecordStore';

export const SERVER_TIME = new Date('2027-01-09T12:00:00.000Z');
export const [MONDAY, TUESDAY, WEDNESDAY] = [
  '2027-01-04',
  '2027-01-05',
  '2027-01-06',
] as const;
export const STATION_ID = createId();
export const PRODUCT_ID = createId();
export const NOZZLE_ID = createId();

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

interface PushOptions {
  member?: Member;
  createdAt?: string;
  sentAt?: Date;
}

/** A MAD station with one product, driven through loadSyncState and applySyncOps. */
export class StationFixture extends MemoryRecordStore {
  static async create(...edits: RecordEdit[]) {
    const fixture = new StationFixture();
    await fixture.saveEdits([buildStation(), buildProduct(), ...edits]);
    return fixture;
  }

  buildOps(
    edits: RecordEdit[],
    createdAt = SERVER_TIME.toISOString(),
  ): SyncOp[] {
    const lastOpIds = new Map<string, string>();
    return edits.map((edit) => {
      const baseOpId =
        lastOpIds.get(edit.recordId) ??
        this.getRecord(edit.entity, edit.recordId)?.lastOpId ??
        null;
      const op = { id: createId(), createdAt, baseOpId, payload: {}, ...edit };
      lastOpIds.set(edit.recordId, op.id);
      return op;
    });
  }

  async pushOps(
    ops: SyncOp[],
    { member = OWNER, sentAt = SERVER_TIME }: PushOptions = {},
  ) {
    const state = await loadSyncState(this, ops);
    const { results, changes } = applySyncOps(state, ops, {
      member,
      sentAt,
      serverTime: SERVER_TIME,
    });
    this.storeRecords(changes);
    return results.map((result) => result.code ?? result.outcome);
  }

  /** Returns each op's rejection code, else its outcome. */
  pushEdits(edits: RecordEdit[], options: PushOptions = {}) {
    return this.pushOps(this.buildOps(edits, options.createdAt), options);
  }

  /** Pushes edits that the test's setup needs, and throws unless all are applied. */
  async saveEdits(edits: RecordEdit[], options?: PushOptions) {
    const outcomes = await this.pushEdits(edits, options);
    if (outcomes.some((outcome) => outcome !== 'applied')) {
      throw new Error(
        `setup edits were not all applied: ${outcomes.join(', ')}`,
      );
    }
  }

  closeDay(date: string, ...entries: RecordEdit[]) {
    return this.saveEdits([
      ...[1, 2, 3].map((step) => buildDraft(date, step)),
      ...entries,
      buildClose(date),
    ]);
  }

  buildReopen(date: string) {
    const { id, closeEventId } = this.getBalance(date);
    return buildUpsert('balanceEvent', {
      type: 'reopened',
      balanceId: id,
      closeEventId: closeEventId!,
      reason: 'Recount',
    });
  }

  buildApproval(date: string) {
    const { id, closeEventId } = this.getBalance(date);
    return buildUpsert('balanceEvent', {
      type: 'approved',
      balanceId: id,
      closeEventId: closeEventId!,
    });
  }

  correctDay(date: string, ...entries: RecordEdit[]) {
    return this.saveEdits([
      this.buildReopen(date),
      ...entries,
      buildClose(date),
    ]);
  }

  getBalance(date: string) {
    return this.getRecord('balance', getBalanceId(date))!;
  }

  getProduct() {
    return this.getRecord('product', PRODUCT_ID)!;
  }

  getStockLine(date: string) {
    return this.getRecord(
      'stockLine',
      deriveStockLineId(getBalanceId(date), PRODUCT_ID),
    );
  }

  listEvents(type: BalanceEventType) {
    return this.listRecords('balanceEvent').filter(
      (event) => event.type === type,
    );
  }

  async loadDetail(date: string) {
    return (await loadBalanceDetail(this, STATION_ID, date))!;
  }
}
