import { z } from 'zod';

import { groupItems } from '../collections';
import type { RecordBatch } from '../records/entities';
import {
  BALANCE_CONTENT_ENTITIES,
  PUSH_ENTITIES,
  type PushEntity,
} from '../records/entityNames';
import { dateSchema, idSchema } from '../records/fields';
import type { SyncOp } from './protocol';
import { EARLIEST_DATE, RecordLoader } from './recordLoader';
import type { RecordReader } from './recordReader';

const REFERENCE_FIELDS: [fieldName: string, entity: PushEntity][] = [
  ['balanceId', 'balance'],
  ['productId', 'product'],
  ['nozzleId', 'nozzle'],
  ['customerId', 'customer'],
  ['shiftId', 'shift'],
  ['priceChangeId', 'priceChange'],
  ['stockReceiptId', 'stockReceipt'],
  ['lateEntryEventId', 'balanceEvent'],
];

/** A payload that is not validated yet, or a stored record. */
type FieldValues = Record<string, unknown>;

const fieldValuesSchema = z.looseObject({}).catch({});

interface StationDate {
  stationId: string;
  date: string;
}

function collectIds(
  sources: readonly FieldValues[],
  fieldName: string,
): string[] {
  const values = new Set(sources.map((source) => source[fieldName]));
  return [...values].flatMap((value) => idSchema.safeParse(value).data ?? []);
}

/** Skips unknown stations, which would otherwise cost reads of their own. */
function collectStationDates(
  sources: readonly FieldValues[],
  stationIds: ReadonlySet<string>,
): StationDate[] {
  return sources
    .filter(
      (source) => 'stationId' in source && (source.businessDate ?? source.date),
    )
    .flatMap((source) => {
      const stationId = idSchema.safeParse(source.stationId).data;
      const date = dateSchema.safeParse(
        source.businessDate ?? source.date,
      ).data;
      return stationId && stationIds.has(stationId) && date
        ? [{ stationId, date }]
        : [];
    });
}

function getEarliestDate(stationDates: readonly StationDate[]): string {
  return stationDates.map(({ date }) => date).sort()[0] ?? EARLIEST_DATE;
}

/** Returns the ids of the balances that ops close, discard or delete a shift from. */
function collectEvaluatedBalanceIds(
  ops: readonly SyncOp[],
  batch: RecordBatch,
): Set<string> {
  const closePayloads = ops
    .filter((op) => op.entity === 'balanceEvent')
    .map((op) => fieldValuesSchema.parse(op.payload))
    .filter((payload) => payload.type === 'closed');
  const deletedIds = new Set(
    ops.filter((op) => op.op === 'delete').map((op) => op.recordId),
  );
  const deletedShifts = (batch.shift ?? []).filter((shift) =>
    deletedIds.has(shift.id),
  );
  return new Set([
    ...collectIds([...closePayloads, ...deletedShifts], 'balanceId'),
    ...deletedIds,
  ]);
}

/** Loads a station's balances from the previous closed one on, and what ops need of their content. */
async function loadStationHistory(
  loader: RecordLoader,
  reader: RecordReader,
  {
    stationId,
    date,
    evaluatedDates,
  }: StationDate & { evaluatedDates: StationDate[] },
): Promise<void> {
  const fromDate =
    (await reader.findPreviousClosedDate(stationId, date)) ?? EARLIEST_DATE;
  await loader.loadByDates(['balance'], { stationId, fromDate, toDate: null });
  if (evaluatedDates.length > 0) {
    await loader.loadByStation(['product', 'nozzle', 'tank'], stationId);
    await loader.loadByDates(['stockReceipt'], {
      stationId,
      fromDate,
      toDate: null,
    });
    await loader.loadByDates(BALANCE_CONTENT_ENTITIES, {
      stationId,
      fromDate: getEarliestDate(evaluatedDates),
      toDate: null,
    });
  }
}

/** Loads the standalone expenses that the balances started or restored by ops will adopt. */
async function loadAdoptedExpenses(
  loader: RecordLoader,
  startedDates: readonly StationDate[],
): Promise<void> {
  for (const [stationId, stationDates] of groupItems(
    startedDates,
    (entry) => entry.stationId,
  )) {
    const dates = stationDates.map(({ date }) => date).sort();
    await loader.loadByDates(['expense'], {
      stationId,
      fromDate: getEarliestDate(stationDates),
      toDate: dates.at(-1) ?? null,
    });
  }
}

/**
 * Loads every record that applySyncOps needs for ops. The number of reads
 * depends on the entities and stations involved, never on the number of ops.
 */
export async function loadSyncState(
  reader: RecordReader,
  ops: readonly SyncOp[],
): Promise<RecordBatch> {
  const loader = new RecordLoader(reader);
  const payloads = ops.map((op): FieldValues => ({
    ...fieldValuesSchema.parse(op.payload),
    id: op.recordId,
  }));
  const targets: FieldValues[][] = [];
  const opsByEntity = groupItems(ops, (op) => op.entity);
  for (const entity of PUSH_ENTITIES) {
    targets.push(
      await loader.loadByIds(
        entity,
        (opsByEntity.get(entity) ?? []).map((op) => op.recordId),
      ),
    );
  }

  const referrers = [...payloads, ...targets.flat()];
  const parents: FieldValues[][] = [];
  for (const [fieldName, entity] of REFERENCE_FIELDS) {
    parents.push(
      await loader.loadByIds(entity, collectIds(referrers, fieldName)),
    );
  }

  const sources = [...referrers, ...parents.flat()];
  const stations = await loader.loadByIds(
    'station',
    collectIds(sources, 'stationId'),
  );
  const stationIds = new Set(stations.map(({ id }) => id));
  await loader.loadRecords('balanceEvent', {
    type: 'late_entries',
    targetRecordIds: ops.map((op) => op.recordId),
  });

  const storedBalances = loader.batch.balance ?? [];
  const activeBalanceIds = new Set<unknown>(
    storedBalances
      .filter((balance) => balance.deletedAt === null)
      .map(({ id }) => id),
  );
  const startedBalances = payloads.filter(
    (payload) => 'businessDate' in payload && !activeBalanceIds.has(payload.id),
  );
  const discardedBalances = storedBalances.filter(
    (balance) => balance.deletedAt !== null,
  );
  await loadAdoptedExpenses(
    loader,
    collectStationDates([...startedBalances, ...discardedBalances], stationIds),
  );

  const evaluatedIds: Set<unknown> = collectEvaluatedBalanceIds(
    ops,
    loader.batch,
  );
  const evaluatedDates = collectStationDates(
    [...storedBalances, ...startedBalances].filter(({ id }) =>
      evaluatedIds.has(id),
    ),
    stationIds,
  );
  for (const [stationId, stationDates] of groupItems(
    collectStationDates(sources, stationIds),
    (entry) => entry.stationId,
  )) {
    await loadStationHistory(loader, reader, {
      stationId,
      date: getEarliestDate(stationDates),
      evaluatedDates: evaluatedDates.filter(
        (entry) => entry.stationId === stationId,
      ),
    });
  }
  return loader.batch;
}
