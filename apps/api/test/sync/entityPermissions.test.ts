import {
  createId,
  ENTITIES,
  isPushEntity,
  type Entity,
} from '@forecount/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { startTestServer, type TestUser } from '../support/testServer';
import { buildEntitySamples } from './entitySamples';
import {
  buildDraft,
  createSyncFixture,
  TODAY,
  type SyncFixture,
} from './syncFixture';

const server = await startTestServer();
afterAll(server.stop);

interface Actor {
  name: string;
  signIn: (fixture: SyncFixture) => Promise<TestUser>;
  /** The status and code with which every request fails. */
  error?: string;
}

const ACTORS: Actor[] = [
  { name: 'owner', signIn: async ({ owner }) => owner },
  { name: 'manager', signIn: ({ addMember }) => addMember('manager') },
  { name: 'clerk', signIn: ({ addMember }) => addMember('clerk') },
  {
    name: 'manager of another station',
    signIn: ({ addMember, otherStationId }) =>
      addMember('manager', [otherStationId]),
  },
  {
    name: 'owner of another organisation',
    error: '403 not_a_member',
    signIn: async () => (await createSyncFixture(server)).owner,
  },
  {
    name: 'removed manager',
    error: '403 membership_removed',
    async signIn({ addMember, removeMember }) {
      const manager = await addMember('manager');
      await removeMember(manager);
      return manager;
    },
  },
  {
    name: 'request without a token',
    error: '401 unauthorized',
    signIn: async ({ owner }) => ({ ...owner, api: server.api }),
  },
];

const MANAGERS = ['owner', 'manager'];
const STATION_MEMBERS = [...MANAGERS, 'clerk'];
const ALL_MEMBERS = [...STATION_MEMBERS, 'manager of another station'];

/** Who may push a record to an open balance, and who pulls one once the owner has entered and closed it alone. */
const PERMISSIONS: Record<Entity, { push: string[]; pull: string[] }> = {
  organisation: { push: [], pull: ALL_MEMBERS },
  membership: { push: [], pull: [...MANAGERS, 'manager of another station'] },
  userProfile: { push: [], pull: ALL_MEMBERS },
  station: { push: ['owner'], pull: STATION_MEMBERS },
  team: { push: MANAGERS, pull: STATION_MEMBERS },
  product: { push: MANAGERS, pull: STATION_MEMBERS },
  priceChange: { push: MANAGERS, pull: STATION_MEMBERS },
  nozzle: { push: MANAGERS, pull: STATION_MEMBERS },
  tank: { push: MANAGERS, pull: STATION_MEMBERS },
  customer: { push: MANAGERS, pull: STATION_MEMBERS },
  balance: { push: STATION_MEMBERS, pull: MANAGERS },
  saleLine: { push: STATION_MEMBERS, pull: MANAGERS },
  stockLine: { push: STATION_MEMBERS, pull: MANAGERS },
  meterReading: { push: STATION_MEMBERS, pull: MANAGERS },
  fuelPayment: { push: STATION_MEMBERS, pull: MANAGERS },
  cashMovement: { push: STATION_MEMBERS, pull: MANAGERS },
  shift: { push: STATION_MEMBERS, pull: MANAGERS },
  customerPayment: { push: STATION_MEMBERS, pull: MANAGERS },
  expense: { push: STATION_MEMBERS, pull: MANAGERS },
  stockReceipt: { push: STATION_MEMBERS, pull: STATION_MEMBERS },
  stockCost: { push: MANAGERS, pull: MANAGERS },
  balanceEvent: { push: MANAGERS, pull: MANAGERS },
};

async function createScenario(actor: Actor) {
  const fixture = await createSyncFixture(server);
  const user = await actor.signIn(fixture);
  const samples = buildEntitySamples(user.id);
  await fixture.saveEdits([
    ...[1, 2, 3].map((step) => buildDraft(TODAY, step)),
    samples.nozzle,
    samples.customer,
  ]);
  const { organisationId, owner } = fixture;
  const pullOnlyIds = {
    organisation: organisationId,
    membership: owner.membershipId,
    userProfile: owner.id,
  };

  function getRecordId(entity: Entity) {
    return isPushEntity(entity)
      ? samples[entity].recordId
      : pullOnlyIds[entity];
  }

  function buildOp(entity: Entity) {
    return isPushEntity(entity)
      ? fixture.buildOp(samples[entity])
      : {
          id: createId(),
          entity,
          recordId: getRecordId(entity),
          op: 'delete',
          createdAt: new Date(),
          payload: {},
        };
  }

  return { fixture, user, samples, getRecordId, buildOp };
}

it('has a row for every entity', () => {
  expect(Object.keys(PERMISSIONS)).toEqual(ENTITIES);
});

describe.each(ACTORS)('$name', (actor) => {
  let scenario: Awaited<ReturnType<typeof createScenario>>;

  describe('push', () => {
    beforeAll(async () => {
      scenario = await createScenario(actor);
    });

    it.each(ENTITIES)('%s', async (entity) => {
      const rejectionCode = isPushEntity(entity)
        ? 'forbidden'
        : 'invalid_payload';
      const expected = PERMISSIONS[entity].push.includes(actor.name)
        ? 'applied'
        : rejectionCode;

      const { status, body } = await scenario.fixture.requestPush(
        [scenario.buildOp(entity)],
        scenario.user,
      );

      const actual = body.error
        ? `${status} ${body.error.code}`
        : (body.results[0].code ?? body.results[0].outcome);
      expect(actual).toBe(actor.error ?? expected);
    });
  });

  describe('pull', () => {
    beforeAll(async () => {
      scenario = await createScenario(actor);
      await scenario.fixture.saveEdits(Object.values(scenario.samples));
    });

    it.each(ENTITIES)('%s', async (entity) => {
      const { status, body } = await scenario.fixture.pullChanges(
        scenario.user,
      );

      const records: { id: string }[] = body.changes?.[entity] ?? [];
      const hasFullRecord = records.some(
        (record) =>
          record.id === scenario.getRecordId(entity) && 'updatedAt' in record,
      );
      const actual = body.error
        ? `${status} ${body.error.code}`
        : hasFullRecord;
      expect(actual).toBe(
        actor.error ?? PERMISSIONS[entity].pull.includes(actor.name),
      );
    });
  });
});
