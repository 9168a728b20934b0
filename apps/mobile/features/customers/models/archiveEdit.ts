import {
  type Customer,
  extractPayload,
  type RecordUpsert,
} from '@forecount/domain';

/** Builds the edit that archives or restores customer. */
export function buildArchiveEdit(
  customer: Customer,
  { archived, currency }: { archived: boolean; currency: string },
): RecordUpsert<'customer'> {
  return {
    entity: 'customer',
    op: 'upsert',
    recordId: customer.id,
    baseOpId: customer.lastOpId,
    payload: { ...extractPayload('customer', customer, currency), archived },
  };
}
