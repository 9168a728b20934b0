import { describe, expect, it } from 'vitest';

import {
  buildClose,
  buildCount,
  buildDeletion,
  buildDraft,
  buildNozzle,
  buildReading,
  buildUpsert,
  CLERK,
  getBalanceId,
  MONDAY,
  NOZZLE_ID,
  PRODUCT_ID,
  STATION_ID,
  StationFixture,
  TUESDAY,
} from '../../test/stationFixture';
import { calculateMeterVolume } from './meters';
import { getEffectivePrice } from './prices';

describe('calculateMeterVolume', () => {
  it('subtracts the test return', () => {
    expect(
      calculateMeterVolume({
        openingReading: '104250.5',
        closingReading: '107271',
        testReturnVolume: '20',
        meterModulus: null,
      }),
    ).toBe('3000.5');
  });

  it('adds the modulus after a rollover', () => {
    expect(
      calculateMeterVolume({
        openingReading: '99950',
        closingReading: '120',
        testReturnVolume: '0',
        meterModulus: '100000',
      }),
    ).toBe('170');
  });
});

describe('a day with a price change at 14:00 and a card total', () => {
  function createFixture() {
    const priceChange = buildUpsert('priceChange', {
      stationId: STATION_ID,
      productId: PRODUCT_ID,
      unitPrice: '1280',
      effectiveDate: MONDAY,
      effectiveTime: '14:00',
      currency: 'MAD',
    });
    return StationFixture.create(
      buildNozzle('0'),
      priceChange,
      buildDraft(MONDAY),
      buildReading(MONDAY, '2000', { unitPrice: '1280' }),
      buildReading(MONDAY, '1200', {
        unitPrice: '1250',
        boundary: 'price_change',
        priceChangeId: priceChange.recordId,
      }),
      buildUpsert('fuelPayment', {
        balanceId: getBalanceId(MONDAY),
        paymentMethod: 'card',
        amount: 600_000,
        currency: 'MAD',
      }),
    );
  }

  it('prices each segment at its own price', async () => {
    const { summary } = await (await createFixture()).loadDetail(MONDAY);

    expect(summary.salesByProduct).toEqual([
      { productId: PRODUCT_ID, quantity: '2000', amount: 2_524_000 },
    ]);
  });

  it('counts the remainder as cash', async () => {
    const { summary } = await (await createFixture()).loadDetail(MONDAY);

    expect(summary.salesByPaymentMethod).toEqual([
      { paymentMethod: 'cash', amount: 1_924_000 },
      { paymentMethod: 'card', amount: 600_000 },
    ]);
  });

  it.each([
    ['14:00', '1000'],
    ['14:01', '1280'],
  ])('has, just before %s, the price %s', async (time, expected) => {
    const fixture = await createFixture();

    expect(
      getEffectivePrice(
        fixture.getProduct(),
        fixture.listRecords('priceChange'),
        MONDAY,
        time,
      ),
    ).toBe(expected);
  });
});

describe('two closed days of readings', () => {
  async function createFixture() {
    const fixture = await StationFixture.create(buildNozzle('1000'));
    await fixture.closeDay(MONDAY, buildReading(MONDAY, '1100'));
    await fixture.closeDay(TUESDAY, buildReading(TUESDAY, '1300'));
    return fixture;
  }

  it('leave the last reading on the nozzle', async () => {
    const fixture = await createFixture();

    expect(fixture.getRecord('nozzle', NOZZLE_ID)).toMatchObject({
      lastReading: '1300',
      readingDate: TUESDAY,
      usualDailyVolume: '120',
    });
  });

  it('move the corrected volume to the next day', async () => {
    const fixture = await createFixture();

    await fixture.correctDay(MONDAY, buildReading(MONDAY, '1090'));

    expect([
      fixture.getBalance(MONDAY).totalSales,
      fixture.getBalance(TUESDAY).totalSales,
    ]).toEqual([90_000, 210_000]);
  });

  it('lose the approval of a day whose sales were recalculated', async () => {
    const fixture = await createFixture();
    await fixture.saveEdits([fixture.buildApproval(TUESDAY)]);

    await fixture.correctDay(MONDAY, buildReading(MONDAY, '1090'));

    expect(fixture.getBalance(TUESDAY).approvedBy).toBeNull();
  });

  it('reject a correction above the next closing reading', async () => {
    const fixture = await createFixture();
    await fixture.saveEdits([
      fixture.buildReopen(MONDAY),
      buildReading(MONDAY, '1400'),
    ]);

    expect(await fixture.pushEdits([buildClose(MONDAY)])).toEqual([
      'reading_below_opening',
    ]);
    expect(fixture.getBalance(MONDAY).totalSales).toBe(100_000);
  });

  it('rewind the nozzle when the last reading is deleted', async () => {
    const fixture = await createFixture();

    await fixture.correctDay(
      TUESDAY,
      buildDeletion(buildReading(TUESDAY, '1300')),
    );

    expect(fixture.getRecord('nozzle', NOZZLE_ID)?.lastReading).toBe('1100');
  });
});

it('counts each litre once when days close out of order', async () => {
  const fixture = await StationFixture.create(buildNozzle('1000'));
  await fixture.closeDay(TUESDAY, buildReading(TUESDAY, '1300'));

  await fixture.closeDay(MONDAY, buildReading(MONDAY, '1100'));

  expect(fixture.getStockLine(TUESDAY)?.sold).toBe('200');
});

describe('a meter replacement', () => {
  const reading = buildReading(MONDAY, '30', {
    replacedMeterReading: '1050',
    newMeterReading: '10',
  });

  it('adds the volumes of both meters', async () => {
    const fixture = await StationFixture.create(
      buildNozzle('1000'),
      buildDraft(MONDAY),
      reading,
    );

    expect((await fixture.loadDetail(MONDAY)).meterSegments[0]?.volume).toBe(
      '70',
    );
  });

  it('is forbidden to a clerk', async () => {
    const fixture = await StationFixture.create(
      buildNozzle('1000'),
      buildDraft(MONDAY),
    );

    expect(await fixture.pushEdits([reading], { member: CLERK })).toEqual([
      'forbidden',
    ]);
  });
});

describe('tank dips', () => {
  const tank = buildUpsert('tank', {
    stationId: STATION_ID,
    productId: PRODUCT_ID,
    name: 'Tank 1',
    archived: false,
    capacity: '500',
    calibrationTable: [],
  });
  const dips = [{ tankId: tank.recordId, height: null, volume: '90' }];

  it('are carried to the tank at close', async () => {
    const fixture = await StationFixture.create(tank);

    await fixture.closeDay(MONDAY, buildCount(MONDAY, '90', { dips }));

    expect(fixture.getRecord('tank', tank.recordId)).toMatchObject({
      lastDipVolume: '90',
      dipDate: MONDAY,
    });
  });

  it('must add up to closingCounted', async () => {
    const fixture = await StationFixture.create(tank, buildDraft(MONDAY));

    expect(
      await fixture.pushEdits([buildCount(MONDAY, '91', { dips })]),
    ).toEqual(['invalid_payload']);
  });
});
