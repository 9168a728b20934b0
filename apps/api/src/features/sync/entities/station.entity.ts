import type { Station } from '@forecount/domain';
import { Column, Entity } from 'typeorm';

import { OrganisationForeignKey } from './decorators';
import { RecordEntity } from './record.entity';

@Entity('stations')
@OrganisationForeignKey()
export class StationEntity extends RecordEntity implements Station {
  @Column('text')
  name: string;

  @Column('text')
  currency: string;

  @Column('text')
  timezone: string;

  @Column('numeric')
  varianceTolerancePct: string;

  @Column('boolean')
  archived: boolean;

  @Column('text', { array: true })
  extraPaymentMethods: Station['extraPaymentMethods'];

  @Column('text', { array: true })
  enabledFeatures: Station['enabledFeatures'];

  @Column('boolean')
  currencyLocked: boolean;

  @Column('bigint')
  carriedFloat: number;
}
