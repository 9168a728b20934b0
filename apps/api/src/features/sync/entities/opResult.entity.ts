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

  /** "rejected" is stored only for a replaced late entry, whose code is balance_closed. */
  @Column('text')
  outcome: 'applied' | 'superseded' | 'rejected';
}
