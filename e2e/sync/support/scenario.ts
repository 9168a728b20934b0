import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  createId,
  type BalanceEventType,
  type RecordEdit,
  type Role,
} from '@forecount/domain';
import {
  buildExpense,
  buildProduct,
  buildStation,
  buildUpsert,
  getBalanceId,
  MONDAY,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { openNodeConnection } from '@forecount/offline-store/test/nodeConnection';
import { onTestFinished } from 'vitest';

import { createImage } from '../../../apps/api/test/support/images';
import { expectDeviceToMatch } from './convergence';
import { Device, type DeviceOptions } from './Device';
import { expectConsistentFigures } from './figures';
import { Organisation, readSnapshot } from './Organisation';
import type { Server, User } from './server';

/** Returns the path of a file in a directory that is deleted when the test ends. */
export function createDatabasePath() {
  const directory = mkdtempSync(join(tmpdir(), 'forecount-sync-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return join(directory, 'device.db');
}

export async function saveExpenseWithPhoto(device: Device) {
  const receiptPhotoId = createId();
  await device.photoFiles.writePhoto(
    receiptPhotoId,
    await createImage().jpeg().toBuffer(),
  );
  await device.saveEdits(buildExpense(MONDAY, { receiptPhotoId }));
  return receiptPhotoId;
}

export function buildReopen(date: string, closeEventId: string) {
  return buildUpsert('balanceEvent', {
    type: 'reopened',
    balanceId: getBalanceId(date),
    closeEventId,
    reason: 'Recount',
  });
}

/** Creates an organisation with one station, one product and edits, saved on its owner's device. */
export async function setUpScenario(server: Server, ...edits: RecordEdit[]) {
  const ownerUser = await server.signIn();
  const organisation = await Organisation.create(server, ownerUser);

  async function openDevice(user: User, options?: Partial<DeviceOptions>) {
    const path = createDatabasePath();
    const device = await Device.open({
      server,
      user,
      organisationId: organisation.id,
      openConnection: () => openNodeConnection(path),
      ...options,
    });
    onTestFinished(() => device.stopApp());
    return device;
  }

  /** Adds a member of the station, and returns their device after its first sync. */
  async function addDevice(role: Role, options?: Partial<DeviceOptions>) {
    const user = await server.signIn();
    await organisation.addMember(user, role, [STATION_ID]);
    const device = await openDevice(user, options);
    await device.sync();
    return device;
  }

  /** Syncs devices in order, twice, and asserts that they and the stored figures are correct. */
  async function syncToConvergence(...devices: Device[]) {
    for (const device of [...devices, ...devices]) {
      await device.sync();
    }
    const snapshot = await readSnapshot(organisation);
    expectConsistentFigures(snapshot);
    for (const device of devices) {
      await expectDeviceToMatch(device, snapshot);
    }
    return snapshot;
  }

  async function listEvents(type: BalanceEventType) {
    const events = await organisation.listRecords('balanceEvent');
    return events.filter((event) => event.type === type);
  }

  const owner = await openDevice(ownerUser);

  /** Saves on the owner's device and syncs it. */
  async function pushEdits(...ownerEdits: RecordEdit[]) {
    await owner.saveEdits(...ownerEdits);
    await owner.sync();
  }

  await owner.sync();
  await pushEdits(buildStation(), buildProduct(), ...edits);
  return {
    organisation,
    owner,
    openDevice,
    addDevice,
    pushEdits,
    listEvents,
    syncToConvergence,
  };
}
