import { NIL as NIL_UUID } from 'uuid';

import { buildDraftFields } from '../balances/balanceRecords';
import { canReadRecord, type ReadContext } from '../permissions/readAccess';
import { canAccessStation } from '../permissions/roles';
import type { Balance, BalanceStub } from '../records/balance';
import type { RecordBatch, RecordByEntity } from '../records/entities';
import { ENTITIES, type Entity } from '../records/entityNames';
import type { PulledChanges, PulledRecords } from './protocol';

function createBalanceStub({
  id,
  stationId,
  businessDate,
  status,
  version,
}: Balance): BalanceStub {
  return { id, stationId, businessDate, status, version };
}

export function isBalanceStub(balance: Balance | BalanceStub): boolean {
  return !('updatedAt' in balance);
}

/** Returns the row that a device stores for stub: no figures and no participants. */
export function expandBalanceStub(stub: BalanceStub): Balance {
  return {
    ...buildDraftFields(stub.stationId, stub.businessDate),
    ...stub,
    updatedAt: new Date(0).toISOString(),
    deletedAt: null,
    createdBy: NIL_UUID,
    updatedBy: NIL_UUID,
    lastOpId: null,
  };
}

/**
 * Reduces changed records to what a member may pull. An unreadable balance of
 * their station becomes a stub. An edit can move an expense or a membership out
 * of their access, so those are revoked by id.
 */
export function filterPulledChanges(
  batch: RecordBatch,
  context: ReadContext,
): PulledChanges {
  const changes: Partial<
    Record<Entity, (RecordByEntity[Entity] | BalanceStub)[]>
  > = {};
  const revokedIds: PulledChanges['revokedIds'] = {};
  for (const entity of ENTITIES) {
    for (const record of batch[entity] ?? []) {
      if (
        'stationId' in record &&
        !canAccessStation(context.member, record.stationId)
      ) {
        continue;
      }
      if (canReadRecord(entity, record, context)) {
        (changes[entity] ??= []).push(record);
      } else if ('businessDate' in record) {
        (changes.balance ??= []).push(createBalanceStub(record));
      } else if (entity === 'expense' || entity === 'membership') {
        (revokedIds[entity] ??= []).push(record.id);
      }
    }
  }
  return { changes: changes as PulledRecords, revokedIds };
}
