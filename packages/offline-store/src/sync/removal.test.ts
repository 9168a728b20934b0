import { ApiError, NetworkError } from '@forecount/api-client';
import { ENTITIES } from '@forecount/domain';
import { buildExpense, MONDAY } from '@forecount/domain/test/stationFixture';
import { expect, it, vi } from 'vitest';

import { getLocalValue, StoreWipedError, SyncEngine } from '..';
import { failConnection, setUpDevice } from '../../test/syncFixture';
import { storePulledRecords } from '../../test/testStore';

async function setUpRemovedClerk() {
  const { fixture, device } = await setUpDevice('clerk');
  const photoId = await device.saveExpenseWithPhoto();
  fixture.removeMember('clerk');
  return { fixture, device, photoId };
}

it('sends the unsent entries and photos before the wipe', async () => {
  const { fixture, device, photoId } = await setUpRemovedClerk();

  await device.engine.syncNow();

  expect(fixture.listServerRecords('balanceEvent')).toMatchObject([
    { lateEntry: { cause: 'membership_removed' } },
  ]);
  expect(fixture.listPhotoIds()).toEqual([photoId]);
});

it('wipes records, local values and photos', async () => {
  const { device } = await setUpRemovedClerk();
  await device.store.setLocalValue('form', 'typed text');

  await device.engine.syncNow();

  expect((await Promise.all(ENTITIES.map(device.listRecords))).flat()).toEqual(
    [],
  );
  expect(await device.store.read(getLocalValue, 'form')).toBeNull();
  expect(device.hardware.photoFiles.bytesByPhotoId.size).toBe(0);
  expect(device.onMembershipRemoved).toHaveBeenCalledOnce();
});

it('wipes nothing while a photo cannot be sent', async () => {
  const { device } = await setUpRemovedClerk();
  device.interceptors.set('/receipts', failConnection);

  await device.engine.syncNow();

  expect(await device.listRecords('expense')).toHaveLength(1);
  expect(device.onMembershipRemoved).not.toHaveBeenCalled();
});

it('also sends an entry that is saved just before the wipe', async () => {
  const { fixture, device } = await setUpRemovedClerk();
  device.interceptors.set('/receipts', async (forward) => {
    device.interceptors.clear();
    await device.saveEdits(buildExpense(MONDAY));
    return forward();
  });

  await device.engine.syncNow();

  expect(fixture.listServerRecords('balanceEvent')).toHaveLength(2);
});

it('refuses a page that arrives after the wipe', async () => {
  const { fixture, device } = await setUpRemovedClerk();
  await device.engine.syncNow();

  const write = storePulledRecords(device.store, {
    station: fixture.listServerRecords('station'),
  });

  await expect(write).rejects.toThrow(StoreWipedError);
});

it('refuses a photo that arrives after the wipe', async () => {
  const { fixture, device } = await setUpDevice('clerk');
  const photoId = await device.saveExpenseWithPhoto();
  await device.engine.syncNow();
  await device.hardware.photoFiles.deleteAllPhotos();
  device.interceptors.set(`/receipts/${photoId}`, async (forward) => {
    const response = await forward();
    fixture.removeMember('clerk');
    await device.engine.syncNow();
    return response;
  });

  await expect(device.engine.downloadPhoto(photoId)).rejects.toThrow(
    StoreWipedError,
  );

  expect(device.hardware.photoFiles.bytesByPhotoId.size).toBe(0);
});

it('sends smaller batches after timeouts', async () => {
  const { device } = await setUpDevice('clerk');
  await device.saveEdits(
    ...Array.from({ length: 130 }, () => buildExpense(MONDAY)),
  );
  const removalError = new ApiError(403, {
    code: 'membership_removed',
    message: 'removed',
  });
  const onMembershipRemoved = vi.fn();
  const engine = new SyncEngine({
    onMembershipRemoved,
    store: device.store,
    apiClient: {
      pushOps: ({ ops }) =>
        Promise.reject(
          ops.length > 125 ? new NetworkError('timeout') : removalError,
        ),
      pullChanges: vi.fn(),
      uploadReceipt: vi.fn(),
      downloadReceipt: vi.fn(),
    },
  });

  for (let attempt = 0; attempt < 3; attempt += 1) {
    await engine.syncNow();
  }

  expect(onMembershipRemoved).toHaveBeenCalledOnce();
});
