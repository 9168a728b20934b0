import { integer, text } from 'drizzle-orm/sqlite-core';

export const metadataColumns = {
  id: text().primaryKey(),
  version: integer().notNull(),
  updatedAt: text().notNull(),
  deletedAt: text(),
  createdBy: text().notNull(),
  updatedBy: text().notNull(),
  lastOpId: text(),
};

// No column has a foreign key: a line can arrive a page before its balance.
export const stationRecordColumns = {
  ...metadataColumns,
  stationId: text().notNull(),
};

export const balanceLineColumns = {
  ...stationRecordColumns,
  date: text().notNull(),
  balanceId: text().notNull(),
};
