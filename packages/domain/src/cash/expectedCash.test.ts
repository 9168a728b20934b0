import { describe, expect, it } from 'vitest';

import {
  buildDeletion,
  buildDraft,
  buildExpense,
  buildOpeningFloat,
  buildNozzle,
  buildReading,
  buildSale,
  buildUpsert,
  CLERK,
  getBalanceId,
  MONDAY,
  OWNER,
  STATION_ID,
  StationFixture,
  TUESDAY,
} from '../../test/stationFixture';
import { calculateNetResult } from '../balances/balanceSummary';
import { deriveOpeningFloatId } from '../records/recordIds';

const lineFields = { balanceId: getBalanceId(MONDAY), currency: 'MAD' };
const customer = buildUpsert('customer', {
  stationId: STATION_ID,
  name: 'Atlas Taxis',
  note: '',
  creditLimit: null,
  archived: false,
  currency: 'MAD',
});
const customerId = customer.recordId;

describe('a day with movements and a credit customer', () => {
  const creditSale = buildSale(MONDAY, {
    quantity: '400',
    paymentMethod: 'credit',
    customerId,
  });

  function createFixture() {
    return StationFixture.create(
      customer,
      buildDraft(MONDAY),
      buildSale(MONDAY, { quantity: '1444' }),
      buildSale(MONDAY, { quantity: '600', paymentMethod: 'card' }),
      buildSale(MONDAY, { quantity: '100', paymentMethod: 'mobile_money' }),
      creditSale,
      buildUpsert(
        'cashMovement',
        { ...lineFields, type: 'opening_float', amount: 50_000 },
        deriveOpeningFloatId(lineFields.balanceId),
      ),
      buildUpsert('cashMovement', {
        ...lineFields,
        type: 'bank_deposit',
        amount: 1_500_000,
      }),
      buildUpsert('customerPayment', {
        ...lineFields,
        customerId,
        paymentMethod: 'cash',
        amount: 300_000,
      }),
      buildExpense(MONDAY, { amount: 30_000 }),
    );
  }

  it('adds every term of expected cash', async () => {
    const { totals } = await (await createFixture()).loadDetail(MONDAY);

    expect([totals.cashExpected, calculateNetResult(totals)]).toEqual([
      264_000, 2_514_000,
    ]);
  });

  it('leaves an expense that was not paid from the drawer out of expected cash', async () => {
    const fixture = await createFixture();

    await fixture.saveEdits([
      buildExpense(MONDAY, { amount: 400_000, paidFromDrawer: false }),
    ]);

    const { totals } = await fixture.loadDetail(MONDAY);
    expect([totals.cashExpected, calculateNetResult(totals)]).toEqual([
      264_000, 2_114_000,
    ]);
  });

  it('keeps the amount owed on the customer', async () => {
    expect(
      (await createFixture()).getRecord('customer', customerId)?.amountOwed,
    ).toBe(100_000);
  });

  it('removes a deleted sale from the amount owed', async () => {
    const fixture = await createFixture();

    await fixture.saveEdits([buildDeletion(creditSale)]);

    expect(fixture.getRecord('customer', customerId)?.amountOwed).toBe(
      -300_000,
    );
  });
});

describe('shifts', () => {
  const firstShift = buildUpsert('shift', {
    ...lineFields,
    userId: CLERK.userId,
    cashCounted: 795_000,
  });
  const secondShift = buildUpsert('shift', {
    ...lineFields,
    userId: OWNER.userId,
    cashCounted: 600_000,
  });

  function createFixture() {
    return StationFixture.create(
      buildNozzle('0'),
      buildDraft(MONDAY),
      firstShift,
      secondShift,
      buildReading(MONDAY, '1400', {
        boundary: 'shift_end',
        shiftId: secondShift.recordId,
      }),
      buildReading(MONDAY, '800', {
        boundary: 'shift_end',
        shiftId: firstShift.recordId,
      }),
    );
  }

  it('start from the readings of the previous shift', async () => {
    const { summary } = await (await createFixture()).loadDetail(MONDAY);

    expect(summary.shifts.map((shift) => shift.cashExpected)).toEqual([
      800_000, 600_000,
    ]);
  });

  it('cannot be deleted while they have entries', async () => {
    expect(
      await (await createFixture()).pushEdits([buildDeletion(firstShift)]),
    ).toEqual(['invalid_transition']);
  });

  it('return with an entry that was saved before their deletion synced', async () => {
    const fixture = await StationFixture.create(
      buildNozzle('0'),
      buildDraft(MONDAY),
      firstShift,
      secondShift,
      buildDeletion(firstShift),
    );

    await fixture.closeDay(
      MONDAY,
      buildReading(MONDAY, '1400', {
        boundary: 'shift_end',
        shiftId: secondShift.recordId,
      }),
      buildReading(MONDAY, '800', {
        boundary: 'shift_end',
        shiftId: firstShift.recordId,
      }),
    );

    expect(fixture.getBalance(MONDAY).summary?.shifts).toMatchObject([
      { cashExpected: 800_000 },
      { cashExpected: 600_000 },
    ]);
  });

  it('cannot be opened by a clerk for someone else', async () => {
    const fixture = await StationFixture.create(buildDraft(MONDAY));

    expect(await fixture.pushEdits([secondShift], { member: CLERK })).toEqual([
      'forbidden',
    ]);
  });
});

describe('a float that an offline device carries over', () => {
  const carriedFloat = buildOpeningFloat(TUESDAY, 500);

  it.each([
    ['correction', buildOpeningFloat(TUESDAY, 800), 800],
    ['deletion', buildDeletion(carriedFloat), 0],
  ])('loses to an earlier %s', async (_name, edit, expectedFloat) => {
    const fixture = await StationFixture.create();
    await fixture.closeDay(MONDAY, buildOpeningFloat(MONDAY, 500));
    await fixture.saveEdits([buildDraft(TUESDAY), carriedFloat, edit], {
      createdAt: '2027-01-05T08:00:00.000Z',
    });

    await fixture.pushEdits([{ ...carriedFloat, baseOpId: null }], {
      member: CLERK,
    });

    const { summary } = await fixture.loadDetail(TUESDAY);
    expect(summary.cash.openingFloat).toBe(expectedFloat);
  });
});
