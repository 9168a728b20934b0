import {
  BALANCE_CONTENT_ENTITIES,
  canReadRecord,
  type Balance,
  type Member,
} from '@forecount/domain';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { isInList } from '../database/columns';
import { entityTables } from '../database/entityTables';
import { balanceEvents, balances } from '../database/schema';
import { deleteRecords } from './recordWrites';
import type { Transaction } from './transaction';

/** Matches on station and date, because balanceId has no index. */
function belongsToBalances(
  table: Record<'stationId' | 'date' | 'balanceId', SQLWrapper>,
  balanceIds: readonly string[],
): SQL {
  return sql`${table.balanceId} is not null and (${table.stationId}, ${table.date}) in (
    select ${balances.stationId}, ${balances.businessDate} from ${balances}
    where ${isInList(balances.id, balanceIds)}
  )`;
}

/** Deletes the content of stubs, which are stored balances that the member may not read. */
export async function deleteStubContent(
  tx: Transaction,
  stubs: readonly Balance[],
): Promise<void> {
  if (stubs.length === 0) {
    return;
  }
  const balancesById = new Map(stubs.map((stub) => [stub.id, stub]));
  const balanceIds = [...balancesById.keys()];
  for (const entity of BALANCE_CONTENT_ENTITIES) {
    const table = entityTables[entity];
    await tx.db.delete(table).where(belongsToBalances(table, balanceIds));
    tx.changedTopics.add(entity);
  }

  // Only a clerk receives stubs. Their membership row can be on a later page.
  const member: Member = {
    userId: tx.userId,
    role: 'clerk',
    stationIds: [...new Set(stubs.map(({ stationId }) => stationId))],
  };
  const events = await tx.db
    .select()
    .from(balanceEvents)
    .where(belongsToBalances(balanceEvents, balanceIds));
  const unreadableIds = events
    .filter(
      (event) =>
        !canReadRecord('balanceEvent', event, { member, balancesById }),
    )
    .map(({ id }) => id);
  await deleteRecords(tx, 'balanceEvent', unreadableIds);
}
