import { describe, expect, it } from 'vitest';

import {
  buildDeletion,
  buildDraft,
  buildExpense,
  buildReceipt,
  buildSale,
  buildUpsert,
  CLERK,
  MONDAY,
  SERVER_TIME,
  STATION_ID,
  StationFixture,
  TUESDAY,
  WEDNESDAY,
} from '../../test/stationFixture';
import { loadSyncState } from './loadSyncState';
import type { RecordEdit } from './protocol';
import { retainRemovedMemberOps } from './removedMemberOps';

describe('a sale that arrives after the close', () => {
  const sale = buildSale(TUESDAY);

  async function createFixture() {
    const fixture = await StationFixture.create();
    await fixture.closeDay(TUESDAY);
    const ops = fixture.buildOps([sale]);
    await fixture.pushOps(ops, { member: CLERK });
    const countOpenEntries = () =>
      fixture
        .listEvents('late_entry')
        .filter((event) => event.resolvedAt === null).length;
    return { fixture, ops, countOpenEntries };
  }

  it('is kept in a late entry, outside the closed figures', async () => {
    const { fixture } = await createFixture();

    expect(fixture.listRecords('saleLine')).toEqual([]);
    expect(fixture.listEvents('late_entry')).toMatchObject([
      {
        date: TUESDAY,
        createdBy: CLERK.userId,
        lateEntry: { payload: { quantity: '40' } },
      },
    ]);
  });

  it('has one late entry with the latest values after a second edit', async () => {
    const { fixture } = await createFixture();

    await fixture.pushEdits(
      [buildSale(TUESDAY, { quantity: '41' }, sale.recordId)],
      { member: CLERK },
    );

    expect(fixture.listEvents('late_entry')).toMatchObject([
      { lateEntry: { payload: { quantity: '41' } } },
    ]);
  });

  it('counts once when a manager applies it and the author retries', async () => {
    const { fixture, countOpenEntries } = await createFixture();

    await fixture.saveEdits([fixture.buildReopen(TUESDAY), sale]);
    await fixture.saveEdits([sale], { member: CLERK });

    expect((await fixture.loadDetail(TUESDAY)).totals.totalSales).toBe(40_000);
    expect(countOpenEntries()).toBe(0);
  });

  it('stays dismissed when its request is delivered again', async () => {
    const { fixture, ops, countOpenEntries } = await createFixture();
    await fixture.saveEdits([
      buildUpsert('balanceEvent', {
        type: 'dismissed',
        lateEntryEventId: fixture.listEvents('late_entry')[0]!.id,
      }),
    ]);

    await fixture.pushOps(ops, { member: CLERK });

    expect(countOpenEntries()).toBe(0);
  });

  it('is not restored by a delayed duplicate after its withdrawal', async () => {
    const { fixture, ops } = await createFixture();
    await fixture.saveEdits([buildDeletion(sale)], { member: CLERK });
    await fixture.saveEdits([fixture.buildReopen(TUESDAY)]);

    await fixture.pushOps(ops, { member: CLERK });

    expect(fixture.listRecords('saleLine')).toEqual([]);
  });

  it('survives another late entry with the same op id', async () => {
    const { fixture, ops, countOpenEntries } = await createFixture();

    await fixture.pushOps([
      { ...ops[0]!, recordId: buildSale(TUESDAY).recordId },
    ]);

    expect(countOpenEntries()).toBe(2);
  });

  it('is withdrawn when its author deletes it', async () => {
    const { fixture, countOpenEntries } = await createFixture();

    await fixture.saveEdits([buildDeletion(sale)], { member: CLERK });

    expect(countOpenEntries()).toBe(0);
  });
});

describe('a closed balance', () => {
  const closedExpense = buildExpense(TUESDAY);
  const openExpense = buildExpense(WEDNESDAY);

  it.each([
    [
      'an expense moving out',
      buildExpense(WEDNESDAY, {}, closedExpense.recordId),
    ],
    ['an expense moving in', buildExpense(TUESDAY, {}, openExpense.recordId)],
    ['a deletion', buildDeletion(closedExpense)],
    ['a receipt dated on the skipped day before it', buildReceipt(MONDAY, '5')],
  ])('rejects %s', async (_description, edit) => {
    const fixture = await StationFixture.create(closedExpense, openExpense);
    await fixture.closeDay(TUESDAY);

    expect(await fixture.pushEdits([edit])).toEqual(['balance_closed']);
  });
});

describe('the ops of a removed member', () => {
  async function retainEdits(edits: RecordEdit[], member = CLERK) {
    const fixture = await StationFixture.create();
    const ops = fixture.buildOps(edits);
    return retainRemovedMemberOps(await loadSyncState(fixture, ops), ops, {
      member,
      serverTime: SERVER_TIME,
      sentAt: SERVER_TIME,
    });
  }

  it('become late entries, also on a day that only they started', async () => {
    const changes = await retainEdits([
      buildDraft(MONDAY, 1),
      buildSale(MONDAY),
    ]);

    expect(changes).toEqual({
      balanceEvent: [
        expect.objectContaining({
          type: 'late_entry',
          targetEntity: 'saleLine',
          stationId: STATION_ID,
          date: MONDAY,
          balanceId: null,
        }),
      ],
    });
  });

  it('are dropped for a station that was never theirs', async () => {
    expect(
      await retainEdits([buildExpense(MONDAY)], { ...CLERK, stationIds: [] }),
    ).toEqual({});
  });
});

it('keeps a late entry open when an earlier edit of its record is applied', async () => {
  const fixture = await StationFixture.create();
  const sale = buildSale(TUESDAY);
  await fixture.closeDay(TUESDAY);
  await fixture.pushEdits([
    buildSale(TUESDAY, { quantity: '41' }, sale.recordId),
  ]);

  await fixture.saveEdits([fixture.buildReopen(TUESDAY), sale], {
    createdAt: new Date(SERVER_TIME.getTime() - 1000).toISOString(),
  });

  expect(fixture.listEvents('late_entry')).toMatchObject([
    { resolvedAt: null },
  ]);
});

it("keeps a late entry open when its author's earlier edit is late for another day", async () => {
  const fixture = await StationFixture.create();
  await fixture.closeDay(MONDAY);
  await fixture.closeDay(TUESDAY);
  const expense = buildExpense(MONDAY);
  await fixture.pushEdits([buildExpense(TUESDAY, {}, expense.recordId)]);

  await fixture.pushEdits([expense], { createdAt: '2027-01-09T11:00:00.000Z' });

  expect(fixture.listEvents('late_entry')).toMatchObject([
    { date: TUESDAY, resolvedAt: null },
  ]);
});
