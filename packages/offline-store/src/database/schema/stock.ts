import type { ProductCategory, TankDip } from '@forecount/domain';
import {
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import { quantity, unitCost, unitPrice } from '../columns';
import { balanceLineColumns, stationRecordColumns } from './sharedColumns';

export const products = sqliteTable(
  'products',
  {
    ...stationRecordColumns,
    name: text().notNull(),
    category: text().$type<ProductCategory>().notNull(),
    unit: text().notNull(),
    unitPrice: unitPrice().notNull(),
    lowStockThreshold: quantity().notNull(),
    initialStock: quantity().notNull(),
    archived: integer({ mode: 'boolean' }).notNull(),
    currentStock: quantity().notNull(),
    stockDate: text(),
    unitLocked: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('products_station').on(table.stationId)],
);

export const priceChanges = sqliteTable(
  'price_changes',
  {
    ...stationRecordColumns,
    productId: text().notNull(),
    unitPrice: unitPrice().notNull(),
    effectiveDate: text().notNull(),
    effectiveTime: text(),
  },
  (table) => [
    index('price_changes_station_product_date').on(
      table.stationId,
      table.productId,
      table.effectiveDate,
    ),
  ],
);

export const stockLines = sqliteTable(
  'stock_lines',
  {
    ...balanceLineColumns,
    /** Derived from the unique key below. It is not the primary key, so its index can be deferred. */
    id: text().notNull(),
    productId: text().notNull(),
    closingCounted: quantity(),
    dips: text({ mode: 'json' }).$type<TankDip[]>(),
    opening: quantity(),
    received: quantity(),
    sold: quantity(),
    variance: quantity(),
    closingQuantity: quantity(),
  },
  (table) => [
    index('stock_lines_id').on(table.id),
    uniqueIndex('stock_lines_station_date').on(
      table.stationId,
      table.date,
      table.productId,
    ),
    // The last three columns let reports add up a period without reading its rows.
    index('stock_lines_product_date').on(
      table.productId,
      table.date,
      table.deletedAt,
      table.sold,
      table.variance,
    ),
  ],
);

export const stockReceipts = sqliteTable(
  'stock_receipts',
  {
    ...stationRecordColumns,
    productId: text().notNull(),
    quantity: quantity().notNull(),
    date: text().notNull(),
    note: text().notNull(),
    deliveryNoteQuantity: quantity(),
  },
  (table) => [
    index('stock_receipts_station_date').on(table.stationId, table.date),
    index('stock_receipts_product_date').on(table.productId, table.date),
  ],
);

export const stockCosts = sqliteTable(
  'stock_costs',
  {
    ...stationRecordColumns,
    productId: text().notNull(),
    stockReceiptId: text(),
    valuationDate: text(),
    unitCost: unitCost().notNull(),
  },
  (table) => [
    index('stock_costs_station_product').on(
      table.stationId,
      table.productId,
      table.valuationDate,
    ),
    index('stock_costs_receipt').on(table.stockReceiptId, table.productId),
  ],
);
