import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { DatabaseSession } from './Database';
import { getTableLayout, type Field } from './tableLayout';

type Row = Record<string, unknown>;

/** The values of the shared fields, then the other values of each row. */
type Batch = [sharedValues: unknown[], rows: unknown[][]];

/** The fields that are usually equal in lines that were saved together. */
const SHARED_KEYS = new Set([
  'version',
  'updatedAt',
  'deletedAt',
  'createdBy',
  'updatedBy',
  'stationId',
  'date',
  'balanceId',
  'shiftId',
]);

function listDriverValues(row: Row, fields: readonly Field[]): unknown[] {
  return fields.map(({ key, column }) => {
    const value = row[key] ?? null;
    return value === null ? null : column.mapToDriverValue(value);
  });
}

/** Starts a batch wherever a shared field changes, so the rows keep their order. */
function splitIntoBatches(
  rows: readonly Row[],
  sharedFields: readonly Field[],
  rowFields: readonly Field[],
): Batch[] {
  const batches: Batch[] = [];
  let batchRows: unknown[][] = [];
  rows.forEach((row, index) => {
    const previousRow = rows[index - 1];
    if (
      !previousRow ||
      sharedFields.some(({ key }) => row[key] !== previousRow[key])
    ) {
      batchRows = [];
      batches.push([listDriverValues(row, sharedFields), batchRows]);
    }
    batchRows.push(listDriverValues(row, rowFields));
  });
  return batches;
}

/**
 * Inserts any number of rows with one statement and one JSON parameter. Reading
 * values out of the JSON dominates a first download, so consecutive rows send
 * their shared fields once.
 */
export async function insertRows<Table extends SQLiteTable>(
  { connection }: DatabaseSession,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  onConflict: 'abort' | 'ignore' | 'replace' = 'abort',
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const { tableName, fields } = getTableLayout(table);
  const sharedFields = fields.filter(({ key }) => SHARED_KEYS.has(key));
  const rowFields = fields.filter(({ key }) => !SHARED_KEYS.has(key));
  const columnNames = [...sharedFields, ...rowFields].map(({ name }) => name);
  const batchColumns = [
    ...sharedFields.map(
      ({ name }, index) => `value ->> '$[0][${index}]' as ${name}`,
    ),
    "jsonb_extract(value, '$[1]') as batch_rows",
  ];
  const values = [
    ...sharedFields.map(({ name }) => `batches.${name}`),
    ...rowFields.map((_, index) => `batch_row.value ->> '$[${index}]'`),
  ];
  await connection.run(
    `with batches as materialized (select ${batchColumns.join()} from jsonb_each(?))
    insert or ${onConflict} into ${tableName} (${columnNames.join()})
    select ${values.join()} from batches cross join jsonb_each(batch_rows) as batch_row`,
    [JSON.stringify(splitIntoBatches(rows, sharedFields, rowFields))],
  );
}
