import type { Team } from '@forecount/domain';
import { isNull } from 'drizzle-orm';

import { teams } from '../database/schema';
import type { QueryContext } from './queryContext';
import { sortByName } from './sortByName';

/** Lists the teams of the member's stations by name. */
export async function listTeams({ db }: QueryContext): Promise<Team[]> {
  return sortByName(
    await db.select().from(teams).where(isNull(teams.deletedAt)),
  );
}
