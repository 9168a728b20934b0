import {
  extractPayload,
  groupItems,
  type Product,
  type PushEntity,
  type RecordByEntity,
  type Station,
} from '@forecount/domain';

import type { QueryContext } from './queryContext';

type Values = Record<string, unknown>;

/** An edit as an op or an event holds it. */
export interface EntryEdit {
  entity: PushEntity;
  recordId: string;
  /** Null for a deletion. */
  payload: Values | null;
  /** Used when the payload's balance is not on this device. */
  scope?: { stationId: string; date: string | null };
}

/** An edit with the records that its ids refer to. One that is not on this device is null. */
export interface ResolvedEntry {
  entity: PushEntity;
  isDeletion: boolean;
  /** The payload, or the last stored values of a deleted record. */
  values: Values;
  /** The record's present values, in payload form; null when it does not exist. */
  storedValues: Values | null;
  station: Station | null;
  date: string | null;
  product: Product | null;
  /** Names of the products, nozzles and customers that the values refer to. */
  namesById: ReadonlyMap<string, string>;
  /** The member responsible for each shift that the values refer to. */
  userIdsByShiftId: ReadonlyMap<string, string>;
}

function getText(values: Values, fieldName: string): string | undefined {
  const value = values[fieldName];
  return typeof value === 'string' ? value : undefined;
}

function listIds(sources: readonly Values[], fieldName: string): string[] {
  return [
    ...new Set(sources.flatMap((values) => getText(values, fieldName) ?? [])),
  ];
}

async function loadByIds<E extends PushEntity>(
  { reader }: QueryContext,
  entity: E,
  ids: string[],
): Promise<RecordByEntity[E][]> {
  return ids.length === 0
    ? []
    : reader.findRecords(entity, { type: 'ids', ids });
}

async function loadStoredRecords(
  context: QueryContext,
  edits: readonly EntryEdit[],
): Promise<Map<string, RecordByEntity[PushEntity]>> {
  const recordsById = new Map<string, RecordByEntity[PushEntity]>();
  for (const [entity, entityEdits] of groupItems(
    edits,
    (edit) => edit.entity,
  )) {
    const ids = entityEdits.map((edit) => edit.recordId);
    for (const record of await loadByIds(context, entity, ids)) {
      recordsById.set(record.id, record);
    }
  }
  return recordsById;
}

/** Loads what edits refer to, with one statement per entity, and returns a function that resolves each of them. */
export async function loadEntryResolver(
  context: QueryContext,
  edits: readonly EntryEdit[],
): Promise<(edit: EntryEdit) => ResolvedEntry> {
  const recordsById = await loadStoredRecords(context, edits);
  const sources: Values[] = [
    ...edits.map((edit) => ({ ...edit.scope, ...edit.payload })),
    ...recordsById.values(),
  ];
  const balances = await loadByIds(
    context,
    'balance',
    listIds(sources, 'balanceId'),
  );
  const nozzles = await loadByIds(
    context,
    'nozzle',
    listIds(sources, 'nozzleId'),
  );
  sources.push(...balances, ...nozzles);
  const stations = await loadByIds(
    context,
    'station',
    listIds(sources, 'stationId'),
  );
  const products = await loadByIds(
    context,
    'product',
    listIds(sources, 'productId'),
  );
  const customers = await loadByIds(
    context,
    'customer',
    listIds(sources, 'customerId'),
  );
  const shifts = await loadByIds(context, 'shift', [
    ...listIds(sources, 'shiftId'),
    ...listIds(sources, 'meterShiftId'),
  ]);
  const namesById = new Map(
    [...products, ...nozzles, ...customers].map(({ id, name }) => [id, name]),
  );
  const userIdsByShiftId = new Map(
    shifts.map(({ id, userId }) => [id, userId]),
  );

  return ({ entity, recordId, payload, scope }) => {
    const record = recordsById.get(recordId);
    const fields: Values = { ...scope, ...record, ...payload };
    const balance = balances.find(({ id }) => id === fields.balanceId);
    const nozzle = nozzles.find(({ id }) => id === fields.nozzleId);
    const stationId = fields.stationId ?? balance?.stationId;
    const productId = fields.productId ?? nozzle?.productId;
    const station = stations.find(({ id }) => id === stationId) ?? null;
    const recordValues =
      record && entity !== 'balanceEvent' && !('occurredAt' in record)
        ? extractPayload(entity, record, station?.currency ?? '')
        : null;
    return {
      entity,
      isDeletion: payload === null,
      values: payload ?? recordValues ?? {},
      storedValues: record?.deletedAt === null ? recordValues : null,
      station,
      date:
        getText(fields, 'businessDate') ??
        getText(fields, 'date') ??
        balance?.businessDate ??
        null,
      product: products.find(({ id }) => id === productId) ?? null,
      namesById,
      userIdsByShiftId,
    };
  };
}
