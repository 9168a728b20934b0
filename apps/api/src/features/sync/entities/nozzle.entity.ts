import type { Nozzle } from '@forecount/domain';
import { Column, Entity, Index } from 'typeorm';

import { StationRecordEntity } from './record.entity';

@Entity('nozzles')
@Index(['organisationId', 'stationId'])
export class NozzleEntity extends StationRecordEntity implements Nozzle {
  @Column('uuid')
  productId: string;

  @Column('text')
  name: string;

  @Column('boolean')
  archived: boolean;

  @Column('numeric')
  initialReading: string;

  @Column('numeric')
  lastReading: string;

  @Column('date', { nullable: true })
  readingDate: string | null;

  @Column('numeric', { nullable: true })
  usualDailyVolume: string | null;
}
