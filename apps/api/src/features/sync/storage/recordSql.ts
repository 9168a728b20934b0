import { recordSchemas, type Entity } from '@forecount/domain';
import type { EntityManager, EntityMetadata } from 'typeorm';

import { recordEntities } from '../entities';

// Only entity metadata is interpolated here. Every value is a bound parameter.

type ColumnMetadata = EntityMetadata['columns'][number];

function buildFieldExpression({ databaseName, type }: ColumnMetadata): string {
  return type === 'timestamptz'
    ? `to_char("${databaseName}" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : `"${databaseName}"`;
}

/**
 * Selects rows that are already domain records; $1 is the organisation id.
 * It is faster than both entity hydration and json_agg.
 */
export function buildSelectSql(
  manager: EntityManager,
  entity: Entity,
  condition: string,
): string {
  const { tableName, columns } = manager.dataSource.getMetadata(
    recordEntities[entity],
  );
  const fields = columns
    .filter(({ propertyName }) => propertyName in recordSchemas[entity].shape)
    .map(
      (column) => `${buildFieldExpression(column)} AS "${column.propertyName}"`,
    );
  return `
    SELECT ${fields.join(', ')} FROM ${tableName}
    WHERE organisation_id = $1 AND ${condition}`;
}

/**
 * Upserts the JSON array of records in $3 into organisation $1, with
 * consecutive change numbers after $2.
 */
export function buildUpsertSql(manager: EntityManager, entity: Entity): string {
  const metadata = manager.dataSource.getMetadata(recordEntities[entity]);
  const columns = metadata.columns.filter(
    ({ propertyName }) =>
      propertyName !== 'organisationId' && propertyName !== 'changeNumber',
  );
  const columnNames = columns.map(({ databaseName }) => `"${databaseName}"`);
  const fieldNames = columns.map(({ propertyName }) => `"${propertyName}"`);
  const fieldTypes = columns.map(
    ({ propertyName, type, isArray }) =>
      `"${propertyName}" ${String(type)}${isArray ? '[]' : ''}`,
  );
  const assignments = columns
    .filter(({ isPrimary }) => !isPrimary)
    .map(
      ({ databaseName }) => `"${databaseName}" = excluded."${databaseName}"`,
    );
  return `
    INSERT INTO ${metadata.tableName} (organisation_id, change_number, ${columnNames.join(', ')})
    SELECT $1, $2 + ordinality, ${fieldNames.join(', ')}
    FROM ROWS FROM (json_to_recordset($3) AS (${fieldTypes.join(', ')})) WITH ORDINALITY
    ON CONFLICT (organisation_id, id) DO UPDATE
    SET change_number = excluded.change_number, ${assignments.join(', ')}`;
}
