import { Column, Entity, PrimaryColumn, Unique } from 'typeorm';

import type { ProviderName } from '../../auth/identityProviders';

@Entity('users')
@Unique(['provider', 'subject'])
export class UserEntity {
  @PrimaryColumn('uuid')
  id: string;

  @Column('text')
  provider: ProviderName;

  /** The sub claim of the provider's identity tokens. */
  @Column('text')
  subject: string;

  @Column('text', { nullable: true })
  name: string | null;

  /** Lower case. Null unless the provider verified it. */
  @Column('text', { nullable: true })
  email: string | null;

  /** Kept only so that it can be revoked when the account is deleted. */
  @Column('text', { nullable: true })
  appleRefreshToken: string | null;

  @Column('timestamptz')
  createdAt: Date;
}
