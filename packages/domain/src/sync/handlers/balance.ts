import {
  hasStoredSummary,
  listBalanceReceipts,
  recalculateStoredFigures,
} from '../../balances/balanceFigures';
import {
  buildDraftFields,
  listBalancesByDate,
} from '../../balances/balanceRecords';
import { getOpeningValues } from '../../balances/openingValues';
import { balancePayloadSchema, type Balance } from '../../records/balance';
import { BALANCE_CONTENT_ENTITIES } from '../../records/entityNames';
import { deriveBalanceId, deriveStockLineId } from '../../records/recordIds';
import type { RecordSet } from '../../records/recordSet';
import { findOpenLateEntry, resolveLateEntry } from '../lateEntries';
import {
  assertDateNotInFuture,
  assertDerivedId,
  assertPermission,
  assertValidTransition,
  deletePayloadSchema,
  parsePayload,
  requireRecord,
} from '../opChecks';
import { buildMetadata, type OpContext } from '../opContext';
import { OpRejection } from '../opRejection';
import { registerParticipation } from '../participation';

/** An upsert never conflicts: it starts the balance if needed and adds to stepsDone. */
function upsertBalance(context: OpContext): void {
  const { stationId, businessDate, currentStep, stepsDone, cashDeclared } =
    parsePayload(balancePayloadSchema, context.op.payload);
  assertDerivedId(context, deriveBalanceId(stationId, businessDate));
  assertDateNotInFuture(context, stationId, businessDate);
  assertPermission(context, 'add_entries', stationId);
  const storedBalance = context.records.get('balance', context.op.recordId);
  if (storedBalance?.status === 'closed') {
    return;
  }
  const fields =
    storedBalance?.deletedAt === null
      ? storedBalance
      : buildDraftFields(stationId, businessDate);
  const balance = {
    ...fields,
    ...buildMetadata(context, storedBalance),
    currentStep:
      stepsDone.length > 0
        ? currentStep
        : Math.max(currentStep, fields.currentStep),
    stepsDone: [...new Set([...fields.stepsDone, ...stepsDone])].sort(
      (first, second) => first - second,
    ),
    cashDeclared: cashDeclared ?? fields.cashDeclared,
  };
  context.records.put('balance', balance);
  registerParticipation(context, balance);
  if (cashDeclared !== null) {
    context.records.updateFields('station', stationId, {
      currencyLocked: true,
    });
    const lateEntry = findOpenLateEntry(context);
    if (lateEntry) {
      resolveLateEntry(context, lateEntry);
    }
  }
}

/** Returns true when the draft's receipts changed after a later balance counted them. */
function hasUnsettledReceipts(records: RecordSet, draft: Balance): boolean {
  const nextBalance = listBalancesByDate(records, draft.stationId).find(
    ({ businessDate }) => businessDate > draft.businessDate,
  );
  if (nextBalance?.status !== 'closed' || !hasStoredSummary(nextBalance)) {
    return false;
  }
  const opening = getOpeningValues(
    records,
    draft.stationId,
    nextBalance.businessDate,
  );
  const { stock } = recalculateStoredFigures(records, nextBalance, opening);
  const stockedProductIds = new Set(stock.map((line) => line.productId));
  const receipts = listBalanceReceipts(
    records,
    draft.stationId,
    opening.previousDate,
    draft.businessDate,
  );
  return (
    receipts.some((receipt) => !stockedProductIds.has(receipt.productId)) ||
    stock.some(
      ({ productId, received }) =>
        records.get('stockLine', deriveStockLineId(nextBalance.id, productId))
          ?.received !== received,
    )
  );
}

function discardDraft(context: OpContext): void {
  const { op, records } = context;
  parsePayload(deletePayloadSchema, op.payload);
  const balance = requireRecord(context, 'balance', op.recordId);
  assertPermission(context, 'manage_balances', balance.stationId);
  if (balance.status === 'closed') {
    throw new OpRejection('balance_closed', `balance ${balance.id} is closed`);
  }
  assertValidTransition(
    balance.status === 'draft',
    `balance ${balance.id} has been closed before`,
  );
  const hasLines = BALANCE_CONTENT_ENTITIES.some(
    (entity) =>
      records.listByDate(entity, balance.stationId, balance.businessDate)
        .length > 0,
  );
  assertValidTransition(
    !hasLines && !hasUnsettledReceipts(records, balance),
    `balance ${balance.id} has entries`,
  );
  records.put('balance', {
    ...buildDraftFields(balance.stationId, balance.businessDate),
    ...buildMetadata(context, balance),
  });
}

export function handleBalanceOp(context: OpContext): 'applied' {
  if (context.op.op === 'delete') {
    discardDraft(context);
  } else {
    upsertBalance(context);
  }
  return 'applied';
}
