import type { Station } from '@forecount/domain';

import { stations } from '../database/schema';
import type { QueryContext } from './queryContext';
import { sortByName } from './sortByName';

/** Lists the member's stations by name, archived ones included. */
export async function listStations({ db }: QueryContext): Promise<Station[]> {
  return sortByName(await db.select().from(stations));
}
