import {
  deriveBalanceId,
  deriveOpeningFloatId,
  hasBeenClosed,
  type RecordUpsert,
  type Station,
} from '@forecount/domain';
import { and, desc, eq, getTableColumns, gt, isNull, lte } from 'drizzle-orm';

import { balances, cashMovements } from '../database/schema';
import { getRecord } from './getRecord';
import type { QueryContext } from './queryContext';

/** station.carriedFloat follows the latest close, so it serves only when closedDate is a stub. */
async function getClosedFloat(
  context: QueryContext,
  station: Station,
  closedDate: string,
): Promise<number> {
  const balanceId = deriveBalanceId(station.id, closedDate);
  const balance = await getRecord(context, 'balance', balanceId);
  return balance?.summary?.cash.openingFloat ?? station.carriedFloat;
}

/** Returns 0 when date has its own float, or had one that a user removed. */
async function findCarriedAmount(
  context: QueryContext,
  station: Station,
  date: string,
): Promise<number> {
  const closedDate = await context.reader.findPreviousClosedDate(
    station.id,
    date,
  );
  // Yesterday can still be a draft, whose float is not yet in carriedFloat.
  const [latestFloat] = await context.db
    .select(getTableColumns(cashMovements))
    .from(cashMovements)
    .innerJoin(balances, eq(balances.id, cashMovements.balanceId))
    .where(
      and(
        eq(cashMovements.stationId, station.id),
        closedDate ? gt(cashMovements.date, closedDate) : undefined,
        lte(cashMovements.date, date),
        eq(cashMovements.type, 'opening_float'),
        isNull(balances.deletedAt),
      ),
    )
    .orderBy(desc(cashMovements.date))
    .limit(1);
  if (!latestFloat) {
    return closedDate ? getClosedFloat(context, station, closedDate) : 0;
  }
  const isCarried = latestFloat.date < date && latestFloat.deletedAt === null;
  return isCarried ? latestFloat.amount : 0;
}

/**
 * Returns the edit that records the overnight float on date, or no edit when
 * there is none to carry. It must follow the edit that starts the balance.
 */
export async function listCarriedFloatEdits(
  context: QueryContext,
  stationId: string,
  date: string,
): Promise<RecordUpsert<'cashMovement'>[]> {
  const station = await getRecord(context, 'station', stationId);
  if (!station?.enabledFeatures.includes('cash_movements')) {
    return [];
  }
  const balanceId = deriveBalanceId(stationId, date);
  const balance = await getRecord(context, 'balance', balanceId);
  if (balance && hasBeenClosed(balance)) {
    return [];
  }
  const amount = await findCarriedAmount(context, station, date);
  if (amount === 0) {
    return [];
  }
  return [
    {
      entity: 'cashMovement',
      op: 'upsert',
      recordId: deriveOpeningFloatId(balanceId),
      baseOpId: null,
      payload: {
        balanceId,
        type: 'opening_float',
        amount,
        currency: station.currency,
      },
    },
  ];
}
