import { createId } from '@forecount/domain';
import {
  buildExpense,
  buildProduct,
  buildSale,
  buildStation,
  buildUpsert,
  MONDAY,
  STATION_ID,
  TUESDAY,
} from '@forecount/domain/test/stationFixture';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import { describe, expect, it } from 'vitest';

import {
  countBlockedRequests,
  runWithTableLock,
  terminateBlockedBackends,
  waitForBlockedRequest,
  waitUntil,
} from '../support/locks';
import { dropRequest, interceptOnce } from '../support/network';
import { readSnapshot } from '../support/Organisation';
import { setUpScenario } from '../support/scenario';
import { startServer } from '../support/server';
import { startServerProcess } from '../support/serverProcess';

const server = await startServer();

describe('4. no record is skipped', () => {
  it('when a later push could commit before an earlier one', async () => {
    const scenario = await setUpScenario(server, buildExpense(MONDAY));
    const slowWriter = await scenario.addDevice('manager');
    const fastWriter = await scenario.addDevice('manager');
    await slowWriter.saveEdits(buildExpense(TUESDAY));
    await fastWriter.saveEdits(buildProduct({ name: 'Petrol' }, createId()));

    await runWithTableLock(server, 'expenses', 'SHARE', async () => {
      void slowWriter.sync();
      await waitForBlockedRequest(server);
      void fastWriter.sync();
      await waitUntil(
        async () =>
          (await countBlockedRequests(server)) === 2 ||
          fastWriter.getStatus().pendingCount === 0,
      );
      await scenario.owner.sync();
    });

    const snapshot = await scenario.syncToConvergence(
      slowWriter,
      fastWriter,
      scenario.owner,
    );
    expect(snapshot.expense).toHaveLength(2);
    expect(snapshot.product).toHaveLength(2);
  });

  it("when a push commits between a page's table reads", async () => {
    const scenario = await setUpScenario(server);
    const reader = await scenario.addDevice('manager');
    // A page reads stations, teams and products in this order.
    await scenario.pushEdits(
      buildStation({ name: 'Before' }),
      buildUpsert('team', { stationId: STATION_ID, name: 'Night' }),
      buildProduct({ name: 'Before' }),
    );
    await scenario.owner.saveEdits(
      buildStation({ name: 'After' }),
      buildProduct({ name: 'After' }),
    );

    await runWithTableLock(server, 'teams', 'ACCESS EXCLUSIVE', async () => {
      void reader.sync();
      await waitForBlockedRequest(server);
      await scenario.owner.sync(interceptOnce('/sync/pull', dropRequest));
    });
    await reader.engine.waitUntilIdle();

    expect(await readSnapshot(reader)).toMatchObject({
      station: [{ name: 'Before' }],
      product: [{ name: 'Before' }],
    });
    expect(await scenario.syncToConvergence(reader)).toMatchObject({
      station: [{ name: 'After' }],
      product: [{ name: 'After' }],
    });
  });
});

describe('19. a push stores nothing, and its retry succeeds', () => {
  async function expectAtomicPush(
    url: string,
    interruptPush: () => Promise<void>,
  ) {
    const scenario = await setUpScenario(server);
    const manager = await scenario.addDevice('manager', {
      server: { url, time: server.time },
    });
    await manager.saveEdits(...buildClosedDay(MONDAY, buildSale(MONDAY)));
    const snapshot = await readSnapshot(scenario.organisation);

    // The push has written its records when it blocks on this table.
    await runWithTableLock(server, 'op_results', 'SHARE', async () => {
      const round = manager.sync();
      await waitForBlockedRequest(server);
      await interruptPush();
      await round;
    });

    expect(await readSnapshot(scenario.organisation)).toEqual(snapshot);
    expect(manager.getStatus()).toMatchObject({
      pendingCount: 2,
      failedCount: 0,
    });
    manager.serverUrl = server.url;
    await manager.restartApp();
    expect((await scenario.syncToConvergence(manager)).balance).toMatchObject([
      { status: 'closed', totalSales: 40_000 },
    ]);
  }

  it('when the server process is killed', async () => {
    const { url, killProcess } = await startServerProcess(server);

    await expectAtomicPush(url, killProcess);
  });

  it('when its PostgreSQL backend is terminated', async () => {
    await expectAtomicPush(server.url, () => terminateBlockedBackends(server));
  });
});
