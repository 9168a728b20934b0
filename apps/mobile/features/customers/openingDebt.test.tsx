import {
  buildCustomer,
  buildDraft,
  buildProduct,
  buildSale,
  buildStation,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { screen } from '@testing-library/react-native';

import { renderApp, TODAY } from '@/test/renderApp';
import { fillField, pressButton, selectOption } from '@/test/userActions';

const route = '/customers';
const stationEdits = [
  buildStation({ enabledFeatures: ['credit_customers'] }),
  buildProduct(),
];

/** A debt of 1,800 MAD against a limit of 2,000 MAD. */
function buildDebtorEdits(date = '2026-11-25') {
  const openingDebt = { amount: 180_000, date };
  return [
    ...stationEdits,
    buildCustomer({ creditLimit: 200_000, openingDebt }),
  ];
}

async function shareStatement(label: string) {
  const app = await renderApp({ route, edits: buildDebtorEdits('2027-01-03') });
  await pressButton('Statement');
  await app.waitUntilIdle();
  await pressButton(label);
  await app.waitUntilIdle();
  return app.device.sharedFiles[0]?.content;
}

it('adds a customer with an earlier debt', async () => {
  const app = await renderApp({ route, edits: stationEdits });

  await pressButton('Add customer');
  await fillField('Name', 'Sahara Transport');
  await fillField('Earlier debt', '1 250,50');
  await pressButton('Save');
  await app.waitForSync();

  expect(screen.getByTestId('total-owed')).toHaveTextContent(/1,250.50 MAD/);
  expect(app.listServerRecords('customer')).toMatchObject([
    { openingDebt: { amount: 125_050, date: TODAY } },
  ]);
});

it.each([
  [
    'corrects the amount and keeps the date',
    '900',
    { amount: 90_000, date: '2026-11-25' },
  ],
  ['removes the debt when the field is emptied', '', null],
  ['removes the debt when the amount is 0', '0', null],
])('%s', async (_name, text, openingDebt) => {
  const app = await renderApp({ route, edits: buildDebtorEdits() });

  await pressButton('Edit customer');
  await fillField('Earlier debt', text);
  await pressButton('Save');
  await app.waitForSync();

  expect(app.listServerRecords('customer')).toMatchObject([{ openingDebt }]);
});

it('ages the debt from its date', async () => {
  await renderApp({ route, edits: buildDebtorEdits() });

  expect(screen.getByTestId('ageing')).toHaveTextContent(/30–59 days1,800.00/);
});

it('lists the debt with the transactions', async () => {
  await renderApp({ route, edits: buildDebtorEdits() });

  expect(await screen.findByText('Earlier debt')).toBeOnTheScreen();
});

it('counts the debt in a clerk’s credit limit warning', async () => {
  await renderApp({
    route: `/customers/unassigned/${STATION_ID}`,
    login: 'clerk',
    edits: buildDebtorEdits(),
    beforeLaunch: (seededApp) =>
      seededApp.pushEdits(
        [buildDraft(TODAY), buildSale(TODAY, { paymentMethod: 'credit' })],
        'clerk',
      ),
  });

  await pressButton(/^Diesel/);
  await selectOption('Customer', /Atlas Taxis/);

  expect(
    screen.getByText('200.00 MAD over the credit limit'),
  ).toBeOnTheScreen();
});

it('keeps the debt out of the sales column of the CSV statement', async () => {
  expect((await shareStatement('Share CSV'))?.trim().split('\r\n')).toEqual([
    'Customer,Date,Description,Reference,Credit sales,Payments,Balance,Currency',
    'Atlas Taxis,2027-01-01,Opening balance,,,,0.00,MAD',
    'Atlas Taxis,2027-01-03,Earlier debt,,,,1800.00,MAD',
    'Atlas Taxis,2027-01-09,Closing balance,,,,1800.00,MAD',
  ]);
});

it('gives the debt its own figure in the PDF statement', async () => {
  const html = await shareStatement('Share PDF');

  expect(html?.replaceAll(/<[^>]+>|\s/g, '')).toContain(
    'Earlierdebt1,800.00MADCreditsales0.00MAD',
  );
});
