export * from './getStationLabels';
export * from './listCumulativeVariances';
export { REPORT_TOPICS, type ReportFilter } from './reportFilter';
