import { Column, Entity, PrimaryColumn } from 'typeorm';

import { OrganisationForeignKey } from '../../sync/entities/decorators';

/** States who first named a photo in a record. */
@Entity('photo_attachments')
@OrganisationForeignKey()
export class PhotoAttachmentEntity {
  @PrimaryColumn('uuid')
  organisationId: string;

  /** No foreign key: the photo can be uploaded after its record. */
  @PrimaryColumn('uuid')
  photoId: string;

  @PrimaryColumn('uuid')
  recordId: string;

  @Column('uuid')
  userId: string;
}
