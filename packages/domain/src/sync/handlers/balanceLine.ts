import type { PaymentMethod } from '../../records/paymentMethods';
import {
  assertValidPayload,
  requireRecord,
  requireStationRecord,
} from '../opChecks';
import type { OpContext } from '../opContext';
import { OpRejection } from '../opRejection';

interface LineReferences {
  balanceId: string;
  productId?: string;
  customerId?: string | null;
  shiftId?: string | null;
}

interface CustomerEntry {
  customerId: string | null;
  amount: number;
  deletedAt: string | null;
}

export function requireShift(
  context: OpContext,
  shiftId: string,
  balanceId: string | null,
): void {
  if (requireRecord(context, 'shift', shiftId).balanceId !== balanceId) {
    throw new OpRejection(
      'not_found',
      `shift ${shiftId} does not exist in balance ${balanceId}`,
    );
  }
}

/** Checks the parents of a line, and returns the fields that it copies from its balance. */
export function resolveLineParents(
  line: LineReferences,
  context: OpContext,
): { stationId: string; date: string } {
  const { stationId, businessDate } = requireRecord(
    context,
    'balance',
    line.balanceId,
  );
  if (line.productId) {
    requireStationRecord(context, 'product', line.productId, stationId);
  }
  if (line.customerId) {
    requireStationRecord(context, 'customer', line.customerId, stationId);
  }
  if (line.shiftId) {
    requireShift(context, line.shiftId, line.balanceId);
  }
  return { stationId, date: businessDate };
}

export function assertCustomerIsOnCredit(sale: {
  customerId: string | null;
  paymentMethod: PaymentMethod;
}): void {
  assertValidPayload(
    sale.customerId === null || sale.paymentMethod === 'credit',
    `customerId requires paymentMethod "credit", not "${sale.paymentMethod}"`,
  );
}

/** Keeps amountOwed in step with a credit sale (sign 1) or a payment (sign -1). */
export function updateAmountOwed(
  {
    storedRecord,
    record,
  }: { storedRecord: CustomerEntry | undefined; record: CustomerEntry },
  context: OpContext,
  sign: 1 | -1 = 1,
): void {
  function addEntry(entry: CustomerEntry | undefined, factor: number): void {
    if (entry?.customerId && entry.deletedAt === null) {
      const { id, amountOwed } = requireRecord(
        context,
        'customer',
        entry.customerId,
      );
      context.records.updateFields('customer', id, {
        amountOwed: amountOwed + factor * entry.amount,
      });
    }
  }

  addEntry(storedRecord, -sign);
  addEntry(record, sign);
}
