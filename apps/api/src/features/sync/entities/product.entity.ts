import type { Product } from '@forecount/domain';
import { Column, Entity, Index } from 'typeorm';

import { StationRecordEntity } from './record.entity';

@Entity('products')
@Index(['organisationId', 'stationId'])
export class ProductEntity extends StationRecordEntity implements Product {
  @Column('text')
  name: string;

  @Column('text')
  category: Product['category'];

  @Column('text')
  unit: string;

  @Column('numeric')
  unitPrice: string;

  @Column('numeric')
  lowStockThreshold: string;

  @Column('numeric')
  initialStock: string;

  @Column('boolean')
  archived: boolean;

  @Column('numeric')
  currentStock: string;

  @Column('date', { nullable: true })
  stockDate: string | null;

  @Column('boolean', { default: false })
  unitLocked: boolean;
}
