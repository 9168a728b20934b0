import type { RecordMetadata } from '@forecount/domain';
import { Column, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { InstantColumn } from './decorators';

/**
 * Base of the synchronised tables, which have one column per record field.
 * Decimals are numeric without a scale, so PostgreSQL adds no padding zeros.
 * Nested values are json, not jsonb, because a pull only copies their text.
 */
@Index(['organisationId', 'changeNumber'])
export abstract class RecordEntity implements RecordMetadata {
  @PrimaryColumn('uuid')
  organisationId: string;

  @PrimaryColumn('uuid')
  id: string;

  /** Taken from the organisation's change counter at each write. */
  @Column('bigint', { select: false })
  changeNumber?: number;

  @Column('integer')
  version: number;

  @InstantColumn()
  updatedAt: string;

  @InstantColumn({ nullable: true })
  deletedAt: string | null;

  /** User ids have no foreign key, because records outlive accounts. */
  @Column('uuid')
  createdBy: string;

  @Column('uuid')
  updatedBy: string;

  @Column('uuid', { nullable: true })
  lastOpId: string | null;
}

@ForeignKey(
  'stations',
  ['organisationId', 'stationId'],
  ['organisationId', 'id'],
  { onDelete: 'CASCADE' },
)
export abstract class StationRecordEntity extends RecordEntity {
  @Column('uuid')
  stationId: string;
}

/** Station and date identify the balance, so one index serves the key and date ranges. */
@Index(['organisationId', 'stationId', 'date'])
@ForeignKey(
  'balances',
  ['organisationId', 'stationId', 'date'],
  ['organisationId', 'stationId', 'businessDate'],
  { onDelete: 'CASCADE' },
)
export abstract class BalanceLineEntity extends RecordEntity {
  @Column('uuid')
  stationId: string;

  @Column('date')
  date: string;

  @Column('uuid')
  balanceId: string;
}
