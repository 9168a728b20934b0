import { v5 as createUuidV5 } from 'uuid';

/** Names the database file and the directories of one user in one organisation. */
export function getWorkspaceId(
  identityKey: string,
  organisationId: string,
): string {
  return createUuidV5(identityKey, organisationId);
}
