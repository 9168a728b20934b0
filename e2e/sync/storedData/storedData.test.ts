import { readFileSync } from 'node:fs';

import { sortByKey } from '@forecount/domain';
import { listBalanceOverviews } from '@forecount/offline-store';
import { openNodeConnection } from '@forecount/offline-store/test/nodeConnection';
import { beforeEach, expect, it, onTestFinished } from 'vitest';

import { runMigrations } from '../../../apps/api/src/database/dataSource';
import { expectDeviceToMatch } from '../support/convergence';
import { Device } from '../support/Device';
import { expectConsistentFigures } from '../support/figures';
import { Organisation, readSnapshot } from '../support/Organisation';
import { createDatabasePath } from '../support/scenario';
import { startServer, type User } from '../support/server';

// Both sides hold Monday. Tuesday's first sale reached the server, but its
// response was lost. The rest of Tuesday, its close and Wednesday are unsent.
const MONDAY_TOTALS = {
  totalSales: 30_500,
  totalExpenses: 3000,
  cashExpected: 16_500,
};
const TUESDAY_TOTALS = {
  totalSales: 42_345,
  totalExpenses: 700,
  cashExpected: 41_645,
};
const WEDNESDAY_TOTALS = {
  totalSales: 2000,
  totalExpenses: 0,
  cashExpected: 0,
};
const DEVICE_TOTALS = [WEDNESDAY_TOTALS, TUESDAY_TOTALS, MONDAY_TOTALS];

const server = await startServer();
let manager: User;
let organisation: Organisation;

function readFixture(fileName: string) {
  return readFileSync(new URL(fileName, import.meta.url), 'utf8');
}

beforeEach(async () => {
  await server.dataSource.query(
    `DROP SCHEMA public CASCADE; CREATE SCHEMA public; ${readFixture('server.sql')}`,
  );
  await runMigrations(server.dataSource);
  manager = await server.signIn({ sub: 'stored-manager' });
  const { memberships } = await server.createClient(manager).getAccount();
  organisation = new Organisation(
    server,
    manager,
    memberships[0]!.organisationId,
  );
});

async function openStoredDevice() {
  const connection = openNodeConnection(createDatabasePath());
  await connection.execute(`BEGIN; ${readFixture('device.sql')} COMMIT;`);
  const device = await Device.open({
    server,
    user: manager,
    organisationId: organisation.id,
    openConnection: () => connection,
  });
  onTestFinished(() => device.stopApp());
  return device;
}

async function listTotals(device: Device) {
  const [station] = await device.listRecords('station');
  const overviews = await device.store.read(listBalanceOverviews, {
    stationId: station!.id,
  });
  return overviews.map(({ totals }) => totals);
}

it("keeps the server's totals through its migrations", async () => {
  const snapshot = await readSnapshot(organisation);

  expect(snapshot.balance).toContainEqual(
    expect.objectContaining(MONDAY_TOTALS),
  );
  expect(snapshot).toMatchObject({
    product: [{ currentStock: '269' }],
    customer: [{ amountOwed: 6000 }],
  });
  expectConsistentFigures(snapshot);
});

it("keeps the device's totals and pending entries through its migrations", async () => {
  const device = await openStoredDevice();

  expect(await listTotals(device)).toMatchObject(DEVICE_TOTALS);
  expect(device.getStatus().pendingCount).toBe(5);
});

it('locks the unit of a product that has quantities, on both sides', async () => {
  const device = await openStoredDevice();
  const products = [{ unitLocked: true }];

  expect((await readSnapshot(organisation)).product).toMatchObject(products);
  expect(await device.listRecords('product')).toMatchObject(products);
});

it('applies each pending op once after both migrations', async () => {
  const device = await openStoredDevice();

  await device.sync();

  const snapshot = await readSnapshot(organisation);
  expect(
    sortByKey(snapshot.balance, ({ businessDate }) => businessDate),
  ).toMatchObject([MONDAY_TOTALS, TUESDAY_TOTALS, { status: 'draft' }]);
  expect(await listTotals(device)).toMatchObject(DEVICE_TOTALS);
  expect(device.getStatus()).toMatchObject({
    failedCount: 0,
    wasServerRestored: false,
  });
  expectConsistentFigures(snapshot);
  await expectDeviceToMatch(device, snapshot);
});
