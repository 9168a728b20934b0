import { openNodeConnection } from '@forecount/offline-store/test/nodeConnection';
import type { RecordEdit, Role } from '@forecount/domain';
import { MONDAY } from '@forecount/domain/test/stationFixture';
import {
  EditRejectedError,
  type SqliteConnection,
} from '@forecount/offline-store';

import { Device } from '../support/Device';
import type { Organisation } from '../support/Organisation';
import type { Server, User } from '../support/server';
import type { Choices } from './Choices';
import { entryBuilders, openForm } from './entries';
import { SavedOpLog } from './SavedOpLog';

export interface DevicePlan {
  role: Role;
  clockErrorMs: number;
}

const INITIAL_ENTITIES_BY_STATION = [
  ['station', 'product', 'nozzle', 'tank', 'customer'],
  ['station', 'product'],
] as const;

/** The state of one simulated organisation. */
export class Run {
  readonly server: Server;
  readonly organisation: Organisation;
  readonly choices: Choices;
  readonly stationIds: string[];
  readonly devices: Device[] = [];
  readonly savedOpLog = new SavedOpLog();
  readonly delayedRequests: (() => Promise<Response>)[] = [];
  readonly trace: string[] = [];
  retryCount = 0;
  restoreCount = 0;
  restoreBackup: (() => Promise<void>) | undefined;
  private readonly connections: SqliteConnection[] = [];

  constructor(server: Server, organisation: Organisation, choices: Choices) {
    this.server = server;
    this.organisation = organisation;
    this.choices = choices;
    this.stationIds = INITIAL_ENTITIES_BY_STATION.map(() => choices.createId());
  }

  /** users[0] is the owner, who uses every device with the role "owner". plans[0] is such a device. */
  async openDevices(plans: DevicePlan[], users: User[]) {
    for (const [index, { role, clockErrorMs }] of plans.entries()) {
      const user = users[role === 'owner' ? 0 : index]!;
      if (role !== 'owner') {
        await this.organisation.addMember(user, role, this.pickStationIds());
      }
      const connection = openNodeConnection();
      this.connections.push(connection);
      const device = await Device.open({
        server: this.server,
        organisationId: this.organisation.id,
        user,
        clockErrorMs,
        // An in-memory database survives a restart only while its connection is open.
        openConnection: () => ({ ...connection, close: async () => {} }),
      });
      this.devices.push(device);
      await device.sync();
      if (index === 0) {
        await this.createStations(device);
      }
    }
  }

  async closeDevices() {
    for (const connection of this.connections) {
      await connection.close();
    }
  }

  /** Favours the first station, so that devices often change the same records. */
  pickStationId() {
    return this.stationIds[this.choices.pickBoolean(92) ? 0 : 1]!;
  }

  pickStationIds() {
    return this.choices.pickBoolean()
      ? this.stationIds
      : [this.pickStationId()];
  }

  /** Returns false when the store rejects the save, which the user sees as a form error. */
  async trySave(device: Device, save: () => Promise<void>) {
    try {
      await save();
    } catch (error) {
      if (!(error instanceof EditRejectedError)) {
        throw error;
      }
      this.trace.push(`  not saved: ${error.code}`);
      return false;
    }
    for (const op of await this.savedOpLog.recordNewOps(device)) {
      this.trace.push(
        `  op ${op.id}: ${op.op} ${op.entity} ${op.recordId} ${JSON.stringify(op.payload)}`,
      );
    }
    return true;
  }

  saveEdits(device: Device, ...edits: RecordEdit[]) {
    return this.trySave(device, () => device.saveEdits(...edits));
  }

  private async createStations(device: Device) {
    for (const [index, stationId] of this.stationIds.entries()) {
      for (const entity of INITIAL_ENTITIES_BY_STATION[index]!) {
        const form = openForm(device, this.choices, stationId, MONDAY);
        await this.saveEdits(device, await entryBuilders[entity](form));
      }
    }
    await device.sync();
  }
}
