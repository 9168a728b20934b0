import { QUANTITY_DECIMALS, type AverageCost } from '@forecount/domain';
import { sql } from 'drizzle-orm';
import {
  integer,
  primaryKey,
  sqliteTable,
  sqliteView,
  text,
} from 'drizzle-orm/sqlite-core';

import { quantity } from '../columns';

/** The lists of a balance's summary that reports add up. */
export type Breakdown =
  | 'salesByProduct'
  | 'salesByPaymentMethod'
  | 'expensesByCategory';

const entryColumns = {
  stationId: text().notNull(),
  date: text().notNull(),
  breakdown: text().$type<Breakdown>().notNull(),
  /** A product id, a payment method or an expense category. */
  key: text().notNull(),
  amount: integer().notNull(),
  quantity: quantity().notNull(),
};

/** One row per entry in the breakdowns of each closed balance. */
export const summaryEntries = sqliteView('summary_entries', {
  balanceId: text().notNull(),
  ...entryColumns,
}).as(sql`select
  balances.id as balance_id, station_id, business_date as date, list.key as breakdown,
  coalesce(entry.value ->> '$.productId', entry.value ->> '$.paymentMethod', entry.value ->> '$.category') as key,
  entry.value ->> '$.amount' as amount,
  cast(round(coalesce(entry.value ->> '$.quantity', 0) * ${sql.raw(String(10 ** QUANTITY_DECIMALS))}) as integer) as quantity
from balances, jsonb_each(summary) as list, jsonb_each(list.value) as entry
where status = 'closed' and deleted_at is null
  and list.key in ('salesByProduct', 'salesByPaymentMethod', 'expensesByCategory')`);

/**
 * The sums of summaryEntries for each month; date is its first day. Triggers on
 * balances maintain them, so a migration that rebuilds balances must recreate those.
 */
export const monthlyTotals = sqliteTable(
  'monthly_totals',
  {
    ...entryColumns,
    /** 0 after the last balance with this key was reopened or deleted. */
    entryCount: integer().notNull(),
  },
  (table) => [
    primaryKey({
      columns: [table.stationId, table.date, table.breakdown, table.key],
    }),
  ],
);

/**
 * A product's average cost at the end of each closed day that received a delivery,
 * so that a report need not start from the first delivery. Triggers on stock_lines,
 * stock_receipts and stock_costs delete the rows that a write makes wrong; a
 * migration that rebuilds one of those tables must recreate them.
 */
export const averageCosts = sqliteTable(
  'average_costs',
  {
    productId: text().notNull(),
    date: text().notNull(),
    average: text({ mode: 'json' }).$type<AverageCost>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.productId, table.date] })],
);
