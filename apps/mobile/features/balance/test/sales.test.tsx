import { createId } from '@forecount/domain';
import {
  buildClose,
  buildDraft,
  buildProduct,
  buildSale,
} from '@forecount/domain/test/stationFixture';
import { fireEvent, screen } from '@testing-library/react-native';

import { TODAY } from '@/test/renderApp';
import { fillField, pressButton, selectOption } from '@/test/userActions';

import * as salesModel from '../sales/salesModel';
import * as saleLine from '../sales/useSaleLine';
import {
  buildOil,
  buildPriceChange,
  buildSavedSteps,
  getWizardPath,
  OIL_ID,
  renderWizard,
  saveStep,
} from './wizardFixture';

describe('Sales', () => {
  it('totals the lines of a product by payment method while they are typed', async () => {
    await renderWizard({ window: 'phone' });
    await fillField('Quantity, Diesel', '40');
    await pressButton('Add a line, Diesel');
    await fillField('Quantity, Diesel, line 2', '2,5');
    await selectOption('Payment, Diesel, line 2', 'Card');

    expect(screen.getByTestId('sales-totals')).toHaveTextContent(
      /425\.00 MADCash400\.00Card25\.00/,
    );
  });

  it('prefills the price in effect, not one scheduled for later today', async () => {
    await renderWizard({
      edits: [
        buildPriceChange('1100', '08:00'),
        buildPriceChange('1200', '18:00'),
      ],
    });

    expect(
      await screen.findByLabelText('Unit price, Diesel'),
    ).toHaveDisplayValue('11.00');
  });

  it('deletes an emptied line and leaves an unchanged line alone', async () => {
    const app = await renderWizard({
      edits: [
        buildOil(),
        buildDraft(TODAY),
        buildSale(TODAY),
        buildSale(TODAY, { productId: OIL_ID }),
      ],
    });
    const [dieselLine] = app.listServerRecords('saleLine');
    await fillField('Quantity, Diesel', '40.0');
    await fillField('Quantity, Engine oil', '');

    await saveStep('Stock');
    await app.waitUntilIdle();

    expect(
      app
        .listServerRecords('saleLine')
        .filter((line) => line.deletedAt === null),
    ).toEqual([dieselLine]);
  });

  it('shows a clerk the line of another author as read-only', async () => {
    await renderWizard({
      login: 'clerk',
      edits: [buildDraft(TODAY), buildSale(TODAY)],
    });

    expect(await screen.findByLabelText('Quantity, Diesel')).toBeDisabled();
    expect(screen.getByText(/^Entered by/)).toBeOnTheScreen();
  });

  it('adds a line that syncs in without touching the typed one', async () => {
    const app = await renderWizard();
    await fillField('Quantity, Diesel', '7');

    await app.pushEdits([buildDraft(TODAY), buildSale(TODAY)], 'clerk');
    await app.waitForSync();

    expect(screen.getByLabelText('Quantity, Diesel')).toHaveDisplayValue('7');
    expect(
      screen.getByLabelText('Quantity, Diesel, line 2'),
    ).toHaveDisplayValue('40');
  });
});

describe('Sales with 300 products', () => {
  function renderLongList() {
    const edits = Array.from({ length: 299 }, (_, index) =>
      buildProduct({ name: `Item ${index + 1}`, category: 'shop' }, createId()),
    );
    return renderWizard({ edits });
  }

  it('renders only the edited row and the totals on a keystroke', async () => {
    const app = await renderLongList();
    const input = await screen.findByLabelText('Quantity, Item 2');
    // Each of these runs once per render of a row, the totals and the whole step.
    const rowSpy = jest.spyOn(saleLine, 'useSaleLine');
    const totalsSpy = jest.spyOn(salesModel, 'calculateSalesTotals');
    const stepSpy = jest.spyOn(salesModel, 'listFuelRowIds');

    await fireEvent.changeText(input, '3');
    await app.advanceTime(1000);

    expect(rowSpy.mock.calls.map(([{ row }]) => row.product.name)).toEqual([
      'Item 2',
    ]);
    expect(totalsSpy).toHaveBeenCalledTimes(1);
    expect(stepSpy).not.toHaveBeenCalled();
  });

  it('mounts a distant row only when a search finds it', async () => {
    await renderLongList();
    await screen.findByLabelText('Quantity, Item 1');
    expect(screen.queryByLabelText('Quantity, Item 250')).not.toBeOnTheScreen();

    await fillField('Search products', 'item 250');

    expect(
      await screen.findByLabelText('Quantity, Item 250'),
    ).toBeOnTheScreen();
  });

  it('clears a search that hides the first error', async () => {
    await renderLongList();
    await fillField('Quantity, Item 2', 'x');
    await fillField('Search products', 'item 199');

    await pressButton('Save');

    expect(
      await screen.findByText('Enter a number, without letters or symbols'),
    ).toBeOnTheScreen();
  });
});

describe('unsaved input', () => {
  it('survives another step, a rotation and a restart', async () => {
    const app = await renderWizard();
    await fillField('Quantity, Diesel', '12');

    await pressButton('Stock, pending');
    await pressButton('Back');
    await app.resizeWindow('phone');
    await app.restart(getWizardPath('sales'));

    expect(await screen.findByLabelText('Quantity, Diesel')).toHaveDisplayValue(
      '12',
    );
  });

  it('does not come back as a second line after a save', async () => {
    const app = await renderWizard();
    await fillField('Quantity, Diesel', '12');
    await saveStep('Stock');
    await app.advanceTime(1000);

    await pressButton('Back');

    expect(await screen.findAllByLabelText(/^Quantity, Diesel/)).toHaveLength(
      1,
    );
  });

  it('stays on screen when another device closes the day, and saves after Reopen', async () => {
    const app = await renderWizard({ edits: buildSavedSteps() });
    await fillField('Quantity, Diesel', '12');
    await app.pushEdits([buildClose(TODAY)], 'manager');
    await app.waitForSync();
    expect(
      screen.getByText(/closed this day before you saved/),
    ).toBeOnTheScreen();

    await pressButton('Reopen');
    await fillField('Reason', 'Missing sale');
    await pressButton('Reopen balance');
    await app.waitUntilIdle();
    await saveStep('Stock');
    await app.waitUntilIdle();

    expect(app.listServerRecords('saleLine')).toMatchObject([
      { quantity: '12' },
    ]);
  });

  it('blocks Close until it is saved', async () => {
    await renderWizard({ edits: buildSavedSteps() });
    await fillField('Quantity, Diesel', '12');

    await pressButton('Review, pending');

    expect(
      await screen.findByText('Some sales were typed but not saved'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Close balance' }),
    ).toBeDisabled();
  });
});
