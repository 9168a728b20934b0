import { canReadBalance, type Balance } from '@forecount/domain';
import { and, asc, eq } from 'drizzle-orm';

import { balances, isOpenBalance } from '../database/schema';
import { selectRows } from '../database/selectRows';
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
  const openBalances = await selectRows(context.db, balances, {
    where: and(eq(balances.stationId, stationId), isOpenBalance),
    orderBy: asc(balances.businessDate),
  });
  return openBalances.filter((balance) => canReadBalance(member, balance));
}
