import { canEditEntry } from '../permissions/roles';
import type { Balance } from '../records/balance';
import {
  payloadSchemas,
  type PayloadByEntity,
  type RecordByEntity,
} from '../records/entities';
import type { Product } from '../records/product';
import { resolveConflict } from './conflicts';
import { restoreDeletedShift } from './deletedShifts';
import {
  getBalanceId,
  getStationId,
  type EntityRules,
  type MergedEntity,
  type RecordChange,
} from './entityRules';
import {
  findOpenLateEntry,
  isLateEntryDecidedBy,
  resolveLateEntry,
} from './lateEntries';
import {
  assertPermission,
  assertValidPayload,
  deletePayloadSchema,
  parsePayload,
  requireRecord,
} from './opChecks';
import { buildMetadata, type OpContext, type OpHandler } from './opContext';
import { ClosedBalanceRejection, OpRejection } from './opRejection';
import { registerParticipation } from './participation';

interface ValidatedChange<E extends MergedEntity> extends RecordChange<E> {
  /** Null for a deletion. */
  payload: PayloadByEntity[E] | null;
}

function buildChange<E extends MergedEntity>(
  rules: EntityRules<E>,
  context: OpContext,
): ValidatedChange<E> {
  const { op, records } = context;
  const storedRecord = records.get(rules.entity, op.recordId);
  const metadata = buildMetadata(context, storedRecord);
  if (op.op === 'delete') {
    assertValidPayload(rules.isDeletable, `${rules.entity} cannot be deleted`);
    parsePayload(deletePayloadSchema, op.payload);
    return {
      storedRecord,
      payload: null,
      record: {
        ...requireRecord(context, rules.entity, op.recordId),
        ...metadata,
      },
    };
  }
  const payload = parsePayload(
    payloadSchemas[rules.entity],
    op.payload,
  ) as PayloadByEntity[E];
  const record = {
    ...rules.buildFields(payload, context, storedRecord),
    ...metadata,
  } as RecordByEntity[E];
  return { storedRecord, payload, record };
}

function checkAccess<E extends MergedEntity>(
  rules: EntityRules<E>,
  { storedRecord, record }: RecordChange<E>,
  context: OpContext,
): void {
  assertPermission(context, rules.permission, getStationId(record));
  if (!storedRecord) {
    return;
  }
  // An expense follows its date; every other entry stays in its balance.
  const changesBalance =
    rules.entity !== 'expense' &&
    getBalanceId(storedRecord) !== getBalanceId(record);
  if (changesBalance || getStationId(storedRecord) !== getStationId(record)) {
    throw new OpRejection(
      'forbidden',
      `${rules.entity} ${record.id} cannot move to another station or balance`,
    );
  }
  if (
    !canEditEntry(context.member, storedRecord) &&
    !rules.isShared?.(storedRecord, context)
  ) {
    throw new OpRejection(
      'forbidden',
      `${rules.entity} ${record.id} has another author`,
    );
  }
}

function checkCurrency(
  entity: MergedEntity,
  payload: PayloadByEntity[MergedEntity] | null,
  stationId: string,
  context: OpContext,
): void {
  if (entity === 'station' || payload === null || !('currency' in payload)) {
    return;
  }
  const { currency } = requireRecord(context, 'station', stationId);
  if (payload.currency !== currency) {
    throw new OpRejection(
      'currency_mismatch',
      `payload.currency ${payload.currency} differs from the station's ${currency}`,
    );
  }
}

function findMeasuredProduct<E extends MergedEntity>(
  rules: EntityRules<E>,
  { record, payload }: ValidatedChange<E>,
  context: OpContext,
): Product | undefined {
  const productId = payload && rules.getMeasuredProductId?.(record);
  return productId ? requireRecord(context, 'product', productId) : undefined;
}

function checkUnit(
  payload: PayloadByEntity[MergedEntity] | null,
  product: Product | undefined,
): void {
  const unit = payload && 'unit' in payload ? payload.unit : undefined;
  if (product && unit !== undefined && unit !== product.unit) {
    throw new OpRejection(
      'unit_mismatch',
      `payload.unit differs from the unit of product ${product.id}`,
    );
  }
}

function findParentBalance(
  record: RecordByEntity[MergedEntity],
  { records }: OpContext,
): Balance | undefined {
  const balanceId = getBalanceId(record);
  return balanceId === null ? undefined : records.get('balance', balanceId);
}

function checkBalancesOpen<E extends MergedEntity>(
  rules: EntityRules<E>,
  { storedRecord, record, payload }: ValidatedChange<E>,
  context: OpContext,
): void {
  const findBalance = rules.findBalance ?? findParentBalance;
  for (const candidate of [storedRecord, record]) {
    const balance =
      candidate?.deletedAt === null
        ? findBalance(candidate, context)
        : undefined;
    if (balance?.status === 'closed') {
      throw new ClosedBalanceRejection(balance, payload);
    }
  }
}

function storeChange<E extends MergedEntity>(
  rules: EntityRules<E>,
  change: ValidatedChange<E>,
  context: OpContext,
): void {
  const { storedRecord, record, payload } = change;
  const stationId = getStationId(record);
  const lateEntry = findOpenLateEntry(context);
  // A late entry that a manager applies still belongs to the member who typed it.
  const createdBy =
    storedRecord?.createdBy ?? lateEntry?.createdBy ?? record.createdBy;
  context.records.put(rules.entity, { ...record, createdBy });
  restoreDeletedShift(record, context);
  if (lateEntry && isLateEntryDecidedBy(context, lateEntry, payload)) {
    resolveLateEntry(context, lateEntry);
  }
  if (rules.locksCurrency?.(record)) {
    context.records.updateFields('station', stationId, {
      currencyLocked: true,
    });
  }
  const product = findMeasuredProduct(rules, change, context);
  if (product && !product.unitLocked) {
    context.records.updateFields('product', product.id, { unitLocked: true });
  }
  rules.applySideEffects?.(change, context);
}

/** Returns the handler that checks, merges and stores the ops of one entity. */
export function createRecordHandler<E extends MergedEntity>(
  rules: EntityRules<E>,
): OpHandler {
  return (context) => {
    const change = buildChange(rules, context);
    const { storedRecord, record, payload } = change;
    checkAccess(rules, change, context);
    rules.checkChange?.(change, context);
    checkCurrency(rules.entity, payload, getStationId(record), context);
    checkUnit(payload, findMeasuredProduct(rules, change, context));
    checkBalancesOpen(rules, change, context);

    const balance = findParentBalance(record, context);
    if (balance && payload !== null) {
      registerParticipation(context, balance);
    }
    const isConcurrent =
      storedRecord !== undefined &&
      storedRecord.lastOpId !== context.op.baseOpId;
    if (
      isConcurrent &&
      !resolveConflict(rules, record, storedRecord, context)
    ) {
      return 'superseded';
    }
    storeChange(rules, change, context);
    return 'applied';
  };
}
