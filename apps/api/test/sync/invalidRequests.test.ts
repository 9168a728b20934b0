import {
  createId,
  MAX_PUSH_BYTE_COUNT,
  MAX_PUSH_OP_COUNT,
  PUSH_ENTITIES,
} from '@forecount/domain';
import { afterAll, beforeEach, expect, it } from 'vitest';

import { getOutcome } from '../support/responses';
import { startTestServer } from '../support/testServer';
import {
  buildExpense,
  createSyncFixture,
  TODAY,
  type SyncFixture,
} from './syncFixture';

const server = await startTestServer();
afterAll(server.stop);

let fixture: SyncFixture;
beforeEach(async () => {
  fixture = await createSyncFixture(server);
});

it('accepts a batch at the op limit', async () => {
  const edits = Array.from({ length: MAX_PUSH_OP_COUNT }, () =>
    buildExpense(TODAY),
  );

  expect(new Set(await fixture.pushEdits(edits))).toEqual(new Set(['applied']));
});

it('returns 413 above the op limit, before validating the ops', async () => {
  const response = await fixture.requestPush(
    Array.from({ length: MAX_PUSH_OP_COUNT + 1 }, () => ({})),
  );

  expect(getOutcome(response)).toBe('413 payload_too_large');
});

it('returns 413 above the byte limit', async () => {
  const op = fixture.buildOp(
    buildExpense(TODAY, { note: 'x'.repeat(MAX_PUSH_BYTE_COUNT) }),
  );

  expect(getOutcome(await fixture.requestPush([op]))).toBe(
    '413 payload_too_large',
  );
});

it.each(['', '[', '{}', 'null', '[null]', '[[]]'])(
  'returns 400 for the body "%s"',
  async (body) => {
    expect(getOutcome(await fixture.requestPush(body))).toBe(
      '400 invalid_request',
    );
  },
);

it.each([
  { id: '1' },
  { recordId: null },
  { baseOpId: '' },
  { op: 'merge' },
  { entity: 1 },
  { createdAt: '0000-01-01T00:00:00Z' },
  { createdAt: '2027-02-30T00:00:00Z' },
])('returns 400 for an op envelope with %j', async (fields) => {
  const op = { ...fixture.buildOp(buildExpense(TODAY)), ...fields };

  expect(getOutcome(await fixture.requestPush([op]))).toBe(
    '400 invalid_request',
  );
});

it.each([{ sentAt: undefined }, { sentAt: 'now' }, { organisationId: '1' }])(
  'returns 400 for a push query with %o',
  async (fields) => {
    const query = {
      organisationId: fixture.organisationId,
      sentAt: new Date().toISOString(),
      ...fields,
    };

    const response = await fixture.owner.api
      .post('/sync/push')
      .query(query)
      .send([]);

    expect(getOutcome(response)).toBe('400 invalid_request');
  },
);

it.each(['1969-01-01T00:00:00+23:59', '9999-12-31T23:59:59.999999-23:59'])(
  'applies an op created at %s',
  async (createdAt) => {
    expect(
      await fixture.pushOps([
        fixture.buildOp(buildExpense(TODAY), { createdAt }),
      ]),
    ).toEqual(['applied']);
  },
);

it.each([
  { note: 'a\0b' },
  { note: '\uD800' },
  { date: '0000-01-01' },
  { date: '2026-02-30' },
  { date: '9999-12-31' },
  { amount: 1e300 },
  { amount: 1.5 },
  { stationId: "'; --" },
])('rejects a payload with %j', async (fields) => {
  expect(await fixture.pushEdits([buildExpense(TODAY, fields)])).toEqual([
    'invalid_payload',
  ]);
});

it.each([
  { payload: null },
  { payload: 'text' },
  { payload: [] },
  { payload: {} },
])('rejects the payload $payload for every entity', async ({ payload }) => {
  const ops = PUSH_ENTITIES.map((entity) =>
    fixture.buildOp(buildExpense(TODAY), { entity, payload }),
  );

  expect(new Set(await fixture.pushOps(ops))).toEqual(
    new Set(['invalid_payload']),
  );
});

it.each(['invoice', '__proto__', 'a\0b'])(
  'rejects the entity %j',
  async (entity) => {
    expect(
      await fixture.pushOps([fixture.buildOp(buildExpense(TODAY), { entity })]),
    ).toEqual(['invalid_payload']);
  },
);

it.each([
  ['empty', ''],
  ['a timestamp', '2027-01-09T00:00:00Z'],
  ['a NUL character', '\0'],
  [
    'out of range',
    Buffer.from(`${'9'.repeat(30)}:${createId()}:${'a'.repeat(22)}`).toString(
      'base64url',
    ),
  ],
])('returns 400 for a cursor that is %s', async (_description, since) => {
  expect(getOutcome(await fixture.pullChanges(fixture.owner, since))).toBe(
    '400 invalid_cursor',
  );
});
