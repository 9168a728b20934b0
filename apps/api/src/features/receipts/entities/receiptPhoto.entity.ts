import { Column, Entity, PrimaryColumn } from 'typeorm';

import { OrganisationForeignKey } from '../../sync/entities/decorators';

@Entity('receipt_photos')
@OrganisationForeignKey()
export class ReceiptPhotoEntity {
  @PrimaryColumn('uuid')
  organisationId: string;

  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid')
  stationId: string;

  @Column('uuid')
  uploadedBy: string;

  @Column('timestamptz')
  uploadedAt: Date;

  /** A JPEG without metadata. */
  @Column('bytea', { select: false })
  image: Buffer;
}
