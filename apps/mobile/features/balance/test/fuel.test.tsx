import {
  buildClose,
  buildDraft,
  buildNozzle,
  buildReading,
} from '@forecount/domain/test/stationFixture';
import { screen } from '@testing-library/react-native';

import { TODAY } from '@/test/renderApp';
import { fillField, pressButton } from '@/test/userActions';

import {
  buildNamedNozzle,
  buildPriceChange,
  buildSavedSteps,
  buildTank,
  renderWizard,
  saveStep,
  YESTERDAY,
} from './wizardFixture';

describe('meter readings', () => {
  it('sells closing − opening − test return, with no sale row for the product', async () => {
    await renderWizard({ edits: [buildNozzle('104250.5')] });

    await fillField('Reading, Pump 1', '107271');
    await fillField('Test return, Pump 1', '20');

    expect(screen.getByText('3,000.5 L')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Quantity, Diesel')).not.toBeOnTheScreen();
  });

  it('refuses a reading below the opening until a clerk confirms a rollover', async () => {
    const app = await renderWizard({
      login: 'clerk',
      window: 'phone',
      edits: [buildNozzle('99950')],
    });
    await fillField('Reading, Pump 1', '120');
    await pressButton('Save');
    expect(
      await screen.findByText('This is below the opening reading of 99,950'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('The meter was replaced')).not.toBeOnTheScreen();

    await pressButton('The meter rolled over');
    expect(screen.getByText('170 L')).toBeOnTheScreen();
    await saveStep('Stock');
    await app.waitUntilIdle();

    expect(app.listServerRecords('meterReading')).toMatchObject([
      { reading: '120', meterModulus: '100000' },
    ]);
  });

  it('adds the volumes of a replaced meter and its replacement', async () => {
    await renderWizard({ edits: [buildNozzle('5000')] });
    await fillField('Reading, Pump 1', '40');

    await pressButton('The meter was replaced');
    await fillField('Last reading of the old meter', '5025');
    await fillField('First reading of the new meter', '0');
    await saveStep('Stock');

    expect(await screen.findByTestId('stock-detail')).toHaveTextContent(
      /Sold− 65/,
    );
  });

  it('refuses a test return above the dispensed volume', async () => {
    await renderWizard({ edits: [buildNozzle('100')] });
    await fillField('Reading, Pump 1', '110');
    await fillField('Test return, Pump 1', '20');

    await pressButton('Save');

    expect(
      await screen.findByText(/^The test return is more than/),
    ).toBeOnTheScreen();
  });

  it('asks before saving a volume far above the usual day', async () => {
    await renderWizard({
      edits: [
        buildNozzle('0'),
        ...buildSavedSteps(YESTERDAY),
        buildReading(YESTERDAY, '100'),
        buildClose(YESTERDAY),
      ],
    });
    await fillField('Reading, Pump 1', '1100');

    await pressButton('Save');
    expect(await screen.findByText(/Pump 1 sold 1,000 L/)).toBeOnTheScreen();
    await pressButton('Save anyway');

    expect(await screen.findByLabelText('Stock, current')).toBeOnTheScreen();
  });

  it('asks before saving when one of the nozzles is unread', async () => {
    await renderWizard({
      edits: [buildNozzle('0'), buildNamedNozzle('Pump 2', '0')],
    });
    await fillField('Reading, Pump 1', '10');

    await pressButton('Save');

    expect(
      await screen.findByText(/Pump 2 has no closing reading/),
    ).toBeOnTheScreen();
  });

  it('prices each side of a price change and leaves cash as the remainder', async () => {
    await renderWizard({
      diesel: { unitPrice: '1250' },
      edits: [buildNozzle('0'), buildPriceChange('1280', '11:00')],
    });
    await fillField('Reading, Pump 1 at 11:00', '1200');
    await fillField('Reading, Pump 1', '2000');
    await fillField('Card', '6000');

    await saveStep('Stock');
    expect(await screen.findByTestId('stock-detail')).toHaveTextContent(
      /Sold− 2,000/,
    );
    await pressButton('Back');

    expect(await screen.findByTestId('sales-totals')).toHaveTextContent(
      /25,240\.00 MADCash19,240\.00Card6,000\.00/,
    );
  });

  it('keeps the price of a saved reading that is corrected', async () => {
    await renderWizard({
      edits: [
        buildNozzle('0'),
        buildDraft(TODAY),
        buildReading(TODAY, '10'),
        buildPriceChange('1200', null),
      ],
    });

    await fillField('Reading, Pump 1', '20');

    expect(screen.getByTestId('sales-totals')).toHaveTextContent(/200\.00 MAD/);
  });

  it('splits a saved day at a price change reading that is added later', async () => {
    await renderWizard({
      edits: [
        buildNozzle('0'),
        buildDraft(TODAY),
        buildReading(TODAY, '30'),
        buildPriceChange('1200', '11:00'),
      ],
    });

    await fillField('Reading, Pump 1 at 11:00', '10');
    await saveStep('Stock');
    await pressButton('Review, pending');

    expect(await screen.findByTestId('total-sales')).toHaveTextContent(
      /340\.00 MAD/,
    );
  });

  it('warns on Review when a price change has no reading', async () => {
    await renderWizard({
      step: 'review',
      edits: [
        buildNozzle('0'),
        ...buildSavedSteps(),
        buildReading(TODAY, '30'),
        buildPriceChange('1200', '11:00'),
      ],
    });

    expect(
      await screen.findByText('Some fuel is counted at another price'),
    ).toBeOnTheScreen();
  });

  it('refuses non-cash payments above the metered sales', async () => {
    await renderWizard({ edits: [buildNozzle('0')] });
    await fillField('Reading, Pump 1', '10');
    await fillField('Card', '150');

    await pressButton('Save');

    expect(
      await screen.findByText(
        'These payments are 50.00 MAD more than the fuel sold',
      ),
    ).toBeOnTheScreen();
  });

  it('blocks Close while payments have no readings', async () => {
    await renderWizard({ edits: [buildNozzle('0'), ...buildSavedSteps()] });
    await fillField('Card', '150');
    await saveStep('Stock');

    await pressButton('Review, pending');

    expect(
      await screen.findByRole('button', { name: 'Close balance' }),
    ).toBeDisabled();
  });
});

describe('tank dips', () => {
  it('interpolates the volume of a height', async () => {
    await renderWizard({ step: 'stock', edits: [buildTank('Tank 1')] });

    await fillField('Height, Tank 1', '122');

    expect(screen.getByLabelText('Volume, Tank 1')).toHaveDisplayValue('9,600');
  });

  it('accepts a height whose charted volume exceeds the nominal capacity', async () => {
    await renderWizard({ step: 'stock', edits: [buildTank('Tank 1', '9500')] });

    await fillField('Height, Tank 1', '122');

    expect(screen.getByTestId('stock-detail')).toHaveTextContent(
      /Counted9,600/,
    );
  });

  it.each([
    ['Height, Tank 1', '126', 'This tank’s chart goes from 0 to 125 cm'],
    [
      'Volume, Tank 1',
      '10001',
      'This is more than the tank’s capacity of 10,000 L',
    ],
    ['Height, Tank 1', '100', 'Enter this tank’s dip too'],
  ])('refuses only "%s" typed as %s', async (label, text, message) => {
    await renderWizard({
      step: 'stock',
      edits: [buildTank('Tank 1'), buildTank('Tank 2')],
    });
    await fillField(label, text);

    await pressButton('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

it('closes a day from six readings, two dips, the card total and the cash', async () => {
  const nozzleNames = [1, 2, 3, 4, 5, 6].map((number) => `Pump ${number}`);
  const app = await renderWizard({
    diesel: { initialStock: '17600' },
    edits: [
      ...nozzleNames.map((name) => buildNamedNozzle(name, '1000')),
      buildTank('Tank 1'),
      buildTank('Tank 2'),
    ],
  });

  for (const name of nozzleNames) {
    await fillField(`Reading, ${name}`, '1500');
  }
  await fillField('Card', '6000');
  await saveStep('Stock');
  await fillField('Height, Tank 1', '122');
  await fillField('Volume, Tank 2', '5000');
  await saveStep('Expenses');
  await saveStep('Review');
  await fillField('Cash declared', '24000');
  await pressButton('Close balance');
  await app.waitUntilIdle();

  expect(app.listServerRecords('balance')).toMatchObject([
    {
      status: 'closed',
      totalSales: 3_000_000,
      cashExpected: 2_400_000,
      cashDeclared: 2_400_000,
    },
  ]);
  expect(app.listServerRecords('stockLine')).toMatchObject([
    { sold: '3000', closingCounted: '14600', variance: '0' },
  ]);
  expect(app.listServerRecords('saleLine')).toEqual([]);
});
