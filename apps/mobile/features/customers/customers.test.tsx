import { addDays, createId } from '@forecount/domain';
import {
  buildDraft,
  buildProduct,
  buildSale,
  buildStation,
  buildUpsert,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import { screen } from '@testing-library/react-native';

import { renderApp, TODAY } from '@/test/renderApp';
import { fillField, pressButton, selectOption } from '@/test/userActions';

const CUSTOMER_ID = createId();
const route = '/customers';
const unassignedRoute = `/customers/unassigned/${STATION_ID}`;
const stationEdits = [
  buildStation({ enabledFeatures: ['credit_customers'] }),
  buildProduct(),
];

function buildCustomer(name = 'Atlas Taxis') {
  return buildUpsert(
    'customer',
    {
      stationId: STATION_ID,
      name,
      note: '',
      creditLimit: 200000,
      archived: false,
      currency: 'MAD',
    },
    CUSTOMER_ID,
  );
}

/** The product sells at 10 MAD a litre. */
function buildCreditSale(
  date: string,
  quantity: string,
  customerId: string | null = CUSTOMER_ID,
) {
  return buildSale(date, { paymentMethod: 'credit', quantity, customerId });
}

/** Credit of 1,000 MAD 70 days ago and of 500 MAD 10 days ago. */
function buildCreditHistory(customerName?: string) {
  const [firstDate, secondDate] = [addDays(TODAY, -70), addDays(TODAY, -10)];
  return [
    ...stationEdits,
    buildCustomer(customerName),
    ...buildClosedDay(firstDate, buildCreditSale(firstDate, '100')),
    ...buildClosedDay(secondDate, buildCreditSale(secondDate, '50')),
  ];
}

async function recordPayment(amount: string) {
  await pressButton('Record payment');
  await fillField('Amount', amount);
  await pressButton('Save');
}

it('settles the oldest credit first', async () => {
  const app = await renderApp({ route, edits: buildCreditHistory() });
  expect(screen.getByTestId('ageing')).toHaveTextContent(/60–89 days1,000.00/);

  await recordPayment('1200');
  await app.waitForSync();

  expect(screen.getByTestId('amount-owed')).toHaveTextContent(
    /^Amount owed300.00 MAD/,
  );
  expect(screen.getByTestId('ageing')).toHaveTextContent(
    /Under 30 days300.0030–59 days0.0060–89 days0.0090\+ days0.00/,
  );
  expect(app.listServerRecords('customer')).toMatchObject([
    { amountOwed: 30000 },
  ]);
});

it('lets a clerk record a payment, without ageing, statement or editing', async () => {
  const app = await renderApp({
    route,
    login: 'clerk',
    window: 'phone',
    edits: buildCreditHistory(),
  });

  await pressButton('Atlas Taxis, 1,500.00, Limit 2,000.00');
  await recordPayment('200');
  await app.waitForSync();

  expect(screen.getByTestId('amount-owed')).toHaveTextContent(
    /^Amount owed1,300.00 MAD/,
  );
  expect(screen.queryByTestId('ageing')).toBeNull();
  expect(
    screen.queryByRole('button', { name: /Statement|Edit customer/ }),
  ).toBeNull();
});

it('refuses a payment while today’s balance is closed', async () => {
  await renderApp({
    route,
    edits: [...buildCreditHistory(), ...buildClosedDay(TODAY)],
  });

  await pressButton('Record payment');

  expect(await screen.findByText(/9 January is closed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('keeps a typed payment when the tablet rotates', async () => {
  const app = await renderApp({ route, edits: buildCreditHistory() });
  await pressButton('Record payment');
  await fillField('Amount', '75');

  await app.resizeWindow('tabletPortrait');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('75');
});

it('adds a customer with a credit limit', async () => {
  const app = await renderApp({ route, edits: stationEdits });

  await pressButton('Add customer');
  await fillField('Name', 'Sahara Transport');
  await fillField('Credit limit', '5 000');
  await pressButton('Save');
  await app.waitUntilIdle();

  expect(
    screen.getByRole('radio', {
      name: 'Sahara Transport, 0.00, Limit 5,000.00',
    }),
  ).toBeOnTheScreen();
});

it('keeps the debt of an archived customer in the total', async () => {
  const app = await renderApp({ route, edits: buildCreditHistory() });

  await pressButton('Edit customer');
  await pressButton('Archive');
  await pressButton('Archive');
  await app.waitUntilIdle();

  expect(screen.getByText('This customer is archived')).toBeOnTheScreen();
  expect(screen.getByTestId('total-owed')).toHaveTextContent(/1,500.00 MAD/);
});

it('shares this month’s statement as CSV', async () => {
  const app = await renderApp({ route, edits: buildCreditHistory('=Taxis') });
  await recordPayment('1200');
  await app.waitUntilIdle();

  await pressButton('Statement');
  await app.waitUntilIdle();
  await pressButton('Share CSV');
  await app.waitUntilIdle();

  expect(app.device.sharedFiles[0]?.content.trim().split('\r\n')).toEqual([
    'Customer,Date,Description,Reference,Credit sales,Payments,Balance,Currency',
    "'=Taxis,2027-01-01,Opening balance,,,,1500.00,MAD",
    "'=Taxis,2027-01-09,Payment · Cash,,,1200.00,300.00,MAD",
    "'=Taxis,2027-01-09,Closing balance,,,,300.00,MAD",
  ]);
});

it('escapes the customer’s name in the PDF statement', async () => {
  const app = await renderApp({ route, edits: buildCreditHistory('<i>Taxis') });

  await pressButton('Statement');
  await app.waitUntilIdle();
  await pressButton('Share PDF');

  expect(app.device.sharedFiles[0]?.content).toContain(
    '<h1>&lt;i&gt;Taxis</h1>',
  );
});

it('warns a clerk beyond the credit limit and still assigns the sale', async () => {
  const app = await renderApp({
    route: unassignedRoute,
    login: 'clerk',
    edits: buildCreditHistory(),
    beforeLaunch: (seededApp) =>
      seededApp.pushEdits(
        [buildDraft(TODAY), buildCreditSale(TODAY, '60', null)],
        'clerk',
      ),
  });

  await pressButton(/^Diesel/);
  await selectOption('Customer', /Atlas Taxis/);
  expect(
    screen.getByText('100.00 MAD over the credit limit'),
  ).toBeOnTheScreen();
  await pressButton('Confirm');
  await app.waitUntilIdle();

  expect(
    screen.getByText('Every credit sale has a customer'),
  ).toBeOnTheScreen();
  expect(app.listServerRecords('customer')).toMatchObject([
    { amountOwed: 210000 },
  ]);
});

it('does not assign a sale of a closed balance', async () => {
  await renderApp({
    route: unassignedRoute,
    edits: [
      ...stationEdits,
      ...buildClosedDay(TODAY, buildCreditSale(TODAY, '60', null)),
    ],
  });

  await pressButton(/^Diesel/);

  expect(await screen.findByText(/9 January is closed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});

it('explains a link to an unknown customer', async () => {
  await renderApp({ route: '/customers/unknown', edits: stationEdits });

  expect(screen.getByText('This customer is not available')).toBeOnTheScreen();
});
