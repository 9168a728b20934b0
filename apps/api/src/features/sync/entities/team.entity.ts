import type { Team } from '@forecount/domain';
import { Column, Entity, Index } from 'typeorm';

import { StationRecordEntity } from './record.entity';

@Entity('teams')
@Index(['organisationId', 'stationId'])
export class TeamEntity extends StationRecordEntity implements Team {
  @Column('text')
  name: string;
}
