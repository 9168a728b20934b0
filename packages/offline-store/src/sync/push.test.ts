import { NetworkError } from '@forecount/api-client';
import { MAX_PUSH_BYTE_COUNT, MAX_PUSH_OP_COUNT } from '@forecount/domain';
import { buildExpense, MONDAY } from '@forecount/domain/test/stationFixture';
import { expect, it, vi } from 'vitest';

import { listFailedOps, SyncEngine } from '..';
import {
  failConnection,
  respondWithError,
  setUpDevice,
} from '../../test/syncFixture';
import { listUnsettledOps } from '../store/localChanges';
import { splitIntoBatches } from './batches';

function buildExpenses(length: number) {
  return Array.from({ length }, () => buildExpense(MONDAY));
}

it('applies an op once when its response was lost', async () => {
  const { fixture, device } = await setUpDevice();
  await device.saveEdits(buildExpense(MONDAY));
  device.interceptors.set('/sync/push', (forward) =>
    forward().then(failConnection),
  );
  await device.engine.syncNow();

  device.interceptors.clear();
  await device.engine.syncNow();

  expect(fixture.listServerRecords('expense')).toMatchObject([{ version: 1 }]);
  expect(device.engine.getStatus().pendingCount).toBe(0);
});

it('keeps an op for which the response has no result', async () => {
  const { device } = await setUpDevice();
  await device.saveEdits(buildExpense(MONDAY));
  device.interceptors.set('/sync/push', async () =>
    Response.json({ results: [] }),
  );

  await device.engine.syncNow();

  expect(device.engine.getStatus().pendingCount).toBe(1);
});

it(
  'splits a backlog above MAX_PUSH_OP_COUNT',
  { timeout: 60_000 },
  async () => {
    const { fixture, device } = await setUpDevice();
    await device.saveEdits(...buildExpenses(MAX_PUSH_OP_COUNT + 1));

    await device.engine.syncNow();

    expect(device.requestPaths).toEqual([
      '/sync/push',
      '/sync/push',
      '/sync/pull',
    ]);
    expect(fixture.listServerRecords('expense')).toHaveLength(
      MAX_PUSH_OP_COUNT + 1,
    );
  },
);

it('keeps each batch within MAX_PUSH_BYTE_COUNT in UTF-8', async () => {
  const { device } = await setUpDevice();
  await device.saveEdits(...buildExpenses(3));
  const payload = { note: 'é'.repeat(MAX_PUSH_BYTE_COUNT / 5) };
  const ops = (await device.store.read(listUnsettledOps)).map((op) => ({
    ...op,
    payload,
  }));

  const batches = splitIntoBatches(ops, MAX_PUSH_OP_COUNT);

  expect(batches.map((batch) => batch.length)).toEqual([2, 1]);
});

it('sends smaller batches after timeouts', async () => {
  const { device } = await setUpDevice();
  await device.saveEdits(...buildExpenses(130));
  const pushOps = vi.fn().mockRejectedValue(new NetworkError('timeout'));
  const apiClient = {
    pushOps,
    pullChanges: vi.fn(),
    uploadReceipt: vi.fn(),
    downloadReceipt: vi.fn(),
  };
  const engine = new SyncEngine({ store: device.store, apiClient });

  for (let attempt = 0; attempt < 5; attempt += 1) {
    await engine.syncNow();
  }

  expect(pushOps.mock.calls.map(([{ ops }]) => ops.length)).toEqual([
    130, 130, 125, 31, 25,
  ]);
});

it.each([
  [400, 'invalid_request', 'invalid_payload'],
  [413, 'payload_too_large', 'payload_too_large'],
])(
  'fails only the op that causes a JSON %i',
  async (status, errorCode, expectedCode) => {
    const { fixture, device } = await setUpDevice();
    const invalidEdit = buildExpense(MONDAY);
    await device.saveEdits(
      ...buildExpenses(3),
      invalidEdit,
      ...buildExpenses(3),
    );
    device.interceptors.set('/sync/push', async (forward, request) =>
      (await request.text()).includes(invalidEdit.recordId)
        ? respondWithError(status, errorCode)
        : forward(),
    );

    await device.engine.syncNow();

    expect(fixture.listServerRecords('expense')).toHaveLength(6);
    expect(await device.store.read(listFailedOps)).toMatchObject([
      { recordId: invalidEdit.recordId, code: expectedCode },
    ]);
  },
);
