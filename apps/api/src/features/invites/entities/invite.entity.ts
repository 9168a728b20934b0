import type { Role } from '@forecount/domain';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

import { OrganisationForeignKey } from '../../sync/entities/decorators';

@Entity('invites')
@OrganisationForeignKey()
export class InviteEntity {
  @PrimaryColumn('uuid')
  organisationId: string;

  @PrimaryColumn('uuid')
  id: string;

  @Column('text', { unique: true })
  code: string;

  @Column('text')
  role: Role;

  @Column('uuid', { array: true })
  stationIds: string[];

  /** Lower case. Makes the invite pending for that address; anyone with the code can accept. */
  @Column('text', { nullable: true })
  @Index()
  email: string | null;

  @Column('uuid')
  createdBy: string;

  @Column('timestamptz')
  expiresAt: Date;

  @Column('uuid', { nullable: true })
  usedBy: string | null;

  @Column('timestamptz', { nullable: true })
  revokedAt: Date | null;
}
