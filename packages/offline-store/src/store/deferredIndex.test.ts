import {
  buildCount,
  buildDraft,
  buildExpense,
  MONDAY,
} from '@forecount/domain/test/stationFixture';
import { expect, it } from 'vitest';

import { createSyncFixture } from '../../test/syncFixture';
import { stockLines } from '../database/schema';
import { getRecord } from '../queries/getRecord';

const count = buildCount(MONDAY, '58');

/** The download stops after the page with the stock line. */
async function interruptFirstDownload() {
  const fixture = await createSyncFixture({ pageChangeCount: 1 });
  await fixture.pushEdits(buildDraft(MONDAY), count);
  await fixture.pushEdits(buildExpense(MONDAY));
  const device = await fixture.openDevice();
  device.hardware.connection.failingPattern = /into "expenses"/;
  await device.engine.syncNow();
  device.hardware.connection.failingPattern = null;
  return { fixture, device };
}

it('finds a stock line by index once the first download has ended', async () => {
  const { store, engine, hardware } = (await interruptFirstDownload()).device;

  await engine.syncNow();

  expect(
    await hardware.connection.explainStatements(() =>
      store.read((context) => getRecord(context, 'stockLine', count.recordId)),
    ),
  ).toContainEqual(expect.stringContaining('INDEX stock_lines_id'));
});

it('stores once a stock line that changes during the first download', async () => {
  const { fixture, device } = await interruptFirstDownload();
  const listLines = () =>
    device.store.read(async ({ db }) => db.select().from(stockLines));
  expect(await listLines()).toMatchObject([{ closingCounted: '58' }]);
  await fixture.pushEdits(buildCount(MONDAY, '59'));

  await device.engine.syncNow();

  expect(await listLines()).toMatchObject([{ closingCounted: '59' }]);
});
