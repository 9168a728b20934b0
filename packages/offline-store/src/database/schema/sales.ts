import type {
  CustomerPayment,
  FuelPayment,
  OpeningDebt,
  PaymentMethod,
} from '@forecount/domain';
import { isNotNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { quantity, unitPrice } from '../columns';
import { balanceLineColumns, stationRecordColumns } from './sharedColumns';

const paymentColumns = {
  ...balanceLineColumns,
  amount: integer().notNull(),
  shiftId: text(),
  reference: text().notNull(),
};

export const saleLines = sqliteTable(
  'sale_lines',
  {
    ...paymentColumns,
    productId: text().notNull(),
    quantity: quantity().notNull(),
    unitPrice: unitPrice().notNull(),
    paymentMethod: text().$type<PaymentMethod>().notNull(),
    customerId: text(),
  },
  (table) => [
    index('sale_lines_station_date').on(table.stationId, table.date),
    index('sale_lines_product_date').on(table.productId, table.date),
    index('sale_lines_customer_date')
      .on(table.customerId, table.date)
      .where(isNotNull(table.customerId)),
  ],
);

export const fuelPayments = sqliteTable(
  'fuel_payments',
  {
    ...paymentColumns,
    paymentMethod: text().$type<FuelPayment['paymentMethod']>().notNull(),
    customerId: text(),
  },
  (table) => [
    index('fuel_payments_station_date').on(table.stationId, table.date),
    index('fuel_payments_customer_date')
      .on(table.customerId, table.date)
      .where(isNotNull(table.customerId)),
  ],
);

export const customers = sqliteTable('customers', {
  ...stationRecordColumns,
  name: text().notNull(),
  note: text().notNull(),
  creditLimit: integer(),
  archived: integer({ mode: 'boolean' }).notNull(),
  amountOwed: integer().notNull(),
  openingDebt: text({ mode: 'json' }).$type<OpeningDebt>(),
});

export const customerPayments = sqliteTable(
  'customer_payments',
  {
    ...paymentColumns,
    paymentMethod: text().$type<CustomerPayment['paymentMethod']>().notNull(),
    customerId: text().notNull(),
  },
  (table) => [
    index('customer_payments_station_date').on(table.stationId, table.date),
    index('customer_payments_customer_date').on(table.customerId, table.date),
  ],
);
