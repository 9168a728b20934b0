import { canManageMember, type RecordReader } from '@forecount/domain';

import { HttpError } from '../../http/httpError';
import type { Assignment } from './memberships.schemas';

export function assertCanManage(member: Assignment, target: Assignment): void {
  if (!canManageMember(member, target)) {
    throw new HttpError(
      'forbidden',
      `role ${member.role} cannot manage role ${target.role} at these stations`,
    );
  }
}

/** Checks that member may grant the assignment, and returns it as it is stored. */
export async function validateAssignment(
  reader: RecordReader,
  member: Assignment,
  { role, stationIds }: Assignment,
): Promise<Assignment> {
  assertCanManage(member, { role, stationIds });
  if (role === 'owner') {
    return { role, stationIds: [] };
  }
  const ids = [...new Set(stationIds)];
  if (ids.length === 0) {
    throw new HttpError(
      'invalid_request',
      `stationIds is empty for role ${role}`,
    );
  }
  const stations = await reader.findRecords('station', { type: 'ids', ids });
  if (stations.length < ids.length) {
    throw new HttpError(
      'station_not_found',
      'stationIds has an unknown station',
    );
  }
  return { role, stationIds: ids };
}
