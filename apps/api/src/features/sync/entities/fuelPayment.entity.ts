import type { FuelPayment } from '@forecount/domain';
import { Column, Entity } from 'typeorm';

import { BalanceLineEntity } from './record.entity';

@Entity('fuel_payments')
export class FuelPaymentEntity
  extends BalanceLineEntity
  implements FuelPayment
{
  @Column('bigint')
  amount: number;

  @Column('uuid', { nullable: true })
  shiftId: string | null;

  @Column('text')
  reference: string;

  @Column('text')
  paymentMethod: FuelPayment['paymentMethod'];

  @Column('uuid', { nullable: true })
  customerId: string | null;
}
