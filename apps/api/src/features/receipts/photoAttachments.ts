import {
  canReadRecord,
  idSchema,
  type Membership,
  type SyncOp,
} from '@forecount/domain';
import type { EntityManager } from 'typeorm';
import { z } from 'zod';

import { createRecordReader } from '../sync/storage/recordReader';
import { PhotoAttachmentEntity } from './entities/photoAttachment.entity';
import type { ReceiptPhotoEntity } from './entities/receiptPhoto.entity';

const photoFieldSchema = z.object({ receiptPhotoId: idSchema.nullish() });

function getPhotoId(fields: unknown): string | null {
  return photoFieldSchema.safeParse(fields).data?.receiptPhotoId ?? null;
}

/** Stores which photos the member's pushed ops attach to which records. */
export async function recordPhotoAttachments(
  manager: EntityManager,
  { organisationId, userId }: Membership,
  ops: readonly SyncOp[],
): Promise<void> {
  const attachments = ops.flatMap(({ recordId, payload }) => {
    const photoId = getPhotoId(payload);
    return photoId ? [{ organisationId, photoId, userId, recordId }] : [];
  });
  if (attachments.length > 0) {
    await manager
      .createQueryBuilder()
      .insert()
      .into(PhotoAttachmentEntity)
      .values(attachments)
      .orIgnore()
      .execute();
  }
}

/**
 * Returns true when member can read a record or late entry that shows photo.
 * Only the uploader's attachments count, or naming a photo's id in one's own
 * expense would grant access to it.
 */
export async function canReadAttachedPhoto(
  manager: EntityManager,
  member: Membership,
  photo: ReceiptPhotoEntity,
): Promise<boolean> {
  const { organisationId } = photo;
  const attachments = await manager.findBy(PhotoAttachmentEntity, {
    organisationId,
    photoId: photo.id,
    userId: photo.uploadedBy,
  });
  const ids = attachments.map(({ recordId }) => recordId);
  const reader = createRecordReader(manager, organisationId);
  const sources = [
    ['expense', { type: 'ids', ids }],
    ['cashMovement', { type: 'ids', ids }],
    ['balanceEvent', { type: 'late_entries', targetRecordIds: ids }],
  ] as const;

  for (const [entity, filter] of sources) {
    const records = (await reader.findRecords(entity, filter)).filter(
      (record) =>
        record.deletedAt === null &&
        record.stationId === photo.stationId &&
        getPhotoId(
          'lateEntry' in record ? record.lateEntry?.payload : record,
        ) === photo.id,
    );
    const balances = await reader.findRecords('balance', {
      type: 'ids',
      ids: records.flatMap(({ balanceId }) => balanceId ?? []),
    });
    const balancesById = new Map(
      balances.map((balance) => [balance.id, balance]),
    );
    if (
      records.some((record) =>
        canReadRecord(entity, record, { member, balancesById }),
      )
    ) {
      return true;
    }
  }
  return false;
}
