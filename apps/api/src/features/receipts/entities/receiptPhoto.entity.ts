import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('receipt_photos')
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
