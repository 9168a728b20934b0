import type { Organisation } from '@forecount/domain';

import { organisations } from '../database/schema';
import type { QueryContext } from './queryContext';

export async function getOrganisation({
  db,
}: QueryContext): Promise<Organisation | null> {
  return (await db.select().from(organisations).get()) ?? null;
}
