import {
  applySyncOps,
  createId,
  loadSyncState,
  PUSH_ENTITIES,
  type PushEntity,
} from '@forecount/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { createRecordReader } from '../../src/features/sync/storage/recordReader';
import { pullResponseSchema } from '../../src/features/sync/sync.schemas';
import { startTestServer } from '../support/testServer';
import { buildEntitySamples } from './entitySamples';
import {
  buildDraft,
  buildExpense,
  buildProduct,
  buildSale,
  createSyncFixture,
  TODAY,
  YESTERDAY,
  type SyncFixture,
} from './syncFixture';

const serverTime = new Date();
const server = await startTestServer({ getCurrentTime: () => serverTime });
afterAll(server.stop);

let fixture: SyncFixture;
beforeEach(async () => {
  fixture = await createSyncFixture(server);
});

function buildSampleOps() {
  const edits = [
    buildDraft(TODAY, 1),
    buildDraft(TODAY, 2),
    ...Object.values(buildEntitySamples(fixture.owner.id)),
  ];
  return edits.map((edit) => fixture.buildOp(edit));
}

describe('storage', () => {
  it('returns every entity exactly as the domain computed it', async () => {
    const ops = buildSampleOps();
    const state = await loadSyncState(
      createRecordReader(server.dataSource.manager, fixture.organisationId),
      ops,
    );
    const member = {
      userId: fixture.owner.id,
      role: 'owner' as const,
      stationIds: [],
    };
    const expected = applySyncOps(state, ops, {
      member,
      serverTime,
      sentAt: serverTime,
    }).changes;
    const { cursor } = await fixture.pullPage();

    await fixture.pushOps(ops, fixture.owner, serverTime);

    const { changes } = await fixture.pullPage(fixture.owner, cursor);
    expect(Object.keys(changes)).toEqual(PUSH_ENTITIES);
    expect(changes).toStrictEqual(expected);
  });

  it('returns a page that matches the documented schema', async () => {
    await fixture.pushOps(buildSampleOps());

    const page = await fixture.pullPage();

    expect(pullResponseSchema.parse(page)).toEqual(page);
  });

  it('returns padded decimals in canonical form', async () => {
    await fixture.saveEdits([
      buildDraft(TODAY),
      buildSale(TODAY, { quantity: '012.500', unitPrice: '1000.0' }),
    ]);

    expect(await fixture.pullRecords('saleLine')).toMatchObject([
      { quantity: '12.5', unitPrice: '1000', amount: 12_500 },
    ]);
  });
});

describe('a payload', () => {
  function pushSampleWithFields(entity: PushEntity, fields: object) {
    const op = fixture.buildOp(buildEntitySamples(fixture.owner.id)[entity]);
    return fixture.pushOps([
      { ...op, payload: { ...(op.payload as object), ...fields } },
    ]);
  }

  it.each<[PushEntity, object]>([
    ['station', { currencyLocked: false }],
    ['product', { currentStock: '5' }],
    ['nozzle', { lastReading: '5' }],
    ['customer', { amountOwed: 0 }],
    ['balance', { status: 'closed' }],
    ['balance', { participantIds: [] }],
    ['saleLine', { amount: 1 }],
    ['stockLine', { variance: '0' }],
    ['balanceEvent', { type: 'recalculated' }],
  ])('of a %s cannot set %j', async (entity, fields) => {
    expect(await pushSampleWithFields(entity, fields)).toEqual([
      'invalid_payload',
    ]);
  });

  it.each(['id', 'organisationId', 'createdBy', 'lastOpId'])(
    'of any entity cannot set %s',
    async (fieldName) => {
      for (const entity of PUSH_ENTITIES) {
        expect(
          await pushSampleWithFields(entity, { [fieldName]: createId() }),
          entity,
        ).toEqual(['invalid_payload']);
      }
    },
  );

  it('cannot move a record to another station', async () => {
    const product = buildProduct({
      stationId: fixture.otherStationId,
      currency: 'EUR',
    });

    expect(await fixture.pushEdits([product])).toEqual(['forbidden']);
  });

  it('cannot move a line to another balance', async () => {
    const sale = buildSale(TODAY);
    await fixture.saveEdits([buildDraft(YESTERDAY), buildDraft(TODAY), sale]);

    expect(
      await fixture.pushEdits([buildSale(YESTERDAY, {}, sale.recordId)]),
    ).toEqual(['forbidden']);
  });

  it("cannot name another organisation's station", async () => {
    const { stationId } = await createSyncFixture(server);

    expect(
      await fixture.pushEdits([
        buildExpense(TODAY, { stationId, currency: 'EUR' }),
      ]),
    ).toEqual(['not_found']);
  });
});

it('keeps equal record and op ids of two organisations apart', async () => {
  const otherFixture = await createSyncFixture(server);
  const op = fixture.buildOp(buildExpense(TODAY, { amount: 100 }));
  await fixture.pushOps([op]);

  await otherFixture.pushOps([
    otherFixture.buildOp(buildExpense(TODAY, { amount: 200 }, op.recordId), {
      id: op.id,
    }),
  ]);

  expect(await fixture.pullRecords('expense')).toMatchObject([{ amount: 100 }]);
  expect(await otherFixture.pullRecords('expense')).toMatchObject([
    { amount: 200 },
  ]);
});
