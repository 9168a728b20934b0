import { Entity, PrimaryColumn } from 'typeorm';

import { InstantColumn, OrganisationForeignKey } from './decorators';

/** Separate from the membership, so that a sync is not itself a change to pull. */
@Entity('member_syncs')
@OrganisationForeignKey()
export class MemberSyncEntity {
  @PrimaryColumn('uuid')
  organisationId: string;

  @PrimaryColumn('uuid')
  userId: string;

  @InstantColumn()
  lastSyncedAt: string;
}
