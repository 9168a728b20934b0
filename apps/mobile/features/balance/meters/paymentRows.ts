import {
  canEditEntry,
  createId,
  deriveFuelPaymentId,
  listChangedEdits,
  listDeductedPayments,
  listPaymentMethods,
  PAYMENT_METHODS,
  type FuelPayment,
  type RecordEdit,
} from '@forecount/domain';

import {
  parseCreditValues,
  type CreditFields,
  type CreditValues,
} from '../credit/creditValues';
import {
  getRowValues,
  type DraftEntry,
  type DraftRow,
} from '../draft/draftEntries';
import type { Wizard } from '../hooks/useWizard';
import type { InputContext } from '../models/inputContext';

const CUSTOMER_ROW_PREFIX = 'fuelCredit/';

export type PaymentValues = CreditValues & { amount: string };

/** One method's total, or one customer's credit. */
export interface PaymentRow extends DraftRow<PaymentValues> {
  recordId: string;
  record: FuelPayment | undefined;
  paymentMethod: FuelPayment['paymentMethod'];
  isMethodTotal: boolean;
  isReadOnly: boolean;
  /** True for a credit total without a record, in a shift that has customers' credit. */
  isPossiblyAssigned: boolean;
}

export interface ParsedPayment extends CreditFields {
  paymentMethod: FuelPayment['paymentMethod'];
  amount: number;
  error: string | undefined;
}

export function createCustomerRowId(): string {
  return `${CUSTOMER_ROW_PREFIX}${createId()}`;
}

/** Lists the selected shift's method totals, then its customers' credit. */
export function buildPaymentRows(
  { detail, shiftId, isShiftReadOnly, member, inputContext }: Wizard,
  addedRowIds: readonly string[],
): PaymentRow[] {
  const { balanceId, station } = detail;
  const payments = detail.fuelPayments.filter(
    (payment) => payment.shiftId === shiftId,
  );
  const hasCustomerCredit = payments.some(
    ({ customerId }) => customerId !== null,
  );

  function buildRow(
    id: string,
    defaultMethod: PaymentRow['paymentMethod'],
  ): PaymentRow {
    const recordId = id.replace(CUSTOMER_ROW_PREFIX, '');
    const record = payments.find((payment) => payment.id === recordId);
    const isMethodTotal = id === recordId;
    const canEdit = isMethodTotal || !record || canEditEntry(member, record);
    const paymentMethod = record?.paymentMethod ?? defaultMethod;
    const isCredit = paymentMethod === 'credit';
    const creditValues = {
      customerId: record?.customerId ?? '',
      reference: record?.reference ?? '',
    };
    return {
      id,
      recordId,
      record,
      isMethodTotal,
      isReadOnly: isShiftReadOnly || !canEdit,
      isPossiblyAssigned:
        isMethodTotal && isCredit && !record && hasCustomerCredit,
      paymentMethod,
      keepsBlankEntry: !isMethodTotal && !record,
      liveValues: record && isCredit ? creditValues : undefined,
      defaultValues: {
        amount: inputContext.formatters.formatCurrencyInput(
          record?.amount,
          station.currency,
        ),
        ...creditValues,
      },
    };
  }

  const totalRows = PAYMENT_METHODS.filter((method) => method !== 'cash')
    .map((paymentMethod) =>
      buildRow(
        deriveFuelPaymentId({ balanceId, paymentMethod, shiftId }),
        paymentMethod,
      ),
    )
    .filter(
      (row) =>
        row.record || listPaymentMethods(station).includes(row.paymentMethod),
    );
  const customerRowIds = new Set([
    ...payments
      .filter((payment) => payment.id !== deriveFuelPaymentId(payment))
      .map((payment) => `${CUSTOMER_ROW_PREFIX}${payment.id}`),
    ...addedRowIds.filter((rowId) => rowId.startsWith(CUSTOMER_ROW_PREFIX)),
  ]);
  return [
    ...totalRows,
    ...[...customerRowIds].sort().map((rowId) => buildRow(rowId, 'credit')),
  ];
}

/** Lists the payments of other shifts that are deducted from the selected one once it has readings. */
export function listOtherShiftPayments({
  detail,
  shiftId,
}: Wizard): FuelPayment[] {
  const meterSegments = [
    ...detail.meterSegments,
    { shiftId, boundary: 'shift_end' } as const,
  ];
  return listDeductedPayments({ ...detail, meterSegments }, shiftId).filter(
    (payment) => payment.shiftId !== shiftId,
  );
}

/**
 * Returns true when entry edits a credit total that has since moved to a
 * customer's record. Saving it would count that credit twice.
 */
export function isStaleTotal(
  row: PaymentRow,
  entry: DraftEntry | undefined,
): boolean {
  return (
    row.isPossiblyAssigned && Boolean(entry?.baseOpId && entry.values.amount)
  );
}

export function parsePaymentRow(
  row: PaymentRow,
  entry: DraftEntry | undefined,
  context: InputContext,
): ParsedPayment {
  const { paymentMethod } = row;
  const values = getRowValues(row, entry);
  const { value, error } = isStaleTotal(row, entry)
    ? { value: null, error: context.t('credit.staleTotal') }
    : context.parseAmount(values.amount);
  return {
    ...parseCreditValues(values, paymentMethod),
    paymentMethod,
    amount: value ?? 0,
    error,
  };
}

/** Expects a valid row. Emptying a stored amount deletes it. */
export function buildPaymentEdits(
  row: PaymentRow,
  entry: DraftEntry | undefined,
  { detail: { balanceId }, shiftId, inputContext }: Wizard,
): RecordEdit[] {
  if (!entry) {
    return [];
  }
  const { currency } = inputContext;
  const { error: _error, ...payment } = parsePaymentRow(
    row,
    entry,
    inputContext,
  );
  return listChangedEdits({
    entity: 'fuelPayment',
    recordId: row.recordId,
    storedRecord: row.record,
    baseOpId: entry.baseOpId,
    currency,
    payload:
      payment.amount === 0
        ? null
        : { ...payment, balanceId, shiftId, currency },
  });
}
