import {
  addDays,
  createId,
  deriveOpeningFloatId,
  interpolateTankVolume,
  type PayloadInputByEntity,
  type RecordEdit,
} from '@forecount/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { startTestServer } from '../support/testServer';
import { buildEntitySamples } from './entitySamples';
import {
  buildClosedDay,
  buildCount,
  buildCustomer,
  buildExpense,
  buildNozzle,
  buildReading,
  buildSale,
  buildUpsert,
  createSyncFixture,
  getBalanceId,
  TODAY,
  type SyncFixture,
} from './syncFixture';

const server = await startTestServer();
afterAll(server.stop);

let fixture: SyncFixture;
beforeEach(async () => {
  fixture = await createSyncFixture(server);
});

const { priceChange, tank } = buildEntitySamples(createId());
const customer = buildCustomer();
const lineFields = { balanceId: getBalanceId(TODAY), currency: 'MAD' };

async function closeToday(...entries: RecordEdit[]) {
  await fixture.saveEdits(buildClosedDay(TODAY, ...entries));
  const [balance] = await fixture.pullRecords('balance');
  return balance!;
}

function buildFuelPayment(
  paymentMethod: PayloadInputByEntity['fuelPayment']['paymentMethod'],
  amount: number,
) {
  return buildUpsert('fuelPayment', { ...lineFields, paymentMethod, amount });
}

function buildCashPayment(amount: number) {
  return buildUpsert('customerPayment', {
    ...lineFields,
    customerId: customer.recordId,
    paymentMethod: 'cash',
    amount,
  });
}

describe('fuel', () => {
  it('subtracts the test return from the metered volume', async () => {
    await closeToday(
      buildNozzle('104250.5'),
      buildReading(TODAY, '107271', { testReturnVolume: '20' }),
    );

    expect(await fixture.pullRecords('stockLine')).toMatchObject([
      { sold: '3000.5' },
    ]);
  });

  it('counts across the rollover of a five-digit meter', async () => {
    await closeToday(
      buildNozzle('99950'),
      buildReading(TODAY, '120', { meterModulus: '100000' }),
    );

    expect(await fixture.pullRecords('stockLine')).toMatchObject([
      { sold: '170' },
    ]);
  });

  const twoPriceDay = [
    buildNozzle('0'),
    priceChange,
    buildReading(TODAY, '1200', {
      boundary: 'price_change',
      priceChangeId: priceChange.recordId,
      unitPrice: '1250',
    }),
    buildReading(TODAY, '2000', { unitPrice: '1280' }),
  ];

  it('prices each side of a price change separately', async () => {
    expect(await closeToday(...twoPriceDay)).toMatchObject({
      totalSales: 2_524_000,
    });
  });

  it('takes cash as the remainder of the metered sales', async () => {
    const { summary } = await closeToday(
      ...twoPriceDay,
      buildFuelPayment('card', 600_000),
    );

    expect(summary).toMatchObject({
      salesByProduct: [{ quantity: '2000' }],
      salesByPaymentMethod: [
        { paymentMethod: 'cash', amount: 1_924_000 },
        { paymentMethod: 'card', amount: 600_000 },
      ],
    });
  });

  it('carries a dip that was read from the stored chart to the tank', async () => {
    await fixture.saveEdits([tank]);
    const [storedTank] = await fixture.pullRecords('tank');
    const volume = interpolateTankVolume(storedTank!.calibrationTable, '122');

    await closeToday(
      buildCount(TODAY, volume, {
        dips: [{ tankId: tank.recordId, height: '122', volume }],
      }),
    );

    expect(await fixture.pullRecords('tank')).toMatchObject([
      { lastDipVolume: '9600', dipDate: TODAY },
    ]);
  });
});

describe('cash', () => {
  const cashDay = [
    customer,
    buildNozzle('0'),
    buildReading(TODAY, '2544', { unitPrice: '1000' }),
    buildFuelPayment('card', 600_000),
    buildFuelPayment('credit', 400_000),
    buildFuelPayment('mobile_money', 100_000),
    buildUpsert(
      'cashMovement',
      { ...lineFields, type: 'opening_float', amount: 50_000 },
      deriveOpeningFloatId(lineFields.balanceId),
    ),
    buildCashPayment(300_000),
    buildExpense(TODAY, { amount: 30_000 }),
    buildUpsert('cashMovement', {
      ...lineFields,
      type: 'bank_deposit',
      amount: 1_500_000,
    }),
  ];

  it('includes the float, payments, expenses and deposits in expected cash', async () => {
    expect(await closeToday(...cashDay)).toMatchObject({
      cashExpected: 264_000,
      totalSales: 2_544_000,
      totalExpenses: 30_000,
    });
  });

  it('leaves an expense that the drawer did not pay out of expected cash', async () => {
    const salary = buildExpense(TODAY, {
      amount: 400_000,
      paidFromDrawer: false,
    });

    expect(await closeToday(...cashDay, salary)).toMatchObject({
      cashExpected: 264_000,
      totalSales: 2_544_000,
      totalExpenses: 430_000,
    });
  });

  it('attributes a shortage to its shift', async () => {
    const shiftFields = { ...lineFields, userId: fixture.owner.id };
    const firstShift = buildUpsert('shift', {
      ...shiftFields,
      cashCounted: 795_000,
    });
    const secondShift = buildUpsert('shift', {
      ...shiftFields,
      cashCounted: 600_000,
    });

    const balance = await closeToday(
      firstShift,
      secondShift,
      buildSale(TODAY, { quantity: '800', shiftId: firstShift.recordId }),
      buildSale(TODAY, { quantity: '600', shiftId: secondShift.recordId }),
    );

    expect(balance).toMatchObject({
      cashExpected: 1_400_000,
      summary: {
        shifts: [
          { cashExpected: 800_000, cashCounted: 795_000 },
          { cashExpected: 600_000, cashCounted: 600_000 },
        ],
      },
    });
  });

  it("subtracts a payment from the customer's credit sales", async () => {
    function buildCreditDay(daysAgo: number, quantity: string) {
      const date = addDays(TODAY, -daysAgo);
      return buildClosedDay(
        date,
        buildSale(date, {
          quantity,
          paymentMethod: 'credit',
          customerId: customer.recordId,
        }),
      );
    }
    await fixture.saveEdits([
      customer,
      ...buildCreditDay(70, '100'),
      ...buildCreditDay(10, '50'),
    ]);

    await closeToday(buildCashPayment(120_000));

    expect(await fixture.pullRecords('customer')).toMatchObject([
      { amountOwed: 30_000 },
    ]);
  });
});
