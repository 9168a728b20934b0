export {
  listDailyAmounts,
  type Breakdown,
  type BreakdownRow,
} from './breakdowns';
export * from './getCashReport';
export * from './getCostsOfSales';
export * from './getOptionalRecordUsage';
export * from './getReport';
export * from './getStationLabels';
export * from './listCumulativeVariances';
export * from './listDailyTotals';
export * from './listDailyVariances';
export * from './listExportDays';
export { REPORT_TOPICS, type ReportFilter } from './reportFilter';
