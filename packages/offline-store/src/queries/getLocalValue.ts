import { eq } from 'drizzle-orm';

import { localValues } from '../database/schema';
import type { QueryContext } from './queryContext';

/** Returns null for an absent key. An earlier app version can have written the value. */
export async function getLocalValue(
  { db }: QueryContext,
  key: string,
): Promise<unknown> {
  const [row] = await db
    .select()
    .from(localValues)
    .where(eq(localValues.key, key));
  return row?.value ?? null;
}
