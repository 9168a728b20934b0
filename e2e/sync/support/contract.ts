import { createApiClient, type ApiClient } from '@forecount/api-client';
import {
  createId,
  type RecordEdit,
  type Role,
  type SyncOp,
} from '@forecount/domain';
import {
  buildProduct,
  buildStation,
  SERVER_TIME,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';

import { MemoryServer } from '../../../apps/mobile/dev/memoryServer';
import { Organisation } from './Organisation';
import { startServer, type User } from './server';

interface ContractTarget {
  name: string;
  signIn(): Promise<User>;
  createClient(user: User): ApiClient;
  /** Returns the function that restores the backup. */
  createBackup(owner: User, organisationId: string): Promise<() => unknown>;
}

export type Contract = Awaited<ReturnType<typeof setUpContract>>;

/** The time of both servers stays at SERVER_TIME. */
export async function startContractTargets(): Promise<ContractTarget[]> {
  const server = await startServer();
  const memoryServer = new MemoryServer({ getTime: () => SERVER_TIME });
  return [
    {
      name: 'the real server',
      signIn: server.signIn,
      createClient: server.createClient,
      createBackup: (owner, id) =>
        new Organisation(server, owner, id).createBackup(),
    },
    {
      name: 'the in-memory server',
      async signIn() {
        const subject = createId();
        const { id } = memoryServer.createUser({ subject, name: 'Test User' });
        return { id, subject, token: memoryServer.createSession(id) };
      },
      createClient: ({ token }) =>
        createApiClient({
          baseUrl: 'http://localhost',
          fetch: memoryServer.fetch,
          getToken: () => token,
        }),
      createBackup: async (_owner, id) => memoryServer.createBackup(id),
    },
  ];
}

export function buildOp(edit: RecordEdit, ageMs = 0): SyncOp {
  const createdAt = new Date(SERVER_TIME.getTime() - ageMs).toISOString();
  return { id: createId(), createdAt, baseOpId: null, payload: {}, ...edit };
}

/** Creates, through the API of target, an organisation with one station and one product. */
export async function setUpContract(target: ContractTarget) {
  const ownerUser = await target.signIn();
  const { organisation } = await target
    .createClient(ownerUser)
    .createOrganisation({ name: 'Atlas Fuels' });
  const organisationId = organisation.id;

  function createSession(user: User) {
    const client = target.createClient(user);
    const requestPush = (ops: SyncOp[]) =>
      client.pushOps({
        organisationId,
        ops,
        sentAt: SERVER_TIME.toISOString(),
      });

    /** Returns each op's rejection code, else its outcome. */
    async function pushOps(ops: SyncOp[]) {
      const { results } = await requestPush(ops);
      return results.map(({ code, outcome }) => code ?? outcome);
    }

    return {
      client,
      requestPush,
      pushOps,
      userId: user.id,
      pushEdits: (...edits: RecordEdit[]) =>
        pushOps(edits.map((edit) => buildOp(edit))),
      pullPage: (since?: string) =>
        client.pullChanges({ organisationId, since }),
    };
  }

  const owner = createSession(ownerUser);
  const signIn = async () => createSession(await target.signIn());

  async function addMember(role: Role) {
    const session = await signIn();
    const stationIds = role === 'owner' ? [] : [STATION_ID];
    const { code } = await owner.client.createInvite({
      organisationId,
      role,
      stationIds,
    });
    const { membership } = await session.client.acceptInvite(code);
    return { ...session, code, membershipId: membership.id };
  }

  await owner.pushEdits(buildStation(), buildProduct());
  return {
    organisationId,
    owner,
    signIn,
    addMember,
    createBackup: () => target.createBackup(ownerUser, organisationId),
  };
}
