import {
  createId,
  deriveStockCostId,
  type RecordEdit,
  type Role,
} from '@forecount/domain';
import {
  buildProduct,
  buildReceipt,
  buildStation,
  buildUpsert,
  MONDAY,
  PRODUCT_ID,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import { screen } from '@testing-library/react-native';

import { renderApp, TODAY } from '@/test/renderApp';
import {
  fillField,
  pressButton,
  selectDate,
  selectOption,
} from '@/test/userActions';

const RECEIPT = buildReceipt(MONDAY, '500');
const COST_PAYLOAD = {
  stationId: STATION_ID,
  productId: PRODUCT_ID,
  stockReceiptId: RECEIPT.recordId,
  valuationDate: null,
  unitCost: '900',
  currency: 'MAD',
};
const COST = buildUpsert(
  'stockCost',
  COST_PAYLOAD,
  deriveStockCostId(COST_PAYLOAD),
);

function renderDetail(login: Role, ...edits: RecordEdit[]) {
  return renderApp({
    login,
    route: `/products/${PRODUCT_ID}`,
    edits: [buildStation(), buildProduct(), ...edits],
  });
}

function isLiveRecord(record: { deletedAt: string | null }) {
  return record.deletedAt === null;
}

it('saves a receipt with its shortfall and cost', async () => {
  const app = await renderDetail('manager');

  await pressButton('Stock receipt');
  await fillField('Quantity received', '5 950');
  await fillField('Delivery note quantity', '6000');
  await fillField('Unit cost', '10,50');
  expect(screen.getByText('50 L short')).toBeOnTheScreen();
  await pressButton('Save');
  await app.waitUntilIdle();

  expect(screen.getByText('6,050 L')).toBeOnTheScreen();
  expect(app.listServerRecords('stockReceipt')).toMatchObject([
    { quantity: '5950', deliveryNoteQuantity: '6000', date: TODAY },
  ]);
  expect(app.listServerRecords('stockCost')).toMatchObject([
    { unitCost: '1050' },
  ]);
});

it('moves the cost with the receipt to another product', async () => {
  const otherProductId = createId();
  const app = await renderDetail(
    'owner',
    buildProduct({ name: 'Unleaded' }, otherProductId),
    RECEIPT,
    COST,
  );

  await pressButton(/4 Jan 2027/);
  await selectOption('Product', 'Unleaded');
  await pressButton('Save');
  await app.waitUntilIdle();

  expect(app.listServerRecords('stockCost').filter(isLiveRecord)).toMatchObject(
    [{ productId: otherProductId, unitCost: '900' }],
  );
});

it('deletes a receipt with its cost', async () => {
  const app = await renderDetail('owner', RECEIPT, COST);

  await pressButton(/4 Jan 2027/);
  await pressButton('Delete');
  await screen.findByText('Delete this receipt?');
  await pressButton('Delete');
  await app.waitUntilIdle();

  expect(screen.getByText('No receipts yet')).toBeOnTheScreen();
  expect(app.listServerRecords('stockCost').filter(isLiveRecord)).toEqual([]);
});

it('keeps only the cost editable after the close', async () => {
  const app = await renderDetail(
    'manager',
    ...buildClosedDay(MONDAY, RECEIPT, COST),
  );

  await pressButton(/4 Jan 2027/);
  await fillField('Unit cost', '9.75');
  expect(screen.getByText(/Monday 4 January is closed/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Quantity received')).toBeNull();
  await pressButton('Save');
  await app.waitUntilIdle();

  expect(app.listServerRecords('stockCost')).toMatchObject([
    { unitCost: '975' },
  ]);
});

it('closes a locked receipt that is saved unchanged', async () => {
  const app = await renderDetail('manager', ...buildClosedDay(MONDAY, RECEIPT));

  await pressButton(/4 Jan 2027/);
  await pressButton('Save');
  await app.waitUntilIdle();

  expect(screen.queryByTestId('sheet')).toBeNull();
});

it('refuses a date in a closed balance', async () => {
  await renderDetail('clerk', ...buildClosedDay(MONDAY));

  await pressButton('Stock receipt');
  await selectDate('Date', MONDAY);

  expect(
    await screen.findByText(/Monday 4 January is closed/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('lets a clerk add a receipt without a cost', async () => {
  const app = await renderDetail('clerk');

  await pressButton('Stock receipt');
  await fillField('Quantity received', '20');
  expect(screen.queryByLabelText('Unit cost')).toBeNull();
  await pressButton('Save');
  await app.waitUntilIdle();

  expect(app.listServerRecords('stockReceipt')).toMatchObject([
    { quantity: '20', createdBy: app.users.clerk.id },
  ]);
});

it('shows a clerk the receipt of another author as read-only', async () => {
  await renderDetail('clerk', RECEIPT, COST);

  await pressButton(/4 Jan 2027/);

  expect(
    await screen.findByText(/Only its author or a manager/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
