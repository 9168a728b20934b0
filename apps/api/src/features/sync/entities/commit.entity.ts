import { Entity, PrimaryColumn } from 'typeorm';

import { OrganisationForeignKey } from './decorators';

/** A restored database reuses change numbers, but never these random ids. */
@Entity('commits')
@OrganisationForeignKey()
export class CommitEntity {
  @PrimaryColumn('uuid')
  organisationId: string;

  @PrimaryColumn('uuid')
  id: string;
}
