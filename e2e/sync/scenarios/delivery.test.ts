import { MAX_PUSH_BYTE_COUNT } from '@forecount/domain';
import {
  buildDeletion,
  buildExpense,
  buildUpsert,
  MONDAY,
} from '@forecount/domain/test/stationFixture';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import { describe, expect, it } from 'vitest';

import {
  dropRequest,
  dropResponse,
  interceptOnce,
  repeatRequest,
} from '../support/network';
import {
  buildReopen,
  saveExpenseWithPhoto,
  setUpScenario,
} from '../support/scenario';
import { HOUR_MS, startServer } from '../support/server';

const server = await startServer();

describe('1. an op is applied once', () => {
  const expense = buildExpense(MONDAY, { amount: 100 });
  const buildAmountEdit = (amount: number) =>
    buildExpense(MONDAY, { amount }, expense.recordId);

  it('when the response is lost after the commit', async () => {
    const scenario = await setUpScenario(server);
    const clerk = await scenario.addDevice('clerk');
    await clerk.saveEdits(expense);
    await clerk.sync(dropResponse);
    expect(clerk.getStatus().pendingCount).toBe(1);
    await scenario.owner.sync();
    await scenario.pushEdits(buildAmountEdit(200));

    expect(await scenario.syncToConvergence(clerk)).toMatchObject({
      expense: [{ amount: 200, version: 2 }],
      balanceEvent: [],
    });
  });

  it('when the request is delivered twice at once', async () => {
    const { owner, syncToConvergence } = await setUpScenario(server);
    await owner.saveEdits(expense);
    await owner.saveEdits(buildAmountEdit(200));

    await owner.sync(repeatRequest);

    expect(new Set(owner.responseStatuses)).toEqual(new Set([200]));
    expect(await syncToConvergence(owner)).toMatchObject({
      expense: [{ amount: 200, version: 2 }],
      balanceEvent: [],
    });
  });

  it('when the request arrives an hour after its retry and a deletion', async () => {
    const { owner, pushEdits, syncToConvergence } = await setUpScenario(server);
    let deliverRequest = dropRequest;
    await owner.saveEdits(expense);
    await owner.sync((forward) => {
      deliverRequest = forward;
      return dropRequest();
    });
    await pushEdits(buildDeletion(expense));
    server.time.now += HOUR_MS;

    await deliverRequest();

    expect((await syncToConvergence(owner)).expense).toMatchObject([
      { deletedAt: expect.any(String), version: 2 },
    ]);
  });

  it('or never, when it is resent after its late entry was dismissed', async () => {
    const close = buildClosedDay(MONDAY);
    const scenario = await setUpScenario(server);
    const clerk = await scenario.addDevice('clerk');
    await scenario.pushEdits(...close);
    await clerk.saveEdits(expense, buildAmountEdit(200), buildAmountEdit(300));
    await clerk.sync(dropResponse);
    await scenario.owner.sync();
    const [lateEntry] = await scenario.listEvents('late_entry');
    await scenario.pushEdits(
      buildUpsert('balanceEvent', {
        type: 'dismissed',
        lateEntryEventId: lateEntry!.id,
      }),
      buildReopen(MONDAY, close.at(-1)!.recordId),
    );

    expect((await scenario.syncToConvergence(clerk)).expense).toEqual([]);
    expect(await clerk.listFailedOps()).toEqual([]);
  });
});

it.each(['/sync/push', '/sync/pull'])(
  '6. an edit during %s is kept and sent next',
  async (pathname) => {
    const { owner, syncToConvergence } = await setUpScenario(server);
    const expense = buildExpense(MONDAY);
    await owner.saveEdits(expense);

    await owner.sync(
      interceptOnce(pathname, async (forward) => {
        const response = await forward();
        await owner.saveEdits(
          buildExpense(MONDAY, { amount: 7 }, expense.recordId),
        );
        return response;
      }),
    );

    expect(await owner.listRecords('expense')).toMatchObject([{ amount: 7 }]);
    expect(owner.getStatus().pendingCount).toBe(1);
    expect(await syncToConvergence(owner)).toMatchObject({
      expense: [{ amount: 7 }],
      balanceEvent: [],
    });
  },
);

it.each([
  {
    fault: 'an unknown field',
    column: 'payload',
    value: JSON.stringify({ colour: 'red' }),
    code: 'invalid_payload',
  },
  {
    fault: 'an envelope that causes a 400',
    column: 'created_at',
    value: 'yesterday',
    code: 'invalid_payload',
  },
  {
    fault: 'a size that causes a 413',
    column: 'payload',
    value: JSON.stringify({ note: 'a'.repeat(MAX_PUSH_BYTE_COUNT) }),
    code: 'payload_too_large',
  },
])(
  '12. the other ops apply when one has $fault',
  async ({ column, value, code }) => {
    const { owner, syncToConvergence } = await setUpScenario(server);
    const expenses = [1, 2, 3].map((amount) =>
      buildExpense(MONDAY, { amount }),
    );
    const { recordId } = expenses[1]!;
    await owner.saveEdits(...expenses);
    // The store refuses to queue an invalid op, but another app version might not.
    await owner.connection.run(
      `update sync_ops set ${column} = ? where record_id = ?`,
      [value, recordId],
    );

    const { expense } = await syncToConvergence(owner);

    expect(expense).toMatchObject([{ amount: 1 }, { amount: 3 }]);
    expect(await owner.listFailedOps()).toMatchObject([{ recordId, code }]);
  },
);

describe.each([200, 403])('14. a captive portal that returns %i', (status) => {
  const respondWithHtml = async () =>
    new Response('<html>membership_removed</html>', {
      status,
      headers: { 'Content-Type': 'text/html' },
    });

  it.each(['/sync/push', '/sync/pull', '/receipts'])(
    'to %s settles and wipes nothing',
    async (pathname) => {
      const { organisation, owner, syncToConvergence } =
        await setUpScenario(server);
      const photoId = await saveExpenseWithPhoto(owner);

      await owner.sync(interceptOnce(pathname, respondWithHtml));

      expect(owner.failureCodes).toEqual(['unexpected_response']);
      expect(owner.getStatus()).toMatchObject({
        pendingCount: 1,
        failedCount: 0,
      });
      expect(await owner.listRecords('expense')).toHaveLength(1);
      expect((await syncToConvergence(owner)).expense).toHaveLength(1);
      expect(await organisation.downloadPhoto(photoId)).not.toHaveLength(0);
    },
  );
});
