import { expect, it, vi } from 'vitest';

import {
  buildCount,
  buildNozzle,
  buildReading,
  MONDAY,
  StationFixture,
} from '../../test/stationFixture';

it('finds the opening of a skipped day in a much later balance', async () => {
  const fixture = await StationFixture.create(buildNozzle('1000'));
  await fixture.closeDay(
    MONDAY,
    buildReading(MONDAY, '1050'),
    buildCount(MONDAY, '50'),
  );

  const { opening } = await fixture.loadDetail('2026-11-01');

  expect([
    ...opening.quantityByProductId.values(),
    ...opening.readingByNozzleId.values(),
  ]).toEqual(['100', '1000']);
});

it('reads no stock line beyond the next closed balance', async () => {
  const fixture = await StationFixture.create();
  await fixture.closeDay('2026-11-02');
  await fixture.closeDay(MONDAY);
  const findRecords = vi.spyOn(fixture, 'findRecords');

  await fixture.loadDetail('2026-11-01');

  const records = findRecords.mock.settledResults.flatMap(
    (result) => result.value,
  );
  expect(records).not.toContain(fixture.getStockLine(MONDAY));
});
