import { describe, expect, it, vi } from 'vitest';

import {
  buildClose,
  buildCount,
  buildDeletion,
  buildDraft,
  buildExpense,
  buildProduct,
  buildReceipt,
  buildSale,
  buildStation,
  CLERK,
  getBalanceId,
  MANAGER,
  MONDAY,
  StationFixture,
  TUESDAY,
  WEDNESDAY,
} from '../../test/stationFixture';
import { createId } from '../records/recordIds';

describe('validation', () => {
  it.each([
    ['a server-owned field', buildSale(MONDAY, { amount: 1 } as object)],
    ['a negative quantity', buildSale(MONDAY, { quantity: '-2' })],
    [
      'an amount above the limit',
      buildSale(MONDAY, { quantity: '99999999', unitPrice: '99999999' }),
    ],
    ['a NUL character', buildExpense(MONDAY, { note: 'a\0b' })],
    ['a lone surrogate', buildExpense(MONDAY, { note: '\uD83D' })],
    ['the year 0000', buildExpense('0000-01-01')],
    ['a date two days ahead', buildDraft('2027-01-11')],
    [
      'a wrong derived id',
      { ...buildCount(MONDAY, '1'), recordId: createId() },
    ],
    ['the deletion of a product', buildDeletion(buildProduct())],
  ])('rejects %s', async (_description, edit) => {
    const fixture = await StationFixture.create(buildDraft(MONDAY));

    expect(await fixture.pushEdits([edit])).toEqual(['invalid_payload']);
  });

  it('applies the other ops of a batch with a rejected op', async () => {
    const fixture = await StationFixture.create();

    expect(
      await fixture.pushEdits([
        buildSale(MONDAY),
        buildExpense(MONDAY, { note: 'Café ☕ 🚗' }),
      ]),
    ).toEqual(['not_found', 'applied']);
  });
});

describe('currency', () => {
  it('can change before the first money record', async () => {
    const fixture = await StationFixture.create(buildDraft(MONDAY));

    expect(
      await fixture.pushEdits([buildStation({ currency: 'EUR' })]),
    ).toEqual(['applied']);
  });

  it('is locked by a sale', async () => {
    const fixture = await StationFixture.create(
      buildDraft(MONDAY),
      buildSale(MONDAY),
    );

    expect(
      await fixture.pushEdits([buildStation({ currency: 'EUR' })]),
    ).toEqual(['currency_locked']);
  });

  it('must match the station', async () => {
    const fixture = await StationFixture.create(
      buildStation({ currency: 'EUR' }),
    );

    expect(await fixture.pushEdits([buildExpense(MONDAY)])).toEqual([
      'currency_mismatch',
    ]);
  });
});

describe('permissions', () => {
  const ownerSale = buildSale(MONDAY);

  it.each([
    ['close', buildClose(MONDAY)],
    ['edit a product', buildProduct()],
    ['discard a draft', buildDeletion(buildDraft(MONDAY))],
    ['delete the sale of another author', buildDeletion(ownerSale)],
  ])('forbid a clerk to %s', async (_description, edit) => {
    const fixture = await StationFixture.create(buildDraft(MONDAY), ownerSale);

    expect(await fixture.pushEdits([edit], { member: CLERK })).toEqual([
      'forbidden',
    ]);
  });

  it('forbid a manager to approve', async () => {
    const fixture = await StationFixture.create();
    await fixture.closeDay(MONDAY);

    expect(
      await fixture.pushEdits([fixture.buildApproval(MONDAY)], {
        member: MANAGER,
      }),
    ).toEqual(['forbidden']);
  });

  it('forbid moving a record to another station', async () => {
    const otherStation = buildStation({}, createId());
    const fixture = await StationFixture.create(otherStation);

    expect(
      await fixture.pushEdits([
        buildProduct({ stationId: otherStation.recordId }),
      ]),
    ).toEqual(['forbidden']);
  });
});

