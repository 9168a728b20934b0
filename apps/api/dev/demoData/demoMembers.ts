import type { Dependencies } from '../../src/dependencies';
import { upsertUser } from '../../src/features/accounts/users';
import { acceptInvite } from '../../src/features/invites/inviteAcceptance';
import { createInvite } from '../../src/features/invites/invites.service';
import { updateMembership } from '../../src/features/memberships/memberships.service';
import type { GetUserId } from './draftEntries';
import { OWNER, STAFF } from './people';
import { DEMO_STATIONS } from './stations';
import type { DemoPerson } from './types';

export async function createDemoUsers(
  dependencies: Dependencies,
): Promise<GetUserId> {
  const userIds = new Map<DemoPerson, string>();
  for (const person of [OWNER, ...Object.values(STAFF)]) {
    const { subject, name, email } = person;
    const user = await upsertUser(dependencies, {
      provider: 'google',
      subject,
      name,
      email,
    });
    userIds.set(person, user.id);
  }
  return (person) => {
    const userId = userIds.get(person);
    if (!userId) {
      throw new Error(`subject ${person.subject} is not listed in STAFF`);
    }
    return userId;
  };
}

/** Invites each member of staff to the stations that name them, and assigns their team. */
export async function addDemoStaff(
  dependencies: Dependencies,
  organisationId: string,
  getUserId: GetUserId,
): Promise<void> {
  const ownerContext = { ...dependencies, userId: getUserId(OWNER) };
  for (const person of Object.values(STAFF)) {
    const stations = DEMO_STATIONS.filter(
      ({ manager, teams }) =>
        manager === person || teams.some(({ clerk }) => clerk === person),
    );
    const { code } = await createInvite(ownerContext, {
      organisationId,
      role: person.role,
      stationIds: stations.map(({ id }) => id),
    });
    const membership = await acceptInvite(
      { ...dependencies, userId: getUserId(person) },
      code,
    );
    const team = stations
      .flatMap(({ teams }) => teams)
      .find(({ clerk }) => clerk === person);
    if (team) {
      await updateMembership(ownerContext, membership.id, { teamId: team.id });
    }
  }
}
