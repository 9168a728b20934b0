import { expect, it, vi } from 'vitest';

import { createSyncFixture, setUpDevice } from '../../test/syncFixture';

/** The fixture's 9 records make 3 pages. */
async function setUpPagedDownload() {
  const fixture = await createSyncFixture({ pageChangeCount: 3 });
  return { fixture, device: await fixture.openDevice() };
}

it('reports progress until the first download is complete', async () => {
  const { engine, store } = (await setUpPagedDownload()).device;
  const statuses = [engine.getStatus()];
  store.subscribeToCommits(() => statuses.push(engine.getStatus()));

  await engine.syncNow();

  expect(statuses).toMatchObject([
    { downloadProgress: 0, isDataComplete: false, lastSyncAt: null },
    { downloadProgress: 1 / 3, isDataComplete: false, lastSyncAt: null },
    { downloadProgress: 2 / 3, isDataComplete: false, lastSyncAt: null },
    {
      downloadProgress: null,
      isDataComplete: true,
      lastSyncAt: expect.any(String),
    },
  ]);
});

it('requests exactly one page ahead of the page that it writes', async () => {
  const { device } = await setUpPagedDownload();
  const write = device.store.write.bind(device.store);
  const requestCounts: number[] = [];
  vi.spyOn(device.store, 'write').mockImplementation(async (task) => {
    await new Promise((resolve) => setImmediate(resolve));
    requestCounts.push(device.requestPaths.length);
    return write(task);
  });

  await device.engine.syncNow();

  expect(requestCounts).toEqual([2, 3, 3]);
});

it('resumes at the page that could not be stored', async () => {
  const { fixture, device } = await setUpPagedDownload();
  device.hardware.connection.failingPattern = /into "products"/;
  await device.engine.syncNow();
  expect(device.engine.getStatus().lastFailureCode).toBe('storage_disk_full');
  device.hardware.connection.failingPattern = null;

  const restartedDevice = await fixture.openDevice('manager', device.hardware);
  await restartedDevice.engine.syncNow();

  expect(restartedDevice.requestPaths).toHaveLength(2);
  await restartedDevice.expectServerRecords();
});

it('makes one request and publishes no change on an idle sync', async () => {
  const { device } = await setUpDevice();
  const listener = vi.fn();
  device.store.subscribe(listener);

  await device.engine.syncNow();

  expect(device.requestPaths).toEqual(['/sync/pull']);
  expect(listener).not.toHaveBeenCalled();
});
