import type { Member } from '../permissions/roles';
import type { RecordMetadata } from '../records/fields';
import type { RecordSet } from '../records/recordSet';
import type { SyncOp } from './protocol';

export interface PushContext {
  /** The author of the ops. */
  member: Member;
  serverTime: Date;
  /** The device's clock at serverTime. */
  sentAt: Date;
}

export interface OpContext extends PushContext {
  records: RecordSet;
  op: SyncOp;
  /** The op's createdAt on the server's clock. */
  opTime: string;
}

/** Applies one op to context.records, or throws an OpRejection. */
export type OpHandler = (context: OpContext) => 'applied' | 'superseded';

export function createOpContext(
  records: RecordSet,
  op: SyncOp,
  pushContext: PushContext,
): OpContext {
  const age = Math.max(
    0,
    pushContext.sentAt.getTime() - Date.parse(op.createdAt),
  );
  const opTime = new Date(
    Math.max(0, pushContext.serverTime.getTime() - age),
  ).toISOString();
  return { ...pushContext, records, op, opTime };
}

/** Returns true when the device's clock was set back after the edit, so opTime is only an upper bound. */
export function isOpTimeUnknown({ op, sentAt }: OpContext): boolean {
  return Date.parse(op.createdAt) > sentAt.getTime();
}

/** Returns the metadata of the op's record after the op is applied. */
export function buildMetadata(
  { op, opTime, member }: OpContext,
  storedRecord: RecordMetadata | undefined,
): RecordMetadata {
  return {
    id: op.recordId,
    version: (storedRecord?.version ?? 0) + 1,
    updatedAt: opTime,
    deletedAt: op.op === 'delete' ? opTime : null,
    createdBy: storedRecord?.createdBy ?? member.userId,
    updatedBy: member.userId,
    lastOpId: op.id,
  };
}

/** Returns the metadata of a record that the op creates as a side effect. */
export function buildDerivedMetadata(
  context: OpContext,
  id: string,
): RecordMetadata {
  return {
    ...buildMetadata(context, undefined),
    id,
    deletedAt: null,
    lastOpId: null,
  };
}
