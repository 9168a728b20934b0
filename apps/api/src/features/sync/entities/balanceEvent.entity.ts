import type { BalanceEvent } from '@forecount/domain';
import { Column, Entity, Index } from 'typeorm';

import { InstantColumn } from './decorators';
import { StationRecordEntity } from './record.entity';

@Entity('balance_events')
@Index(['organisationId', 'stationId', 'date'])
@Index(['organisationId', 'targetRecordId'], { where: "type = 'late_entry'" })
export class BalanceEventEntity
  extends StationRecordEntity
  implements BalanceEvent
{
  @Column('uuid', { nullable: true })
  balanceId: string | null;

  @Column('date', { nullable: true })
  date: string | null;

  @Column('text')
  type: BalanceEvent['type'];

  @InstantColumn()
  occurredAt: string;

  @Column('text', { nullable: true })
  reason: string | null;

  @Column('bigint', { nullable: true })
  cashDeclared: number | null;

  @Column('uuid', { nullable: true })
  closeEventId: string | null;

  @Column('uuid', { nullable: true })
  lateEntryEventId: string | null;

  @Column('json', { nullable: true })
  totals: BalanceEvent['totals'];

  @Column('json', { nullable: true })
  previousTotals: BalanceEvent['previousTotals'];

  @Column('text', { nullable: true })
  targetEntity: BalanceEvent['targetEntity'];

  @Column('uuid', { nullable: true })
  targetRecordId: string | null;

  @Column('json', { nullable: true })
  conflict: BalanceEvent['conflict'];

  @Column('json', { nullable: true })
  lateEntry: BalanceEvent['lateEntry'];

  @InstantColumn({ nullable: true })
  resolvedAt: string | null;
}
