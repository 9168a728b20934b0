import { expect, it } from 'vitest';

import {
  buildExpense,
  MONDAY,
  OWNER,
  SERVER_TIME,
  StationFixture,
  TUESDAY,
} from '../../test/stationFixture';
import { applySyncOps } from './applySyncOps';
import { listFinalResults } from './finalResults';
import { loadSyncState } from './loadSyncState';
import type { SyncOp } from './protocol';

const lateExpense = buildExpense(MONDAY);

async function setUpClosedDay() {
  const fixture = await StationFixture.create();
  await fixture.closeDay(MONDAY);

  async function getFinalResults(ops: SyncOp[]) {
    const state = await loadSyncState(fixture, ops);
    const outcome = applySyncOps(state, ops, {
      member: OWNER,
      serverTime: SERVER_TIME,
      sentAt: SERVER_TIME,
    });
    return listFinalResults(state, ops, outcome);
  }

  return { fixture, getFinalResults };
}

it('includes an applied op, but not the op that a late entry holds', async () => {
  const { fixture, getFinalResults } = await setUpClosedDay();
  const ops = fixture.buildOps([buildExpense(TUESDAY), lateExpense]);

  expect(await getFinalResults(ops)).toEqual([
    { opId: ops[0]!.id, outcome: 'applied' },
  ]);
});

it('includes the ops that a late entry held before, from any push', async () => {
  const { fixture, getFinalResults } = await setUpClosedDay();
  const ops = fixture.buildOps([lateExpense, lateExpense, lateExpense]);
  await fixture.pushOps(ops.slice(0, 1));

  expect(await getFinalResults(ops.slice(1))).toEqual([
    { opId: ops[0]!.id, outcome: 'rejected', code: 'balance_closed' },
    { opId: ops[1]!.id, outcome: 'rejected', code: 'balance_closed' },
  ]);
});
