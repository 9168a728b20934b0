import {
  advanceOpeningValues,
  BALANCE_CONTENT_ENTITIES,
  calculateLiveFigures,
  getOpeningValues,
  RecordSet,
  type BalanceFigures,
  type RecordBatch,
  type RecordReader,
} from '@forecount/domain';

import { buildExpenses } from './cashHistory';
import { getDayKey, getDemoDay, listPastDays, type DemoDay } from './days';
import {
  buildShiftEdits,
  listWorkPeriods,
  type GetUserId,
} from './draftEntries';
import {
  buildEntry,
  buildUpsert,
  type DemoEdit,
  type DemoEntry,
} from './entries';
import { OWNER } from './people';
import { createSeededId, getSeededInteger } from './seededValues';
import {
  CASABLANCA,
  OMITTED_EXPENSE,
  REOPENED_DAYS_AGO,
} from './stations/casablanca';
import type { DemoStation } from './types';

const UNAPPROVED_DAY_COUNT = 2;

export interface ReviewedDay extends DemoDay {
  figures: BalanceFigures;
}

/** Returns what the Review step shows for each past day, from the stored drafts. */
export async function reviewPastDays(
  reader: RecordReader,
  station: DemoStation,
  now: Date,
): Promise<ReviewedDay[]> {
  const [stationRecord] = await reader.findRecords('station', {
    type: 'ids',
    ids: [station.id],
  });
  if (!stationRecord) {
    throw new Error(`station ${station.id} is not stored`);
  }
  let batch: RecordBatch = {};
  for (const entity of ['nozzle', ...BALANCE_CONTENT_ENTITIES] as const) {
    const entityRecords = await reader.findRecords(entity, {
      type: 'stations',
      stationIds: [station.id],
    });
    batch = { ...batch, [entity]: entityRecords };
  }
  const records = new RecordSet(batch);
  let opening = getOpeningValues(
    records,
    station.id,
    getDemoDay(station, now, 0).date,
  );
  return listPastDays(station, now).map((day) => {
    const figures = calculateLiveFigures(
      records,
      stationRecord,
      day.date,
      opening,
    );
    opening = advanceOpeningValues(opening, figures);
    return { ...day, figures };
  });
}

function getEventId(day: DemoDay, name: string): string {
  return createSeededId(getDayKey(day, `event/${name}`));
}

function getCashShortage({ station, daysAgo }: DemoDay): number {
  return station.cashShortageByDaysAgo[daysAgo] ?? 0;
}

function isReopened({ station, daysAgo }: DemoDay): boolean {
  return station === CASABLANCA && daysAgo === REOPENED_DAYS_AGO;
}

/** The day's cash shortage falls in its last shift. */
export function buildHandovers(
  day: ReviewedDay,
  getUserId: GetUserId,
): DemoEntry[] {
  return listWorkPeriods(day).flatMap((period) => {
    const { author, index, periodCount, endTime } = period;
    const shift = day.figures.summary.shifts[index];
    if (!shift) {
      return [];
    }
    const shortage = index === periodCount - 1 ? getCashShortage(day) : 0;
    return buildEntry(
      author,
      day,
      endTime,
      buildShiftEdits(period, getUserId(author), shift.cashExpected - shortage),
    );
  });
}

function buildClose(day: ReviewedDay, eventName: string): DemoEdit {
  return buildUpsert('balanceEvent', getEventId(day, eventName), {
    type: 'closed',
    balanceId: day.balanceId,
    cashDeclared: day.figures.totals.cashExpected - getCashShortage(day),
  });
}

export function buildClosingEntries(day: ReviewedDay, now: Date): DemoEntry[] {
  const { manager } = day.station;
  const closeTime = `22:${getSeededInteger(getDayKey(day, 'minute'), 12, 48)}`;
  if (!isReopened(day)) {
    return [buildEntry(manager, day, closeTime, [buildClose(day, 'close')])];
  }
  const nextDay = getDemoDay(day.station, now, day.daysAgo - 1);
  const firstClose = buildClose(day, 'first close');
  const reopening = buildUpsert('balanceEvent', getEventId(day, 'reopen'), {
    type: 'reopened',
    balanceId: day.balanceId,
    closeEventId: firstClose.recordId,
    reason: 'A repair receipt was left in the drawer',
  });
  return [
    buildEntry(manager, day, closeTime, [firstClose]),
    buildEntry(manager, nextDay, '08:10', [reopening]),
    buildEntry(manager, nextDay, '08:14', [
      ...buildExpenses(day, [OMITTED_EXPENSE]),
      buildClose(day, 'close'),
    ]),
  ];
}

export function buildApprovals(
  days: readonly DemoDay[],
  now: Date,
): DemoEntry[] {
  return days
    .filter(({ daysAgo }) => daysAgo > UNAPPROVED_DAY_COUNT)
    .map((day) =>
      buildEntry(
        OWNER,
        getDemoDay(day.station, now, day.daysAgo - 1),
        '09:30',
        [
          buildUpsert('balanceEvent', getEventId(day, 'approval'), {
            type: 'approved',
            balanceId: day.balanceId,
            closeEventId: getEventId(day, 'close'),
          }),
        ],
      ),
    );
}
