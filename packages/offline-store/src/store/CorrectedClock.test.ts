import { buildExpense, MONDAY } from '@forecount/domain/test/stationFixture';
import { expect, it } from 'vitest';

import { DAY_MS, setUpDevice } from '../../test/syncFixture';

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * DAY_MS;

async function syncWithClockError(clockErrorMs: number) {
  const { fixture, device } = await setUpDevice();
  device.hardware.clockErrorMs = clockErrorMs;
  await device.engine.syncNow();
  return { fixture, device };
}

it.each([HOUR_MS, -HOUR_MS, YEAR_MS, -YEAR_MS])(
  'still corrects an error of %i ms after a restart two days later',
  async (clockErrorMs) => {
    const { fixture, device } = await syncWithClockError(clockErrorMs);
    fixture.time.now += 2 * DAY_MS;

    const { store, engine } = await fixture.openDevice(
      'manager',
      device.hardware,
    );

    expect(store.clock.getTime().getTime()).toBe(fixture.time.now);
    expect(engine.getStatus().isClockWrong).toBe(true);
  },
);

it.each([HOUR_MS, YEAR_MS, -DAY_MS, -YEAR_MS])(
  'stops correcting an error of %i ms when the user fixes it offline',
  async (clockErrorMs) => {
    const { fixture, device } = await syncWithClockError(clockErrorMs);

    device.hardware.clockErrorMs = 0;

    expect(device.store.clock.getTime().getTime()).toBe(fixture.time.now);
    expect(device.store.clock.isDeviceClockWrong()).toBe(false);
  },
);

it('does not mistake a slow response for a clock error', async () => {
  const { fixture, device } = await setUpDevice();
  device.interceptors.set('/sync/pull', async (forward) => {
    const response = await forward();
    fixture.time.now += HOUR_MS;
    return response;
  });

  await device.engine.syncNow();

  expect(device.store.clock.getTime().getTime()).toBe(fixture.time.now);
});

it('gives an entry its real time on a device that is a year behind', async () => {
  const { fixture, device } = await syncWithClockError(-YEAR_MS);

  await device.saveEdits(buildExpense(MONDAY));
  await device.engine.syncNow();

  expect(fixture.listServerRecords('expense')).toMatchObject([
    { updatedAt: new Date(fixture.time.now).toISOString() },
  ]);
});

it('accepts an entry after the clock is reset to the past while offline', async () => {
  const { device } = await setUpDevice();
  device.hardware.clockErrorMs = -YEAR_MS;

  await device.saveEdits(buildExpense(MONDAY));

  expect(device.engine.getStatus()).toMatchObject({
    pendingCount: 1,
    isClockWrong: true,
  });
});
