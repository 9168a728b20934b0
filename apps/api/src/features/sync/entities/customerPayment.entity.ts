import type { CustomerPayment } from '@forecount/domain';
import { Column, Entity } from 'typeorm';

import { BalanceLineEntity } from './record.entity';

@Entity('customer_payments')
export class CustomerPaymentEntity
  extends BalanceLineEntity
  implements CustomerPayment
{
  @Column('bigint')
  amount: number;

  @Column('uuid', { nullable: true })
  shiftId: string | null;

  @Column('text')
  reference: string;

  @Column('text')
  paymentMethod: CustomerPayment['paymentMethod'];

  @Column('uuid')
  customerId: string;
}
