import type { UserProfile } from '@forecount/domain';
import { Column, Entity } from 'typeorm';

import { OrganisationForeignKey } from './decorators';
import { RecordEntity } from './record.entity';

@Entity('user_profiles')
@OrganisationForeignKey()
export class UserProfileEntity extends RecordEntity implements UserProfile {
  @Column('text', { nullable: true })
  name: string | null;
}
