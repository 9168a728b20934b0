export * from './getDashboard';
export type { SetupStep } from './getSetupStep';
export * from './listStationOverviews';
export * from './listAttentionItems';
export type { LowStockProduct } from './listLowStockProducts';
export * from './overviewTopics';
