import type {
  ExtraPaymentMethod,
  Membership,
  Role,
  StationFeature,
} from '@forecount/domain';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { quantity } from '../columns';
import { metadataColumns, stationRecordColumns } from './sharedColumns';

export const organisations = sqliteTable('organisations', {
  ...metadataColumns,
  name: text().notNull(),
  createdAt: text().notNull(),
});

export const memberships = sqliteTable('memberships', {
  ...metadataColumns,
  organisationId: text().notNull(),
  userId: text().notNull(),
  role: text().$type<Role>().notNull(),
  stationIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  teamId: text(),
  status: text().$type<Membership['status']>().notNull(),
});

export const userProfiles = sqliteTable('user_profiles', {
  ...metadataColumns,
  name: text(),
});

export const stations = sqliteTable('stations', {
  ...metadataColumns,
  name: text().notNull(),
  currency: text().notNull(),
  timezone: text().notNull(),
  varianceTolerancePct: quantity().notNull(),
  archived: integer({ mode: 'boolean' }).notNull(),
  extraPaymentMethods: text({ mode: 'json' })
    .$type<ExtraPaymentMethod[]>()
    .notNull(),
  enabledFeatures: text({ mode: 'json' }).$type<StationFeature[]>().notNull(),
  currencyLocked: integer({ mode: 'boolean' }).notNull(),
  carriedFloat: integer().notNull(),
});

export const teams = sqliteTable('teams', {
  ...stationRecordColumns,
  name: text().notNull(),
});
