import { describe, expect, it } from 'vitest';

import {
  buildCount,
  buildDraft,
  buildProduct,
  buildReceipt,
  buildSale,
  buildStation,
  MONDAY,
  StationFixture,
  TUESDAY,
  WEDNESDAY,
} from '../../test/stationFixture';

describe('closing a balance', () => {
  it('stores the stock figures', async () => {
    const fixture = await StationFixture.create();

    await fixture.closeDay(
      MONDAY,
      buildSale(MONDAY),
      buildReceipt(MONDAY, '10'),
      buildCount(MONDAY, '65'),
    );

    expect(fixture.getStockLine(MONDAY)).toMatchObject({
      opening: '100',
      received: '10',
      sold: '40',
      variance: '5',
      closingQuantity: '65',
    });
  });

  it('makes the count the opening of the next day', async () => {
    const fixture = await StationFixture.create();

    await fixture.closeDay(MONDAY, buildCount(MONDAY, '55'));

    expect((await fixture.loadDetail(TUESDAY)).stock[0]?.opening).toBe('55');
  });

  it('treats a missing stock line as not counted', async () => {
    const fixture = await StationFixture.create();

    await fixture.closeDay(MONDAY, buildSale(MONDAY));

    expect(fixture.getProduct()).toMatchObject({
      currentStock: '60',
      stockDate: MONDAY,
    });
  });

  it('includes the receipts of skipped days', async () => {
    const fixture = await StationFixture.create(buildReceipt(MONDAY, '7'));

    await fixture.closeDay(WEDNESDAY);

    expect(fixture.getStockLine(WEDNESDAY)?.received).toBe('7');
  });

  it('gives a service no stock line', async () => {
    const fixture = await StationFixture.create(
      buildProduct({ category: 'service' }),
    );

    await fixture.closeDay(MONDAY, buildSale(MONDAY));

    expect(fixture.getStockLine(MONDAY)).toBeUndefined();
  });

  it('keeps its flags when the tolerance changes later', async () => {
    const fixture = await StationFixture.create();
    await fixture.closeDay(MONDAY, buildCount(MONDAY, '95'));

    await fixture.saveEdits([buildStation({ varianceTolerancePct: '50' })]);

    expect((await fixture.loadDetail(MONDAY)).totals.flaggedLineCount).toBe(1);
  });
});

describe('correcting an old count', () => {
  async function createFixture() {
    const fixture = await StationFixture.create(
      buildProduct({ initialStock: '5000' }),
    );
    await fixture.closeDay(TUESDAY, buildCount(TUESDAY, '5000'));
    await fixture.closeDay(WEDNESDAY, buildCount(WEDNESDAY, '4900'));
    return fixture;
  }

  it('moves the variance between the two days', async () => {
    const fixture = await createFixture();

    await fixture.correctDay(TUESDAY, buildCount(TUESDAY, '4900'));

    expect([
      fixture.getStockLine(TUESDAY)?.variance,
      fixture.getStockLine(WEDNESDAY)?.variance,
    ]).toEqual(['100', '0']);
  });

  it('leaves currentStock alone', async () => {
    const fixture = await createFixture();

    await fixture.correctDay(TUESDAY, buildCount(TUESDAY, '4000'));

    expect(fixture.getProduct()).toMatchObject({
      currentStock: '4900',
      stockDate: WEDNESDAY,
    });
  });

  it('logs the recalculation on the later balance', async () => {
    const fixture = await createFixture();

    await fixture.correctDay(TUESDAY, buildCount(TUESDAY, '4900'));

    expect(fixture.listEvents('recalculated')).toMatchObject([
      {
        date: WEDNESDAY,
        previousTotals: { flaggedLineCount: 1 },
        totals: { flaggedLineCount: 0 },
      },
    ]);
  });

  it('logs nothing when no later figure changes', async () => {
    const fixture = await createFixture();

    await fixture.correctDay(TUESDAY, buildSale(TUESDAY));

    expect(fixture.listEvents('recalculated')).toEqual([]);
  });

  it('has no effect until the balance is closed again', async () => {
    const fixture = await createFixture();
    await fixture.saveEdits([
      fixture.buildReopen(TUESDAY),
      buildCount(TUESDAY, '1'),
    ]);

    await fixture.closeDay(MONDAY, buildCount(MONDAY, '5100'));

    expect(fixture.getStockLine(WEDNESDAY)?.opening).toBe('5000');
  });
});

it('carries a correction through an uncounted day into currentStock', async () => {
  const fixture = await StationFixture.create();
  await fixture.closeDay(MONDAY, buildCount(MONDAY, '90'));
  await fixture.closeDay(TUESDAY, buildSale(TUESDAY));

  await fixture.correctDay(MONDAY, buildCount(MONDAY, '80'));

  expect(fixture.getProduct().currentStock).toBe('40');
});

it('counts a receipt once when days close out of order', async () => {
  const fixture = await StationFixture.create(buildReceipt(MONDAY, '50'));
  await fixture.closeDay(TUESDAY);

  await fixture.closeDay(MONDAY);

  expect(fixture.getStockLine(TUESDAY)).toMatchObject({
    opening: '150',
    received: '0',
  });
});

it('resumes from the last count when an archived product is restored', async () => {
  const fixture = await StationFixture.create();
  await fixture.closeDay(MONDAY, buildCount(MONDAY, '70'));
  await fixture.closeDay(TUESDAY, buildProduct({ archived: true }));

  await fixture.closeDay(WEDNESDAY, buildProduct({ archived: false }));

  expect(fixture.getStockLine(WEDNESDAY)?.opening).toBe('70');
});

it('shows a provisional opening while an earlier draft exists', async () => {
  const fixture = await StationFixture.create(
    buildDraft(MONDAY),
    buildReceipt(MONDAY, '10'),
    buildCount(MONDAY, '77'),
  );

  const detail = await fixture.loadDetail(TUESDAY);

  expect(detail).toMatchObject({
    opening: { isProvisional: true },
    stock: [{ opening: '77', received: '0' }],
  });
});
