import { Entity, PrimaryColumn } from 'typeorm';

import { OrganisationForeignKey } from '../../sync/entities/decorators';

/** States that userId pushed an op on recordId that names photoId. */
@Entity('photo_attachments')
@OrganisationForeignKey()
export class PhotoAttachmentEntity {
  @PrimaryColumn('uuid')
  organisationId: string;

  /** No foreign key: the photo can be uploaded after its record. */
  @PrimaryColumn('uuid')
  photoId: string;

  @PrimaryColumn('uuid')
  userId: string;

  @PrimaryColumn('uuid')
  recordId: string;
}
