import type { AccountMembership, User } from '@forecount/api-client';
import {
  createId,
  ENTITIES,
  type Entity,
  type Member,
  type Membership,
  type OpResult,
  type Organisation,
  type RecordBatch,
  type RecordByEntity,
  type RecordMetadata,
} from '@forecount/domain';
import { MemoryRecordStore } from '@forecount/domain/test/memoryRecordStore';

import { assertRequest } from './httpError';

export type Assignment = Pick<Member, 'role' | 'stationIds'>;

interface StoredPhoto {
  stationId: string;
  uploadedBy: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** One organisation's records, each with the number of its last change. */
export class MemoryOrganisation extends MemoryRecordStore {
  readonly id: string;
  readonly lastSyncTimesByUserId = new Map<string, string>();
  resultsByOpId = new Map<string, OpResult>();
  photosById = new Map<string, StoredPhoto>();
  /** One random id per write. A cursor with an unknown id reveals a restore. */
  commitIds: string[] = [];
  lastChangeNumber = 0;
  private changeNumbersByKey = new Map<string, number>();
  private readonly getTime: () => Date;

  constructor(id: string, getTime: () => Date) {
    super();
    this.id = id;
    this.getTime = getTime;
  }

  override storeRecords(batch: RecordBatch): void {
    super.storeRecords(batch);
    this.commitIds.push(createId());
    for (const entity of ENTITIES) {
      for (const { id } of batch[entity] ?? []) {
        this.lastChangeNumber += 1;
        this.changeNumbersByKey.set(`${entity}/${id}`, this.lastChangeNumber);
      }
    }
  }

  /** Returns the records last changed after fromChangeNumber, up to toChangeNumber. */
  listChanges(fromChangeNumber: number, toChangeNumber: number): RecordBatch {
    return Object.fromEntries(
      ENTITIES.map((entity) => [
        entity,
        this.listRecords(entity).filter(({ id }) => {
          const changeNumber =
            this.changeNumbersByKey.get(`${entity}/${id}`) ?? 0;
          return (
            changeNumber > fromChangeNumber && changeNumber <= toChangeNumber
          );
        }),
      ]),
    );
  }

  createCopy(): MemoryOrganisation {
    const copy = new MemoryOrganisation(this.id, this.getTime);
    copy.storeRecords(this.listChanges(0, this.lastChangeNumber));
    copy.resultsByOpId = new Map(this.resultsByOpId);
    copy.photosById = new Map(this.photosById);
    copy.commitIds = [...this.commitIds];
    copy.lastChangeNumber = this.lastChangeNumber;
    copy.changeNumbersByKey = new Map(this.changeNumbersByKey);
    return copy;
  }

  getOrganisation(): Organisation {
    const organisation = this.getRecord('organisation', this.id);
    assertRequest(organisation, 404, 'not_found');
    return organisation;
  }

  setName(name: string, authorId: string): Organisation {
    const createdAt =
      this.getRecord('organisation', this.id)?.createdAt ??
      this.getTime().toISOString();
    return this.writeRecord(
      'organisation',
      this.id,
      { name, createdAt },
      authorId,
    );
  }

  findMembership(userId: string): Membership | undefined {
    return this.listRecords('membership').find(
      (member) => member.userId === userId,
    );
  }

  listActiveMemberships(): Membership[] {
    return this.listRecords('membership').filter(
      ({ status }) => status === 'active',
    );
  }

  describeMembership(membership: Membership): AccountMembership {
    return { ...membership, organisationName: this.getOrganisation().name };
  }

  isLastOwner(userId: string): boolean {
    const owners = this.listActiveMemberships().filter(
      ({ role }) => role === 'owner',
    );
    return owners.length === 1 && owners[0]?.userId === userId;
  }

  /** Makes user an active member, and reuses their earlier membership. */
  activateMember(user: User, { role, stationIds }: Assignment): Membership {
    this.writeProfile(user.id, user.name);
    const id = this.findMembership(user.id)?.id ?? createId();
    return this.writeRecord(
      'membership',
      id,
      {
        organisationId: this.id,
        userId: user.id,
        role,
        stationIds,
        teamId: null,
        status: 'active',
      },
      user.id,
    );
  }

  writeMembership(membership: Membership, authorId: string): Membership {
    return this.writeRecord('membership', membership.id, membership, authorId);
  }

  writeProfile(
    userId: string,
    name: string | null,
    deletedAt: string | null = null,
  ): void {
    const profile = {
      ...this.buildMetadata('userProfile', userId, userId),
      name,
      deletedAt,
    };
    this.storeRecords({ userProfile: [profile] });
  }

  private writeRecord<E extends Entity>(
    entity: E,
    id: string,
    fields: Omit<RecordByEntity[E], keyof RecordMetadata>,
    authorId: string,
  ): RecordByEntity[E] {
    const record = { ...fields, ...this.buildMetadata(entity, id, authorId) };
    this.storeRecords({ [entity]: [record] });
    return record as RecordByEntity[E];
  }

  private buildMetadata(
    entity: Entity,
    id: string,
    authorId: string,
  ): RecordMetadata {
    const storedRecord = this.getRecord(entity, id);
    return {
      id,
      version: (storedRecord?.version ?? 0) + 1,
      updatedAt: this.getTime().toISOString(),
      deletedAt: null,
      createdBy: storedRecord?.createdBy ?? authorId,
      updatedBy: authorId,
      lastOpId: null,
    };
  }
}
