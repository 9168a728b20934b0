import type { CashMovementType, ExpenseCategory } from '@forecount/domain';
import { isNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { balanceLineColumns, stationRecordColumns } from './sharedColumns';

export const expenses = sqliteTable(
  'expenses',
  {
    ...stationRecordColumns,
    date: text().notNull(),
    balanceId: text(),
    category: text().$type<ExpenseCategory>().notNull(),
    amount: integer().notNull(),
    note: text().notNull(),
    receiptPhotoId: text(),
    paidFromDrawer: integer({ mode: 'boolean' }).notNull(),
    shiftId: text(),
  },
  (table) => [
    index('expenses_station_date').on(table.stationId, table.date),
    index('expenses_standalone')
      .on(table.stationId, table.date)
      .where(isNull(table.balanceId)),
  ],
);

export const cashMovements = sqliteTable(
  'cash_movements',
  {
    ...balanceLineColumns,
    type: text().$type<CashMovementType>().notNull(),
    amount: integer().notNull(),
    reference: text().notNull(),
    receiptPhotoId: text(),
    shiftId: text(),
  },
  (table) => [
    index('cash_movements_station_date').on(table.stationId, table.date),
  ],
);

export const shifts = sqliteTable(
  'shifts',
  {
    ...balanceLineColumns,
    userId: text().notNull(),
    cashCounted: integer(),
    meterShiftId: text(),
    openedAt: text().notNull(),
    handedOverAt: text(),
  },
  (table) => [index('shifts_station_date').on(table.stationId, table.date)],
);
