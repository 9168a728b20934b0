import { describe, expect, it } from 'vitest';

import {
  buildCustomer,
  buildDraft,
  buildSale,
  buildStation,
  CLERK,
  CUSTOMER_ID,
  MONDAY,
  StationFixture,
} from '../../../test/stationFixture';

describe('openingDebt', () => {
  const openingDebt = { amount: 70_000, date: MONDAY };

  /** The customer owes 70,000 + 40,000. */
  function createDebtorFixture() {
    return StationFixture.create(
      buildCustomer({ openingDebt }),
      buildDraft(MONDAY),
      buildSale(MONDAY, { paymentMethod: 'credit', customerId: CUSTOMER_ID }),
    );
  }

  it.each([
    ['a correction', { ...openingDebt, amount: 5000 }, 45_000],
    ['its removal', null, 40_000],
    ['an edit that repeats it', openingDebt, 110_000],
  ])('counts once in amountOwed after %s', async (_name, debt, amountOwed) => {
    const fixture = await createDebtorFixture();

    await fixture.saveEdits([buildCustomer({ openingDebt: debt })]);

    expect(fixture.getRecord('customer', CUSTOMER_ID)).toMatchObject({
      amountOwed,
    });
  });

  it('stays when an op lacks the field', async () => {
    const fixture = await createDebtorFixture();

    await fixture.saveEdits([buildCustomer({ name: 'Atlas' })]);

    expect(fixture.getRecord('customer', CUSTOMER_ID)).toMatchObject({
      name: 'Atlas',
      openingDebt,
      amountOwed: 110_000,
    });
  });

  it('counts as neither a sale nor cash', async () => {
    const fixture = await StationFixture.create(buildCustomer({ openingDebt }));

    await fixture.closeDay(MONDAY);

    expect(fixture.getBalance(MONDAY)).toMatchObject({
      totalSales: 0,
      cashExpected: 0,
    });
  });

  it("locks the station's currency", async () => {
    const fixture = await StationFixture.create(buildCustomer({ openingDebt }));

    expect(
      await fixture.pushEdits([buildStation({ currency: 'EUR' })]),
    ).toEqual(['currency_locked']);
  });

  it.each([
    ['currency_mismatch', { openingDebt, currency: 'EUR' }],
    ['invalid_payload', { openingDebt: { amount: 1, date: '2027-02-01' } }],
    ['invalid_payload', { openingDebt: { amount: -1, date: MONDAY } }],
  ])('is rejected with %s for %j', async (code, overrides) => {
    const fixture = await StationFixture.create();

    expect(await fixture.pushEdits([buildCustomer(overrides)])).toEqual([code]);
  });

  it('cannot be changed by a clerk', async () => {
    const fixture = await createDebtorFixture();

    expect(
      await fixture.pushEdits([buildCustomer({ openingDebt: null })], {
        member: CLERK,
      }),
    ).toEqual(['forbidden']);
  });
});
