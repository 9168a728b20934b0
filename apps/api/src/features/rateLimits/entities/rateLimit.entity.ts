import { Column, Entity, PrimaryColumn } from 'typeorm';

export const RATE_LIMIT_TABLE = 'rate_limits';

/** The table of rate-limiter-flexible, which inserts by column position. */
@Entity(RATE_LIMIT_TABLE)
export class RateLimitEntity {
  @PrimaryColumn('varchar', { length: 255 })
  key: string;

  @Column('integer', { default: 0 })
  points: number;

  /** End of the window, in milliseconds since the epoch. */
  @Column('bigint', { nullable: true })
  expire: number | null;
}
