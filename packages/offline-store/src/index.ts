export type { SqliteConnection, SqlValue } from './database/connection';
export { NewerDatabaseError, StorageError } from './database/errors';
export type { OpFailureCode } from './database/schema';
export { EditRejectedError, StoreWipedError } from './store/errors';
export {
  openOfflineStore,
  type OfflineStore,
  type OfflineStoreOptions,
  type SaveOptions,
} from './store/OfflineStore';
export type { PhotoFiles } from './store/photoFiles';
export type { ChangeTopic } from './store/transaction';
export type { Timers } from './sync/RetryingTask';
export type { SyncApiClient, SyncFailure } from './sync/syncContext';
export { SyncEngine, type SyncEngineOptions } from './sync/SyncEngine';
export type { SyncStatus } from './sync/syncStatus';

export type { Query, QueryContext } from './queries/queryContext';
export { listFailedOps, type FailedOp } from './queries/listFailedOps';
export * from './queries/getBalanceDetail';
export * from './queries/getLocalValue';
export * from './queries/getOrganisation';
export * from './queries/getOwnMembership';
export * from './queries/getRecord';
export * from './queries/listBalanceOverviews';
export * from './queries/listOpenBalances';
export * from './queries/listProducts';
export * from './queries/listStationMembers';
export * from './queries/listStations';
export * from './queries/listUserProfiles';
export * from './queries/reports';
export * from './queries/getReceiptLockingBalance';
export * from './queries/getDayState';
export * from './queries/getPhotoState';
export * from './queries/listExpenseDays';
export * from './queries/getBalanceWorksheet';
export * from './queries/listLocalKeys';
export * from './queries/overview';
export * from './queries/balanceHistory';
export * from './queries/listBalanceEvents';
export type { ResolvedEntry } from './queries/entryResolver';
export type { ResolvedEvent } from './queries/resolveEvents';
export * from './queries/productPrices';
export * from './queries/productActivity';
export * from './queries/getStationEquipment';
export * from './queries/carriedFloat';
export * from './queries/customers/getCustomerStatement';
export * from './queries/customers/listCustomers';
export * from './queries/customers/listCustomerTransactions';
export * from './queries/listTankGauges';
export * from './queries/listFailedEntries';
export * from './queries/listLateEntries';
export * from './queries/syncNotices';
export * from './queries/applyLateEntries';
export * from './queries/listTeams';
