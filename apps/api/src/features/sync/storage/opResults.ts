import type { OpResult } from '@forecount/domain';
import type { EntityManager } from 'typeorm';

export function findOpResults(
  manager: EntityManager,
  organisationId: string,
  opIds: string[],
): Promise<OpResult[]> {
  return manager.query(
    `SELECT op_id AS "opId", outcome FROM op_results
     WHERE organisation_id = $1 AND op_id = ANY($2)`,
    [organisationId, opIds],
  );
}

/** Rejections are not stored, because a retry can succeed once their cause is gone. */
export async function storeOpResults(
  manager: EntityManager,
  organisationId: string,
  results: readonly OpResult[],
): Promise<void> {
  const finalResults = results.filter(({ outcome }) => outcome !== 'rejected');
  await manager.query(
    `INSERT INTO op_results (organisation_id, op_id, outcome)
     SELECT $1, * FROM unnest($2::uuid[], $3::text[])`,
    [
      organisationId,
      finalResults.map(({ opId }) => opId),
      finalResults.map(({ outcome }) => outcome),
    ],
  );
}
