import type { CalibrationRow, MeterBoundary } from '@forecount/domain';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { quantity, unitPrice } from '../columns';
import { balanceLineColumns, stationRecordColumns } from './sharedColumns';

const equipmentColumns = {
  ...stationRecordColumns,
  productId: text().notNull(),
  name: text().notNull(),
  archived: integer({ mode: 'boolean' }).notNull(),
};

export const nozzles = sqliteTable('nozzles', {
  ...equipmentColumns,
  initialReading: quantity().notNull(),
  lastReading: quantity().notNull(),
  readingDate: text(),
  usualDailyVolume: quantity(),
});

export const tanks = sqliteTable('tanks', {
  ...equipmentColumns,
  capacity: quantity().notNull(),
  calibrationTable: text({ mode: 'json' }).$type<CalibrationRow[]>().notNull(),
  lastDipVolume: quantity(),
  dipDate: text(),
});

export const meterReadings = sqliteTable(
  'meter_readings',
  {
    ...balanceLineColumns,
    nozzleId: text().notNull(),
    productId: text().notNull(),
    boundary: text().$type<MeterBoundary>().notNull(),
    priceChangeId: text(),
    priceChangeTime: text(),
    shiftId: text(),
    reading: quantity().notNull(),
    unitPrice: unitPrice().notNull(),
    testReturnVolume: quantity().notNull(),
    meterModulus: quantity(),
    replacedMeterReading: quantity(),
    newMeterReading: quantity(),
  },
  (table) => [
    index('meter_readings_station_date').on(table.stationId, table.date),
  ],
);
