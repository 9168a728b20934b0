import type { SaleLine } from '@forecount/domain';
import { Column, Entity } from 'typeorm';

import { BalanceLineEntity } from './record.entity';

@Entity('sale_lines')
export class SaleLineEntity extends BalanceLineEntity implements SaleLine {
  @Column('bigint')
  amount: number;

  @Column('uuid', { nullable: true })
  shiftId: string | null;

  @Column('text')
  reference: string;

  @Column('uuid')
  productId: string;

  @Column('numeric')
  quantity: string;

  @Column('numeric')
  unitPrice: string;

  @Column('text')
  paymentMethod: SaleLine['paymentMethod'];

  @Column('uuid', { nullable: true })
  customerId: string | null;
}
