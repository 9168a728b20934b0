import { BALANCE_STEPS, buildBalanceEdit } from '@forecount/domain';

import {
  buildCashMovements,
  buildCustomerEntries,
  buildExpenses,
  buildFuelPayments,
  buildRecurringExpenses,
} from './cashHistory';
import { getDayKey, getDemoDay, listPastDays, type DemoDay } from './days';
import {
  buildEntry,
  buildUpsert,
  type DemoEdit,
  type DemoEntry,
} from './entries';
import { STAFF } from './people';
import {
  buildProductSales,
  buildSaleLines,
  type SalesPeriod,
} from './salesHistory';
import { createSeededId } from './seededValues';
import { CASABLANCA, DRAFT_EXPENSES } from './stations/casablanca';
import { buildStockHistory } from './stockHistory';
import type { DemoPerson, DemoStation } from './types';

export type GetUserId = (person: DemoPerson) => string;

export interface WorkPeriod extends SalesPeriod {
  author: DemoPerson;
}

export function listWorkPeriods(day: DemoDay): WorkPeriod[] {
  const { teams, enabledFeatures, manager } = day.station;
  if (enabledFeatures.includes('shifts')) {
    return teams.map(({ clerk, startTime, endTime }, index) => ({
      day,
      author: clerk,
      shiftId: createSeededId(getDayKey(day, 'shift'), index),
      startTime,
      endTime,
      index,
      periodCount: teams.length,
    }));
  }
  // The manager works every third day alone, so the clerk's history has gaps.
  const team = day.daysAgo % 3 === 2 ? undefined : teams[0];
  const {
    clerk = manager,
    startTime = '07:00',
    endTime = '21:45',
  } = team ?? {};
  return [
    {
      day,
      author: clerk,
      shiftId: null,
      startTime,
      endTime,
      index: 0,
      periodCount: 1,
    },
  ];
}

/** Returns no edit at a station without shifts. A null cashCounted opens the shift. */
export function buildShiftEdits(
  { day, shiftId }: SalesPeriod,
  userId: string,
  cashCounted: number | null,
): DemoEdit[] {
  const payload = {
    balanceId: day.balanceId,
    userId,
    cashCounted,
    currency: day.station.currency,
  };
  return shiftId === null ? [] : [buildUpsert('shift', shiftId, payload)];
}

function buildPeriodEntries(
  period: WorkPeriod,
  getUserId: GetUserId,
  readingByNozzleId: Map<string, number>,
): DemoEntry[] {
  const { day, author, startTime, endTime } = period;
  const dailyEdits =
    period.index === 0
      ? [
          ...buildCashMovements(period),
          ...buildCustomerEntries(period),
          ...buildRecurringExpenses(period),
        ]
      : [];
  return [
    buildEntry(author, day, startTime, [
      buildBalanceEdit(day.station.id, day.date),
      ...buildShiftEdits(period, getUserId(author), null),
    ]),
    buildEntry(author, day, endTime, [
      ...day.station.products.flatMap((product) =>
        buildProductSales(period, product, readingByNozzleId),
      ),
      ...buildFuelPayments(period),
      ...dailyEdits,
    ]),
  ];
}

function buildStepCompletion(day: DemoDay): DemoEntry {
  const { sales, stock, expenses, review } = BALANCE_STEPS;
  return buildEntry(day.station.manager, day, '22:10', [
    buildUpsert('balance', day.balanceId, {
      stationId: day.station.id,
      businessDate: day.date,
      currentStep: review,
      stepsDone: [sales, stock, expenses],
    }),
  ]);
}

/** Starts each past day and enters its sales, payments and expenses. */
export function buildSalesEntries(
  station: DemoStation,
  now: Date,
  getUserId: GetUserId,
): DemoEntry[] {
  const readingByNozzleId = new Map<string, number>();
  return listPastDays(station, now)
    .flatMap(listWorkPeriods)
    .flatMap((period) =>
      buildPeriodEntries(period, getUserId, readingByNozzleId),
    );
}

/** Enters each past day's deliveries and counts, which leaves it ready to close. */
export function buildStockEntries(
  station: DemoStation,
  now: Date,
): DemoEntry[] {
  const days = listPastDays(station, now);
  return [
    ...station.products.flatMap(
      (product) => buildStockHistory(product, days).entries,
    ),
    ...days.map(buildStepCompletion),
  ];
}

export function buildTodayDraft(now: Date): DemoEntry {
  const day = getDemoDay(CASABLANCA, now, 0);
  return {
    author: STAFF.clerk,
    createdAt: now.toISOString(),
    edits: [
      buildBalanceEdit(CASABLANCA.id, day.date, {
        savedStep: BALANCE_STEPS.sales,
      }),
      ...CASABLANCA.products.flatMap((product) =>
        buildSaleLines(
          { day, shiftId: null },
          product,
          product.draftSales ?? [],
        ),
      ),
      ...buildExpenses(day, DRAFT_EXPENSES),
    ],
  };
}
