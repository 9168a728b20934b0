import type { Balance } from '@forecount/domain';
import { and, eq, gte, isNull } from 'drizzle-orm';

import { balances } from '../database/schema';
import type { QueryContext } from './queryContext';

/** The SQL form of findReceiptBalance. Returns null unless that balance is closed. */
export async function getReceiptLockingBalance(
  { db }: QueryContext,
  stationId: string,
  date: string,
): Promise<Balance | null> {
  const [balance] = await db
    .select()
    .from(balances)
    .where(
      and(
        eq(balances.stationId, stationId),
        gte(balances.businessDate, date),
        isNull(balances.deletedAt),
      ),
    )
    .orderBy(balances.businessDate)
    .limit(1);
  return balance?.status === 'closed' ? balance : null;
}
