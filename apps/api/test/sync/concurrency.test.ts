import { afterAll, beforeEach, expect, it, vi } from 'vitest';

import { recordEntities } from '../../src/features/sync/entities';
import {
  runOrganisationTransaction,
  type OrganisationTransaction,
} from '../../src/features/sync/storage/organisationTransaction';
import { createLogger } from '../../src/logger';
import { startTestServer } from '../support/testServer';
import {
  buildClose,
  buildDraft,
  buildExpense,
  createSyncFixture,
  PRODUCT_ID,
  TODAY,
  type SyncFixture,
} from './syncFixture';

const server = await startTestServer({ logger: createLogger('silent') });
afterAll(server.stop);

let fixture: SyncFixture;
beforeEach(async () => {
  fixture = await createSyncFixture(server);
});

/** Returns the backend process id of the request that waits for a lock. */
async function waitForBlockedRequest(): Promise<number> {
  return vi.waitUntil(
    async () => {
      const [backend] = await server.dataSource.query(
        "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
      );
      return backend?.pid;
    },
    { timeout: 20_000 },
  );
}

function holdCounterLock<Result>(
  callback: (transaction: OrganisationTransaction) => Promise<Result>,
) {
  return runOrganisationTransaction(
    server.dataSource.manager,
    fixture.organisationId,
    callback,
  );
}

it('skips no record when a device pulls during concurrent pushes', async () => {
  const expenses = Array.from({ length: 40 }, () => buildExpense(TODAY));
  const pushes = expenses.map((expense) => fixture.saveEdits([expense]));
  const pulledIds: string[] = [];
  let cursor: string | undefined;

  for (const push of pushes) {
    await push;
    const page = await fixture.pullPage(fixture.owner, cursor);
    pulledIds.push(...(page.changes.expense ?? []).map(({ id }) => id));
    cursor = page.cursor;
  }

  expect(pulledIds.sort()).toEqual(expenses.map(({ recordId }) => recordId));
});

it('answers a pull while more pushes wait than the pool has connections', async () => {
  const { pushes, expenses } = await holdCounterLock(async () => {
    const pushes = Array.from({ length: 30 }, () =>
      fixture.saveEdits([buildExpense(TODAY)]),
    );
    await waitForBlockedRequest();
    return { pushes, expenses: await fixture.pullRecords('expense') };
  });
  await Promise.all(pushes);

  expect(expenses).toEqual([]);
});

it('applies once a request that is delivered several times at once', async () => {
  const op = fixture.buildOp(buildExpense(TODAY));

  const outcomes = await Promise.all(
    Array.from({ length: 5 }, () => fixture.pushOps([op])),
  );

  expect(new Set(outcomes.flat())).toEqual(new Set(['applied']));
  expect(await fixture.pullRecords('expense')).toMatchObject([{ version: 1 }]);
});

it('accepts one of two simultaneous closes', async () => {
  await fixture.saveEdits([1, 2, 3].map((step) => buildDraft(TODAY, step)));

  const outcomes = await Promise.all([
    fixture.pushEdits([buildClose(TODAY)]),
    fixture.pushEdits([buildClose(TODAY)]),
  ]);

  expect(outcomes.flat().sort()).toEqual(['applied', 'invalid_transition']);
});

it('refuses a push whose member is removed while it waits for the lock', async () => {
  const clerk = await fixture.addMember('clerk');

  const { response } = await holdCounterLock(
    async ({ manager, writeRecords }) => {
      const response = Promise.resolve(
        fixture.requestPush([fixture.buildOp(buildExpense(TODAY))], clerk),
      );
      await waitForBlockedRequest();
      const membership = await manager.findOneByOrFail(
        recordEntities.membership,
        { id: clerk.membershipId },
      );
      membership.status = 'removed';
      await writeRecords({ membership: [membership] });
      return { response };
    },
  );

  expect((await response).body.error.code).toBe('membership_removed');
});

it('does not block a push to another organisation', async () => {
  const otherFixture = await createSyncFixture(server);

  expect(
    await holdCounterLock(() => otherFixture.pushEdits([buildExpense(TODAY)])),
  ).toEqual(['applied']);
});

it("leaves a commit between a page's reads to the next page", async () => {
  const { pendingPage } = await holdCounterLock(
    async ({ manager, reader, writeRecords }) => {
      await manager.query('LOCK TABLE products');
      const pendingPage = fixture.pullPage();
      await waitForBlockedRequest();
      const [product] = await reader.findRecords('product', {
        type: 'ids',
        ids: [PRODUCT_ID],
      });
      await writeRecords({ product: [{ ...product!, name: 'Gasoil' }] });
      return { pendingPage };
    },
  );

  const page = await pendingPage;
  const nextPage = await fixture.pullPage(fixture.owner, page.cursor);
  expect(page.changes.product).toMatchObject([{ name: 'Diesel' }]);
  expect(nextPage.changes.product).toMatchObject([{ name: 'Gasoil' }]);
});

it('stores nothing when the connection ends before the commit, and accepts the retry', async () => {
  const op = fixture.buildOp(buildExpense(TODAY));

  await server.dataSource.transaction(async (manager) => {
    // The push has written its records when it blocks on this table.
    await manager.query('LOCK TABLE op_results IN SHARE MODE');
    const response = Promise.resolve(fixture.requestPush([op]).expect(500));
    await manager.query('SELECT pg_terminate_backend($1)', [
      await waitForBlockedRequest(),
    ]);
    await response;
  });

  expect(await fixture.pullRecords('expense')).toEqual([]);
  expect(await fixture.pushOps([op])).toEqual(['applied']);
});
