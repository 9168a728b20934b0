import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The Apple token of a deleted account, kept until Apple confirms its revocation. */
@Entity('pending_revocations')
export class PendingRevocationEntity {
  @PrimaryColumn('text')
  refreshToken: string;

  @Column('timestamptz')
  expiresAt: Date;
}
