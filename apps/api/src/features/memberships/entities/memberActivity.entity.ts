import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Separate from the membership record, so that a sync does not create a change to pull. */
@Entity('member_activity')
export class MemberActivityEntity {
  @PrimaryColumn('uuid')
  organisationId: string;

  @PrimaryColumn('uuid')
  userId: string;

  @Column('timestamptz')
  lastSyncAt: Date;
}
