import type { StockLine } from '@forecount/domain';
import { Column, Entity } from 'typeorm';

import { BalanceLineEntity } from './record.entity';

@Entity('stock_lines')
export class StockLineEntity extends BalanceLineEntity implements StockLine {
  @Column('uuid')
  productId: string;

  @Column('numeric', { nullable: true })
  closingCounted: string | null;

  @Column('json', { nullable: true })
  dips: StockLine['dips'];

  @Column('numeric', { nullable: true })
  opening: string | null;

  @Column('numeric', { nullable: true })
  received: string | null;

  @Column('numeric', { nullable: true })
  sold: string | null;

  @Column('numeric', { nullable: true })
  variance: string | null;

  @Column('numeric', { nullable: true })
  closingQuantity: string | null;
}
