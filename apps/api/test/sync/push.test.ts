import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { startTestServer } from '../support/testServer';
import {
  buildClose,
  buildClosedDay,
  buildCount,
  buildDeletion,
  buildDraft,
  buildExpense,
  buildSale,
  buildUpsert,
  captureQueries,
  createSyncFixture,
  getBalanceId,
  HOUR_MS,
  TODAY,
  YESTERDAY,
  type SyncFixture,
} from './syncFixture';

const server = await startTestServer();
afterAll(server.stop);

let fixture: SyncFixture;
beforeEach(async () => {
  fixture = await createSyncFixture(server);
});

it('returns one result per op and the server time', async () => {
  const op = fixture.buildOp(buildExpense(TODAY));

  const { body } = await fixture.requestPush([op]);

  expect(body).toEqual({
    results: [{ opId: op.id, outcome: 'applied' }],
    cursorSuffix: expect.any(String),
    serverTime: expect.any(String),
  });
});

it('accepts an empty batch', async () => {
  expect(await fixture.pushOps([])).toEqual([]);
});

it('applies the other ops of a batch that holds an invalid one', async () => {
  const edits = [
    buildExpense(TODAY),
    buildExpense(TODAY, { amount: -1 }),
    buildExpense(TODAY),
  ];

  expect(await fixture.pushEdits(edits)).toEqual([
    'applied',
    'invalid_payload',
    'applied',
  ]);
});

it('opens a day with the closing stock of the previous day in the same batch', async () => {
  await fixture.saveEdits([
    ...buildClosedDay(YESTERDAY, buildCount(YESTERDAY, '58.5')),
    ...buildClosedDay(TODAY),
  ]);

  expect(await fixture.pullRecords('stockLine')).toContainEqual(
    expect.objectContaining({ date: TODAY, opening: '58.5' }),
  );
});

it('recalculates a stored later day when an earlier one is closed', async () => {
  await fixture.saveEdits(buildClosedDay(TODAY, buildCount(TODAY, '70')));

  await fixture.saveEdits(
    buildClosedDay(YESTERDAY, buildCount(YESTERDAY, '80')),
  );

  expect(await fixture.pullRecords('stockLine')).toContainEqual(
    expect.objectContaining({ date: TODAY, opening: '80', variance: '10' }),
  );
});

it('runs as many queries for 500 lines as for 1', async () => {
  async function countQueries(lineCount: number) {
    const { saveEdits } = await createSyncFixture(server);
    const lines = Array.from({ length: lineCount }, () => buildSale(TODAY));
    const queries = await captureQueries(server, () =>
      saveEdits(buildClosedDay(TODAY, ...lines)),
    );
    return queries.length;
  }

  expect(await countQueries(500)).toBe(await countQueries(1));
});

describe('replay', () => {
  it('does not apply an op again after a later edit', async () => {
    const expense = buildExpense(TODAY, { amount: 100 });
    const op = fixture.buildOp(expense);
    await fixture.pushOps([op]);
    await fixture.saveEdits([
      buildExpense(TODAY, { amount: 200 }, expense.recordId),
    ]);

    const outcomes = await fixture.pushOps(
      [op],
      fixture.owner,
      new Date(op.createdAt),
    );

    expect(outcomes).toEqual(['applied']);
    expect(await fixture.pullRecords('expense')).toMatchObject([
      { amount: 200, version: 2 },
    ]);
  });

  it('returns "superseded" again after the balance was closed', async () => {
    const expense = buildExpense(TODAY);
    await fixture.saveEdits([expense]);
    const staleOp = fixture.buildOp(buildDeletion(expense), {
      baseOpId: null,
      createdAt: new Date(0).toISOString(),
    });
    await fixture.pushOps([staleOp]);
    await fixture.saveEdits(buildClosedDay(TODAY));

    expect(await fixture.pushOps([staleOp])).toEqual(['superseded']);
  });

  it('applies once an op id that one batch repeats', async () => {
    const expense = buildExpense(TODAY, { amount: 100 });
    const op = fixture.buildOp(expense);
    const laterOp = fixture.buildOp(
      buildExpense(TODAY, { amount: 200 }, expense.recordId),
    );

    expect(await fixture.pushOps([op, laterOp, op])).toEqual([
      'applied',
      'applied',
      'applied',
    ]);
    expect(await fixture.pullRecords('expense')).toMatchObject([
      { amount: 200, version: 2 },
    ]);
  });

  it('applies a rejected op once its parent exists', async () => {
    const op = fixture.buildOp(buildSale(TODAY));
    expect(await fixture.pushOps([op])).toEqual(['not_found']);
    await fixture.saveEdits([buildDraft(TODAY)]);

    expect(await fixture.pushOps([op])).toEqual(['applied']);
  });
});

describe('concurrent edits', () => {
  it.each([-8760, -1, 1, 8760])(
    'gives no priority to a clock that is wrong by %i hours',
    async (hourCount) => {
      const expense = buildExpense(TODAY);
      await fixture.saveEdits([expense]);
      const sentAt = new Date(Date.now() + hourCount * HOUR_MS);
      const earlierOp = fixture.buildOp(buildDeletion(expense), {
        baseOpId: null,
        createdAt: new Date(sentAt.getTime() - HOUR_MS / 2).toISOString(),
      });

      expect(await fixture.pushOps([earlierOp], fixture.owner, sentAt)).toEqual(
        ['superseded'],
      );
    },
  );

  it('keeps both values in a conflict event', async () => {
    const expense = buildExpense(TODAY, { amount: 100 });
    await fixture.pushOps([
      fixture.buildOp(expense, { createdAt: new Date(0).toISOString() }),
    ]);

    await fixture.saveEdits([
      {
        ...buildExpense(TODAY, { amount: 200 }, expense.recordId),
        baseOpId: null,
      },
    ]);

    expect(await fixture.pullRecords('balanceEvent')).toMatchObject([
      {
        conflict: {
          winner: { payload: { amount: 200 } },
          loser: { payload: { amount: 100 } },
        },
      },
    ]);
  });
});

describe('a closed balance', () => {
  beforeEach(() => fixture.saveEdits(buildClosedDay(TODAY)));

  async function pullLateEntries() {
    const events = await fixture.pullRecords('balanceEvent');
    return events.filter(({ type }) => type === 'late_entry');
  }

  it('keeps an entry that is sent twice as one late entry', async () => {
    const op = fixture.buildOp(buildSale(TODAY, { quantity: '7' }));
    await fixture.pushOps([op]);

    expect(await fixture.pushOps([op])).toEqual(['balance_closed']);
    expect(await pullLateEntries()).toMatchObject([
      { resolvedAt: null, lateEntry: { payload: { quantity: '7' } } },
    ]);
  });

  it('resolves the late entry when it is applied after a reopen', async () => {
    const sale = buildSale(TODAY);
    await fixture.pushEdits([sale]);
    const [balance] = await fixture.pullRecords('balance');
    const reopening = buildUpsert('balanceEvent', {
      type: 'reopened',
      balanceId: getBalanceId(TODAY),
      closeEventId: balance!.closeEventId!,
      reason: 'Late sale',
    });

    await fixture.saveEdits([reopening, sale]);

    expect(await pullLateEntries()).toMatchObject([
      { resolvedAt: expect.any(String) },
    ]);
  });

  it('rejects a second close', async () => {
    expect(await fixture.pushEdits([buildClose(TODAY)])).toEqual([
      'invalid_transition',
    ]);
  });
});
