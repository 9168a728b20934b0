import type { Membership } from '@forecount/domain';
import { and, eq } from 'drizzle-orm';

import { memberships } from '../database/schema';
import type { QueryContext } from './queryContext';

/** Returns null until the first download has delivered the membership. */
export async function getOwnMembership({
  db,
  userId,
}: QueryContext): Promise<Membership | null> {
  const [membership] = await db
    .select()
    .from(memberships)
    .where(
      and(eq(memberships.userId, userId), eq(memberships.status, 'active')),
    );
  return membership ?? null;
}
