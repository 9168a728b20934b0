import { v5 as createUuidV5 } from 'uuid';

import { buildUpdateEdit } from '../records/changedEdits';
import { extractPayload } from '../records/payloads';
import { deriveFuelPaymentId } from '../records/recordIds';
import type { FuelPayment, SaleLine } from '../records/sales';
import type { RecordEdit } from '../sync/protocol';

export type CreditAssignment = Pick<SaleLine, 'customerId' | 'reference'>;

type CreditRecord =
  | { entity: 'saleLine'; record: SaleLine }
  | { entity: 'fuelPayment'; record: FuelPayment };

/** Two devices that assign the same total derive one id, so it is not counted twice. */
function deriveAssignedId(payment: FuelPayment): string {
  return createUuidV5(`assigned/${payment.lastOpId}`, payment.id);
}

/** Builds the edits that give a saved credit sale its customer and reference. */
export function buildCreditAssignmentEdits(
  { entity, record }: CreditRecord,
  assignment: CreditAssignment,
  currency: string,
): RecordEdit[] {
  if (entity === 'saleLine') {
    return [buildUpdateEdit(entity, record, assignment, currency)];
  }

  const target = { recordId: record.id, baseOpId: record.lastOpId };
  const payload = {
    ...extractPayload(entity, record, currency),
    ...assignment,
  };
  // The derived id is reserved for the total that has no customer.
  if (
    assignment.customerId !== null &&
    record.id === deriveFuelPaymentId(record)
  ) {
    return [
      { ...target, entity, op: 'delete' },
      { entity, op: 'upsert', recordId: deriveAssignedId(record), payload },
    ];
  }
  return [{ ...target, entity, op: 'upsert', payload }];
}
