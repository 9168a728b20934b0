import type { Membership } from '@forecount/domain';
import { Column, Entity, Index, Unique } from 'typeorm';

import { OrganisationForeignKey } from './decorators';
import { RecordEntity } from './record.entity';

@Entity('memberships')
@OrganisationForeignKey()
@Unique(['organisationId', 'userId'])
@Index(['userId'])
export class MembershipEntity extends RecordEntity implements Membership {
  @Column('uuid')
  userId: string;

  @Column('text')
  role: Membership['role'];

  @Column('uuid', { array: true })
  stationIds: string[];

  @Column('uuid', { nullable: true })
  teamId: string | null;

  @Column('text')
  status: Membership['status'];
}
