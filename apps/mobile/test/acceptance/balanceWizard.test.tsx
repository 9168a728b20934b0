import {
  buildCount,
  buildDraft,
  buildExpense,
  buildSale,
} from '@forecount/domain/test/stationFixture';
import { themes } from '@forecount/ui';
import { screen } from '@testing-library/react-native';

import {
  buildOil,
  buildSavedSteps,
  getWizardPath,
  renderWizard,
  saveStep,
  YESTERDAY,
} from '@/features/balance/test/wizardFixture';
import { TODAY } from '@/test/renderApp';
import { fillField, pressButton } from '@/test/userActions';

test('check 4: saving two valid sale lines opens Stock and marks Sales done', async () => {
  const app = await renderWizard({ edits: [buildOil(), buildDraft(TODAY)] });
  await fillField('Quantity, Diesel', '40');
  await fillField('Quantity, Engine oil', '2');

  await pressButton('Save');
  await app.waitUntilIdle();

  expect(app.getPathname()).toBe(getWizardPath('stock'));
  expect(screen.getByLabelText('Sales, done')).toBeOnTheScreen();
  expect(app.listServerRecords('saleLine')).toMatchObject([
    { amount: 40_000 },
    { amount: 19_000 },
  ]);
});

test('check 5: a negative quantity shows an inline error and stays on Sales', async () => {
  const app = await renderWizard();
  await fillField('Quantity, Diesel', '−2');

  await pressButton('Save');
  await app.waitUntilIdle();

  expect(screen.getByText('Enter a quantity of 0 or more')).toBeOnTheScreen();
  expect(app.getPathname()).toBe(getWizardPath('sales'));
});

test('check 6: counting 55 of an expected 60 flags a variance of 5 in red', async () => {
  await renderWizard({
    step: 'stock',
    window: 'phone',
    edits: [buildDraft(TODAY, 1), buildSale(TODAY)],
  });

  await fillField('Counted, Diesel', '55');

  expect(screen.getByText('5 L short')).toHaveStyle({
    color: themes.light.tones.negative.text,
  });
});

test('check 7: closing sets the stock to the count, which opens the next day', async () => {
  const app = await renderWizard({
    step: 'review',
    date: YESTERDAY,
    edits: [
      ...buildSavedSteps(YESTERDAY),
      buildSale(YESTERDAY),
      buildCount(YESTERDAY, '55'),
    ],
  });
  await fillField('Cash declared', '400');

  await pressButton('Close balance');
  await screen.findByText('Balance closed');
  await app.navigate(getWizardPath('stock'));

  expect(app.listServerRecords('balance')).toMatchObject([
    { status: 'closed', cashDeclared: 40_000 },
  ]);
  expect(app.listServerRecords('product')).toMatchObject([
    { currentStock: '55' },
  ]);
  expect(await screen.findByTestId('stock-detail')).toHaveTextContent(
    /Opening55Received/,
  );
});

test('check 12: deleting an expense removes it and lowers the Review totals', async () => {
  const app = await renderWizard({
    step: 'review',
    edits: [
      ...buildSavedSteps(),
      buildExpense(TODAY, { amount: 12_000, note: 'Till rolls' }),
      buildExpense(TODAY, { amount: 3000 }),
    ],
  });
  expect(await screen.findByTestId('total-expenses')).toHaveTextContent(
    /150\.00/,
  );

  await pressButton('Edit expenses');
  await pressButton(/Till rolls/);
  await pressButton('Delete');
  await pressButton('Delete');
  await app.waitUntilIdle();
  expect(screen.queryByText(/Till rolls/)).not.toBeOnTheScreen();
  await saveStep('Review');

  expect(await screen.findByTestId('total-expenses')).toHaveTextContent(
    /Expenses30\.00/,
  );
});
