import { copyFileSync } from 'node:fs';

import {
  buildCount,
  buildDraft,
  buildExpense,
  buildSale,
  buildUpsert,
  MONDAY,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { getLocalValue } from '@forecount/offline-store';
import { openNodeConnection } from '@forecount/offline-store/test/nodeConnection';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import { describe, expect, it, onTestFinished } from 'vitest';

import { MIGRATIONS } from '../../../packages/offline-store/src/database/migrations.generated';
import { dropRequest, interceptOnce } from '../support/network';
import { readSnapshot } from '../support/Organisation';
import {
  createDatabasePath,
  saveExpenseWithPhoto,
  setUpScenario,
} from '../support/scenario';
import { HOUR_MS, startServer, YEAR_MS } from '../support/server';

const server = await startServer();

describe('2. a save stores its rows and ops together or not at all', () => {
  const edits = [
    buildDraft(MONDAY),
    ...Array.from({ length: 50 }, () => buildSale(MONDAY)),
  ];

  it('when the app is killed after any statement', async () => {
    const scenario = await setUpScenario(server);
    const path = createDatabasePath();
    const clerk = await scenario.addDevice('clerk', {
      openConnection: () => openNodeConnection(path),
    });
    await clerk.store.setLocalValue('form', 'typed');
    // A copy of the open files is what a killed process leaves on disk.
    const copyPaths: string[] = [];
    function copyFiles() {
      const copyPath = createDatabasePath();
      copyFileSync(path, copyPath);
      copyFileSync(`${path}-wal`, `${copyPath}-wal`);
      copyPaths.push(copyPath);
    }
    const driver = { ...clerk.connection };
    clerk.connection.run = (sql, params) =>
      driver.run(sql, params).then(copyFiles);
    clerk.connection.execute = (sql) => driver.execute(sql).then(copyFiles);

    await clerk.store.saveEdits(edits, { clearLocalKey: 'form' });

    const states = new Set<string>();
    for (const copyPath of copyPaths) {
      const device = await scenario.openDevice(clerk.user, {
        openConnection: () => openNodeConnection(copyPath),
      });
      const lines = await device.listRecords('saleLine');
      const ops = await device.listOps();
      const form = await device.store.read(getLocalValue, 'form');
      states.add(
        `${lines.length} lines, ${ops.length} ops, form ${String(form)}`,
      );
    }
    expect([...states]).toEqual([
      '0 lines, 0 ops, form typed',
      '50 lines, 51 ops, form null',
    ]);
  });

  it('when the disk is full', async () => {
    const { owner, syncToConvergence } = await setUpScenario(server);
    await owner.store.setLocalValue('form', 'typed');
    // SQLite raises a limit below the current page count to that count.
    await owner.connection.query('pragma max_page_count = 1', []);

    await expect(
      owner.store.saveEdits(edits, { clearLocalKey: 'form' }),
    ).rejects.toMatchObject({ code: 'disk_full' });

    expect(await owner.store.read(getLocalValue, 'form')).toBe('typed');
    expect(await owner.listRecords('balance')).toEqual([]);
    expect(owner.getStatus().pendingCount).toBe(0);
    await owner.restartApp();
    await owner.saveEdits(...edits);
    expect((await syncToConvergence(owner)).saleLine).toHaveLength(50);
  });
});

describe('3. a pull that is interrupted by a restart', () => {
  it('marks the data as incomplete, and resumes at the next page', async () => {
    const scenario = await setUpScenario(
      server,
      buildDraft(MONDAY),
      buildSale(MONDAY),
    );
    await scenario.organisation.insertPageBreak();
    await scenario.pushEdits(buildSale(MONDAY));
    const device = await scenario.openDevice(scenario.owner.user);
    await device.sync(interceptOnce('/sync/pull', dropRequest, 1));

    await device.restartApp();

    expect(await device.listRecords('saleLine')).toHaveLength(1);
    expect(device.getStatus().isDataComplete).toBe(false);
    await device.sync();
    expect(device.responseStatuses).toEqual([200, 200]);
    expect((await scenario.syncToConvergence(device)).saleLine).toHaveLength(2);
  });

  it('leaves a clerk nothing of a day that closed between two pages', async () => {
    const scenario = await setUpScenario(
      server,
      buildDraft(MONDAY),
      buildSale(MONDAY),
    );
    const manager = await scenario.addDevice('manager');
    await manager.saveEdits(buildCount(MONDAY, '10'));
    await scenario.pushEdits(buildCount(MONDAY, '20'));
    await manager.sync();
    const user = await server.signIn();
    await scenario.organisation.insertPageBreak();
    await scenario.organisation.addMember(user, 'clerk', [STATION_ID]);
    const clerk = await scenario.openDevice(user);
    await clerk.sync(interceptOnce('/sync/pull', dropRequest, 1));
    expect(await clerk.listRecords('balanceEvent')).toHaveLength(1);
    const team = buildUpsert('team', { stationId: STATION_ID, name: 'Night' });
    await scenario.pushEdits(team, ...buildClosedDay(MONDAY));
    // The clerk's membership moves to the page after the stub's.
    await scenario.organisation.insertPageBreak();
    await scenario.organisation.updateMember(user, { teamId: team.recordId });

    await clerk.restartApp();
    await scenario.syncToConvergence(clerk);

    expect(await readSnapshot(clerk)).toMatchObject({
      saleLine: [],
      stockLine: [],
      balanceEvent: [],
    });
  });
});

describe.each([
  ['an hour fast', HOUR_MS],
  ['an hour slow', -HOUR_MS],
  ['a year fast', YEAR_MS],
  ['a year slow', -YEAR_MS],
])('5. a device whose clock is %s', (_description, clockErrorMs) => {
  it('syncs and reports the wrong clock', async () => {
    const scenario = await setUpScenario(server);
    const manager = await scenario.addDevice('manager', { clockErrorMs });

    await manager.saveEdits(buildExpense(MONDAY));

    expect((await scenario.syncToConvergence(manager)).expense).toMatchObject([
      { updatedAt: new Date(server.time.now).toISOString() },
    ]);
    expect(manager.getStatus().isClockWrong).toBe(true);
  });

  it.each(['earlier', 'later'])(
    'has no effect on a conflict with its %s edit',
    async (order) => {
      const expense = buildExpense(MONDAY);
      const { owner, addDevice, syncToConvergence } = await setUpScenario(
        server,
        expense,
      );
      const manager = await addDevice('manager', { clockErrorMs });
      const editors = order === 'earlier' ? [manager, owner] : [owner, manager];

      for (const [index, device] of editors.entries()) {
        await device.saveEdits(
          buildExpense(MONDAY, { amount: index + 1 }, expense.recordId),
        );
      }

      expect((await syncToConvergence(owner, manager)).expense).toMatchObject([
        { amount: 2 },
      ]);
    },
  );
});

describe('13. pending ops and photos are sent', () => {
  async function setUpPendingWork() {
    const { organisation, addDevice, syncToConvergence } =
      await setUpScenario(server);
    const clerk = await addDevice('clerk');
    const receiptPhotoId = await saveExpenseWithPhoto(clerk);

    async function expectWorkToBeSent() {
      expect(clerk.getStatus().pendingCount).toBe(1);
      expect((await syncToConvergence(clerk)).expense).toMatchObject([
        { receiptPhotoId },
      ]);
      expect(await organisation.downloadPhoto(receiptPhotoId)).not.toHaveLength(
        0,
      );
    }

    return { clerk, expectWorkToBeSent };
  }

  it('after a 401 and a new sign-in', async () => {
    const { clerk, expectWorkToBeSent } = await setUpPendingWork();
    await server.createClient(clerk.user).deleteSession();
    await clerk.sync();
    expect(clerk.getStatus().lastFailureCode).toBe('unauthorized');

    clerk.user = await server.signIn({ sub: clerk.user.subject });
    await clerk.restartApp();

    await expectWorkToBeSent();
  });

  it('after a sign-out and a new sign-in', async () => {
    const { clerk, expectWorkToBeSent } = await setUpPendingWork();
    await clerk.stopApp();
    await server.createClient(clerk.user).deleteSession();

    clerk.user = await server.signIn({ sub: clerk.user.subject });
    await clerk.restartApp();

    await expectWorkToBeSent();
  });

  it('after an app upgrade that migrates the queue', async () => {
    const { clerk, expectWorkToBeSent } = await setUpPendingWork();
    const migrations = MIGRATIONS as string[];
    migrations.push(
      'alter table sync_ops add column priority integer default 1;',
    );
    onTestFinished(() => void migrations.pop());

    await clerk.restartApp();

    expect(
      await clerk.connection.query(
        'select distinct priority from sync_ops',
        [],
      ),
    ).toEqual([[1]]);
    await expectWorkToBeSent();
  });
});
