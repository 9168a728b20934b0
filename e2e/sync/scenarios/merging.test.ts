import {
  buildDeletion,
  buildDraft,
  buildProduct,
  buildSale,
  buildStation,
  MONDAY,
} from '@forecount/domain/test/stationFixture';
import { describe, expect, it } from 'vitest';

import { setUpScenario } from '../support/scenario';
import { startServer } from '../support/server';

const server = await startServer();

it('7. two offline devices that start the same day share one balance', async () => {
  const { owner, addDevice, syncToConvergence } = await setUpScenario(server);
  const clerk = await addDevice('clerk');

  await owner.saveEdits(buildDraft(MONDAY, 1), buildSale(MONDAY));
  await clerk.saveEdits(buildDraft(MONDAY, 2), buildSale(MONDAY));

  expect(await syncToConvergence(owner, clerk)).toMatchObject({
    balance: [{ stepsDone: [1, 2] }],
    saleLine: [{ createdBy: owner.user.id }, { createdBy: clerk.user.id }],
  });
});

describe.each(['first', 'last'])(
  '8. the later change wins when it is pushed %s',
  (pushOrder) => {
    const sale = buildSale(MONDAY);
    const buildChange = (values: { quantity: string } | null) =>
      values ? buildSale(MONDAY, values, sale.recordId) : buildDeletion(sale);

    it.each([
      ['an edit after an edit', { quantity: '1' }, { quantity: '2' }],
      ['a deletion after an edit', { quantity: '1' }, null],
      ['an edit after a deletion', null, { quantity: '2' }],
    ])(
      '%s, with a notice for both',
      async (_description, earlierValues, laterValues) => {
        const { owner, addDevice, syncToConvergence } =
          await setUpScenario(server);
        const clerk = await addDevice('clerk');
        await clerk.saveEdits(buildDraft(MONDAY), sale);
        await syncToConvergence(clerk, owner);
        await clerk.saveEdits(buildChange(earlierValues));
        await owner.saveEdits(buildChange(laterValues));
        const devices = pushOrder === 'first' ? [owner, clerk] : [clerk, owner];

        const { saleLine } = await syncToConvergence(...devices);

        expect(saleLine).toMatchObject([
          laterValues
            ? { ...laterValues, deletedAt: null }
            : { deletedAt: expect.any(String) },
        ]);
        const conflict = {
          winner: { userId: owner.user.id, payload: laterValues },
          loser: { userId: clerk.user.id, payload: earlierValues },
        };
        for (const device of devices) {
          expect(await device.listRecords('balanceEvent')).toMatchObject([
            { conflict },
          ]);
        }
      },
    );
  },
);

it('17. an offline first sale is rejected and kept after a currency change', async () => {
  const scenario = await setUpScenario(server);
  const clerk = await scenario.addDevice('clerk');
  await clerk.saveEdits(buildDraft(MONDAY), buildSale(MONDAY));

  await scenario.pushEdits(buildStation({ currency: 'EUR' }));

  expect((await scenario.syncToConvergence(clerk)).saleLine).toEqual([]);
  expect(await clerk.listFailedOps()).toMatchObject([
    { code: 'currency_mismatch', payload: { quantity: '40', currency: 'MAD' } },
  ]);
});

describe('a change of unit that races with the first sale', () => {
  async function setUpUnitChange() {
    const scenario = await setUpScenario(server);
    const clerk = await scenario.addDevice('clerk');
    await clerk.saveEdits(buildDraft(MONDAY), buildSale(MONDAY, { unit: 'L' }));
    await scenario.owner.saveEdits(buildProduct({ unit: 'kg' }));
    return { ...scenario, clerk };
  }

  it('is rejected and kept when the sale arrives first', async () => {
    const { owner, clerk, syncToConvergence } = await setUpUnitChange();

    expect(await syncToConvergence(clerk, owner)).toMatchObject({
      product: [{ unit: 'L' }],
      saleLine: [{ quantity: '40' }],
    });
    expect(await owner.listFailedOps()).toMatchObject([
      { code: 'unit_locked', payload: { unit: 'kg' } },
    ]);
  });

  it('leaves the sale as a failed entry when it arrives first', async () => {
    const { owner, clerk, syncToConvergence } = await setUpUnitChange();

    expect(await syncToConvergence(owner, clerk)).toMatchObject({
      product: [{ unit: 'kg' }],
      saleLine: [],
    });
    expect(await clerk.listFailedOps()).toMatchObject([
      { code: 'unit_mismatch', payload: { quantity: '40', unit: 'L' } },
    ]);
  });
});

describe('20. a draft that is discarded while another device has a line', () => {
  async function setUpDiscard() {
    const scenario = await setUpScenario(server, buildDraft(MONDAY));
    const clerk = await scenario.addDevice('clerk');
    await clerk.saveEdits(buildSale(MONDAY));
    await scenario.owner.saveEdits(buildDeletion(buildDraft(MONDAY)));
    return { ...scenario, clerk };
  }

  const draftWithLine = {
    balance: [{ status: 'draft', deletedAt: null }],
    saleLine: [{ deletedAt: null }],
  };

  it('stays when the line arrives first', async () => {
    const { owner, clerk, syncToConvergence } = await setUpDiscard();

    expect(await syncToConvergence(clerk, owner)).toMatchObject(draftWithLine);
    expect(await owner.listFailedOps()).toMatchObject([
      { code: 'invalid_transition' },
    ]);
  });

  it('returns when the discard arrives first', async () => {
    const { owner, clerk, syncToConvergence } = await setUpDiscard();

    expect(await syncToConvergence(owner, clerk)).toMatchObject(draftWithLine);
    expect(await owner.listFailedOps()).toEqual([]);
  });
});