describe('transitions', () => {
  it('require steps 1 to 3 before a close', async () => {
    const fixture = await StationFixture.create(
      buildDraft(MONDAY, 1),
      buildDraft(MONDAY, 3),
    );

    expect(await fixture.pushEdits([buildClose(MONDAY)])).toEqual([
      'steps_incomplete',
    ]);
  });

  it('reject a second close', async () => {
    const fixture = await StationFixture.create();
    await fixture.closeDay(MONDAY);

    expect(await fixture.pushEdits([buildClose(MONDAY)])).toEqual([
      'invalid_transition',
    ]);
  });

  it('reject the approval of an earlier close', async () => {
    const fixture = await StationFixture.create();
    await fixture.closeDay(MONDAY);
    const approval = fixture.buildApproval(MONDAY);
    await fixture.correctDay(MONDAY);

    expect(await fixture.pushEdits([approval])).toEqual(['invalid_transition']);
  });

  it('clear the approval on reopening', async () => {
    const fixture = await StationFixture.create();
    await fixture.closeDay(MONDAY);

    await fixture.saveEdits([
      fixture.buildApproval(MONDAY),
      fixture.buildReopen(MONDAY),
    ]);

    expect(fixture.getBalance(MONDAY)).toMatchObject({
      status: 'reopened',
      reopenReason: 'Recount',
      approvedBy: null,
    });
  });

  it('ignore a draft edit of a closed balance', async () => {
    const fixture = await StationFixture.create();
    await fixture.closeDay(MONDAY);
    const closedBalance = fixture.getBalance(MONDAY);

    await fixture.saveEdits([buildDraft(MONDAY, 1)], { member: CLERK });

    expect(fixture.getBalance(MONDAY)).toEqual(closedBalance);
  });
});

describe('discarding a draft', () => {
  const discard = buildDeletion(buildDraft(MONDAY));

  it('is rejected when it has lines', async () => {
    const fixture = await StationFixture.create(
      buildDraft(MONDAY),
      buildSale(MONDAY),
    );

    expect(await fixture.pushEdits([discard])).toEqual(['invalid_transition']);
  });

  it('is rejected when a receipt would move into a closed balance', async () => {
    const fixture = await StationFixture.create(buildDraft(MONDAY));
    await fixture.closeDay(TUESDAY);
    await fixture.saveEdits([buildReceipt(MONDAY, '5')]);

    expect(await fixture.pushEdits([discard])).toEqual(['invalid_transition']);
  });

  it('is undone by a line that arrives later', async () => {
    const fixture = await StationFixture.create(buildDraft(MONDAY), discard);

    await fixture.saveEdits([buildSale(MONDAY)]);

    expect(fixture.getBalance(MONDAY).deletedAt).toBeNull();
  });
});

it('links a standalone expense to the balance started later', async () => {
  const expense = buildExpense(WEDNESDAY);
  const fixture = await StationFixture.create(expense);

  await fixture.saveEdits([buildDraft(WEDNESDAY)]);

  expect(fixture.getRecord('expense', expense.recordId)?.balanceId).toBe(
    getBalanceId(WEDNESDAY),
  );
});

it('links a standalone expense to a discarded draft that a line restores', async () => {
  const expense = buildExpense(MONDAY);
  const fixture = await StationFixture.create(
    buildDraft(MONDAY),
    buildDeletion(buildDraft(MONDAY)),
    expense,
  );

  await fixture.saveEdits([buildSale(MONDAY)]);

  expect(fixture.getRecord('expense', expense.recordId)?.balanceId).toBe(
    getBalanceId(MONDAY),
  );
});

it('reads as many times for 200 lines as for one', async () => {
  async function countReads(lineCount: number) {
    const fixture = await StationFixture.create();
    const findRecords = vi.spyOn(fixture, 'findRecords');
    await fixture.closeDay(
      MONDAY,
      ...Array.from({ length: lineCount }, () => buildSale(MONDAY)),
    );
    return findRecords.mock.calls.length;
  }

  expect(await countReads(200)).toBe(await countReads(1));
});

it('reads no history for a station that does not exist', async () => {
  const fixture = await StationFixture.create();
  const findPreviousClosedDate = vi.spyOn(fixture, 'findPreviousClosedDate');

  await fixture.pushEdits([buildExpense(MONDAY, { stationId: createId() })]);

  expect(findPreviousClosedDate).not.toHaveBeenCalled();
});
