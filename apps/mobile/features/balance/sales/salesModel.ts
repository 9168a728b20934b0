import { buildDayEdits } from '../models/dayEdits';
import {
  BALANCE_STEPS,
  calculateTotal,
  isClosingReading,
  PAYMENT_METHODS,
  type FuelPayment,
  type PaymentMethod,
  type RecordEdit,
} from '@forecount/domain';

import type { DraftEntries } from '../draft/draftEntries';
import type { Wizard } from '../hooks/useWizard';
import { buildNozzleGroups, type NozzleGroup } from '../meters/meterRows';
import { buildReadingEdits, parseReadings } from '../meters/parseReadings';
import {
  buildPaymentEdits,
  buildPaymentRows,
  listOtherShiftPayments,
  parsePaymentRow,
  type PaymentRow,
} from '../meters/paymentRows';
import type { InputContext } from '../models/inputContext';
import {
  buildSaleEdits,
  buildSaleGroups,
  parseSaleRow,
  type SaleGroup,
  type SaleRow,
} from './saleRows';

/** The rows of the Sales step. It changes with the records, not with a keystroke. */
export interface SalesModel {
  context: InputContext;
  nozzleGroups: NozzleGroup[];
  paymentRows: PaymentRow[];
  otherShiftPayments: FuelPayment[];
  saleGroups: SaleGroup[];
  saleRows: SaleRow[];
}

export interface FuelTotals {
  meteredAmount: number;
  /** The shift's own non-cash payments. */
  paidAmount: number;
  /** The fuel payments of other shifts that are deducted from this one. */
  otherShiftAmount: number;
  /** The metered amount less the non-cash payments. */
  cashAmount: number;
  /** Counts only the shift's own payments, and is false before its first reading. */
  isOverpaid: boolean;
  hasReadings: boolean;
}

export interface SalesTotals {
  totalAmount: number;
  amountsByMethod: { paymentMethod: PaymentMethod; amount: number }[];
  enteredProductCount: number;
  readNozzleCount: number;
}

export function buildSalesModel(
  wizard: Wizard,
  addedRowIds: readonly string[],
): SalesModel {
  const nozzleGroups = buildNozzleGroups(wizard, addedRowIds);
  const paymentRows = buildPaymentRows(wizard, addedRowIds);
  const hasFuelPayments =
    nozzleGroups.length > 0 || paymentRows.some((row) => row.record);
  const meteredProductIds = new Set(
    nozzleGroups.flatMap(({ nozzle, product }) => [
      nozzle.productId,
      product.id,
    ]),
  );
  const saleGroups = buildSaleGroups(wizard, meteredProductIds, addedRowIds);
  return {
    context: wizard.inputContext,
    nozzleGroups,
    paymentRows: hasFuelPayments ? paymentRows : [],
    otherShiftPayments: listOtherShiftPayments(wizard),
    saleGroups,
    saleRows: saleGroups.flatMap((group) => group.rows),
  };
}

/** Lists the reading and payment rows, which come before the products. */
export function listFuelRowIds({
  nozzleGroups,
  paymentRows,
}: SalesModel): string[] {
  return [...nozzleGroups.flatMap((group) => group.rows), ...paymentRows].map(
    (row) => row.id,
  );
}

export function calculateFuelTotals(
  { nozzleGroups, paymentRows, otherShiftPayments, context }: SalesModel,
  entries: DraftEntries,
): FuelTotals {
  const readings = nozzleGroups.flatMap((group) =>
    parseReadings(group, entries, context),
  );
  const payments = paymentRows.map((row) =>
    parsePaymentRow(row, entries[row.id], context),
  );
  const meteredAmount = calculateTotal(readings);
  const paidAmount = calculateTotal(payments);
  const hasReadings = readings.some(
    ({ row, fields }) => fields !== null && isClosingReading(row),
  );
  const otherShiftAmount = hasReadings ? calculateTotal(otherShiftPayments) : 0;
  return {
    meteredAmount,
    paidAmount,
    otherShiftAmount,
    cashAmount: meteredAmount - paidAmount - otherShiftAmount,
    hasReadings,
    isOverpaid: hasReadings && paidAmount > meteredAmount,
  };
}

export function calculateSalesTotals(
  model: SalesModel,
  entries: DraftEntries,
): SalesTotals {
  const { context, saleRows, saleGroups, paymentRows, nozzleGroups } = model;
  const { cashAmount, hasReadings } = calculateFuelTotals(model, entries);
  const payments = [
    ...saleRows.map((row) => parseSaleRow(row, entries[row.id], context)),
    ...paymentRows.map((row) => parsePaymentRow(row, entries[row.id], context)),
    ...(hasReadings ? model.otherShiftPayments : []),
    {
      paymentMethod: 'cash',
      amount: hasReadings ? cashAmount : Math.max(cashAmount, 0),
    },
  ];
  return {
    totalAmount: calculateTotal(payments),
    amountsByMethod: PAYMENT_METHODS.map((paymentMethod) => ({
      paymentMethod,
      amount: calculateTotal(
        payments.filter((payment) => payment.paymentMethod === paymentMethod),
      ),
    })).filter(({ amount }) => amount !== 0),
    enteredProductCount: saleGroups.filter(({ rows }) =>
      rows.some(
        (row) => parseSaleRow(row, entries[row.id], context).quantity !== null,
      ),
    ).length,
    readNozzleCount: nozzleGroups.filter(
      (group) => parseReadings(group, entries, context).at(-1)?.fields,
    ).length,
  };
}

/** Returns how much the unsaved input adds to what the customer owes. */
export function calculateUnsavedCredit(
  { context, saleRows, paymentRows }: SalesModel,
  entries: DraftEntries,
  customerId: string,
): number {
  const typedSales = [
    ...saleRows.map((row) => parseSaleRow(row, entries[row.id], context)),
    ...paymentRows.map((row) => parsePaymentRow(row, entries[row.id], context)),
  ];
  const storedSales = [...saleRows, ...paymentRows].flatMap(({ record }) =>
    record ? [record] : [],
  );
  return (
    calculateTotal(
      typedSales.filter((sale) => sale.customerId === customerId),
    ) -
    calculateTotal(storedSales.filter((sale) => sale.customerId === customerId))
  );
}

/** Returns the id of the first row that prevents a save. */
export function findInvalidRowId(
  model: SalesModel,
  entries: DraftEntries,
): string | undefined {
  const { context, nozzleGroups, paymentRows, saleRows } = model;
  const invalidRow =
    nozzleGroups
      .flatMap((group) => parseReadings(group, entries, context))
      .find(({ errors }) => Object.values(errors).some(Boolean))?.row ??
    paymentRows.find(
      (row) => parsePaymentRow(row, entries[row.id], context).error,
    ) ??
    (calculateFuelTotals(model, entries).isOverpaid
      ? paymentRows[0]
      : undefined) ??
    saleRows.find((row) =>
      Object.values(parseSaleRow(row, entries[row.id], context).errors).some(
        Boolean,
      ),
    );
  return invalidRow?.id;
}

export function buildSalesStepEdits(
  model: SalesModel,
  entries: DraftEntries,
  wizard: Wizard,
): RecordEdit[] {
  return [
    ...buildDayEdits(wizard, BALANCE_STEPS.sales),
    ...model.nozzleGroups.flatMap((group) =>
      buildReadingEdits(group, entries, wizard),
    ),
    ...model.paymentRows.flatMap((row) =>
      buildPaymentEdits(row, entries[row.id], wizard),
    ),
    ...model.saleRows.flatMap((row) =>
      buildSaleEdits(row, entries[row.id], wizard),
    ),
  ];
}
