import type { UserProfile } from '@forecount/domain';

import { userProfiles } from '../database/schema';
import type { QueryContext } from './queryContext';

/** Lists present and former members. A deleted account is a tombstone. */
export async function listUserProfiles({
  db,
}: QueryContext): Promise<UserProfile[]> {
  return db.select().from(userProfiles);
}
