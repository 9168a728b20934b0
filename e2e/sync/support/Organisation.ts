import type { ApiClient, MembershipChanges } from '@forecount/api-client';
import {
  ENTITIES,
  type Entity,
  type RecordBatch,
  type RecordByEntity,
  type Role,
} from '@forecount/domain';

import { PAGE_CHANGE_COUNT } from '../../../apps/api/src/features/sync/pull.service';
import { buildSelectSql } from '../../../apps/api/src/features/sync/storage/recordSql';
import type { Server, User } from './server';

export type Snapshot = Required<RecordBatch>;

export async function readSnapshot(source: {
  listRecords(entity: Entity): Promise<unknown>;
}) {
  const snapshot: Record<string, unknown> = {};
  for (const entity of ENTITIES) {
    snapshot[entity] = await source.listRecords(entity);
  }
  return snapshot as Snapshot;
}

/** One organisation on the real server. Records are read from PostgreSQL, not through a pull. */
export class Organisation {
  readonly id: string;
  private readonly server: Server;
  private readonly ownerClient: ApiClient;
  private readonly membershipIdsByUserId = new Map<string, string>();

  constructor(server: Server, owner: User, id: string) {
    this.id = id;
    this.server = server;
    this.ownerClient = server.createClient(owner);
  }

  static async create(server: Server, owner: User) {
    const { organisation } = await server
      .createClient(owner)
      .createOrganisation({ name: 'Atlas Fuels' });
    return new Organisation(server, owner, organisation.id);
  }

  async addMember(user: User, role: Role, stationIds: string[]) {
    const { code } = await this.ownerClient.createInvite({
      organisationId: this.id,
      role,
      stationIds: role === 'owner' ? [] : stationIds,
    });
    const { membership } = await this.server
      .createClient(user)
      .acceptInvite(code);
    this.membershipIdsByUserId.set(user.id, membership.id);
  }

  updateMember(user: User, changes: MembershipChanges) {
    const membershipId = this.membershipIdsByUserId.get(user.id)!;
    return this.ownerClient.updateMembership(membershipId, changes);
  }

  removeMember(user: User) {
    const membershipId = this.membershipIdsByUserId.get(user.id)!;
    return this.ownerClient.removeMembership(membershipId);
  }

  downloadPhoto(id: string) {
    return this.ownerClient.downloadReceipt({ organisationId: this.id, id });
  }

  /** Includes tombstones, in id order. */
  listRecords<E extends Entity>(entity: E): Promise<RecordByEntity[E][]> {
    const { manager } = this.server.dataSource;
    return manager.query(
      `${buildSelectSql(manager, entity, 'true')} ORDER BY id`,
      [this.id],
    );
  }

  /** Skips change numbers, so that an up-to-date device's next page ends after changeCount more changes. */
  async insertPageBreak(changeCount = 0) {
    await this.server.dataSource.query(
      `UPDATE change_counters SET last_change_number = last_change_number + $2
       WHERE organisation_id = $1`,
      [this.id, PAGE_CHANGE_COUNT - changeCount],
    );
  }

  /** Copies the organisation's rows of every table, and returns the function that restores them. */
  async createBackup() {
    const { dataSource } = this.server;
    const tableNames = dataSource.entityMetadatas
      .filter((table) => table.findColumnWithPropertyName('organisationId'))
      .map(({ tableName }) => tableName);
    const selections = tableNames.map(
      (name) =>
        `(SELECT json_agg(${name}) FROM ${name} WHERE organisation_id = $1)::text AS ${name}`,
    );
    const [jsonByTableName] = await dataSource.query(
      `SELECT ${selections.join()}`,
      [this.id],
    );
    // Foreign keys are checked at the end of a statement, so one statement needs no table order.
    const insertions = tableNames.map(
      (name, index) => `restored_${name} AS (
        INSERT INTO ${name} SELECT * FROM json_populate_recordset(NULL::${name}, $${index + 1})
      )`,
    );
    return () =>
      dataSource.transaction(async (manager) => {
        await manager.query(
          'DELETE FROM organisations WHERE organisation_id = $1',
          [this.id],
        );
        await manager.query(
          `WITH ${insertions.join()} SELECT`,
          tableNames.map((name) => jsonByTableName[name]),
        );
      });
  }
}
