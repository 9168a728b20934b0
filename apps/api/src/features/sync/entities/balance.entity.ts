import type { Balance } from '@forecount/domain';
import { Column, Entity, Unique } from 'typeorm';

import { InstantColumn } from './decorators';
import { StationRecordEntity } from './record.entity';

@Entity('balances')
@Unique(['organisationId', 'stationId', 'businessDate'])
export class BalanceEntity extends StationRecordEntity implements Balance {
  @Column('date')
  businessDate: string;

  @Column('integer')
  currentStep: number;

  @Column('integer', { array: true })
  stepsDone: number[];

  @Column('text')
  status: Balance['status'];

  @Column('bigint', { nullable: true })
  cashDeclared: number | null;

  @Column('uuid', { array: true })
  participantIds: string[];

  @Column('uuid', { nullable: true })
  closeEventId: string | null;

  @Column('uuid', { nullable: true })
  closedBy: string | null;

  @InstantColumn({ nullable: true })
  closedAt: string | null;

  @Column('uuid', { nullable: true })
  approvedBy: string | null;

  @InstantColumn({ nullable: true })
  approvedAt: string | null;

  @Column('text', { nullable: true })
  reopenReason: string | null;

  @Column('bigint', { nullable: true })
  totalSales: number | null;

  @Column('bigint', { nullable: true })
  totalExpenses: number | null;

  @Column('bigint', { nullable: true })
  cashExpected: number | null;

  @Column('integer', { nullable: true })
  flaggedLineCount: number | null;

  @Column('numeric', { nullable: true })
  varianceTolerancePct: string | null;

  @Column('json', { nullable: true })
  summary: Balance['summary'];
}
