import {
  buildCount,
  buildDraft,
  buildExpense,
  MONDAY,
} from '@forecount/domain/test/stationFixture';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { openNodeConnection } from '../../test/nodeConnection';
import { createSyncFixture } from '../../test/syncFixture';
import { MIGRATIONS } from '../database/migrations.generated';
import { stockLines } from '../database/schema';
import { getRecord } from '../queries/getRecord';
import { DEFERRED_INDEX_NAMES } from './deferredIndexes';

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

it('ends the first download with the indexes that the migrations define', async () => {
  const indexColumnsSql = `select list.name, info.name
    from sqlite_schema as list, pragma_index_info(list.name) as info
    order by list.name, info.seqno`;
  const connection = openNodeConnection();
  await connection.execute(MIGRATIONS.join('\n'));
  const { store, engine } = (await interruptFirstDownload()).device;

  await engine.syncNow();

  expect(
    await store.read(({ db }) => db.values(sql.raw(indexColumnsSql))),
  ).toEqual(await connection.query(indexColumnsSql, []));
});

it('migrates a database whose first download was interrupted', async () => {
  const firstDeferringVersion = 4;
  const connection = openNodeConnection();
  await connection.execute(
    MIGRATIONS.slice(0, firstDeferringVersion).join('\n'),
  );

  for (const migration of MIGRATIONS.slice(firstDeferringVersion)) {
    for (const name of DEFERRED_INDEX_NAMES) {
      await connection.execute(`drop index if exists ${name}`);
    }

    await expect(connection.execute(migration)).resolves.toBeUndefined();
  }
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
