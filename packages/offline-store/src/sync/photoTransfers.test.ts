import { buildExpense, MONDAY } from '@forecount/domain/test/stationFixture';
import { describe, expect, it, vi } from 'vitest';

import { listFailedOps } from '..';
import { buildClosedDay } from '../../test/stationStore';
import {
  failConnection,
  PHOTO_BYTES,
  respondWithError,
  setUpDevice,
} from '../../test/syncFixture';

describe('upload', () => {
  it('retries after 5 s, and keeps the entry pending until then', async () => {
    const { fixture, device } = await setUpDevice();
    const photoId = await device.saveExpenseWithPhoto();
    device.interceptors.set('/receipts', failConnection);
    device.engine.setForeground(false);
    device.engine.start();
    await device.engine.waitUntilIdle();
    expect(device.engine.getStatus().pendingCount).toBe(1);
    expect(device.timers.listDelays()).toEqual([5000]);

    device.interceptors.clear();
    device.timers.runScheduledCalls();
    await device.engine.waitUntilIdle();

    expect(fixture.listPhotoIds()).toEqual([photoId]);
    expect(device.engine.getStatus().pendingCount).toBe(0);
  });

  it('does not delay an op that is saved while it is in flight', async () => {
    const { fixture, device } = await setUpDevice();
    await device.saveExpenseWithPhoto();
    device.interceptors.set('/receipts', async (forward) => {
      await device.saveEdits(buildExpense(MONDAY));
      await vi.waitUntil(
        () => fixture.listServerRecords('expense').length === 2,
      );
      return forward();
    });

    device.engine.start();
    await device.engine.waitUntilIdle();

    expect(device.failures).toEqual([]);
    expect(fixture.listPhotoIds()).toHaveLength(1);
  });

  it('continues with the next photo after a server error', async () => {
    const { fixture, device } = await setUpDevice();
    const firstPhotoId = await device.saveExpenseWithPhoto();
    const secondPhotoId = await device.saveExpenseWithPhoto();
    device.interceptors.set('/receipts', (forward, { url }) =>
      url.includes(firstPhotoId)
        ? respondWithError(500, 'internal_error')
        : forward(),
    );

    await device.engine.syncNow();

    expect(fixture.listPhotoIds()).toEqual([secondPhotoId]);
  });

  it('sends the photo of a late entry', async () => {
    const { fixture, device } = await setUpDevice();
    const photoId = await device.saveExpenseWithPhoto();
    await fixture.pushEdits(...buildClosedDay(MONDAY));

    await device.engine.syncNow();

    expect(fixture.listPhotoIds()).toEqual([photoId]);
  });
});

describe('a refused photo', () => {
  async function setUpRefusedPhoto() {
    const { fixture, device } = await setUpDevice();
    const photoId = await device.saveExpenseWithPhoto(
      new Uint8Array([1, 2, 3]),
    );
    await device.engine.syncNow();
    return { fixture, device, photoId };
  }

  it('is listed with its entry', async () => {
    const { device, photoId } = await setUpRefusedPhoto();

    expect(await device.store.read(listFailedOps)).toMatchObject([
      { id: photoId, code: 'photo_rejected', payload: { amount: 3000 } },
    ]);
    expect(device.engine.getStatus()).toMatchObject({
      pendingCount: 0,
      failedCount: 1,
    });
  });

  it('is uploaded again on Retry', async () => {
    const { fixture, device, photoId } = await setUpRefusedPhoto();
    await device.hardware.photoFiles.writePhoto(photoId, PHOTO_BYTES);

    await device.store.retryFailedOp(photoId);
    await device.engine.syncNow();

    expect(fixture.listPhotoIds()).toEqual([photoId]);
  });

  it('leaves the list on Discard, and its entry stays', async () => {
    const { device, photoId } = await setUpRefusedPhoto();

    await device.store.discardFailedOp(photoId);

    expect(device.engine.getStatus().failedCount).toBe(0);
    expect(await device.listRecords('expense')).toHaveLength(1);
  });
});

describe('download', () => {
  async function setUpDownloadedPhoto() {
    const { fixture, device: uploadingDevice } = await setUpDevice();
    const photoId = await uploadingDevice.saveExpenseWithPhoto();
    await uploadingDevice.engine.syncNow();
    const device = await fixture.openSyncedDevice('owner');
    await device.engine.downloadPhoto(photoId);
    return { device, photoId };
  }

  it('stores the file on a second device with one request', async () => {
    const { device, photoId } = await setUpDownloadedPhoto();

    await device.engine.downloadPhoto(photoId);

    expect(device.hardware.photoFiles.bytesByPhotoId.get(photoId)).toEqual(
      PHOTO_BYTES,
    );
    expect(device.requestPaths).toEqual([`/receipts/${photoId}`]);
  });

  it('is not followed by an upload when the entry is edited', async () => {
    const { device, photoId } = await setUpDownloadedPhoto();
    const [expense] = await device.listRecords('expense');

    await device.saveEdits(
      buildExpense(MONDAY, { amount: 1, receiptPhotoId: photoId }, expense!.id),
    );
    await device.engine.syncNow();

    expect(device.requestPaths).not.toContain('/receipts');
  });
});
