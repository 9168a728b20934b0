import { createId } from '@forecount/domain';
import {
  buildDraft,
  buildExpense,
  buildOpeningFloat,
  buildProduct,
  buildSale,
  buildStation,
  buildUpsert,
  getBalanceId,
  MONDAY,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { getBalanceDetail } from '@forecount/offline-store';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import { Card } from '@forecount/ui';
import { screen } from '@testing-library/react-native';

import { renderApp, TODAY } from '@/test/renderApp';
import { fillField, pressButton, selectOption } from '@/test/userActions';
import { useStoreQuery } from '@/workspace/useStoreQuery';

import { CashBreakdownRows } from './components/CashBreakdownRows';
import { CashMovementsCard } from './components/CashMovementsCard';
import { CustomerPaymentsCard } from './components/CustomerPaymentsCard';
import { ShiftResultsCard } from './components/ShiftResultsCard';

const stationEdits = [
  buildStation({
    enabledFeatures: ['cash_movements', 'credit_customers', 'shifts'],
    extraPaymentMethods: ['mobile_money'],
  }),
  buildProduct(),
];

function CashCards() {
  const { data: detail } = useStoreQuery({
    queryKey: ['balanceDetail'],
    topics: ['balance', 'cashMovement', 'customerPayment'],
    read: (context) => getBalanceDetail(context, STATION_ID, TODAY),
  });
  return detail ? (
    <>
      <CashMovementsCard detail={detail} />
      <CustomerPaymentsCard detail={detail} />
      <ShiftResultsCard detail={detail} />
      <Card testID="breakdown">
        <CashBreakdownRows cash={detail.summary.cash} currency="MAD" />
      </Card>
    </>
  ) : null;
}

function buildShiftWithSale(
  userId: string,
  quantity: string,
  cashCounted: number,
) {
  const shift = buildUpsert('shift', {
    balanceId: getBalanceId(TODAY),
    userId,
    cashCounted,
    currency: 'MAD',
  });
  return [shift, buildSale(TODAY, { quantity, shiftId: shift.recordId })];
}

async function saveAmount(amount: string) {
  await fillField('Amount', amount);
  await pressButton('Save');
}

it('shows only cash sales and expenses at a plain station', async () => {
  await renderApp({
    component: CashCards,
    edits: [
      buildStation(),
      buildProduct(),
      buildDraft(TODAY),
      buildSale(TODAY),
      buildExpense(TODAY),
    ],
  });

  expect(screen.getByTestId('breakdown')).toHaveTextContent(
    'Cash sales400.00Expenses− 30.00Cash expected370.00',
  );
  expect(
    screen.queryByText(/Cash movements|Customer payments|Shifts/),
  ).toBeNull();
});

it('adds the float, a customer payment and a deposit to expected cash', async () => {
  const app = await renderApp({
    component: CashCards,
    edits: [
      ...stationEdits,
      buildUpsert('customer', {
        stationId: STATION_ID,
        name: 'Atlas Taxis',
        note: '',
        creditLimit: null,
        archived: false,
        currency: 'MAD',
      }),
      buildDraft(TODAY),
      buildSale(TODAY, { quantity: '1444' }),
      buildSale(TODAY, { quantity: '600', paymentMethod: 'card' }),
      buildSale(TODAY, { quantity: '400', paymentMethod: 'credit' }),
      buildSale(TODAY, { quantity: '100', paymentMethod: 'mobile_money' }),
      buildExpense(TODAY, { amount: 30000 }),
    ],
  });

  await selectOption('Add cash movement', /Opening float/);
  await saveAmount('500');
  await pressButton('Add customer payment');
  await selectOption('Customer', /Atlas Taxis/);
  await saveAmount('3000');
  await selectOption('Add cash movement', /Bank deposit/);
  await saveAmount('15000');
  await app.waitForSync();

  expect(screen.getByTestId('breakdown')).toHaveTextContent(
    [
      'Opening float500.00',
      'Cash sales+ 14,440.00',
      'Customer payments+ 3,000.00',
      'Expenses− 300.00',
      'Bank deposits− 15,000.00',
      'Cash expected2,640.00',
    ].join(''),
  );
});

it('uploads the photo of a deposit slip', async () => {
  const app = await renderApp({ component: CashCards, edits: stationEdits });

  await selectOption('Add cash movement', /Bank deposit/);
  await fillField('Reference', 'BP-0042');
  await pressButton('Take photo');
  await saveAmount('15000');
  await app.waitUntilIdle();

  const [receiptPhotoId] = app.server
    .getOrganisation(app.organisationId)
    .photosById.keys();
  expect(app.listServerRecords('cashMovement')).toMatchObject([
    { reference: 'BP-0042', receiptPhotoId },
  ]);
});

it('opens the deposit slip of a closed balance', async () => {
  const deposit = buildUpsert('cashMovement', {
    balanceId: getBalanceId(TODAY),
    type: 'bank_deposit',
    amount: 100,
    receiptPhotoId: createId(),
    currency: 'MAD',
  });
  await renderApp({
    component: CashCards,
    edits: [...stationEdits, ...buildClosedDay(TODAY, deposit)],
  });

  await pressButton(/^Bank deposit/);

  expect(await screen.findByTestId('photo-viewer')).toBeOnTheScreen();
});

it('offers the overnight float to a clerk who cannot read that day', async () => {
  const app = await renderApp({
    component: CashCards,
    login: 'clerk',
    edits: [
      ...stationEdits,
      ...buildClosedDay(MONDAY, buildOpeningFloat(MONDAY, 50000)),
    ],
  });

  await pressButton('Use as opening float');
  await app.waitUntilIdle();

  expect(screen.getByTestId('cash-expected')).toHaveTextContent(/500.00/);
  expect(screen.queryByText('Use as opening float')).toBeNull();
});

it('adds a float again after a deletion without a conflict', async () => {
  const app = await renderApp({
    component: CashCards,
    edits: [
      ...stationEdits,
      buildDraft(TODAY),
      buildOpeningFloat(TODAY, 50000),
    ],
  });
  await pressButton(/^Opening float/);
  await pressButton('Delete');
  await pressButton('Delete');
  await app.waitForSync();

  await selectOption('Add cash movement', /Opening float/);
  await saveAmount('700');
  await app.waitForSync();

  expect(app.listServerRecords('cashMovement')).toMatchObject([
    { amount: 70000, deletedAt: null },
  ]);
  expect(app.listServerRecords('balanceEvent')).toEqual([]);
});

it('is read-only on a closed balance', async () => {
  await renderApp({
    component: CashCards,
    edits: [
      ...stationEdits,
      ...buildClosedDay(TODAY, buildOpeningFloat(TODAY, 50000)),
    ],
  });

  expect(screen.getByTestId('cash-movements')).toHaveTextContent(/500.00/);
  expect(screen.queryAllByRole('button')).toEqual([]);
});

it('shows the shortage of each shift and of a person with two shifts', async () => {
  await renderApp({
    component: CashCards,
    edits: [...stationEdits, buildDraft(TODAY)],
    beforeLaunch: (app) =>
      app.pushEdits([
        ...buildShiftWithSale(app.users.clerk.id, '800', 795000),
        ...buildShiftWithSale(app.users.clerk.id, '600', 600000),
      ]),
  });

  const [firstShift, secondShift] = screen.getAllByTestId('shift-result');
  expect(firstShift).toHaveTextContent(/50.00 MAD short/);
  expect(secondShift).toHaveTextContent(/Matches/);
  expect(screen.getByTestId('person-result')).toHaveTextContent(
    /50.00 MAD short/,
  );
});
