import {
  applySyncOps,
  createId,
  deriveStockLineId,
  loadBalanceDetail,
  loadSyncState,
  type BalanceEventType,
  type Member,
  type RecordEdit,
  type SyncOp,
} from '../src';
import {
  buildClose,
  buildDraft,
  buildProduct,
  buildStation,
  buildUpsert,
  getBalanceId,
  OWNER,
  PRODUCT_ID,
  SERVER_TIME,
  STATION_ID,
} from './editBuilders';
import { MemoryRecordStore } from './memoryRecordStore';

export * from './editBuilders';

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
