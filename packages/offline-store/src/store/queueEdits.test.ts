import { createId } from '@forecount/domain';
import {
  buildDeletion,
  buildExpense,
  MONDAY,
} from '@forecount/domain/test/stationFixture';
import { describe, expect, it } from 'vitest';

import { setUpDevice } from '../../test/syncFixture';
import { listUnsettledOps } from './localChanges';

const EXPENSE_ID = createId();

function buildEdit(amount: number, baseOpId?: string | null) {
  return { ...buildExpense(MONDAY, { amount }, EXPENSE_ID), baseOpId };
}

describe('baseOpId', () => {
  it('is the previous queued op on the record', async () => {
    const { device } = await setUpDevice();

    await device.saveEdits(buildEdit(1, null), buildEdit(2, null));
    await device.saveEdits(buildEdit(3, null));

    const ops = await device.store.read(listUnsettledOps);
    expect(ops.map((op) => op.baseOpId)).toEqual([
      null,
      ops[0]!.id,
      ops[1]!.id,
    ]);
  });

  it("causes no conflict with the user's own op that was acknowledged while the form was open", async () => {
    const { fixture, device } = await setUpDevice();
    await device.saveEdits(buildEdit(1, null));
    await device.engine.syncNow();

    await device.saveEdits(buildEdit(2, null));
    await device.engine.syncNow();

    expect(fixture.listServerRecords('expense')).toMatchObject([{ amount: 2 }]);
    expect(fixture.listServerRecords('balanceEvent')).toEqual([]);
  });

  it('causes no conflict with the tombstone on which the form opened', async () => {
    const { fixture, device } = await setUpDevice(
      'manager',
      buildEdit(1),
      buildDeletion(buildEdit(1)),
    );

    await device.saveEdits(buildEdit(2, null));
    await device.engine.syncNow();

    expect(fixture.listServerRecords('expense')).toMatchObject([
      { amount: 2, deletedAt: null },
    ]);
    expect(fixture.listServerRecords('balanceEvent')).toEqual([]);
  });
});

describe("an edit over another user's that arrived while the form was open", () => {
  async function saveStaleEdit() {
    const { fixture, device } = await setUpDevice('manager', buildEdit(1));
    const [openedRecord] = await device.listRecords('expense');
    await fixture.pushEdits(buildEdit(2));
    await device.engine.syncNow();
    await device.saveEdits(buildEdit(3, openedRecord!.lastOpId));
    return device;
  }

  it('stores no locally computed conflict event', async () => {
    const device = await saveStaleEdit();

    expect(await device.listRecords('balanceEvent')).toEqual([]);
  });

  it("receives the server's conflict event", async () => {
    const device = await saveStaleEdit();

    await device.engine.syncNow();

    expect(await device.listRecords('balanceEvent')).toMatchObject([
      {
        conflict: {
          winner: { payload: { amount: 3 } },
          loser: { payload: { amount: 2 } },
        },
      },
    ]);
  });
});
