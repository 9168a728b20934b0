import { Column, Entity, PrimaryColumn } from 'typeorm';

import { OrganisationForeignKey } from './decorators';

/** Its row lock orders an organisation's writes, so change numbers follow commit order. */
@Entity('change_counters')
@OrganisationForeignKey()
export class ChangeCounterEntity {
  @PrimaryColumn('uuid')
  organisationId: string;

  @Column('bigint')
  lastChangeNumber: number;

  @Column('uuid')
  lastCommitId: string;
}
