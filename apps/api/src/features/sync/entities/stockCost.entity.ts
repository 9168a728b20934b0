import type { StockCost } from '@forecount/domain';
import { Column, Entity, Index } from 'typeorm';

import { StationRecordEntity } from './record.entity';

@Entity('stock_costs')
@Index(['organisationId', 'stationId'])
export class StockCostEntity extends StationRecordEntity implements StockCost {
  @Column('uuid')
  productId: string;

  @Column('uuid', { nullable: true })
  stockReceiptId: string | null;

  @Column('date', { nullable: true })
  valuationDate: string | null;

  @Column('numeric')
  unitCost: string;
}
