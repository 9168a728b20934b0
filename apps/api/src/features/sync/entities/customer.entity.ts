import type { Customer } from '@forecount/domain';
import { Column, Entity, Index } from 'typeorm';

import { StationRecordEntity } from './record.entity';

@Entity('customers')
@Index(['organisationId', 'stationId'])
export class CustomerEntity extends StationRecordEntity implements Customer {
  @Column('text')
  name: string;

  @Column('text')
  note: string;

  @Column('bigint', { nullable: true })
  creditLimit: number | null;

  @Column('boolean')
  archived: boolean;

  @Column('bigint')
  amountOwed: number;

  @Column('json', { nullable: true })
  openingDebt: Customer['openingDebt'];
}
