import { Column, Entity, PrimaryColumn } from 'typeorm';

/** An identity token that was exchanged for a session and cannot be replayed. */
@Entity('used_identity_tokens')
export class UsedIdentityTokenEntity {
  @PrimaryColumn('text')
  tokenHash: string;

  @Column('timestamptz')
  expiresAt: Date;
}
