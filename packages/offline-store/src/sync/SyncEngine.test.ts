import { buildExpense, MONDAY } from '@forecount/domain/test/stationFixture';
import { describe, expect, it } from 'vitest';

import {
  failConnection,
  respondWithError,
  setUpDevice,
} from '../../test/syncFixture';

async function setUpStartedDevice() {
  const { fixture, device } = await setUpDevice();
  device.engine.start();
  await device.engine.waitUntilIdle();
  device.requestPaths.length = 0;
  return { fixture, device, engine: device.engine };
}

describe('scheduling', () => {
  it('starts a round after a save', async () => {
    const { fixture, device, engine } = await setUpStartedDevice();

    await device.saveEdits(buildExpense(MONDAY));
    await engine.waitUntilIdle();

    expect(fixture.listServerRecords('expense')).toHaveLength(1);
  });

  it('holds a save while offline, and sends it on reconnection', async () => {
    const { device, engine } = await setUpStartedDevice();
    engine.setOnline(false);
    await device.saveEdits(buildExpense(MONDAY));
    await engine.waitUntilIdle();
    expect(engine.getStatus()).toMatchObject({
      isOnline: false,
      pendingCount: 1,
    });

    engine.setOnline(true);
    await engine.waitUntilIdle();

    expect(engine.getStatus()).toMatchObject({
      isOnline: true,
      pendingCount: 0,
    });
  });

  it('sends an edit saved during a round in the next round', async () => {
    const { fixture, device, engine } = await setUpStartedDevice();
    const expense = buildExpense(MONDAY);
    device.interceptors.set('/sync/push', async (forward) => {
      device.interceptors.clear();
      await device.saveEdits(
        buildExpense(MONDAY, { amount: 7 }, expense.recordId),
      );
      return forward();
    });

    await device.saveEdits(expense);
    await engine.waitUntilIdle();

    expect(device.requestPaths).toEqual([
      '/sync/push',
      '/sync/pull',
      '/sync/push',
      '/sync/pull',
    ]);
    expect(fixture.listServerRecords('expense')).toMatchObject([{ amount: 7 }]);
  });

  it('retries after 5 s, 30 s and 2 min, and then sets no timer', async () => {
    const { fixture, device, engine } = await setUpStartedDevice();
    fixture.server.setMode('offline');

    const delays = [];
    for (let attempt = 0; attempt < 4; attempt += 1) {
      device.timers.runScheduledCalls();
      await engine.waitUntilIdle();
      delays.push(device.timers.listDelays());
    }

    expect(delays).toEqual([[5000], [30_000], [120_000], []]);
  });

  it('pulls every 30 s only in the foreground', async () => {
    const { device, engine } = await setUpStartedDevice();
    expect(device.timers.listDelays()).toEqual([30_000]);

    engine.setForeground(false);

    expect(device.timers.listDelays()).toEqual([]);
  });

  it('starts a round when the app is opened', async () => {
    const { device, engine } = await setUpStartedDevice();

    engine.setForeground(false);
    engine.setForeground(true);
    await engine.waitUntilIdle();

    expect(device.requestPaths).toEqual(['/sync/pull']);
  });

  it('sends and reports nothing after stop', async () => {
    const { device, engine } = await setUpStartedDevice();

    engine.stop();
    await device.saveEdits(buildExpense(MONDAY));
    await engine.syncNow();

    expect([
      device.requestPaths,
      device.failures,
      device.timers.listDelays(),
    ]).toEqual([[], [], []]);
  });
});

describe('failures', () => {
  it.each([200, 400, 401, 403, 413])(
    'settles and wipes nothing on an HTML response with status %i',
    async (status) => {
      const { device } = await setUpDevice();
      await device.saveEdits(buildExpense(MONDAY));
      device.interceptors.set(
        '/sync/push',
        async () => new Response('<html>Sign in to Wi-Fi</html>', { status }),
      );

      await device.engine.syncNow();

      expect(device.engine.getStatus()).toMatchObject({
        isOnline: false,
        pendingCount: 1,
        failedCount: 0,
      });
      expect(device.onUnauthorized).not.toHaveBeenCalled();
    },
  );

  it.each([
    [403, 'not_a_member'],
    [429, 'rate_limited'],
    [500, 'internal_error'],
  ])(
    'keeps the queue and reports only codes after %i %s',
    async (status, code) => {
      const { device } = await setUpDevice();
      await device.saveEdits(buildExpense(MONDAY));
      device.interceptors.set('/sync/push', () =>
        respondWithError(status, code),
      );

      await device.engine.syncNow();

      expect(device.engine.getStatus()).toMatchObject({
        pendingCount: 1,
        lastFailureCode: code,
      });
      expect(device.failures).toEqual([{ stage: 'push', code, status }]);
    },
  );

  it('keeps unsent work after a 401, and sends it in the next session', async () => {
    const { fixture, device } = await setUpDevice();
    const photoId = await device.saveExpenseWithPhoto();
    fixture.server.revokeSessions();
    await device.engine.syncNow();
    expect(device.onUnauthorized).toHaveBeenCalledOnce();

    const { engine } = await fixture.openDevice('manager', device.hardware);
    await engine.syncNow();

    expect(fixture.listServerRecords('expense')).toHaveLength(1);
    expect(fixture.listPhotoIds()).toEqual([photoId]);
  });

  it('clears the failure after a successful round', async () => {
    const { device } = await setUpDevice();
    device.interceptors.set('/sync/pull', failConnection);
    await device.engine.syncNow();

    device.interceptors.clear();
    await device.engine.syncNow();

    expect(device.engine.getStatus()).toMatchObject({
      isOnline: true,
      lastFailureCode: null,
    });
  });
});

it('notifies status subscribers only of changes', async () => {
  const { engine } = (await setUpDevice()).device;
  const syncingStates: boolean[] = [];
  engine.subscribe(() => syncingStates.push(engine.getStatus().isSyncing));

  await engine.syncNow();

  expect(syncingStates).toEqual([true, false]);
});
