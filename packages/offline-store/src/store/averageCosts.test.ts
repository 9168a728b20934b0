import { addDays, deriveStockLineId, type Entity } from '@forecount/domain';
import {
  buildCost,
  buildDraft,
  buildReceipt,
  buildSale,
  getBalanceId,
  MONDAY,
  PRODUCT_ID,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import {
  buildClosedDay,
  openStationStore,
  reopenDay,
} from '../../test/stationStore';
import { setUpDevice } from '../../test/syncFixture';
import { entityTables } from '../database/entityTables';
import { averageCosts } from '../database/schema';
import { getRecord } from '../queries/getRecord';
import { getCostsOfSales } from '../queries/reports';
import { storeAverageCosts } from './averageCosts';
import type { OfflineStore } from './OfflineStore';
import { deleteRecords, storeRecords } from './recordWrites';

const DATES = [0, 1, 2, 3, 4].map((index) => addDays(MONDAY, index));
const [, TUESDAY = '', , THURSDAY = '', FRIDAY = ''] = DATES;

const receipts = DATES.map((date) => buildReceipt(date, '50'));
const valuation = buildCost({ valuationDate: MONDAY }, '600');
const costs = receipts.map(({ recordId: stockReceiptId }, index) =>
  buildCost({ stockReceiptId }, String(700 + 31 * index)),
);
const closedDays = DATES.flatMap((date) =>
  buildClosedDay(date, buildSale(date)),
);
const HISTORY = [...receipts, valuation, ...costs, ...closedDays];

async function openStoreWithAverages(edits = HISTORY) {
  const { store } = await openStationStore(...edits);
  await store.write(storeAverageCosts);
  return store;
}

function listStoredDates(store: OfflineStore) {
  return store.read(async ({ db }) =>
    (await db.select().from(averageCosts)).map(({ date }) => date),
  );
}

/** Returns the cost of sales from each date to Friday. */
function readCosts(store: OfflineStore) {
  return Promise.all(
    DATES.map((fromDate) =>
      store.read(getCostsOfSales, {
        stationIds: [STATION_ID],
        fromDate,
        toDate: FRIDAY,
      }),
    ),
  );
}

/** Compares the remaining averages, then the extended ones, with none at all. */
async function expectCostsOfWholeHistory(store: OfflineStore) {
  const costsFromRemaining = await readCosts(store);
  await store.write(storeAverageCosts);
  const costsFromExtended = await readCosts(store);
  await store.write(async ({ db }) => db.delete(averageCosts));
  const expectedCosts = await readCosts(store);
  expect(costsFromRemaining).toEqual(expectedCosts);
  expect(costsFromExtended).toEqual(expectedCosts);
}

it('stores an average for each closed day with a delivery after a pull', async () => {
  const { device } = await setUpDevice('manager', ...HISTORY);

  expect(await listStoredDates(device.store)).toEqual(DATES);
});

it('keeps the averages before a changed cost', async () => {
  const store = await openStoreWithAverages();

  await store.saveEdits([buildCost({ valuationDate: TUESDAY }, '900')]);

  expect(await listStoredDates(store)).toEqual([MONDAY]);
});

describe('the cost of sales equals that of the whole history', () => {
  it.each([
    ['every cost', [valuation, ...costs]],
    ['no valuation', costs],
    ['one missing cost', [valuation, ...costs.slice(1)]],
    ['several missing costs', [valuation]],
  ])('with %s', async (_name, costEdits) => {
    await expectCostsOfWholeHistory(
      await openStoreWithAverages([...receipts, ...costEdits, ...closedDays]),
    );
  });

  it('with deliveries on days without a balance', async () => {
    await expectCostsOfWholeHistory(
      await openStoreWithAverages([
        ...receipts,
        valuation,
        ...costs,
        ...[MONDAY, THURSDAY, FRIDAY].flatMap((date) =>
          buildClosedDay(date, buildSale(date)),
        ),
      ]),
    );
  });

  it('with an earlier draft', async () => {
    const store = await openStoreWithAverages([
      ...receipts,
      valuation,
      ...costs,
      ...[MONDAY, THURSDAY, FRIDAY].flatMap((date) =>
        buildClosedDay(date, buildSale(date)),
      ),
    ]);

    await store.saveEdits([buildDraft(TUESDAY), buildSale(TUESDAY)]);

    await expectCostsOfWholeHistory(store);
  });

  it('while an earlier day is reopened', async () => {
    const store = await openStoreWithAverages();
    const receipt = buildReceipt(TUESDAY, '500');

    await reopenDay(
      store,
      TUESDAY,
      receipt,
      buildCost({ stockReceiptId: receipt.recordId }, '100'),
    );

    await expectCostsOfWholeHistory(store);
  });

  const tuesdayReceiptId = receipts[1]!.recordId;
  const tuesdayLineId = deriveStockLineId(getBalanceId(TUESDAY), PRODUCT_ID);

  describe.each<[string, Entity, string, object]>([
    ['stock line', 'stockLine', tuesdayLineId, { opening: '3' }],
    ['later delivery', 'stockReceipt', tuesdayReceiptId, { date: FRIDAY }],
    ['earlier delivery', 'stockReceipt', tuesdayReceiptId, { date: MONDAY }],
    ['delivery cost', 'stockCost', costs[1]!.recordId, { unitCost: '90' }],
    ['valuation', 'stockCost', valuation.recordId, { unitCost: '90' }],
  ])('for a %s', (_name, entity, id, fields) => {
    it('after it is replaced', async () => {
      const store = await openStoreWithAverages();
      const record = (await store.read(getRecord, entity, id))!;

      await store.write((tx) =>
        storeRecords(tx, entity, [{ ...record, ...fields }]),
      );

      await expectCostsOfWholeHistory(store);
    });

    it('after it is updated', async () => {
      const store = await openStoreWithAverages();
      const table = entityTables[entity];

      await store.write(async ({ db }) =>
        db.update(table).set(fields).where(eq(table.id, id)),
      );

      await expectCostsOfWholeHistory(store);
    });

    it('after it is deleted', async () => {
      const store = await openStoreWithAverages();

      await store.write((tx) => deleteRecords(tx, entity, [id]));

      await expectCostsOfWholeHistory(store);
    });
  });
});
