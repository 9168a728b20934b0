import type { Membership } from '@forecount/domain';
import { and, eq } from 'drizzle-orm';

import { memberships } from '../database/schema';
import { selectRows } from '../database/selectRows';
import type { QueryContext } from './queryContext';

/** Returns null until the first download has delivered the membership. */
export async function getOwnMembership({
  db,
  userId,
}: QueryContext): Promise<Membership | null> {
  const [membership] = await selectRows(db, memberships, {
    where: and(
      eq(memberships.userId, userId),
      eq(memberships.status, 'active'),
    ),
  });
  return membership ?? null;
}
