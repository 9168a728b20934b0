import {
  deriveStockCostId,
  type RecordEdit,
  type Station,
  type StockCost,
  type StockReceipt,
} from '@forecount/domain';
import { z } from 'zod';

import type { FieldSchemas } from '@/forms/fieldSchemas';

export const EMPTY_RECEIPT_FORM = {
  productId: '',
  quantity: '',
  deliveryNoteQuantity: '',
  date: '',
  note: '',
  unitCost: '',
};
export type ReceiptFormValues = typeof EMPTY_RECEIPT_FORM;

type ReceiptValues = Pick<
  StockReceipt,
  'productId' | 'quantity' | 'deliveryNoteQuantity' | 'date' | 'note'
> & { unitCost: string | null };

export function createReceiptSchema(
  fields: FieldSchemas,
  currency: string,
  productRequiredMessage: string,
): z.ZodType<ReceiptValues, ReceiptFormValues> {
  return z.object({
    productId: z.string().min(1, productRequiredMessage),
    quantity: fields.quantity({ allowZero: false }),
    deliveryNoteQuantity: fields.optional(
      fields.quantity({ allowZero: false }),
    ),
    date: z.string(),
    note: fields.note(),
    unitCost: fields.optional(fields.unitCost(currency)),
  });
}

/** The records as they were when the form opened. */
export interface ReceiptEditBase {
  receiptId: string;
  receipt: StockReceipt | undefined;
  cost: StockCost | null;
}

function buildCostDeletion({ id, lastOpId }: StockCost): RecordEdit {
  return {
    entity: 'stockCost',
    op: 'delete',
    recordId: id,
    baseOpId: lastOpId,
  };
}

export function buildReceiptCostEdits(
  station: Station,
  { receiptId, cost }: ReceiptEditBase,
  { productId, unitCost }: Pick<ReceiptValues, 'productId' | 'unitCost'>,
): RecordEdit[] {
  const costKey = { productId, stockReceiptId: receiptId, valuationDate: null };
  // The id depends on productId, so a change of product replaces the record.
  const recordId = deriveStockCostId(costKey);
  const retainedCost = cost?.id === recordId && unitCost !== null ? cost : null;
  const edits = cost && !retainedCost ? [buildCostDeletion(cost)] : [];
  if (unitCost !== null && unitCost !== retainedCost?.unitCost) {
    edits.push({
      entity: 'stockCost',
      op: 'upsert',
      recordId,
      baseOpId: retainedCost?.lastOpId,
      payload: {
        ...costKey,
        stationId: station.id,
        unitCost,
        currency: station.currency,
      },
    });
  }
  return edits;
}

export function buildReceiptEdits(
  station: Station,
  base: ReceiptEditBase,
  values: ReceiptValues,
  unit: string | undefined,
): RecordEdit[] {
  const { unitCost: _unitCost, ...receiptValues } = values;
  return [
    {
      entity: 'stockReceipt',
      op: 'upsert',
      recordId: base.receiptId,
      baseOpId: base.receipt?.lastOpId ?? null,
      payload: { stationId: station.id, ...receiptValues, unit },
    },
    ...buildReceiptCostEdits(station, base, values),
  ];
}

export function buildReceiptDeletion({
  receiptId,
  receipt,
  cost,
}: ReceiptEditBase): RecordEdit[] {
  return [
    ...(cost ? [buildCostDeletion(cost)] : []),
    {
      entity: 'stockReceipt',
      op: 'delete',
      recordId: receiptId,
      baseOpId: receipt?.lastOpId,
    },
  ];
}
