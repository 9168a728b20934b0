import type { MeterReading } from '@forecount/domain';
import { Column, Entity } from 'typeorm';

import { BalanceLineEntity } from './record.entity';

@Entity('meter_readings')
export class MeterReadingEntity
  extends BalanceLineEntity
  implements MeterReading
{
  @Column('uuid')
  nozzleId: string;

  @Column('uuid')
  productId: string;

  @Column('text')
  boundary: MeterReading['boundary'];

  @Column('uuid', { nullable: true })
  priceChangeId: string | null;

  @Column('text', { nullable: true })
  priceChangeTime: string | null;

  @Column('uuid', { nullable: true })
  shiftId: string | null;

  @Column('numeric')
  reading: string;

  @Column('numeric')
  unitPrice: string;

  @Column('numeric')
  testReturnVolume: string;

  @Column('numeric', { nullable: true })
  meterModulus: string | null;

  @Column('numeric', { nullable: true })
  replacedMeterReading: string | null;

  @Column('numeric', { nullable: true })
  newMeterReading: string | null;
}
