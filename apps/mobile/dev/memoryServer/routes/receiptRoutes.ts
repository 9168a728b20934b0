import {
  canAccessStation,
  canReadRecord,
  idSchema,
  MAX_PHOTO_BYTE_COUNT,
} from '@forecount/domain';

import { assertRequest } from '../httpError';
import type { MemberAccess } from '../ServerState';
import { organisationQuerySchema, type Routes } from './route';

/** The first bytes of a JPEG and of a PNG. Unlike the real server, this one decodes nothing. */
const IMAGE_SIGNATURES = [
  [0xff, 0xd8],
  [0x89, 0x50, 0x4e, 0x47],
];

const uploadQuerySchema = organisationQuerySchema.extend({
  stationId: idSchema,
  id: idSchema,
});

async function readImage(file: Blob): Promise<Uint8Array<ArrayBuffer>> {
  assertRequest(file.size <= MAX_PHOTO_BYTE_COUNT, 413, 'payload_too_large');
  const bytes = new Uint8Array(await file.arrayBuffer());
  const isImage = IMAGE_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  assertRequest(isImage, 415, 'unsupported_media_type');
  return bytes;
}

function canReadAttachedPhoto(
  { organisation, member }: MemberAccess,
  photoId: string,
): boolean {
  const balancesById = new Map(
    organisation.listRecords('balance').map((balance) => [balance.id, balance]),
  );
  return (['expense', 'cashMovement', 'balanceEvent'] as const).some((entity) =>
    organisation.listRecords(entity).some((record) => {
      const fields = 'lateEntry' in record ? record.lateEntry?.payload : record;
      return (
        fields?.receiptPhotoId === photoId &&
        canReadRecord(entity, record, { member, balancesById })
      );
    }),
  );
}

export const receiptRoutes: Routes = {
  'POST /receipts': async ({ state, query, request, requireUser }) => {
    const userId = requireUser().id;
    const { organisationId, stationId, id } = uploadQuerySchema.parse(query);
    const { organisation, member } = state.requireAnyAccess(
      organisationId,
      userId,
    );
    assertRequest(canAccessStation(member, stationId), 403, 'forbidden');
    assertRequest(
      organisation.getRecord('station', stationId),
      404,
      'station_not_found',
    );
    const bytes = await readImage(
      await state.readUploadedFile({
        request,
        organisationId,
        userId,
        photoId: id,
      }),
    );
    const photo = organisation.photosById.get(id) ?? {
      stationId,
      bytes,
      uploadedBy: userId,
    };
    assertRequest(
      photo.uploadedBy === userId && photo.stationId === stationId,
      409,
      'receipt_conflict',
    );
    organisation.photosById.set(id, photo);
    assertRequest(member.status === 'active', 403, 'membership_removed');
    return { photoId: id };
  },

  'GET /receipts/{id}': ({ state, pathId, query, requireUser }) => {
    const userId = requireUser().id;
    const { organisationId } = organisationQuerySchema.parse(query);
    const access = state.requireAccess(organisationId, userId);
    const photo = access.organisation.photosById.get(pathId);
    assertRequest(
      photo &&
        (photo.uploadedBy === userId || canReadAttachedPhoto(access, pathId)),
      404,
      'not_found',
    );
    return new Response(photo.bytes, {
      headers: { 'Content-Type': 'image/jpeg' },
    });
  },
};
