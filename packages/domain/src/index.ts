export * from './balances/balanceDetail';
export * from './balances/balanceFigures';
export * from './balances/balanceRecords';
export * from './balances/balanceSummary';
export * from './balances/openingValues';
export * from './balances/steps';
export * from './balances/transitionEdits';
export * from './cash/expectedCash';
export * from './cash/meterShift';
export * from './cash/shifts';
export * from './collections';
export * from './dates/calendar';
export * from './dates/timezones';
export * from './fuel/activeFuel';
export * from './fuel/calibration';
export * from './fuel/meters';
export * from './fuel/prices';
export * from './limits';
export * from './money/amounts';
export * from './money/currencies';
export * from './money/decimalInput';
export * from './money/decimals';
export * from './names';
export * from './permissions/readAccess';
export * from './permissions/roles';
export * from './records/balanceSteps';
export * from './records/entityNames';
export * from './records/expenseCategories';
export * from './records/meterBoundaries';
export * from './records/payloads';
export * from './records/paymentMethods';
export * from './records/recordIds';
export * from './records/recordSet';
export * from './reports/grossMargin';
export * from './reports/previousPeriod';
export * from './reports/splitDateRange';
export * from './stock/costOfSales';
export * from './stock/cumulativeVariance';
export * from './stock/stockFigures';
export * from './sync/applySyncOps';
export * from './sync/finalResults';
export * from './sync/lateEntryEdits';
export * from './sync/pulledChanges';
export * from './sync/recordReader';
export * from './sync/removedMemberOps';
export type { PushContext } from './sync/opContext';
export * from './stock/deliveries';
export * from './balances/saleLineMarks';
export * from './cash/handedInCash';
export * from './fuel/dayPrices';
export * from './fuel/meterChecks';
export * from './records/changedEdits';
export * from './attention/attentionItems';
export * from './attention/balanceAttention';
export * from './fuel/priceSchedule';
export * from './money/percentChange';
export * from './cash/denominations';
export * from './customers/ageing';
export * from './customers/creditAssignment';
export * from './customers/creditLimit';
export * from './fuel/cylinder';
export * from './fuel/tankGauge';
export * from './invites/inviteCodes';

// `export *` evaluates a module at once, and a named export at its first use.
// These modules build zod schemas, which the app's start-up does not need.
export type * from './records/balance';
export { BALANCE_STATUSES, balanceStubSchema } from './records/balance';
export type * from './records/balanceEvent';
export { BALANCE_EVENT_TYPES } from './records/balanceEvent';
export type * from './records/cash';
export {
  CASH_MOVEMENT_TYPES,
  customerPaymentSchema,
  openingDebtSchema,
} from './records/cash';
export type * from './records/entities';
export { payloadSchemas, recordSchemas } from './records/entities';
export type * from './records/expense';
export type * from './records/fields';
export {
  computedQuantitySchema,
  currencySchema,
  dateSchema,
  idSchema,
  instantSchema,
  isStorableText,
  nameSchema,
  paymentMethodSchema,
  quantitySchema,
  unitCostSchema,
} from './records/fields';
export type * from './records/fuel';
export type * from './records/organisation';
export {
  membershipSchema,
  organisationSchema,
  ROLES,
} from './records/organisation';
export type * from './records/product';
export { PRODUCT_CATEGORIES } from './records/product';
export type * from './records/sales';
export type * from './records/station';
export {
  DEFAULT_VARIANCE_TOLERANCE_PCT,
  STATION_FEATURES,
} from './records/station';
export type * from './records/stock';
export { loadSyncState } from './sync/loadSyncState';
export type * from './sync/protocol';
export {
  opResultSchema,
  REJECTION_CODES,
  RESET_REASONS,
  syncOpSchema,
} from './sync/protocol';
