import type { Organisation } from '@forecount/domain';
import { Column, Entity, Unique } from 'typeorm';

import { InstantColumn } from './decorators';
import { RecordEntity } from './record.entity';

@Entity('organisations')
@Unique(['organisationId'])
export class OrganisationEntity extends RecordEntity implements Organisation {
  @Column('text')
  name: string;

  @InstantColumn()
  createdAt: string;
}
