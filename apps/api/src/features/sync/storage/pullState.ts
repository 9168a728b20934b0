import type { Member, Membership } from '@forecount/domain';
import type { EntityManager } from 'typeorm';

export interface MemberKey {
  organisationId: string;
  userId: string;
}

/** Everything that decides whether a pull has records to read. */
export interface PullState extends Member {
  status: Membership['status'];
  lastChangeNumber: number;
  lastCommitId: string;
  hasCursorCommits: boolean;
  lastSyncedAt: Date | null;
}

/** One statement of four key lookups. Returns undefined when the user has no membership. */
export async function findPullState(
  manager: EntityManager,
  { organisationId, userId }: MemberKey,
  cursorCommitIds: string[],
): Promise<PullState | undefined> {
  const [state] = await manager.query<PullState[]>(
    `SELECT user_id AS "userId", role, station_ids AS "stationIds", status,
       last_change_number AS "lastChangeNumber",
       last_commit_id AS "lastCommitId",
       last_synced_at AS "lastSyncedAt",
       ARRAY(
         SELECT id FROM commits WHERE organisation_id = $1 AND id = ANY($3)
       ) @> $3 AS "hasCursorCommits"
     FROM memberships
     JOIN change_counters USING (organisation_id)
     LEFT JOIN member_syncs USING (organisation_id, user_id)
     WHERE organisation_id = $1 AND user_id = $2`,
    [organisationId, userId, cursorCommitIds],
  );
  return state;
}

export async function storeLastSyncTime(
  manager: EntityManager,
  { organisationId, userId }: MemberKey,
  syncTime: Date,
): Promise<void> {
  // The locking SELECT inserts nothing when the organisation is deleted concurrently.
  await manager.query(
    `INSERT INTO member_syncs (organisation_id, user_id, last_synced_at)
     SELECT organisation_id, $2, $3 FROM organisations
     WHERE organisation_id = $1 FOR KEY SHARE
     ON CONFLICT (organisation_id, user_id) DO UPDATE SET last_synced_at = $3`,
    [organisationId, userId, syncTime],
  );
}
