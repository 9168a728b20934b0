import type { Shift } from '@forecount/domain';
import { Column, Entity } from 'typeorm';

import { InstantColumn } from './decorators';
import { BalanceLineEntity } from './record.entity';

@Entity('shifts')
export class ShiftEntity extends BalanceLineEntity implements Shift {
  @Column('uuid')
  userId: string;

  @Column('bigint', { nullable: true })
  cashCounted: number | null;

  @Column('uuid', { nullable: true })
  meterShiftId: string | null;

  @InstantColumn()
  openedAt: string;

  @InstantColumn({ nullable: true })
  handedOverAt: string | null;
}
