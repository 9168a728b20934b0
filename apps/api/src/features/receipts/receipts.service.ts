import { canAccessStation, type Membership } from '@forecount/domain';
import type { EntityManager } from 'typeorm';

import type { UserContext } from '../../http/defineRoute';
import { HttpError } from '../../http/httpError';
import {
  createRemovedError,
  requireActiveMembership,
  requireRetainedMembership,
} from '../memberships/access';
import { recordEntities } from '../sync/entities';
import { runOrganisationTransaction } from '../sync/storage/organisationTransaction';
import { ReceiptPhotoEntity } from './entities/receiptPhoto.entity';
import { canReadAttachedPhoto } from './photoAttachments';
import { sanitizePhoto } from './photoProcessing';

type PhotoTarget = Pick<
  ReceiptPhotoEntity,
  'organisationId' | 'stationId' | 'id'
>;

async function authorizeUpload(
  { userId, getCurrentTime }: UserContext,
  manager: EntityManager,
  { organisationId, stationId }: PhotoTarget,
): Promise<Membership> {
  const member = await requireRetainedMembership(
    manager,
    organisationId,
    userId,
    getCurrentTime(),
  );
  if (!canAccessStation(member, stationId)) {
    throw new HttpError(
      'forbidden',
      `member is not assigned to station ${stationId}`,
    );
  }
  if (
    !(await manager.existsBy(recordEntities.station, {
      organisationId,
      id: stationId,
    }))
  ) {
    throw new HttpError(
      'station_not_found',
      `station ${stationId} does not exist`,
    );
  }
  return member;
}

/** The first upload of an id stands: a photo never changes after it was seen. */
async function insertPhoto(
  manager: EntityManager,
  photo: ReceiptPhotoEntity,
): Promise<void> {
  const { organisationId, id } = photo;
  const storedPhoto = await manager.findOneBy(ReceiptPhotoEntity, {
    organisationId,
    id,
  });
  if (!storedPhoto) {
    await manager.insert(ReceiptPhotoEntity, photo);
  } else if (
    storedPhoto.uploadedBy !== photo.uploadedBy ||
    storedPhoto.stationId !== photo.stationId
  ) {
    throw new HttpError(
      'receipt_conflict',
      `photo ${id} has another uploader or station`,
    );
  }
}

/** readFile is called only once the user is authorised. */
export async function storePhoto(
  context: UserContext,
  target: PhotoTarget,
  readFile: () => Promise<Buffer>,
): Promise<void> {
  const { dataSource, userId, getCurrentTime } = context;
  await authorizeUpload(context, dataSource.manager, target);
  const image = await sanitizePhoto(await readFile());
  const { status } = await runOrganisationTransaction(
    dataSource.manager,
    target.organisationId,
    async ({ manager, ensureCommit }) => {
      // Access can change during a slow upload.
      const member = await authorizeUpload(context, manager, target);
      await insertPhoto(manager, {
        ...target,
        image,
        uploadedBy: userId,
        uploadedAt: getCurrentTime(),
      });
      await ensureCommit();
      return member;
    },
  );
  if (status !== 'active') {
    throw createRemovedError();
  }
}

/** A photo that the user may not read is reported like one that does not exist. */
export function readPhoto(
  { dataSource, userId }: UserContext,
  organisationId: string,
  id: string,
): Promise<Buffer> {
  return dataSource.transaction('REPEATABLE READ', async (manager) => {
    const member = await requireActiveMembership(
      manager,
      organisationId,
      userId,
    );
    const key = { organisationId, id };
    const photo = await manager.findOneBy(ReceiptPhotoEntity, key);
    const isReadable =
      photo !== null &&
      (photo.uploadedBy === userId ||
        (await canReadAttachedPhoto(manager, member, photo)));
    if (!isReadable) {
      throw new HttpError(
        'not_found',
        `photo ${id} does not exist or is not readable`,
      );
    }
    const { image } = await manager.findOneOrFail(ReceiptPhotoEntity, {
      where: key,
      select: { image: true },
    });
    return image;
  });
}
