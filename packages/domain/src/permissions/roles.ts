import type { Membership, Role } from '../records/organisation';

export type Member = Pick<Membership, 'userId' | 'role' | 'stationIds'>;

const ROLES_BY_PERMISSION = {
  manage_stations: ['owner'],
  change_roles: ['owner'],
  approve_balances: ['owner'],
  manage_members: ['owner', 'manager'],
  manage_teams: ['owner', 'manager'],
  /** Products, prices, nozzles, tanks and meter replacements. */
  manage_products: ['owner', 'manager'],
  manage_customers: ['owner', 'manager'],
  manage_costs: ['owner', 'manager'],
  /** Close, reopen, discard, start a past date and settle late entries. */
  manage_balances: ['owner', 'manager'],
  edit_all_entries: ['owner', 'manager'],
  read_all_balances: ['owner', 'manager'],
  read_reports: ['owner', 'manager'],
  add_entries: ['owner', 'manager', 'clerk'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(
  member: Pick<Member, 'role'>,
  permission: Permission,
): boolean {
  const roles: Role[] = ROLES_BY_PERMISSION[permission];
  return roles.includes(member.role);
}

export function canAccessStation(
  member: Pick<Member, 'role' | 'stationIds'>,
  stationId: string,
): boolean {
  return member.role === 'owner' || member.stationIds.includes(stationId);
}

/** Returns true when member may edit or delete entry on an open balance. */
export function canEditEntry(
  member: Member,
  entry: { createdBy: string },
): boolean {
  return (
    entry.createdBy === member.userId ||
    hasPermission(member, 'edit_all_entries')
  );
}

/** Returns true when member may invite, assign or remove someone with target's access. */
export function canManageMember(
  member: Pick<Member, 'role' | 'stationIds'>,
  target: Pick<Member, 'role' | 'stationIds'>,
): boolean {
  if (member.role === 'owner') {
    return true;
  }
  return (
    hasPermission(member, 'manage_members') &&
    target.role === 'clerk' &&
    target.stationIds.length > 0 &&
    target.stationIds.every((stationId) => canAccessStation(member, stationId))
  );
}
