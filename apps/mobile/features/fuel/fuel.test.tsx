import type { RecordEdit } from '@forecount/domain';
import {
  buildNozzle,
  buildProduct,
  buildReading,
  buildStation,
  buildUpsert,
  MONDAY,
  PRODUCT_ID,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { fillField, pressButton, pressOption } from '@/test/userActions';

import { MAX_CHART_BYTE_COUNT } from './models/parseTankChart';

function renderFuel(...edits: RecordEdit[]) {
  return renderApp({
    login: 'manager',
    route: '/fuel',
    edits: [buildStation(), buildProduct(), ...edits],
  });
}

async function openChartSheet() {
  const app = await renderFuel();
  await pressButton('Add tank');
  await fillField('Name', 'Tank 1');
  await fillField('Capacity', '10 000');
  await pressButton('Add chart');
  return app;
}

it('adds a nozzle with its current reading', async () => {
  const app = await renderFuel();

  await pressButton('Add nozzle');
  await fillField('Name', 'Pump 1');
  await fillField('Current meter reading', '104 250,5');
  await pressButton('Save');
  await app.waitUntilIdle();

  expect(app.listServerRecords('nozzle')).toMatchObject([
    { name: 'Pump 1', productId: PRODUCT_ID, lastReading: '104250.5' },
  ]);
});

it('locks the reading of a nozzle after its first close', async () => {
  await renderFuel(
    buildNozzle('0'),
    ...buildClosedDay(MONDAY, buildReading(MONDAY, '20')),
  );

  await pressButton(/Pump 1/);

  expect(
    await screen.findByText(/From the balance of 4 Jan 2027/),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Current meter reading')).toBeNull();
});

it('archives and restores a nozzle', async () => {
  const app = await renderFuel(buildNozzle('0'));

  await pressButton(/Pump 1/);
  await pressButton('Archive');
  await app.waitUntilIdle();
  expect(app.listServerRecords('nozzle')).toMatchObject([{ archived: true }]);

  await pressButton('Restore Pump 1');
  await app.waitUntilIdle();
  expect(app.listServerRecords('nozzle')).toMatchObject([{ archived: false }]);
});

it('saves a tank with an imported chart', async () => {
  const app = await openChartSheet();
  app.device.pickedFileText =
    'Barème\n\nHauteur (mm);Volume (L)\n1200;9 400\n1250;9 900,5\n';

  await pressOption('CSV file');
  await pressButton('Choose a file');
  await screen.findByText('2 rows, from 120 to 125 cm');
  await pressButton('Use this chart');
  await pressButton('Save');
  await app.waitUntilIdle();

  expect(app.listServerRecords('tank')).toMatchObject([
    {
      capacity: '10000',
      calibrationTable: [
        { height: '120', volume: '9400' },
        { height: '125', volume: '9900.5' },
      ],
    },
  ]);
});

it('refuses an oversize file', async () => {
  const app = await openChartSheet();
  app.device.pickedFileText = '1'.repeat(MAX_CHART_BYTE_COUNT + 1);

  await pressOption('CSV file');
  await pressButton('Choose a file');

  expect(await screen.findByText(/The limit is 500 kB/)).toBeOnTheScreen();
});

it('names the row whose volume falls', async () => {
  await openChartSheet();

  await fillField('Heights and volumes', 'Tank 1\n\n120;9400\n125;9300');

  expect(
    screen.getByText(/^Row 4 has a greater height than row 3/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use this chart' })).toBeDisabled();
});

it('asks what an ambiguous number means', async () => {
  await openChartSheet();

  await fillField('Heights and volumes', '120\t9,400\n125\t9,900');
  expect(screen.getByRole('button', { name: 'Use this chart' })).toBeDisabled();
  await pressOption('9400');

  expect(screen.getByText('9,900 L')).toBeOnTheScreen();
});

it('warns when a computed chart does not fit the capacity', async () => {
  await openChartSheet();

  await pressOption('Dimensions');
  await fillField('Diameter', '200');
  await fillField('Length', '500');

  expect(
    screen.getByText(
      'The chart ends at 15,708 L, but the capacity is 10,000 L',
    ),
  ).toBeOnTheScreen();
});

it('shows tank gauges on the Home of a clerk who has no history', async () => {
  const tank = buildUpsert('tank', {
    stationId: STATION_ID,
    productId: PRODUCT_ID,
    name: 'Tank 1',
    capacity: '200',
    calibrationTable: [],
    archived: false,
  });
  await renderApp({
    login: 'clerk',
    edits: [
      buildStation(),
      buildProduct(),
      tank,
      buildNozzle('0'),
      ...buildClosedDay(MONDAY, buildReading(MONDAY, '20')),
    ],
  });

  expect(await screen.findByText('4 days left')).toBeOnTheScreen();
  expect(screen.getByText('Room for 120 L')).toBeOnTheScreen();
  expect(screen.getByLabelText('40% full')).toBeOnTheScreen();
});

it('denies the screen to a clerk', async () => {
  await renderApp({
    login: 'clerk',
    route: '/fuel',
    edits: [buildStation(), buildProduct()],
  });

  expect(
    await screen.findByText('You don’t have access to this'),
  ).toBeOnTheScreen();
});
