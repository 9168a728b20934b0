import { eq } from 'drizzle-orm';

import { insertRows } from '../database/insertRows';
import { localValues } from '../database/schema';
import type { Transaction } from './transaction';

export async function storeLocalValue(
  tx: Transaction,
  key: string,
  value: unknown,
): Promise<void> {
  await insertRows(tx, localValues, [{ key, value }], 'replace');
  tx.changedTopics.add('localValue');
}

export async function clearLocalValue(
  tx: Transaction,
  key: string,
): Promise<void> {
  await tx.db.delete(localValues).where(eq(localValues.key, key));
  tx.changedTopics.add('localValue');
}
