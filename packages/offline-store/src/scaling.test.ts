import { addDays, createId } from '@forecount/domain';
import {
  buildDraft,
  buildExpense,
  buildNozzle,
  buildProduct,
  buildSale,
  MONDAY,
  STATION_ID,
  TUESDAY,
} from '@forecount/domain/test/stationFixture';
import { describe, expect, it } from 'vitest';

import {
  getBalanceDetail,
  listBalanceOverviews,
  listFailedOps,
  listOpenBalances,
  listProducts,
} from '.';
import { buildClosedDay, openStationStore } from '../test/stationStore';
import { createSyncFixture, setUpDevice } from '../test/syncFixture';

type Device = Awaited<ReturnType<typeof setUpDevice>>['device'];

const GROWING_TABLE_SCAN =
  /^SCAN (balance|sale_|stock_|expenses|meter_|fuel_|cash_|shifts|customer_|price_|past_|sync_ops|later|photos)/;

function buildSales(date: string, length: number) {
  return Array.from({ length }, () => buildSale(date));
}

function buildHistory(dayCount: number, saleCount = 1) {
  return Array.from({ length: dayCount }, (_, index) =>
    addDays(MONDAY, index - dayCount),
  ).flatMap((date) =>
    buildClosedDay(date, ...buildSales(date, saleCount), buildExpense(date)),
  );
}

async function runDailyActions({
  store,
  engine,
  saveEdits,
  saveExpenseWithPhoto,
}: Device) {
  await saveExpenseWithPhoto();
  await saveEdits(
    ...buildClosedDay(MONDAY, buildSale(MONDAY)),
    buildDraft(TUESDAY),
  );
  await engine.syncNow();
  await store.read(listProducts, STATION_ID, TUESDAY);
  await store.read(listOpenBalances, STATION_ID);
  await store.read(listBalanceOverviews, { stationId: STATION_ID, limit: 14 });
  await store.read(getBalanceDetail, STATION_ID, MONDAY);
  await store.read(listFailedOps);
}

describe('cost of common actions', { timeout: 60_000 }, () => {
  it('runs as many statements with ten times the history', async () => {
    const statementCounts = [];
    for (const dayCount of [3, 30]) {
      const { device } = await setUpDevice(
        'manager',
        ...buildHistory(dayCount),
      );
      statementCounts.push(
        await device.hardware.connection.countStatements(() =>
          runDailyActions(device),
        ),
      );
    }

    expect(statementCounts[1]).toBe(statementCounts[0]);
  });

  it('scans no table that grows with history', async () => {
    const { device } = await setUpDevice(
      'manager',
      buildNozzle('0'),
      ...buildHistory(3),
    );

    const steps = await device.hardware.connection.explainStatements(() =>
      runDailyActions(device),
    );

    expect(steps.filter((step) => GROWING_TABLE_SCAN.test(step))).toEqual([]);
  });

  it("scans no such table for a clerk's stub and late entry", async () => {
    const { fixture, device } = await setUpDevice('clerk');
    await device.saveEdits(buildExpense(MONDAY));
    await fixture.pushEdits(...buildClosedDay(MONDAY));

    const steps = await device.hardware.connection.explainStatements(() =>
      device.engine.syncNow(),
    );

    expect(steps.filter((step) => GROWING_TABLE_SCAN.test(step))).toEqual([]);
  });

  it('finds open balances without reading closed ones', async () => {
    const { store, connection } = await openStationStore();

    const steps = await connection.explainStatements(() =>
      store.read(listOpenBalances, STATION_ID),
    );

    expect(steps).toContainEqual(
      expect.stringContaining('INDEX balances_open'),
    );
  });

  it('saves 300 lines with as many statements as 1', async () => {
    const { store, connection } = await openStationStore(
      buildDraft(MONDAY),
      buildSale(MONDAY),
    );
    const countSaveStatements = (lineCount: number) =>
      connection.countStatements(() =>
        store.saveEdits(buildSales(MONDAY, lineCount)),
      );

    expect(await countSaveStatements(300)).toBe(await countSaveStatements(1));
  });

  it('inserts hundreds of pulled rows with one statement', async () => {
    const fixture = await createSyncFixture();
    await fixture.pushEdits(
      ...Array.from({ length: 300 }, () => buildProduct({}, createId())),
    );
    const { engine, hardware } = await fixture.openDevice();

    await engine.syncNow();

    expect(
      hardware.connection.statements.filter(({ sql }) =>
        sql.includes('into "products"'),
      ),
    ).toHaveLength(1);
  });

  it("syncs a week's backlog in 2 requests", async () => {
    const { device } = await setUpDevice();
    await device.saveEdits(...buildHistory(7, 50));

    await device.engine.syncNow();

    expect(device.requestPaths).toEqual(['/sync/push', '/sync/pull']);
    await device.expectServerRecords();
  });
});
