import {
  addDays,
  createId,
  getBusinessDate,
  type Entity,
  type OpResult,
  type RecordByEntity,
  type RecordEdit,
  type Role,
  type SyncOp,
} from '@forecount/domain';
import { expect, vi } from 'vitest';

import {
  buildClose,
  buildDraft,
  buildProduct,
  buildStation,
  STATION_ID,
} from '../../../../packages/domain/test/stationFixture';
import type { PullResponse } from '../../src/features/sync/sync.schemas';
import { createOrganisationFixture } from '../support/organisationFixture';
import type { TestServer, TestUser } from '../support/testServer';

export * from '../../../../packages/domain/test/stationFixture';

export const TODAY = getBusinessDate(new Date(), 'UTC');
export const YESTERDAY = addDays(TODAY, -1);
export const HOUR_MS = 3_600_000;

export type SyncFixture = Awaited<ReturnType<typeof createSyncFixture>>;

export function buildClosedDay(date: string, ...entries: RecordEdit[]) {
  return [
    ...[1, 2, 3].map((step) => buildDraft(date, step)),
    ...entries,
    buildClose(date),
  ];
}

/** Returns the SQL statements that the server runs during action. */
export async function captureQueries(
  server: TestServer,
  action: () => PromiseLike<unknown>,
) {
  const spy = vi.spyOn(server.dataSource.logger, 'logQuery');
  await action();
  const queries = spy.mock.calls.map(([sql]) => sql);
  spy.mockRestore();
  return queries;
}

/** Creates an organisation that has the station and the product of the edit builders. */
export async function createSyncFixture(server: TestServer) {
  const organisation = await createOrganisationFixture(server);
  const { organisationId, owner } = organisation;
  const lastOpIds = new Map<string, string>();

  /** Bases the op on the previous op of its record, unless overrides say otherwise. */
  function buildOp(edit: RecordEdit, overrides: Partial<SyncOp> = {}): SyncOp {
    const op = {
      id: createId(),
      createdAt: new Date().toISOString(),
      baseOpId: lastOpIds.get(edit.recordId) ?? null,
      payload: {},
      ...edit,
      ...overrides,
    };
    lastOpIds.set(op.recordId, op.id);
    return op;
  }

  function requestPush(
    body: object | string,
    user: TestUser = owner,
    sentAt = new Date(),
  ) {
    return user.api
      .post('/sync/push')
      .query({ organisationId, sentAt: sentAt.toISOString() })
      .type('json')
      .send(body);
  }

  /** Returns each op's rejection code, else its outcome. */
  async function pushOps(
    ops: SyncOp[],
    user?: TestUser,
    sentAt?: Date,
  ): Promise<string[]> {
    const { body } = await requestPush(ops, user, sentAt).expect(200);
    return body.results.map(
      (result: OpResult) => result.code ?? result.outcome,
    );
  }

  function pushEdits(edits: RecordEdit[], user?: TestUser) {
    return pushOps(
      edits.map((edit) => buildOp(edit)),
      user,
    );
  }

  async function saveEdits(edits: RecordEdit[], user?: TestUser) {
    expect(await pushEdits(edits, user)).toEqual(edits.map(() => 'applied'));
  }

  async function pullPage(
    user: TestUser = owner,
    since?: string,
  ): Promise<PullResponse> {
    const { body } = await organisation.pullChanges(user, since).expect(200);
    return body;
  }

  async function pullRecords<E extends Entity>(entity: E, user?: TestUser) {
    const { changes } = await pullPage(user);
    return (changes[entity] ?? []) as RecordByEntity[E][];
  }

  await saveEdits([buildStation(), buildProduct()]);
  return {
    ...organisation,
    addMember: (role: Role, stationIds = [STATION_ID]) =>
      organisation.addMember(role, stationIds),
    buildOp,
    requestPush,
    pushOps,
    pushEdits,
    saveEdits,
    pullPage,
    pullRecords,
  };
}
