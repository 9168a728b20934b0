import { buildBalanceEdit, deriveStockCostId } from '@forecount/domain';
import {
  buildDraft,
  buildExpense,
  buildReceipt,
  buildUpsert,
  MONDAY,
  PRODUCT_ID,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { expect, it } from 'vitest';

import { buildClosedDay } from '../../test/stationStore';
import { setUpDevice } from '../../test/syncFixture';

const expense = buildExpense(MONDAY);
const receipt = buildReceipt(MONDAY, '10');
const cost = {
  stationId: STATION_ID,
  productId: PRODUCT_ID,
  stockReceiptId: receipt.recordId,
  valuationDate: null,
  unitCost: '900',
  currency: 'MAD',
};

it.each([
  ['an expense with wizard progress', 1, [buildDraft(MONDAY), expense]],
  ['two edits of one expense', 1, [expense, expense]],
  ['two expenses', 2, [expense, buildExpense(MONDAY)]],
  ['wizard progress alone', 1, [buildDraft(MONDAY, 1), buildDraft(MONDAY, 2)]],
  [
    'a delivery with its cost',
    1,
    [receipt, buildUpsert('stockCost', cost, deriveStockCostId(cost))],
  ],
  [
    'a close with its cash declared',
    1,
    buildClosedDay(
      MONDAY,
      buildBalanceEdit(STATION_ID, MONDAY, { cashDeclared: 0 }),
    ),
  ],
])('counts %s as %i pending', async (_name, expectedCount, edits) => {
  const { device } = await setUpDevice();

  await device.saveEdits(...edits);

  expect(device.engine.getStatus().pendingCount).toBe(expectedCount);
});

it('counts an expense with its photo as 1 pending', async () => {
  const { device } = await setUpDevice();

  await device.saveExpenseWithPhoto();

  expect(device.engine.getStatus().pendingCount).toBe(1);
});
