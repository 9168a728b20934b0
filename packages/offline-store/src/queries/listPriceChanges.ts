import { sortPriceChanges, type PriceChange } from '@forecount/domain';
import { and, eq, isNull } from 'drizzle-orm';

import { priceChanges } from '../database/schema';
import type { QueryContext } from './queryContext';

/** Lists a station's price changes, oldest first. */
export async function listPriceChanges(
  { db }: QueryContext,
  stationId: string,
): Promise<PriceChange[]> {
  const rows = await db
    .select()
    .from(priceChanges)
    .where(
      and(
        eq(priceChanges.stationId, stationId),
        isNull(priceChanges.deletedAt),
      ),
    );
  return sortPriceChanges(rows);
}
