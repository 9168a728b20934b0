import type { Tank } from '@forecount/domain';
import { Column, Entity, Index } from 'typeorm';

import { StationRecordEntity } from './record.entity';

@Entity('tanks')
@Index(['organisationId', 'stationId'])
export class TankEntity extends StationRecordEntity implements Tank {
  @Column('uuid')
  productId: string;

  @Column('text')
  name: string;

  @Column('boolean')
  archived: boolean;

  @Column('numeric')
  capacity: string;

  @Column('json')
  calibrationTable: Tank['calibrationTable'];

  @Column('numeric', { nullable: true })
  lastDipVolume: string | null;

  @Column('date', { nullable: true })
  dipDate: string | null;
}
