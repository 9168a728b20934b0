import type { PushEntity, RejectionCode } from '@forecount/domain';

/** A business rule refused an edit, and none of the save's edits was stored. */
export class EditRejectedError extends Error {
  override readonly name = 'EditRejectedError';
  readonly code: RejectionCode;
  readonly entity: PushEntity;
  readonly recordId: string;

  constructor(
    code: RejectionCode,
    { entity, recordId }: { entity: PushEntity; recordId: string },
    detail = 'no detail',
  ) {
    super(`edit of ${entity} ${recordId} was rejected with ${code}: ${detail}`);
    this.code = code;
    this.entity = entity;
    this.recordId = recordId;
  }
}

export class StoreWipedError extends Error {
  override readonly name = 'StoreWipedError';
  readonly code = 'membership_removed';

  constructor() {
    super('the store was wiped and accepts no writes');
  }
}
