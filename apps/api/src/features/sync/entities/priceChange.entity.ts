import type { PriceChange } from '@forecount/domain';
import { Column, Entity, Index } from 'typeorm';

import { StationRecordEntity } from './record.entity';

@Entity('price_changes')
@Index(['organisationId', 'stationId'])
export class PriceChangeEntity
  extends StationRecordEntity
  implements PriceChange
{
  @Column('uuid')
  productId: string;

  @Column('numeric')
  unitPrice: string;

  @Column('date')
  effectiveDate: string;

  @Column('text', { nullable: true })
  effectiveTime: string | null;
}
