import type { ChangeTopic } from '../../store/transaction';
import { REPORT_TOPICS } from '../reports';

/** The entities that the dashboard, station overview and attention queries read. */
export const OVERVIEW_TOPICS: readonly ChangeTopic[] = [
  ...REPORT_TOPICS,
  'balanceEvent',
  'customer',
  'membership',
];
