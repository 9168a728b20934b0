import type { BalanceDetail, RecordEdit } from '@forecount/domain';

/** The float and "Not counted" marks are no entries: saving an empty day's steps adds them. */
export function hasEntries(detail: BalanceDetail): boolean {
  return [
    detail.saleLines,
    detail.stockLines.filter(({ closingCounted }) => closingCounted !== null),
    detail.expenses,
    detail.meterReadings,
    detail.fuelPayments,
    detail.cashMovements.filter(({ type }) => type !== 'opening_float'),
    detail.shifts,
    detail.customerPayments,
  ].some((entries) => entries.length > 0);
}

function buildDeletion(
  entity: RecordEdit['entity'],
  recordId: string,
): RecordEdit {
  return { entity, op: 'delete', recordId };
}

/** Expects a draft for which hasEntries is false. */
export function buildDiscardEdits(detail: BalanceDetail): RecordEdit[] {
  return [
    ...detail.stockLines.map(({ id }) => buildDeletion('stockLine', id)),
    ...detail.cashMovements.map(({ id }) => buildDeletion('cashMovement', id)),
    buildDeletion('balance', detail.balanceId),
  ];
}
