import { buildBalanceEdit } from '@forecount/domain';
import {
  buildClose,
  buildCount,
  buildDraft,
  buildSale,
  buildStation,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { renderApp, TODAY } from '@/test/renderApp';
import { fillField, pressButton, selectOption } from '@/test/userActions';

import {
  buildOil,
  buildSavedSteps,
  getWizardPath,
  renderWizard,
  saveSheet,
  saveStep,
  YESTERDAY,
} from './wizardFixture';

describe('Stock', () => {
  it('refuses a blank count until the remaining rows are marked not counted', async () => {
    const app = await renderWizard({ step: 'stock', edits: [buildOil()] });
    await fillField('Counted, Diesel', '100');
    await pressButton('Save');
    expect(await screen.findByText(/^Enter the count/)).toBeOnTheScreen();

    await pressButton('Mark 1 remaining not counted');
    await saveStep('Expenses');
    await app.waitUntilIdle();

    expect(app.listServerRecords('stockLine')).toMatchObject([
      { closingCounted: '100' },
      { closingCounted: null },
    ]);
  });

  it('updates the variance of a typed count when a receipt is added', async () => {
    const app = await renderWizard({ step: 'stock' });
    await fillField('Counted, Diesel', '150');

    await pressButton('Add stock receipt');
    await selectOption('Product', /Diesel/);
    await fillField('Quantity received', '50');
    await saveSheet();
    await app.waitUntilIdle();

    expect(screen.getByTestId('stock-detail')).toHaveTextContent(/Matches/);
  });

  it('takes a provisional opening from an earlier draft', async () => {
    await renderWizard({
      step: 'stock',
      edits: [buildDraft(YESTERDAY), buildCount(YESTERDAY, '80')],
    });

    expect(
      await screen.findByText('Opening quantities are provisional'),
    ).toBeOnTheScreen();
    expect(screen.getByTestId('stock-detail')).toHaveTextContent(/Opening80/);
  });
});

describe('Review', () => {
  it('requires cash declared', async () => {
    await renderWizard({
      step: 'review',
      edits: [...buildSavedSteps(), buildSale(TODAY)],
    });

    await pressButton('Close balance');

    expect(
      await screen.findByText(/^Enter the cash you counted/),
    ).toBeOnTheScreen();
  });

  it('asks before closing with cash that was declared earlier', async () => {
    await renderWizard({
      step: 'review',
      edits: [
        ...buildSavedSteps(),
        buildBalanceEdit(STATION_ID, TODAY, { cashDeclared: 25_000 }),
      ],
    });

    await pressButton('Close balance');
    expect(await screen.findByText(/250\.00 MAD of cash/)).toBeOnTheScreen();
    await fireEvent.press(
      within(screen.getByTestId('confirm-dialog')).getByRole('button', {
        name: 'Close balance',
      }),
    );

    expect(await screen.findByText('Balance closed')).toBeOnTheScreen();
  });

  it('leads to the first unsaved step', async () => {
    await renderWizard({ step: 'review', edits: [buildDraft(TODAY, 1)] });
    expect(
      await screen.findByRole('button', { name: 'Close balance' }),
    ).toBeDisabled();

    await pressButton('Go to Stock');

    expect(await screen.findByLabelText('Stock, current')).toBeOnTheScreen();
  });

  it('leads to an earlier draft, which resumes at its current step', async () => {
    const app = await renderWizard({
      step: 'review',
      edits: [buildDraft(YESTERDAY, 1), ...buildSavedSteps()],
    });
    expect(
      await screen.findByRole('button', { name: 'Close balance' }),
    ).toBeDisabled();

    await pressButton('Finish that day');
    await app.waitUntilIdle();

    expect(app.getPathname()).toBe(getWizardPath('stock', YESTERDAY));
  });

  it('marks a line at another price and identical lines from two authors', async () => {
    await renderWizard({
      step: 'review',
      edits: [
        ...buildSavedSteps(),
        buildSale(TODAY),
        buildSale(TODAY, { unitPrice: '900' }),
      ],
      beforeLaunch: (app) => app.pushEdits([buildSale(TODAY)], 'clerk'),
    });

    expect(await screen.findAllByText('Possible duplicate')).toHaveLength(2);
    expect(screen.getAllByText('Other price')).toHaveLength(1);
  });

  it('lets a clerk save cash declared without closing', async () => {
    const app = await renderWizard({
      step: 'review',
      login: 'clerk',
      edits: buildSavedSteps(),
    });
    await fillField('Cash declared', '250');
    expect(
      screen.queryByRole('button', { name: 'Close balance' }),
    ).not.toBeOnTheScreen();

    await pressButton('Save');
    await app.waitUntilIdle();

    expect(app.listServerRecords('balance')).toMatchObject([
      { status: 'draft', cashDeclared: 25_000 },
    ]);
    expect(app.getPathname()).toBe('/');
  });
});

describe('a day that cannot be edited', () => {
  const closedDay = [...buildSavedSteps(YESTERDAY), buildClose(YESTERDAY)];

  it.each<[string, Parameters<typeof renderWizard>[0]]>([
    ['This day has not started yet', { date: '2027-01-10' }],
    ['This day has no balance', { date: YESTERDAY, login: 'clerk' }],
    [
      'This day has been closed',
      { date: YESTERDAY, login: 'clerk', edits: closedDay },
    ],
    ['Balance closed', { date: YESTERDAY, edits: closedDay }],
    ['This page does not exist', { date: '2027-02-31' }],
  ])('shows "%s"', async (title, options) => {
    await renderWizard(options);

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('leads to Products when the station has none', async () => {
    const app = await renderApp({
      route: getWizardPath('sales'),
      edits: [buildStation()],
    });

    await pressButton('Add products');
    await app.waitUntilIdle();

    expect(app.getPathname()).toBe('/products');
  });
});
