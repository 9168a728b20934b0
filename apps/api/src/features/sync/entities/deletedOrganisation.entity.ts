import { Entity, PrimaryColumn } from 'typeorm';

/** Distinguishes a deleted organisation from one that a restored backup lacks. */
@Entity('deleted_organisations')
export class DeletedOrganisationEntity {
  @PrimaryColumn('uuid')
  organisationId: string;
}
