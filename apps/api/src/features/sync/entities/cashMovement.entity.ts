import type { CashMovement } from '@forecount/domain';
import { Column, Entity } from 'typeorm';

import { BalanceLineEntity } from './record.entity';

@Entity('cash_movements')
export class CashMovementEntity
  extends BalanceLineEntity
  implements CashMovement
{
  @Column('bigint')
  amount: number;

  @Column('uuid', { nullable: true })
  shiftId: string | null;

  @Column('text')
  reference: string;

  @Column('text')
  type: CashMovement['type'];

  @Column('uuid', { nullable: true })
  receiptPhotoId: string | null;
}
