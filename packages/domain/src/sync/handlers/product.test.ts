import { describe, expect, it } from 'vitest';

import {
  buildCount,
  buildDraft,
  buildNozzle,
  buildPriceChange,
  buildProduct,
  buildReceipt,
  buildSale,
  buildUpsert,
  MONDAY,
  PRODUCT_ID,
  STATION_ID,
  StationFixture,
} from '../../../test/stationFixture';
import type { RecordEdit } from '../protocol';

const UNIT_CHANGE = buildProduct({ unit: 'kg' });
const QUANTITY_EDITS: [string, RecordEdit][] = [
  ['a sale', buildSale(MONDAY)],
  ['a count', buildCount(MONDAY, '60')],
  ['a stock receipt', buildReceipt(MONDAY, '500')],
  ['a nozzle', buildNozzle('1000')],
  [
    'a tank',
    buildUpsert('tank', {
      stationId: STATION_ID,
      productId: PRODUCT_ID,
      name: 'Tank 1',
      archived: false,
      capacity: '9000',
      calibrationTable: [],
    }),
  ],
];

function addUnit(edit: RecordEdit, unit: string) {
  const payload = edit.op === 'upsert' && edit.payload;
  return { ...edit, payload: { ...payload, unit } } as RecordEdit;
}

describe('a change of unit', () => {
  it.each(QUANTITY_EDITS)('is rejected after %s', async (_name, edit) => {
    const fixture = await StationFixture.create(buildDraft(MONDAY), edit);

    expect(await fixture.pushEdits([UNIT_CHANGE])).toEqual(['unit_locked']);
  });

  it('is rejected after a close that carries the initial stock', async () => {
    const fixture = await StationFixture.create();
    await fixture.closeDay(MONDAY);

    expect(await fixture.pushEdits([UNIT_CHANGE])).toEqual(['unit_locked']);
  });

  it('is rejected after another edit of a locked product', async () => {
    const fixture = await StationFixture.create(buildReceipt(MONDAY, '500'));

    expect(
      await fixture.pushEdits([buildProduct({ name: 'Gasoil' }), UNIT_CHANGE]),
    ).toEqual(['applied', 'unit_locked']);
  });

  it.each([
    ['a "not counted" mark', buildCount(MONDAY, null)],
    ['a price change', buildPriceChange('1200', MONDAY)],
  ])('is applied after %s', async (_name, edit) => {
    const fixture = await StationFixture.create(buildDraft(MONDAY), edit);

    expect(await fixture.pushEdits([UNIT_CHANGE])).toEqual(['applied']);
  });
});

describe.each(QUANTITY_EDITS)('%s after a change of unit', (_name, edit) => {
  it.each([
    ['L', 'unit_mismatch'],
    ['kg', 'applied'],
  ])('typed in %s results in %s', async (unit, outcome) => {
    const fixture = await StationFixture.create(
      buildDraft(MONDAY),
      UNIT_CHANGE,
    );

    expect(await fixture.pushEdits([addUnit(edit, unit)])).toEqual([outcome]);
  });
});
