import type { OpResult } from '@forecount/domain';
import type { EntityManager } from 'typeorm';

export async function findOpResults(
  manager: EntityManager,
  organisationId: string,
  opIds: string[],
): Promise<OpResult[]> {
  const results = await manager.query<OpResult[]>(
    `SELECT op_id AS "opId", outcome FROM op_results
     WHERE organisation_id = $1 AND op_id = ANY($2)`,
    [organisationId, opIds],
  );
  return results.map((result) =>
    result.outcome === 'rejected'
      ? { ...result, code: 'balance_closed' }
      : result,
  );
}

/** finalResults come from listFinalResults. */
export async function storeOpResults(
  manager: EntityManager,
  organisationId: string,
  finalResults: readonly OpResult[],
): Promise<void> {
  await manager.query(
    `INSERT INTO op_results (organisation_id, op_id, outcome)
     SELECT $1, * FROM unnest($2::uuid[], $3::text[])
     ON CONFLICT DO NOTHING`,
    [
      organisationId,
      finalResults.map(({ opId }) => opId),
      finalResults.map(({ outcome }) => outcome),
    ],
  );
}
