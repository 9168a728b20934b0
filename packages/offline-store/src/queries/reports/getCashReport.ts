import {
  calculateCashShortage,
  type BalanceSummary,
  type CashMovementType,
  type PaymentMethod,
} from '@forecount/domain';
import { and, inArray, ne, sql, sum } from 'drizzle-orm';

import {
  balances,
  cashMovements,
  customerPayments,
  shifts,
} from '../../database/schema';
import type { QueryContext } from '../queryContext';
import type { BreakdownRow } from './breakdowns';
import { listOpenBalanceDetails } from './listOpenBalanceDetails';
import {
  isClosedInPeriod,
  isInPeriod,
  isLineInReport,
  type ReportFilter,
} from './reportFilter';

/** A shift that has been handed over. */
export interface ShiftResult {
  shiftId: string;
  stationId: string;
  date: string;
  /** 1 for the first shift of its day. */
  shiftNumber: number;
  userId: string;
  cashExpected: number;
  cashCounted: number;
  shortage: number;
}

export interface CashReport {
  shifts: ShiftResult[];
  /** Without the opening float, which is the same money every day. */
  movements: BreakdownRow<CashMovementType>[];
  customerPayments: BreakdownRow<PaymentMethod>[];
}

async function listShiftResults(
  context: QueryContext,
  filter: ReportFilter,
): Promise<ShiftResult[]> {
  const { db } = context;
  const shiftBalanceIds = db
    .select({ id: shifts.balanceId })
    .from(shifts)
    .where(isInPeriod(shifts, filter));
  const closedDays = await db
    .select({
      stationId: balances.stationId,
      date: balances.businessDate,
      dayShifts: sql`${balances.summary} -> 'shifts'`.mapWith(
        (json: string): BalanceSummary['shifts'] => JSON.parse(json),
      ),
    })
    .from(balances)
    .where(
      and(isClosedInPeriod(filter), inArray(balances.id, shiftBalanceIds)),
    );
  const openDays = (await listOpenBalanceDetails(context, filter)).map(
    (detail) => ({
      stationId: detail.station.id,
      date: detail.businessDate,
      dayShifts: detail.summary.shifts,
    }),
  );

  const results: ShiftResult[] = [];
  for (const { dayShifts, ...day } of [...closedDays, ...openDays]) {
    for (const [index, { cashCounted, ...shift }] of dayShifts.entries()) {
      if (cashCounted !== null) {
        const shortage = calculateCashShortage(shift.cashExpected, cashCounted);
        results.push({
          ...day,
          ...shift,
          shiftNumber: index + 1,
          cashCounted,
          shortage,
        });
      }
    }
  }
  return results;
}

export async function getCashReport(
  context: QueryContext,
  filter: ReportFilter,
): Promise<CashReport> {
  const { db } = context;
  return {
    shifts: await listShiftResults(context, filter),
    movements: await db
      .select({
        stationId: cashMovements.stationId,
        key: cashMovements.type,
        amount: sum(cashMovements.amount).mapWith(Number),
      })
      .from(cashMovements)
      .where(
        and(
          isLineInReport(cashMovements, filter),
          ne(cashMovements.type, 'opening_float'),
        ),
      )
      .groupBy(cashMovements.stationId, cashMovements.type),
    customerPayments: await db
      .select({
        stationId: customerPayments.stationId,
        key: customerPayments.paymentMethod,
        amount: sum(customerPayments.amount).mapWith(Number),
      })
      .from(customerPayments)
      .where(isLineInReport(customerPayments, filter))
      .groupBy(customerPayments.stationId, customerPayments.paymentMethod),
  };
}
