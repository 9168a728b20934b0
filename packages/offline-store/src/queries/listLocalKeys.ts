import { between } from 'drizzle-orm';

import { localValues } from '../database/schema';
import type { QueryContext } from './queryContext';

/** Lists the keys of the local values that start with prefix. */
export async function listLocalKeys(
  { db }: QueryContext,
  prefix: string,
): Promise<string[]> {
  const rows = await db
    .select({ key: localValues.key })
    .from(localValues)
    .where(between(localValues.key, prefix, `${prefix}\uFFFF`));
  return rows.map((row) => row.key);
}
