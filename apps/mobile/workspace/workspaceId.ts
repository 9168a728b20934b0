import { v5 as createUuidV5 } from 'uuid';

/** Names the database file and the directories of one user in one organisation. */
export function getWorkspaceId(userId: string, organisationId: string): string {
  return createUuidV5(userId, organisationId);
}
