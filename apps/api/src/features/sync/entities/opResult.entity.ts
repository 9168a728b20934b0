import { Column, Entity, PrimaryColumn } from 'typeorm';

import { OrganisationForeignKey } from './decorators';

/** The result that a replay of the op returns. */
@Entity('op_results')
@OrganisationForeignKey()
export class OpResultEntity {
  @PrimaryColumn('uuid')
  organisationId: string;

  @PrimaryColumn('uuid')
  opId: string;

  @Column('text')
  outcome: 'applied' | 'superseded';
}
