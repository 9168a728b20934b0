import { and, eq, isNull } from 'drizzle-orm';

import { balances, products } from '../../database/schema';
import type { QueryContext } from '../queryContext';

export type SetupStep = 'add_products' | 'start_balance';

/** Returns what a new station needs next, or null once it has a product and a balance. */
export async function getSetupStep(
  { db }: QueryContext,
  stationId: string,
): Promise<SetupStep | null> {
  const [product] = await db
    .select({ id: products.id })
    .from(products)
    .where(and(eq(products.stationId, stationId), eq(products.archived, false)))
    .limit(1);
  if (!product) {
    return 'add_products';
  }
  const [balance] = await db
    .select({ id: balances.id })
    .from(balances)
    .where(and(eq(balances.stationId, stationId), isNull(balances.deletedAt)))
    .limit(1);
  return balance ? null : 'start_balance';
}
