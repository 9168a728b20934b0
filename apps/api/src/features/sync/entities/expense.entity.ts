import type { Expense } from '@forecount/domain';
import { Column, Entity, Index } from 'typeorm';

import { StationRecordEntity } from './record.entity';

@Entity('expenses')
@Index(['organisationId', 'stationId', 'date'])
export class ExpenseEntity extends StationRecordEntity implements Expense {
  @Column('date')
  date: string;

  @Column('uuid', { nullable: true })
  balanceId: string | null;

  @Column('text')
  category: Expense['category'];

  @Column('bigint')
  amount: number;

  @Column('text')
  note: string;

  @Column('uuid', { nullable: true })
  receiptPhotoId: string | null;

  @Column('boolean')
  paidFromDrawer: boolean;

  @Column('uuid', { nullable: true })
  shiftId: string | null;
}
