import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { advanceDays } from '../support/clock';
import { startTestServer } from '../support/testServer';
import {
  buildClosedDay,
  buildExpense,
  buildSale,
  createSyncFixture,
  TODAY,
  type SyncFixture,
} from './syncFixture';

const REMOVED_RESPONSE = {
  status: 403,
  body: { error: { code: 'membership_removed' } },
};

const server = await startTestServer();
afterAll(server.stop);

let fixture: SyncFixture;
beforeEach(async () => {
  fixture = await createSyncFixture(server);
});

async function pushAfterRemoval(elapsedDayCount: number) {
  const clerk = await fixture.addMember('clerk');
  await fixture.removeMember(clerk);
  advanceDays(server, elapsedDayCount);
  return fixture.requestPush(
    [fixture.buildOp(buildExpense(TODAY, { amount: 700 }))],
    clerk,
  );
}

it('keeps an entry sent 29 days after the removal as a late entry', async () => {
  expect(await pushAfterRemoval(29)).toMatchObject(REMOVED_RESPONSE);

  const { changes } = await fixture.pullPage();
  expect(changes.expense).toBeUndefined();
  expect(changes.balanceEvent).toMatchObject([
    { lateEntry: { cause: 'membership_removed', payload: { amount: 700 } } },
  ]);
});

it('keeps nothing 31 days after the removal', async () => {
  expect(await pushAfterRemoval(31)).toMatchObject(REMOVED_RESPONSE);

  expect(await fixture.pullRecords('balanceEvent')).toEqual([]);
});

it('makes no late entry of an op that was applied before the removal', async () => {
  const clerk = await fixture.addMember('clerk');
  const op = fixture.buildOp(buildExpense(TODAY));
  await fixture.pushOps([op], clerk);
  await fixture.removeMember(clerk);

  await fixture.requestPush([op], clerk).expect(403);

  expect(await fixture.pullRecords('balanceEvent')).toEqual([]);
});

describe('a deleted organisation', () => {
  beforeEach(async () => {
    await fixture.saveEdits(
      buildClosedDay(TODAY, buildSale(TODAY), buildExpense(TODAY)),
    );
    await fixture.pullPage();
    await fixture.owner.api
      .delete(`/organisations/${fixture.organisationId}`)
      .expect(204);
  });

  it('responds to a push with membership_removed', async () => {
    expect(
      await fixture.requestPush([fixture.buildOp(buildExpense(TODAY))]),
    ).toMatchObject(REMOVED_RESPONSE);
  });

  it('responds to a pull with membership_removed', async () => {
    expect(await fixture.pullChanges(fixture.owner)).toMatchObject(
      REMOVED_RESPONSE,
    );
  });

  it('leaves only its id in the database', async () => {
    const queries = server.dataSource.entityMetadatas
      .filter((metadata) =>
        metadata.hasColumnWithPropertyPath('organisationId'),
      )
      .map(
        ({ tableName }) =>
          `SELECT '${tableName}' AS name FROM ${tableName} WHERE organisation_id = $1`,
      );

    const tables = await server.dataSource.query(queries.join(' UNION '), [
      fixture.organisationId,
    ]);

    expect(tables).toEqual([{ name: 'deleted_organisations' }]);
  });
});
