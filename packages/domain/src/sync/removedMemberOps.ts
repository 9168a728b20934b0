import { addDays, listDates } from '../dates/calendar';
import { getBusinessDate } from '../dates/timezones';
import { canAccessStation } from '../permissions/roles';
import {
  payloadSchemas,
  type PayloadByEntity,
  type RecordBatch,
} from '../records/entities';
import { isPushEntity, type PushEntity } from '../records/entityNames';
import { deriveBalanceId } from '../records/recordIds';
import { RecordSet } from '../records/recordSet';
import { getBalanceScope, type EventScope } from './events';
import { storeLateEntry, withdrawLateEntry } from './lateEntries';
import { createOpContext, type PushContext } from './opContext';
import type { SyncOp } from './protocol';

/** How long after a removal the server still keeps the member's unsent entries. */
export const REMOVED_MEMBER_RETENTION_DAYS = 30;

const BALANCE_SEARCH_DAY_COUNT = 366;

interface ScopeFields {
  id?: string;
  stationId?: string;
  balanceId?: string | null;
  date?: string | null;
  businessDate?: string;
}

/** The member's own balance upserts are not applied, so a line's date is recovered from its derived balanceId. */
function indexUnstartedBalances(
  stationIds: readonly string[],
  serverTime: Date,
): Map<string, EventScope> {
  const toDate = addDays(getBusinessDate(serverTime, 'UTC'), 2);
  const dates = listDates({
    fromDate: addDays(toDate, -BALANCE_SEARCH_DAY_COUNT),
    toDate,
  });
  return new Map(
    stationIds.flatMap((stationId) =>
      dates.map((date) => [
        deriveBalanceId(stationId, date),
        { stationId, balanceId: null, date },
      ]),
    ),
  );
}

function findScope(
  fields: ScopeFields,
  records: RecordSet,
  unstartedBalances: Map<string, EventScope>,
): EventScope | undefined {
  if (fields.balanceId) {
    const balance = records.get('balance', fields.balanceId);
    return balance
      ? getBalanceScope(balance)
      : unstartedBalances.get(fields.balanceId);
  }
  const station = records.get('station', fields.stationId ?? fields.id ?? '');
  if (!station) {
    return undefined;
  }
  const date = fields.businessDate ?? fields.date ?? null;
  const balance =
    date === null
      ? undefined
      : records.get('balance', deriveBalanceId(station.id, date));
  return { stationId: station.id, balanceId: balance?.id ?? null, date };
}

/** A balance upsert without cash declared only marks progress. */
function containsEntry(payload: PayloadByEntity[PushEntity]): boolean {
  return !('stepsDone' in payload) || payload.cashDeclared !== null;
}

/**
 * Keeps the valid ops of a removed member as late entries, and applies none.
 * state comes from loadSyncState; pushContext.member is the former access.
 */
export function retainRemovedMemberOps(
  state: RecordBatch,
  ops: readonly SyncOp[],
  pushContext: PushContext,
): RecordBatch {
  const { member, serverTime } = pushContext;
  const records = new RecordSet(state);
  const stationIds = new Set([
    ...member.stationIds,
    ...(state.station ?? []).map(({ id }) => id),
  ]);
  const unstartedBalances = indexUnstartedBalances([...stationIds], serverTime);
  for (const op of ops) {
    const context = createOpContext(records, op, pushContext);
    if (!isPushEntity(op.entity) || withdrawLateEntry(context, op.entity)) {
      continue;
    }
    const payload =
      op.op === 'delete'
        ? null
        : payloadSchemas[op.entity].safeParse(op.payload).data;
    if (
      payload === undefined ||
      (payload !== null && !containsEntry(payload))
    ) {
      continue;
    }
    const fields = payload ?? records.get(op.entity, op.recordId);
    const scope = findScope(
      { id: op.recordId, ...fields },
      records,
      unstartedBalances,
    );
    if (scope && canAccessStation(member, scope.stationId)) {
      storeLateEntry(context, op.entity, scope, {
        cause: 'membership_removed',
        payload,
      });
    }
  }
  return records.getChanges();
}
