import { isDeepStrictEqual } from 'node:util';

import type { BalanceEvent } from '@forecount/domain';

import type { QueuedOp } from '../../../packages/offline-store/src/database/schema';
import type { Device } from '../support/Device';
import type { Snapshot } from '../support/Organisation';

type SavedOp = QueuedOp & { device: Device };

/** values is a record or a payload; null stands for a deletion. */
function hasValuesOfOp(values: Record<string, unknown> | null, op: QueuedOp) {
  if (values === null || op.op === 'delete') {
    return values === null && op.op === 'delete';
  }
  return Object.entries(op.payload).every(
    ([name, value]) =>
      !(name in values) || isDeepStrictEqual(values[name], value),
  );
}

/** Every op that a device reported as saved, kept outside the code under test. */
export class SavedOpLog {
  readonly ops: SavedOp[] = [];
  readonly discardedOpIds = new Set<string>();
  /** Late entries that were resolved before a restore removed them. */
  readonly resolvedLateEntries: BalanceEvent[] = [];

  async recordNewOps(device: Device) {
    const lastOp = this.ops.findLast((op) => op.device === device);
    const newOps = await device.listOps(lastOp?.sequence);
    this.ops.push(...newOps.map((op) => ({ ...op, device })));
    return newOps;
  }

  /** Lists the entries of device that are not on the server, not listed as failed and not discarded. */
  async listLostOps(device: Device, snapshot: Snapshot) {
    const failedOps = await device.listFailedOps();
    const latestOpsByRecordId = new Map(
      this.ops
        .filter((op) => op.device === device)
        .map((op) => [op.recordId, op]),
    );
    return [...latestOpsByRecordId.values()]
      .filter(
        (op) =>
          !failedOps.some(
            (failedOp) =>
              failedOp.recordId === op.recordId &&
              isDeepStrictEqual(failedOp.payload, op.payload),
          ) &&
          !this.discardedOpIds.has(op.id) &&
          !this.isOnServer(op, snapshot),
      )
      .map(({ id, entity, recordId }) => ({ id, entity, recordId }));
  }

  private listOpsOnRecord({ recordId }: SavedOp) {
    return this.ops.filter((op) => op.recordId === recordId);
  }

  private isOnServer(op: SavedOp, snapshot: Snapshot) {
    if (op.entity === 'balance') {
      return this.isMergedIntoBalance(op, snapshot);
    }
    const record = snapshot[op.entity].find(({ id }) => id === op.recordId);
    // A close replaces a deleted count with a "not counted" line that no op wrote.
    const isEntry = record?.deletedAt === null && record.lastOpId !== null;
    return (
      hasValuesOfOp(isEntry ? record : null, op) ||
      this.isBaseOfLaterEdit(op) ||
      this.isCountedAfterClose(op, snapshot) ||
      [...snapshot.balanceEvent, ...this.resolvedLateEntries].some(
        (event) =>
          event.targetRecordId === op.recordId && this.isKeptInEvent(op, event),
      )
    );
  }

  /** Balance upserts merge, and a discard races with the entries that bring the draft back. */
  private isMergedIntoBalance(op: SavedOp, snapshot: Snapshot) {
    const balance = snapshot.balance.find(({ id }) => id === op.recordId);
    if (
      !balance ||
      this.listOpsOnRecord(op).some((other) => other.op === 'delete')
    ) {
      return balance !== undefined;
    }
    return (op.payload.stepsDone as number[]).every((step) =>
      balance.stepsDone.includes(step),
    );
  }

  /** Returns true when a user saw the values of op and changed them. */
  private isBaseOfLaterEdit(op: SavedOp) {
    const recordOps = this.listOpsOnRecord(op);
    return recordOps.some(
      (base) =>
        hasValuesOfOp(base.op === 'delete' ? null : base.payload, op) &&
        recordOps.some((edit) => edit !== op && edit.baseOpId === base.id),
    );
  }

  /** Returns true when op left a product uncounted, as the close recorded, and a user then counted it. */
  private isCountedAfterClose(op: SavedOp, { stockLine }: Snapshot) {
    return (
      typeof op.payload.closingCounted !== 'string' &&
      stockLine.some(
        ({ id, opening }) => id === op.recordId && opening !== null,
      ) &&
      this.listOpsOnRecord(op).some(
        (edit) => edit.device !== op.device && edit.baseOpId === null,
      )
    );
  }

  private isKeptInEvent(op: SavedOp, event: BalanceEvent) {
    if (event.conflict) {
      return hasValuesOfOp(event.conflict.loser.payload, op);
    }
    const isWithdrawnByOp =
      op.op === 'delete' &&
      event.createdBy === op.device.user.id &&
      event.lastOpId === op.baseOpId &&
      event.resolvedAt !== null;
    if (isWithdrawnByOp) {
      return true;
    }
    // Only a dismissal or an edit from another device may resolve a device's latest entry.
    const isDecided =
      this.ops.some(({ payload }) => payload.lateEntryEventId === event.id) ||
      this.listOpsOnRecord(op).some(({ device }) => device !== op.device);
    return (
      hasValuesOfOp(event.lateEntry!.payload, op) &&
      (event.resolvedAt === null || isDecided)
    );
  }
}
