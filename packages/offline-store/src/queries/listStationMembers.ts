import { canAccessStation, type Membership } from '@forecount/domain';
import { eq } from 'drizzle-orm';

import { memberships } from '../database/schema';
import type { QueryContext } from './queryContext';

/** Lists the active members who can access the station. A clerk's device holds only their own membership. */
export async function listStationMembers(
  { db }: QueryContext,
  stationId: string,
): Promise<Membership[]> {
  const activeMembers = await db
    .select()
    .from(memberships)
    .where(eq(memberships.status, 'active'));
  return activeMembers.filter((member) => canAccessStation(member, stationId));
}
