import { randomUUID } from 'node:crypto';

import type { Role } from '@forecount/domain';

import type { TestServer, TestUser } from './testServer';

export type OrganisationFixture = Awaited<
  ReturnType<typeof createOrganisationFixture>
>;

/** Creates, through the API, an organisation with an owner and two stations. */
export async function createOrganisationFixture(server: TestServer) {
  const ownerUser = await server.signIn({ name: 'Amina' });
  const { body } = await ownerUser.api
    .post('/organisations')
    .send({ name: 'Atlas Fuels' })
    .expect(200);
  const organisationId: string = body.organisation.id;
  const owner = { ...ownerUser, membershipId: body.membership.id as string };

  /** Pushes one upsert, or a deletion when payload is null. */
  async function pushRecord(
    user: TestUser,
    entity: string,
    payload: object | null,
    recordId: string = randomUUID(),
  ) {
    const now = new Date().toISOString();
    const op = {
      id: randomUUID(),
      entity,
      recordId,
      op: payload ? 'upsert' : 'delete',
      createdAt: now,
      payload: payload ?? {},
    };
    const response = await user.api
      .post('/sync/push')
      .query({ organisationId, sentAt: now })
      .send([op])
      .expect(200);
    return { recordId, ...response.body.results[0] };
  }

  async function createStation(name: string): Promise<string> {
    const { recordId } = await pushRecord(owner, 'station', {
      name,
      currency: 'EUR',
      timezone: 'Europe/Paris',
      varianceTolerancePct: '0.5',
      archived: false,
    });
    return recordId;
  }

  const stationId = await createStation('North');
  const otherStationId = await createStation('South');

  /** Invites a clerk of the first station, unless fields say otherwise. */
  function requestInvite(fields: object = {}, author: TestUser = owner) {
    return author.api.post('/invites').send({
      organisationId,
      role: 'clerk',
      stationIds: [stationId],
      ...fields,
    });
  }

  async function createInvite(fields?: object, author?: TestUser) {
    const response = await requestInvite(fields, author).expect(200);
    return response.body;
  }

  async function addMember(role: Role, stationIds = [stationId]) {
    const user = await server.signIn();
    const { code } = await createInvite({ role, stationIds });
    const response = await acceptInvite(user, code).expect(200);
    return { ...user, membershipId: response.body.membership.id as string };
  }

  function removeMember({ membershipId }: { membershipId: string }) {
    return owner.api.delete(`/memberships/${membershipId}`).expect(204);
  }

  function pullChanges(user: TestUser, since?: string) {
    return user.api.get('/sync/pull').query({ organisationId, since });
  }

  return {
    organisationId,
    owner,
    stationId,
    otherStationId,
    pushRecord,
    pullChanges,
    requestInvite,
    createInvite,
    addMember,
    removeMember,
  };
}

export function acceptInvite(user: TestUser, code: string) {
  return user.api.post('/invites/accept').send({ code });
}
