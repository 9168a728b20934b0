import { canReadBalance, type Balance } from '@forecount/domain';
import { and, eq } from 'drizzle-orm';

import { balances, isOpenBalance } from '../database/schema';
import { getOwnMembership } from './getOwnMembership';
import type { QueryContext } from './queryContext';

/** Lists the draft and reopened balances that the member may read, oldest first. */
export async function listOpenBalances(
  context: QueryContext,
  stationId: string,
): Promise<Balance[]> {
  const member = await getOwnMembership(context);
  if (!member) {
    return [];
  }
  const openBalances = await context.db
    .select()
    .from(balances)
    .where(and(eq(balances.stationId, stationId), isOpenBalance))
    .orderBy(balances.businessDate);
  return openBalances.filter((balance) => canReadBalance(member, balance));
}
