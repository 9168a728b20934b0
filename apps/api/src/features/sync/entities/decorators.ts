import { Column, ForeignKey, type ColumnOptions } from 'typeorm';

/** A timestamptz that is read as an ISO string, like the instants of domain records. */
export function InstantColumn(options: ColumnOptions = {}): PropertyDecorator {
  return Column('timestamptz', {
    ...options,
    transformer: {
      to: (value: unknown) => value,
      from: (value: Date | null) => value?.toISOString() ?? null,
    },
  });
}

/** Deleting the organisation deletes the rows. */
export function OrganisationForeignKey(): ClassDecorator {
  return ForeignKey('organisations', ['organisationId'], ['organisationId'], {
    onDelete: 'CASCADE',
  });
}
