import type {
  BalanceEvent,
  BalanceEventType,
  BalanceStatus,
  BalanceSummary,
  BalanceTotals,
  PushEntity,
} from '@forecount/domain';
import { isNotNull, sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { quantity } from '../columns';
import { stationRecordColumns } from './sharedColumns';

// SQLite uses a partial index only for a query that repeats its condition.
export const isOpenBalance = sql`"balances"."status" <> 'closed' and "balances"."deleted_at" is null`;
export const isOpenLateEntry = sql`"balance_events"."type" = 'late_entry' and "balance_events"."resolved_at" is null`;

export const balances = sqliteTable(
  'balances',
  {
    ...stationRecordColumns,
    businessDate: text().notNull(),
    status: text().$type<BalanceStatus>().notNull(),
    currentStep: integer().notNull(),
    stepsDone: text({ mode: 'json' }).$type<number[]>().notNull(),
    cashDeclared: integer(),
    participantIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    closeEventId: text(),
    closedBy: text(),
    closedAt: text(),
    approvedBy: text(),
    approvedAt: text(),
    reopenReason: text(),
    totalSales: integer(),
    totalExpenses: integer(),
    cashExpected: integer(),
    flaggedLineCount: integer(),
    varianceTolerancePct: quantity(),
    summary: text({ mode: 'json' }).$type<BalanceSummary>(),
  },
  (table) => [
    // The later columns let reports list daily totals without reading the large rows.
    index('balances_station_date').on(
      table.stationId,
      table.businessDate,
      table.status,
      table.deletedAt,
      table.totalSales,
      table.totalExpenses,
      table.cashExpected,
      table.cashDeclared,
    ),
    // Unless it also covers its condition, SQLite prefers the index above.
    index('balances_open')
      .on(table.stationId, table.businessDate, table.status, table.deletedAt)
      .where(isOpenBalance),
  ],
);

export const balanceEvents = sqliteTable(
  'balance_events',
  {
    ...stationRecordColumns,
    balanceId: text(),
    date: text(),
    type: text().$type<BalanceEventType>().notNull(),
    occurredAt: text().notNull(),
    reason: text(),
    cashDeclared: integer(),
    closeEventId: text(),
    lateEntryEventId: text(),
    totals: text({ mode: 'json' }).$type<BalanceTotals>(),
    previousTotals: text({ mode: 'json' }).$type<BalanceTotals>(),
    targetEntity: text().$type<PushEntity>(),
    targetRecordId: text(),
    conflict: text({ mode: 'json' }).$type<BalanceEvent['conflict']>(),
    lateEntry: text({ mode: 'json' }).$type<BalanceEvent['lateEntry']>(),
    resolvedAt: text(),
  },
  (table) => [
    index('balance_events_station_date').on(table.stationId, table.date),
    index('balance_events_type_time').on(table.type, table.occurredAt),
    index('balance_events_target')
      .on(table.targetRecordId, table.type)
      .where(isNotNull(table.targetRecordId)),
    index('balance_events_open_late_entries')
      .on(table.type, table.stationId)
      .where(isOpenLateEntry),
  ],
);
