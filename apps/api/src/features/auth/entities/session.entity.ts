import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { UserEntity } from '../../accounts/entities/user.entity';

@Entity('sessions')
export class SessionEntity {
  /** SHA-256 of the bearer token. */
  @PrimaryColumn('text')
  tokenHash: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  @Index()
  userId: string;

  @Column('timestamptz')
  @Index()
  expiresAt: Date;
}
