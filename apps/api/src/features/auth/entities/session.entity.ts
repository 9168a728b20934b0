import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { UserEntity } from '../../accounts/entities/user.entity';

@Entity('sessions')
export class SessionEntity {
  /** SHA-256 of the bearer token. */
  @PrimaryColumn('text')
  tokenHash: string;

  /** Null once the account is deleted. Until expiresAt, the row tells its device to delete its data. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => UserEntity, { onDelete: 'SET NULL' })
  @Index()
  userId: string | null;

  @Column('timestamptz')
  @Index()
  expiresAt: Date;
}
