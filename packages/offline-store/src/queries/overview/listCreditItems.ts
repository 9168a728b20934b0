import {
  calculateLimitExcess,
  calculateTotal,
  getAttentionRange,
  type AttentionItem,
} from '@forecount/domain';

import { listCustomerAccounts } from '../customers/listCustomers';
import { listUnassignedCreditSales } from '../customers/listCustomerTransactions';
import { getRecord } from '../getRecord';
import type { QueryContext } from '../queryContext';

/** Lists the attention items about credit, if the station has credit_customers enabled. */
export async function listCreditItems(
  context: QueryContext,
  stationId: string,
  today: string,
): Promise<AttentionItem[]> {
  const station = await getRecord(context, 'station', stationId);
  if (!station?.enabledFeatures.includes('credit_customers')) {
    return [];
  }
  const accounts = await listCustomerAccounts(context, stationId, today);
  const overLimitAccounts = accounts.filter(
    (account) => calculateLimitExcess(account) > 0,
  );
  const overdueAccounts = accounts.filter(({ ageing }) => ageing.from90 > 0);
  const unassignedSales = await listUnassignedCreditSales(
    context,
    stationId,
    getAttentionRange(today),
  );

  const items: AttentionItem[] = [];
  if (overLimitAccounts.length > 0) {
    items.push({ type: 'over_limit', records: overLimitAccounts });
  }
  if (overdueAccounts.length > 0) {
    items.push({ type: 'overdue_debt', records: overdueAccounts });
  }
  if (unassignedSales.length > 0) {
    const amount = calculateTotal(unassignedSales.map(({ record }) => record));
    items.push({ type: 'unassigned_credit', amount });
  }
  return items;
}
